import { cpSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export const FIXTURE_EDITION_DIRECTORY = join(__dirname, 'fixtures/edition');

/** Creates an editable copy of the fixture edition and an empty output directory. */
export function createTestEdition() {
  const rootDirectory = mkdtempSync(join(tmpdir(), 'wingclock-'));
  const directory = join(rootDirectory, 'edition');
  const outputDirectory = join(rootDirectory, 'output');
  cpSync(FIXTURE_EDITION_DIRECTORY, directory, { recursive: true });
  mkdirSync(outputDirectory);

  function editFile(fileName, edit) {
    const path = join(directory, fileName);
    const text = readFileSync(path, 'utf8');
    const editedText = edit(text);
    if (editedText === text) throw new Error(`edit did not change ${fileName}`);
    writeFileSync(path, editedText);
  }

  return { directory, outputDirectory, editFile, remove: () => rmSync(rootDirectory, { recursive: true }) };
}
