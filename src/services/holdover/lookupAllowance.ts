import type { Dataset } from '../dataset/createDataset';
import { isInBand } from '../dataset/temperatureBand';
import type { RotationSpeed } from '../dataset/vocabulary';
import type { AllowanceTime, Caution, HoldoverQuery, NoHoldover } from './holdoverTypes';

/** The lower limit of each class (GI p. 11). */
const MIN_ROTATION_SPEED_KT: Record<RotationSpeed, number> = {
  low: 60,
  middle: 80,
  high100: 100,
  high115: 115,
};

/** Allowance times exist only for undiluted Type III and IV brands that Table 53 lists as validated. */
export function lookupAllowance(
  dataset: Dataset,
  query: HoldoverQuery,
  cautions: Caution[],
): AllowanceTime | NoHoldover {
  if (query.fluidType === 'I' || query.fluidType === 'II' || query.mixture !== '100/0') {
    return { kind: 'noHoldover', reason: 'fluidNotValidated' };
  }
  if (query.fluidId === null) return { kind: 'noHoldover', reason: 'brandRequired' };

  const allowanceGroup = dataset.fluidsById.get(query.fluidId)?.allowanceGroup;
  if (!allowanceGroup) return { kind: 'noHoldover', reason: 'fluidNotValidated' };

  const table = dataset.allowanceTables.find(
    (candidate) => candidate.allowanceGroup === allowanceGroup && candidate.flaps === query.flaps,
  );
  const row = table?.rows.find(
    ({ weather, intensity, band }) =>
      weather === query.weather && intensity === query.intensity && isInBand(band, query.temperatureC),
  );
  if (!table || !row) return { kind: 'noHoldover', reason: 'noMatchingRow' };
  if (MIN_ROTATION_SPEED_KT[query.rotationSpeed] < row.minRotationSpeedKt) {
    return { kind: 'noHoldover', reason: 'rotationSpeedTooLow' };
  }

  return {
    kind: 'allowance',
    allowanceMinutes: row.minutes,
    source: { table: table.table, page: table.page },
    band: row.band,
    cautions,
  };
}
