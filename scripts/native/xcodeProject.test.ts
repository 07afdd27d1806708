import { cpSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { findXcodeProjectErrors } from './xcodeProject';

let rootDirectory;

beforeEach(() => {
  rootDirectory = mkdtempSync(join(tmpdir(), 'wingclock-xcode-'));
  for (const directory of ['ios/Wingclock', 'ios/Wingclock.xcodeproj', 'assets/fonts']) {
    cpSync(directory, join(rootDirectory, directory), { recursive: true });
  }
});

afterEach(() => rmSync(rootDirectory, { recursive: true }));

it("accepts the app's project", () => {
  expect(findXcodeProjectErrors(rootDirectory)).toEqual([]);
});

it('reports a referenced file that does not exist', () => {
  const path = join(rootDirectory, 'ios/Wingclock/Billing/StoreKitClient.swift');
  rmSync(path);

  expect(findXcodeProjectErrors(rootDirectory)).toEqual([
    `${path} is in the Xcode project but does not exist`,
  ]);
});

it('reports a source file that is not compiled', () => {
  const path = join(rootDirectory, 'ios/Wingclock/Added.swift');
  writeFileSync(path, '');

  expect(findXcodeProjectErrors(rootDirectory)).toEqual([
    `${path} is in no build phase of the Xcode project`,
  ]);
});

it('reports a font that Info.plist does not list', () => {
  const path = join(rootDirectory, 'assets/fonts/Added.ttf');
  writeFileSync(path, '');

  expect(findXcodeProjectErrors(rootDirectory)).toContain(`${path} is not in UIAppFonts of Info.plist`);
});
