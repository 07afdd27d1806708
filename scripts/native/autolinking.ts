import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { PLATFORMS, type Platform } from './platforms';

/** The part of the output of `react-native config` that lists the autolinked packages. */
export interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

function hasNativeCode(packageName: string): boolean {
  return ['android', 'ios', 'apple'].some((directory) =>
    existsSync(join('node_modules', packageName, directory)),
  );
}

export function findAutolinkingErrors(packageNames: string[], config: AutolinkingConfig): string[] {
  return packageNames.filter(hasNativeCode).flatMap((packageName) => {
    const linkedPlatforms = config.dependencies[packageName]?.platforms;
    const missingPlatforms = PLATFORMS.filter((platform) => !linkedPlatforms?.[platform]);
    return missingPlatforms.map((platform) => `${packageName} is not autolinked for ${platform}`);
  });
}
