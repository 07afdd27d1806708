import { relative, sep } from 'node:path';

const MAX_BUNDLE_BYTES = 4_000_000;
const DEVELOPMENT_DIRECTORIES = ['dev', 'test', 'scripts'];
const TEST_FILE_PATTERN = /\.test\.tsx?$/;

interface ReleaseBundle {
  /** Absolute paths, from the source map. */
  modulePaths: string[];
  sizeBytes: number;
}

function isDevelopmentModule(relativePath: string): boolean {
  return (
    DEVELOPMENT_DIRECTORIES.some((directory) => relativePath.startsWith(directory + sep)) ||
    TEST_FILE_PATTERN.test(relativePath)
  );
}

export function findBundleErrors({ modulePaths, sizeBytes }: ReleaseBundle, rootDirectory: string): string[] {
  const relativePaths = modulePaths.map((path) => relative(rootDirectory, path));
  const errors = relativePaths
    .filter(isDevelopmentModule)
    .map((path) => `contains the development module ${path}`);
  // If the source map had another path format, the check above would pass for any bundle.
  if (!relativePaths.includes('index.js')) {
    errors.push('has a source map that does not list index.js');
  }
  if (sizeBytes > MAX_BUNDLE_BYTES) {
    errors.push(`has ${sizeBytes} bytes; the limit is ${MAX_BUNDLE_BYTES}`);
  }
  return errors;
}
