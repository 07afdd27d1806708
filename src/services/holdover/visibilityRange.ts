import type { Dataset } from '../dataset/createDataset';
import type { Intensity, Visibility, VisibilityUnit } from '../dataset/vocabulary';
import { getMaxVisibility, getVisibilityColumn, type SnowObservation } from './getSnowIntensity';

/** The values that Table 57 prints for its rows, which are the ones that a METAR reports (Tables p. 74). */
const REPORTED_MILES = [0.25, 0.5, 0.75, 1, 1.25, 1.5, 1.75, 2, 2.5, 3, 3.5];
const EIGHTHS = ['', '⅛', '¼', '⅜', '½', '⅝', '¾', '⅞'];

function formatMiles(miles: number): string {
  const fraction = EIGHTHS[(miles % 1) * 8];
  return fraction ? `${Math.floor(miles) || ''}${fraction}` : String(miles);
}

/** Returns for example "1½ SM" or "800 m". */
export function formatVisibility({ value, unit }: Visibility): string {
  return `${unit === 'SM' ? formatMiles(value) : value}\u00a0${unit}`;
}

function formatMileRange(exclusiveMin: number, inclusiveMax: number): string {
  const reportedMiles = REPORTED_MILES.filter((miles) => miles > exclusiveMin && miles <= inclusiveMax);
  const first = formatMiles(reportedMiles[0] ?? exclusiveMin);
  const last = formatMiles(reportedMiles.at(-1) ?? inclusiveMax);
  if (exclusiveMin === 0) return `≤ ${last}`;
  if (inclusiveMax === Infinity) return `≥ ${first}`;
  return first === last ? first : `${first}–${last}`;
}

/** A METAR reports these distances in steps of 100 m, so a range starts one step above its exclusive limit. */
function formatMetreRange(exclusiveMin: number, inclusiveMax: number): string {
  if (exclusiveMin === 0) return `≤ ${inclusiveMax}`;
  return inclusiveMax === Infinity ? `> ${exclusiveMin}` : `${exclusiveMin + 100}–${inclusiveMax}`;
}

/** Returns the visibilities for which the authority's table gives `intensity`, for example "1¾–2½ SM". */
export function formatVisibilityRange(
  dataset: Dataset,
  options: Omit<SnowObservation, 'visibility'> & { intensity: Intensity; unit: VisibilityUnit },
): string | null {
  const column = getVisibilityColumn(dataset, options);
  const matchingRows = column.filter((row) => row.intensity === options.intensity);
  const [firstRow] = matchingRows;
  if (!firstRow) return null;

  const precedingRow = column[column.indexOf(firstRow) - 1];
  const exclusiveMin = precedingRow ? getMaxVisibility(precedingRow, options.unit) : 0;
  const inclusiveMax = getMaxVisibility(matchingRows.at(-1) ?? firstRow, options.unit);
  const formatRange = options.unit === 'SM' ? formatMileRange : formatMetreRange;
  return `${formatRange(exclusiveMin, inclusiveMax)} ${options.unit}`;
}
