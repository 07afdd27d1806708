import type { VisibilityRow, VisibilityTable } from '../dataset/datasetFile';
import type { Lighting, Visibility, VisibilityUnit } from '../dataset/vocabulary';
import { getMaxVisibility } from './getSnowIntensity';

export interface VisibilityGridRow {
  /** The row's inclusive maximum, or for the last row its exclusive minimum. */
  limit: Visibility;
  isOpenEnded: boolean;
  /** By lighting, then by band. */
  cells: VisibilityRow[];
}

export function getVisibilityBands(table: VisibilityTable): string[] {
  return [...new Set(table.rows.map(({ band }) => band))];
}

/** Finds the cell for a temperature band, whereas `getSnowIntensity` takes a temperature. */
export function findVisibilityCell(
  table: VisibilityTable,
  { visibility, lighting, band }: { visibility: Visibility; lighting: Lighting; band: string },
): VisibilityRow | null {
  const column = table.rows.filter((row) => row.lighting === lighting && row.band === band);
  return column.find((row) => visibility.value <= getMaxVisibility(row, visibility.unit)) ?? null;
}

/** Arranges the cells of `lightings` as the table is printed (Tables p. 74). */
export function createVisibilityGrid(
  table: VisibilityTable,
  lightings: readonly Lighting[],
  unit: VisibilityUnit,
): VisibilityGridRow[] {
  const bands = getVisibilityBands(table);
  const maxValues = [...new Set(table.rows.map((row) => getMaxVisibility(row, unit)))];

  return maxValues.map((value, index) => ({
    limit: { value: value === Infinity ? (maxValues[index - 1] ?? 0) : value, unit },
    isOpenEnded: value === Infinity,
    cells: lightings.flatMap((lighting) =>
      bands.flatMap(
        (band) => findVisibilityCell(table, { visibility: { value, unit }, lighting, band }) ?? [],
      ),
    ),
  }));
}
