import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { CommandError } from '../runCommand';
import type { LicensedWork } from './licenceCatalogue';

interface PackageManifest {
  name: string;
  license?: string;
  dependencies?: Record<string, string>;
}

/** React Native lists its bundler and compilers as dependencies. They and their own dependencies do not ship. */
const BUILD_TOOL_PATTERN =
  /^(@react-native\/(codegen|community-cli-plugin|gradle-plugin)|@types\/.*|@expo\/.*|@react-native-community\/cli.*|babel-.*|hermes-compiler|metro-source-map|prettier|sharp|yargs)$/;

function readManifest(directory: string): PackageManifest {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

/** Follows Node's resolution. `require.resolve` cannot, because `exports` can hide a package.json. */
function resolvePackageDirectory(name: string, fromDirectory: string): string {
  const candidate = path.join(fromDirectory, 'node_modules', name);
  if (existsSync(candidate)) return candidate;
  const parentDirectory = path.dirname(fromDirectory);
  if (parentDirectory === fromDirectory)
    throw new CommandError(`Package ${name} is not installed; run npm ci`);
  return resolvePackageDirectory(name, parentDirectory);
}

function readLicensedWork(directory: string): LicensedWork {
  const { name, license } = readManifest(directory);
  if (!license) throw new CommandError(`Package ${name} has no "license" field`);
  const fileNames = readdirSync(directory).filter((fileName) => /^(licen[cs]e|notice)\b/i.test(fileName));
  const texts = fileNames.sort().map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'));
  return { name, licence: license, text: texts.join('\n\n') || `Published under the ${license} licence.` };
}

/** Returns the direct and indirect production dependencies of `rootDirectory`, sorted by name. */
export function readProductionPackages(rootDirectory: string): LicensedWork[] {
  // Iterating a Set also visits the values that are added during the loop.
  const directories = new Set([rootDirectory]);
  for (const directory of directories) {
    Object.keys(readManifest(directory).dependencies ?? {})
      .filter((name) => !BUILD_TOOL_PATTERN.test(name))
      .forEach((name) => directories.add(resolvePackageDirectory(name, directory)));
  }
  directories.delete(rootDirectory);
  return [...directories]
    .map(readLicensedWork)
    .sort((first, second) => first.name.localeCompare(second.name, 'en'));
}
