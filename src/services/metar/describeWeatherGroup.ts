import { parseWeatherGroup } from './parseWeatherGroup';

const CODE_NAMES: Partial<Record<string, string>> = {
  DZ: 'drizzle',
  RA: 'rain',
  SN: 'snow',
  SG: 'snow grains',
  IC: 'ice crystals',
  PL: 'ice pellets',
  GS: 'snow pellets or small hail',
  GR: 'hail',
  UP: 'unknown precipitation',
  FZDZ: 'freezing drizzle',
  FZRA: 'freezing rain',
  FZUP: 'unknown freezing precipitation',
  FZFG: 'freezing fog',
  BR: 'mist',
  FG: 'fog',
  HZ: 'haze',
  FU: 'smoke',
  DU: 'dust',
  SA: 'sand',
  VA: 'volcanic ash',
  BLSN: 'blowing snow',
  DRSN: 'drifting snow',
  SQ: 'squalls',
  TS: 'thunderstorm',
};

const INTENSITY_PREFIXES: Partial<Record<string, string>> = { '-': 'light ', '+': 'heavy ' };

/** Returns for example "Light snow and rain" for "-SHSNRA", or null if `group` cannot be parsed. */
export function describeWeatherGroup(group: string): string | null {
  const weather = parseWeatherGroup(group);
  if (weather === null) return null;

  const codes = [...weather.precipitation.map(({ code }) => code), ...weather.otherCodes];
  const names = codes.map((code) => CODE_NAMES[code] ?? 'other weather').join(' and ');
  const description = (INTENSITY_PREFIXES[group.charAt(0)] ?? '') + names;
  return description.charAt(0).toUpperCase() + description.slice(1);
}
