import type { Authority } from '../dataset/vocabulary';
import type { Conditions, TableSource, TimedResult } from './holdoverTypes';
import { formatTemperature, type TemperatureUnit } from './temperature';
import { formatWeather } from './weatherLabels';

export interface MinuteRange {
  minMinutes: number;
  maxMinutes: number;
}

/** Replaces every holdover figure while the season is not subscribed. */
export const MASKED_TIME = '•:••';

export function getMinuteRange(result: TimedResult): MinuteRange {
  return result.kind === 'holdover'
    ? { minMinutes: result.minMinutes, maxMinutes: result.maxMinutes }
    : { minMinutes: result.allowanceMinutes, maxMinutes: result.allowanceMinutes };
}

/** Returns h:mm, as the tables print it. */
function formatHoursAndMinutes(minutes: number): string {
  return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
}

/** Returns for example "0:55–1:50", or "12:00" when both limits are equal. */
export function formatTimeRange({ minMinutes, maxMinutes }: MinuteRange): string {
  const minimum = formatHoursAndMinutes(minMinutes);
  return minMinutes === maxMinutes ? minimum : `${minimum}–${formatHoursAndMinutes(maxMinutes)}`;
}

/** Returns for example "55 to 110 min". */
export function formatMinuteRange({ minMinutes, maxMinutes }: MinuteRange): string {
  return minMinutes === maxMinutes ? `${minMinutes} min` : `${minMinutes} to ${maxMinutes} min`;
}

/** Returns for example "Table 20, p. 33". For EASA it names the FAA, whose tables are read. */
export function formatTableSource({ table, page }: TableSource, authority: Authority): string {
  return `${authority === 'EASA' ? 'FAA ' : ''}Table\u00a0${table}, p.\u00a0${page}`;
}

/** Returns for example "Light snow · −3 °C". */
export function formatConditions(conditions: Conditions, unit: TemperatureUnit): string {
  return `${formatWeather(conditions)} · ${formatTemperature(conditions.temperatureC, unit)}`;
}
