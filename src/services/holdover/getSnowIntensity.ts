import type { Dataset } from '../dataset/createDataset';
import type { VisibilityRow } from '../dataset/datasetFile';
import { isInBand } from '../dataset/temperatureBand';
import type { Intensity, Lighting, Visibility, VisibilityUnit } from '../dataset/vocabulary';

export interface SnowObservation {
  visibility: Visibility;
  lighting: Lighting;
  temperatureC: number;
}

export function getMaxVisibility(row: VisibilityRow, unit: VisibilityUnit): number {
  return (unit === 'SM' ? row.maxVisibilitySm : row.maxVisibilityM) ?? Infinity;
}

/** Returns one column of the visibility table (Tables p. 74), sorted by ascending visibility. */
export function getVisibilityColumn(
  dataset: Dataset,
  { lighting, temperatureC }: Omit<SnowObservation, 'visibility'>,
): VisibilityRow[] {
  return dataset.visibilityTable.rows.filter(
    (row) => row.lighting === lighting && isInBand(row.band, temperatureC),
  );
}

/** Compares in the unit of `visibility`: the table's metre and mile limits are not exact conversions. */
export function getSnowIntensity(dataset: Dataset, observation: SnowObservation): Intensity {
  const { value, unit } = observation.visibility;
  const matchingRow = getVisibilityColumn(dataset, observation).find(
    (row) => value <= getMaxVisibility(row, unit),
  );
  if (!matchingRow) {
    throw new RangeError(
      `No visibility row for visibility ${value} ${unit} at temperatureC ${observation.temperatureC}`,
    );
  }
  return matchingRow.intensity;
}
