import { readdirSync } from 'node:fs';
import { join } from 'node:path';

/** Returns the paths under `directory`, at any depth, that match `pattern`. */
export function listFiles(directory: string, pattern: RegExp): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((relativePath) => pattern.test(relativePath))
    .map((relativePath) => join(directory, relativePath));
}
