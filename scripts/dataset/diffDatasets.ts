import { runCommand } from '../runCommand';
import { diffEditions, formatDifferences } from './diff/diffEditions';
import { readEditionDirectory } from './edition/editionDirectory';

void runCommand(
  { script: 'data:diff', positionals: ['oldDirectory', 'newDirectory'], flags: ['exit-code'] },
  ({ oldDirectory, newDirectory }, flags) => {
    const editionDiff = diffEditions(readEditionDirectory(oldDirectory), readEditionDirectory(newDirectory));
    console.log(formatDifferences(editionDiff));
    if (flags.has('exit-code') && editionDiff.differences.length > 0) process.exitCode = 1;
  },
);
