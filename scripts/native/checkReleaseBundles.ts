import { readFileSync, statSync } from 'node:fs';
import { CommandError, runCommand } from '../runCommand';
import { buildBundle } from './buildBundle';
import { PLATFORMS } from './platforms';
import { findBundleErrors } from './releaseBundle';
import { runProcess } from './runProcess';

const HERMESC_DIRECTORY = 'node_modules/hermes-compiler/hermesc';
const HERMESC_PATH_BY_HOST: Record<string, string> = {
  'darwin-arm64': `${HERMESC_DIRECTORY}/osx-bin/hermesc`,
  'darwin-x64': `${HERMESC_DIRECTORY}/osx-bin/hermesc`,
  'linux-x64': `${HERMESC_DIRECTORY}/linux64-bin/hermesc`,
  'win32-x64': `${HERMESC_DIRECTORY}/win64-bin/hermesc.exe`,
};

function printFileSize(path: string): void {
  console.log(`${path}: ${(statSync(path).size / 1_000_000).toFixed(2)} MB`);
}

function verifyBundle(bundlePath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const errors = findBundleErrors(
    { modulePaths: sources, sizeBytes: statSync(bundlePath).size },
    process.cwd(),
  );
  if (errors.length > 0) {
    throw new CommandError(errors.map((error) => `${bundlePath} ${error}`).join('\n'));
  }
}

function compileBundle(bundlePath: string): void {
  const host = `${process.platform}-${process.arch}`;
  const hermescPath = HERMESC_PATH_BY_HOST[host];
  if (!hermescPath) {
    console.log(`Skipped compiling ${bundlePath}: React Native ships no hermesc for ${host}.`);
    return;
  }
  const bytecodePath = `${bundlePath}.hbc`;
  runProcess(hermescPath, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath]);
  printFileSize(bytecodePath);
}

void runCommand({ script: 'bundle:check' }, () => {
  for (const platform of PLATFORMS) {
    const bundlePath = buildBundle('index.js', platform);
    printFileSize(bundlePath);
    verifyBundle(bundlePath);
    compileBundle(bundlePath);
  }
});
