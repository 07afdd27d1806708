import type { FieldError, FieldName, RunwayReport } from '../runwayReportTypes';

const FORMAT_LABELS: Record<RunwayReport['format'], string> = {
  snowtam: 'SNOWTAM',
  legacySnowtam: 'Old-format SNOWTAM',
  ficon: 'FICON',
  rsc: 'RSC',
};

const STATUS_SUFFIXES: Record<RunwayReport['status'], string> = {
  issued: '',
  correction: ' (corrected)',
  cancellation: ' (cancellation)',
};

const FIELD_LABELS: Record<FieldName, string> = {
  A: 'Field A (aerodrome)',
  B: 'Field B (time)',
  C: 'Field C (runway)',
  D: 'Field D (condition codes)',
  E: 'Field E (coverage)',
  F: 'Field F (depth)',
  G: 'Field G (contaminant)',
  H: 'Field H (width)',
  runway: 'Runway',
  conditionCodes: 'Condition codes',
  surface: 'Surface description',
  observationTime: 'Observation time',
  validity: 'Validity',
  crfi: 'Friction index',
};

const LEGACY_FIELD_LABELS: Record<FieldName, string> = {
  ...FIELD_LABELS,
  F: 'Field F (deposits)',
  G: 'Field G (depth)',
  H: 'Field H (friction)',
};

const MAX_LISTED_AERODROMES = 3;

/** Returns for example "SNOWTAM 0149 (corrected)". */
export function formatReportName({ format, serialNumber, status }: RunwayReport): string {
  return `${FORMAT_LABELS[format]}${serialNumber ? ` ${serialNumber}` : ''}${STATUS_SUFFIXES[status]}`;
}

/** Returns for example "ENGM" or "ENGM, ESSA, EFHK +4". */
export function formatAerodromes(reports: RunwayReport[]): string {
  const aerodromes = [...new Set(reports.flatMap(({ aerodrome }) => aerodrome ?? []))];
  const unlistedCount = aerodromes.length - MAX_LISTED_AERODROMES;
  if (aerodromes.length === 0) return 'Aerodrome not stated';
  return (
    aerodromes.slice(0, MAX_LISTED_AERODROMES).join(', ') + (unlistedCount > 0 ? ` +${unlistedCount}` : '')
  );
}

export function formatFieldError({ field, rawText }: FieldError, format: RunwayReport['format']): string {
  const label = (format === 'legacySnowtam' ? LEGACY_FIELD_LABELS : FIELD_LABELS)[field];
  return rawText === '' ? `${label} missing` : `${label} unreadable: ${rawText}`;
}
