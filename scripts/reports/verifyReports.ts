import { join } from 'node:path';
import { CommandError, runCommand } from '../runCommand';
import { type CheckResult, getDecodedPercent, meetsTarget } from './corpusCheck';
import { verifyMetars } from './verifyMetars';
import { verifyBulletins, verifyFicons, verifyLegacySnowtams, verifyRscs } from './verifyOtherFormats';
import { verifySnowtams } from './verifySnowtams';

const CHECKS_BY_FILE_NAME = {
  'snowtam.jsonl': verifySnowtams,
  'snowtam-bulletins.jsonl': verifyBulletins,
  'snowtam-legacy.jsonl': verifyLegacySnowtams,
  'ficon.jsonl': verifyFicons,
  'rsc.jsonl': verifyRscs,
  'metar.jsonl': verifyMetars,
};

const MAX_PRINTED_FAILURES = 5;

function printResult(fileName: string, result: CheckResult): void {
  const { label, recordCount, failures, targetPercent, wrongValueCount } = result;
  const columns = [
    meetsTarget(result) ? 'ok  ' : 'FAIL',
    `${fileName}: ${label}`.padEnd(40),
    `${recordCount - failures.length}/${recordCount}`.padStart(9),
    `${getDecodedPercent(result).toFixed(2).padStart(6)} % fully decoded (target ${targetPercent} %)`,
    wrongValueCount === undefined ? '' : `${wrongValueCount} wrong values`,
  ];
  console.log(columns.join('  ').trimEnd());
  for (const failure of failures.slice(0, MAX_PRINTED_FAILURES)) console.log(`        ${failure}`);
}

void runCommand({ script: 'reports:verify', positionals: ['directory'] }, ({ directory }) => {
  let missedTargetCount = 0;
  for (const [fileName, verifyFile] of Object.entries(CHECKS_BY_FILE_NAME)) {
    for (const result of verifyFile(join(directory, fileName))) {
      printResult(fileName, result);
      if (!meetsTarget(result)) missedTargetCount++;
    }
  }
  if (missedTargetCount > 0) throw new CommandError(`Checks below their target: ${missedTargetCount}.`);
});
