import type { Dataset } from '../../../src/services/dataset/createDataset';
import {
  VISIBILITY_UNITS,
  type Visibility,
  type VisibilityUnit,
} from '../../../src/services/dataset/vocabulary';
import { getSnowIntensity } from '../../../src/services/holdover/getSnowIntensity';
import type { EditionRecords, VisibilityRecord } from '../edition/editionFormat';
import {
  createAllowanceQueries,
  createDegreeSpecificQueries,
  createHoldoverQueries,
  type RowQueries,
} from './createQueries';
import { compareLookup, createOutcome, type ExpectedResult, type RowOutcome } from './rowOutcome';
import { getBandLimits, getExtremeTemperatures } from './temperatureLimits';

const VISIBILITY_SCALES = {
  SM: { column: 'max_visibility_sm', step: 0.001, unlimitedValue: 100 },
  m: { column: 'max_visibility_m', step: 1, unlimitedValue: 100_000 },
} as const;

/** Returns the lowest and the highest visibility that `record` serves. */
function getExtremeVisibilities(
  record: VisibilityRecord,
  records: VisibilityRecord[],
  unit: VisibilityUnit,
): Visibility[] {
  const { column, step, unlimitedValue } = VISIBILITY_SCALES[unit];
  const maxValue = record[column] ?? unlimitedValue;
  const lowerLimits = records
    .map((other) => other[column] ?? unlimitedValue)
    .filter((value) => value < maxValue);
  return [Math.max(0, ...lowerLimits) + step, maxValue].map((value) => ({ value, unit }));
}

function verifyVisibility(
  dataset: Dataset,
  record: VisibilityRecord,
  records: VisibilityRecord[],
): RowOutcome {
  const visibilities = VISIBILITY_UNITS.flatMap((unit) => getExtremeVisibilities(record, records, unit));
  const comparisons = getExtremeTemperatures([getBandLimits(record.temperature_band_c)]).flatMap(
    (temperatureC) =>
      visibilities.map((visibility) => {
        const observation = { visibility, lighting: record.lighting, temperatureC };
        const intensity = getSnowIntensity(dataset, observation);
        if (intensity === record.intensity) return null;
        return `expected ${record.intensity}, got ${intensity} for ${JSON.stringify(observation)}`;
      }),
  );
  return createOutcome(record.location, comparisons);
}

/** Compares each row of `records` with what the app looks up in `dataset` at the row's limits. */
export function verifyEdition(records: EditionRecords, dataset: Dataset): RowOutcome[] {
  function verifyRow(location: string, rowQueries: RowQueries, expected: ExpectedResult): RowOutcome {
    if (rowQueries.kind === 'unreachable') {
      return { kind: 'unreachable', location, queryCount: 0, detail: rowQueries.reason };
    }
    const comparisons = rowQueries.queries.map((query) => compareLookup(dataset, query, expected));
    return createOutcome(location, comparisons);
  }

  return [
    ...records.holdoverTimes.map((record) =>
      verifyRow(record.location, createHoldoverQueries(record, records), {
        minMinutes: record.min_minutes,
        maxMinutes: record.max_minutes,
        isDegreeSpecific: false,
        table: record.table,
        page: record.page,
        band: record.temperature_band_c,
      }),
    ),
    ...records.degreeSpecificTimes.map((record) =>
      verifyRow(record.location, createDegreeSpecificQueries(record, records), {
        minMinutes: record.min_minutes,
        maxMinutes: record.max_minutes,
        isDegreeSpecific: true,
        table: record.standard_table,
      }),
    ),
    ...records.allowanceTimes.map((record) =>
      verifyRow(record.location, createAllowanceQueries(record, records), {
        allowanceMinutes: record.minutes,
        table: record.table,
        page: record.page,
        band: record.temperature_band_c,
      }),
    ),
    ...records.visibilities.map((record) => verifyVisibility(dataset, record, records.visibilities)),
  ];
}
