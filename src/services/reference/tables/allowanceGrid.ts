import type { AllowanceRow, AllowanceTable } from '../../dataset/datasetFile';
import { getTemperatureBand, isInBand } from '../../dataset/temperatureBand';
import { ICE_PELLET_WEATHERS, INTENSITIES } from '../../dataset/vocabulary';
import type { HoldoverQuery } from '../../holdover/holdoverTypes';
import { formatWeather } from '../../holdover/weatherLabels';
import { formatBandHeader, type GridCell, type TableGrid } from './tableGrid';

/** Every allowance time requires this speed (GI p. 19), so a cell shows only a higher one. */
const BASE_ROTATION_SPEED_KT = 100;

function createCell(row: AllowanceRow | undefined, query: HoldoverQuery | null): GridCell | null {
  if (!row) return null;
  return {
    minMinutes: row.minutes,
    maxMinutes: row.minutes,
    restriction: row.minRotationSpeedKt > BASE_ROTATION_SPEED_KT ? `≥ ${row.minRotationSpeedKt} kt` : null,
    isHighlighted:
      row.weather === query?.weather &&
      row.intensity === query.intensity &&
      isInBand(row.band, query.temperatureC),
  };
}

export function createAllowanceGrid(table: AllowanceTable, query: HoldoverQuery | null): TableGrid {
  const bands = [...new Set(table.rows.map((row) => row.band))].sort(
    (first, second) => getTemperatureBand(second).warmLimitC - getTemperatureBand(first).warmLimitC,
  );
  const rowGroups = INTENSITIES.flatMap((intensity) =>
    ICE_PELLET_WEATHERS.flatMap((weather) => {
      const weatherRows = table.rows.filter((row) => row.weather === weather && row.intensity === intensity);
      if (weatherRows.length === 0) return [];

      const rowsByBand = new Map(weatherRows.map((row) => [row.band, row]));
      const cells = bands.map((band) => createCell(rowsByBand.get(band), query));
      return [{ label: formatWeather({ weather, intensity }), rows: [{ mixture: null, cells }] }];
    }),
  );
  return {
    title: 'Allowance times',
    rowAxis: 'weather',
    timeFormat: 'minutes',
    columnLabels: bands.map(formatBandHeader),
    rowGroups,
  };
}
