import { readFileSync } from 'node:fs';
import { CommandError } from '../runCommand';

/** One row of the output: the result for one group of records. */
export interface CheckResult {
  label: string;
  recordCount: number;
  /** One description per record that is not fully decoded. */
  failures: string[];
  /** The lowest acceptable share of fully decoded records. */
  targetPercent: number;
  /** Decoded values that contradict the corpus; absent if the corpus has no expected values. Must be 0. */
  wrongValueCount?: number;
}

/** Reads a file with one JSON object per line, each with a message in `raw`. */
export function readRecords<CorpusRecord extends { raw: string }>(filePath: string): CorpusRecord[] {
  const lines = readFileSync(filePath, 'utf8').split('\n');
  return lines.flatMap((line, index) => {
    if (line.trim() === '') return [];
    try {
      const record = JSON.parse(line.trim()) as CorpusRecord;
      if (typeof record.raw !== 'string') throw new TypeError('"raw" is not a string');
      return [record];
    } catch (error) {
      throw new CommandError(`${filePath}:${index + 1}: ${(error as Error).message}`);
    }
  });
}

export function getDecodedPercent({ recordCount, failures }: CheckResult): number {
  return recordCount === 0 ? 0 : (100 * (recordCount - failures.length)) / recordCount;
}

export function meetsTarget(result: CheckResult): boolean {
  return getDecodedPercent(result) >= result.targetPercent && !result.wrongValueCount;
}
