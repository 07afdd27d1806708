import { decodeRunwayReports } from '../../src/services/runwayReport/decodeRunwayReports';
import type { RunwayReport } from '../../src/services/runwayReport/runwayReportTypes';
import { type CheckResult, readRecords } from './corpusCheck';

interface Group<CorpusRecord> extends Pick<CheckResult, 'label' | 'targetPercent'> {
  format: RunwayReport['format'];
  records: CorpusRecord[];
  /** Compares `reports` with what the record shows independently of the decoder. */
  matchesRecord: (reports: RunwayReport[], record: CorpusRecord) => boolean;
}

const FICON_RUNWAY_SUBJECT = /(?:^|E\)|^!\S+ \S+)\s*(?:\w{3,4} )?RWY \S+ FICON/;

function verifyGroup<CorpusRecord extends { raw: string }>(group: Group<CorpusRecord>): CheckResult {
  const { label, targetPercent, format, records, matchesRecord } = group;
  const failedRecords = records.filter((record) => {
    const { reports } = decodeRunwayReports(record.raw, new Date());
    const isClean = reports.every((report) => report.format === format && report.errors.length === 0);
    return !isClean || !matchesRecord(reports, record);
  });
  return {
    label,
    targetPercent,
    recordCount: records.length,
    failures: failedRecords.map(({ raw }) => JSON.stringify(raw)),
  };
}

function hasRunwayCount(reports: RunwayReport[], runwayCount = 0): boolean {
  return reports.length === 1 && reports[0]?.runways.length === runwayCount;
}

export function verifyBulletins(filePath: string): CheckResult[] {
  return [
    verifyGroup({
      label: 'bulletins',
      targetPercent: 100,
      format: 'snowtam',
      records: readRecords<{ raw: string; aerodromes: string[] }>(filePath),
      matchesRecord: (reports, { aerodromes }) =>
        reports.map(({ aerodrome }) => aerodrome).join() === aerodromes.join(),
    }),
  ];
}

export function verifyLegacySnowtams(filePath: string): CheckResult[] {
  return [
    verifyGroup({
      label: 'old format',
      targetPercent: 100,
      format: 'legacySnowtam',
      records: readRecords(filePath),
      matchesRecord: (reports, { raw }) => hasRunwayCount(reports, raw.match(/\sC\) ?\d/g)?.length),
    }),
  ];
}

export function verifyFicons(filePath: string): CheckResult[] {
  const records = readRecords(filePath);
  const issuedRecords = records.filter(({ raw }) => !raw.includes('NOTAMC'));
  return [
    verifyGroup({
      label: 'runways',
      targetPercent: 99,
      format: 'ficon',
      records: issuedRecords.filter(({ raw }) => FICON_RUNWAY_SUBJECT.test(raw)),
      matchesRecord: (reports) => hasRunwayCount(reports, 1),
    }),
    verifyGroup({
      label: 'taxiways, aprons',
      targetPercent: 100,
      format: 'ficon',
      records: issuedRecords.filter(({ raw }) => !FICON_RUNWAY_SUBJECT.test(raw)),
      matchesRecord: (reports) => hasRunwayCount(reports, 0),
    }),
    verifyGroup({
      label: 'cancellations',
      targetPercent: 100,
      format: 'ficon',
      records: records.filter(({ raw }) => raw.includes('NOTAMC')),
      matchesRecord: (reports) => hasRunwayCount(reports, 0) && reports[0]?.status === 'cancellation',
    }),
  ];
}

export function verifyRscs(filePath: string): CheckResult[] {
  return [
    verifyGroup({
      label: 'reports',
      targetPercent: 99,
      format: 'rsc',
      records: readRecords(filePath),
      matchesRecord: (reports, { raw }) =>
        hasRunwayCount(reports, new Set(raw.match(/\bRSC\s+\d\d\S*/g)).size),
    }),
  ];
}
