import { decodeRunwayReports } from '../../src/services/runwayReport/decodeRunwayReports';
import type { SnowtamReport } from '../../src/services/runwayReport/runwayReportTypes';
import { type CheckResult, readRecords } from './corpusCheck';

interface ExpectedRunway {
  time: string;
  runway: string;
  codes: string[];
  coverage: string[];
  depth: string[];
  contaminant: string[];
  width: string | null;
}

interface SnowtamRecord {
  id: string;
  raw: string;
  expected: { aerodrome: string; runways: ExpectedRunway[] };
}

type Value = string | number | null;

function listExpectedValues({ aerodrome, runways }: SnowtamRecord['expected']): Value[] {
  const parseNumber = (text: string | null): Value => (text === null || text === 'NR' ? null : Number(text));
  return [
    aerodrome,
    ...runways.flatMap(({ time, runway, codes, coverage, depth, contaminant, width }) => [
      time,
      runway,
      ...[...codes, ...coverage, ...depth, width].map(parseNumber),
      ...contaminant.map((surface) => (surface === 'NR' ? null : surface)),
    ]),
  ];
}

function listDecodedValues({ aerodrome, runways }: SnowtamReport): Value[] {
  return [
    aerodrome,
    ...runways.flatMap(({ observedAt, designator, thirds, widthMeters }) => [
      observedAt === null ? null : new Date(observedAt).toISOString().replace(/\D/g, '').slice(4, 12),
      designator,
      ...thirds.map((third) => third.conditionCode),
      ...thirds.map((third) => third.coveragePercent),
      ...thirds.map((third) => third.depthMm),
      widthMeters,
      ...thirds.map((third) => third.surfaceCondition),
    ]),
  ];
}

/** A null in place of an expected value is a missing value. Any other difference is a wrong value. */
export function compareSnowtam({ raw, expected }: Omit<SnowtamRecord, 'id'>): {
  isFullyDecoded: boolean;
  wrongValueCount: number;
} {
  const { reports } = decodeRunwayReports(raw, new Date());
  const decodedValues = reports.flatMap((report) =>
    report.format === 'snowtam' ? listDecodedValues(report) : [],
  );
  const expectedValues = listExpectedValues(expected);
  const differingValues = decodedValues.filter((value, index) => value !== expectedValues[index]);
  return {
    isFullyDecoded:
      reports.length === 1 &&
      reports[0]?.errors.length === 0 &&
      decodedValues.length === expectedValues.length &&
      differingValues.length === 0,
    wrongValueCount: differingValues.filter((value) => value !== null).length,
  };
}

function verifyGroup(label: string, records: SnowtamRecord[]): CheckResult {
  const comparisons = records.map((record) => ({ id: record.id, ...compareSnowtam(record) }));
  return {
    label,
    recordCount: records.length,
    failures: comparisons.filter(({ isFullyDecoded }) => !isFullyDecoded).map(({ id }) => id),
    targetPercent: 100,
    wrongValueCount: comparisons.reduce((sum, { wrongValueCount }) => sum + wrongValueCount, 0),
  };
}

export function verifySnowtams(filePath: string): CheckResult[] {
  const records = readRecords<SnowtamRecord>(filePath);
  const japaneseRecords = records.filter(({ id }) => id.startsWith('RJ'));
  const otherRecords = records.filter(({ id }) => !id.startsWith('RJ'));
  return [verifyGroup('Japan', japaneseRecords), verifyGroup('other states', otherRecords)];
}
