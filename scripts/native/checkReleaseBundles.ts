import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { CommandError, runCommand } from '../runCommand';
import { PLATFORMS, type Platform } from './platforms';
import { findBundleErrors } from './releaseBundle';
import { runProcess, runReactNativeCli } from './runProcess';

const OUTPUT_DIRECTORY = 'build/bundles';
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

function buildBundle(platform: Platform, bundlePath: string): void {
  runReactNativeCli([
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  printFileSize(bundlePath);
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
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const platform of PLATFORMS) {
    const bundlePath = `${OUTPUT_DIRECTORY}/index.${platform}.bundle`;
    buildBundle(platform, bundlePath);
    verifyBundle(bundlePath);
    compileBundle(bundlePath);
  }
});
