import type { Edition } from './datasetFile';
import type { Authority } from './vocabulary';

/** Returns "2026-27" for the `season` "2026-2027". */
export function formatSeasonYears(season: string): string {
  return season.slice(0, 5) + season.slice(7);
}

export function formatSeason(season: string): string {
  return `Winter ${formatSeasonYears(season)}`;
}

export function isSeasonOutdated({ validUntil }: Pick<Edition, 'validUntil'>, nowMs: number): boolean {
  return nowMs > Date.parse(`${validUntil}T23:59:59.999Z`);
}

/** Returns the limits of the figures' provenance, which are shown in bold wherever those figures are. */
export function getProvenanceLimits(authority: Authority, isDegreeSpecific: boolean): string[] {
  const limits: string[] = [];
  if (authority === 'TC') limits.push('Not compared with TC’s own document.');
  if (isDegreeSpecific) limits.push('Not compared with the FAA’s workbook.');
  return limits;
}
