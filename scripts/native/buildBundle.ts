import { mkdirSync } from 'node:fs';
import { parse, resolve } from 'node:path';

import type { Platform } from './platforms';
import { runReactNativeCli } from './runProcess';

const OUTPUT_DIRECTORY = 'build/bundles';

/** Writes Metro's release bundle of `entryPath` and its source map, and returns the bundle's path. */
export function buildBundle(entryPath: string, platform: Platform, configPath = 'metro.config.js'): string {
  const bundlePath = `${OUTPUT_DIRECTORY}/${parse(entryPath).name}.${platform}.bundle`;
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  runReactNativeCli([
    'bundle',
    `--entry-file=${entryPath}`,
    `--config=${resolve(configPath)}`,
    `--platform=${platform}`,
    '--dev=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  return bundlePath;
}
