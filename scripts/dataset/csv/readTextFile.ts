import { isUtf8 } from 'node:buffer';
import { readFileSync, statSync } from 'node:fs';
import { CommandError } from '../../runCommand';

const MAX_FILE_SIZE_MB = 5;

export function readTextFile(path: string): string {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats?.isFile()) throw new CommandError(`${path}: file not found`);
  if (stats.size > MAX_FILE_SIZE_MB * 1e6)
    throw new CommandError(`${path}: larger than ${MAX_FILE_SIZE_MB} MB`);

  const bytes = readFileSync(path);
  if (!isUtf8(bytes)) throw new CommandError(`${path}: not UTF-8; in a spreadsheet, save as "CSV UTF-8"`);
  return new TextDecoder().decode(bytes);
}
