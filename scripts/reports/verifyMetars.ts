import { loadBundledDataset } from '../../src/services/dataset/loadBundledDataset';
import { decodeMetar } from '../../src/services/metar/decodeMetar';
import { suggestConditions } from '../../src/services/metar/suggestConditions';
import { type CheckResult, readRecords } from './corpusCheck';

const OUTCOME_CLASSES = ['suggestion', 'question', 'stated reason'] as const;
type OutcomeClass = (typeof OUTCOME_CLASSES)[number];

/** Returns null if `rawText` is refused or has an unreadable group, which an issued report must not. */
function getOutcomeClass(rawText: string): OutcomeClass | null {
  const decoded = decodeMetar(rawText, new Date());
  if (decoded.kind === 'refusal' || decoded.unreadableGroups.length > 0) return null;

  const { outcome } = suggestConditions(loadBundledDataset('FAA'), decoded, { lighting: 'night' });
  if (outcome.kind === 'conditions') return 'suggestion';
  return outcome.kind === 'temperatureOnly' && outcome.reason === 'unanswered' ? 'question' : 'stated reason';
}

/** Checks that every report is read completely and gives a suggestion, a question or a stated reason. */
export function verifyMetars(filePath: string): CheckResult[] {
  const records = readRecords(filePath).map(({ raw }) => ({ raw, outcomeClass: getOutcomeClass(raw) }));
  const classCounts = OUTCOME_CLASSES.map(
    (outcomeClass) =>
      `${outcomeClass} ${records.filter((record) => record.outcomeClass === outcomeClass).length}`,
  );
  return [
    {
      label: classCounts.join(', '),
      recordCount: records.length,
      failures: records.filter(({ outcomeClass }) => outcomeClass === null).map(({ raw }) => raw),
      targetPercent: 100,
    },
  ];
}
