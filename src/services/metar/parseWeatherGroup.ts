import type { Intensity } from '../dataset/vocabulary';

/** Precipitation, and freezing fog, which has a holdover time and so counts in a mixture (GI p. 23). */
const PRECIPITATION_CODES = [
  'DZ',
  'RA',
  'SN',
  'SG',
  'IC',
  'PL',
  'GS',
  'GR',
  'UP',
  'FZDZ',
  'FZRA',
  'FZUP',
  'FZFG',
] as const;
export type PrecipitationCode = (typeof PRECIPITATION_CODES)[number];

export interface Precipitation {
  code: PrecipitationCode;
  /** The intensity of the whole group, which no component exceeds (GI p. 23). */
  intensity: Intensity;
}

export interface WeatherGroup {
  precipitation: Precipitation[];
  /** Obscurations and other phenomena, such as "BR" and "BLSN". Shallow, partial and patchy fog are "FG". */
  otherCodes: string[];
}

const PHENOMENON_PATTERN =
  /(?:FZ)?(?:DZ|RA|UP|FG)|(?:BL|DR)(?:SN|SA|DU|PY)|SN|SG|IC|PL|GS|GR|BR|FU|VA|DU|SA|HZ|PY|PO|SQ|FC|SS|DS|TS/g;
/** Descriptors that do not change the condition. "VCTSSN" is snow at the station with a thunderstorm nearby. */
const NEUTRAL_DESCRIPTOR_PATTERN = /^VC(?=TS)|SH(?=[A-Z]{2})|(?:MI|BC|PR)(?=(?:FZ)?FG|BR)/g;

function isPrecipitationCode(code: string): code is PrecipitationCode {
  return PRECIPITATION_CODES.some((precipitationCode) => precipitationCode === code);
}

function getGroupIntensity(group: string): Intensity {
  if (group.startsWith('-')) return 'light';
  return group.startsWith('+') ? 'heavy' : 'moderate';
}

/** Parses a present weather group such as "-SHSNRA". Returns null unless all of `group` consists of known codes. */
export function parseWeatherGroup(group: string): WeatherGroup | null {
  const phenomenaText = group.replace(/^[-+]/, '').replace(NEUTRAL_DESCRIPTOR_PATTERN, '');
  const codes = phenomenaText.match(PHENOMENON_PATTERN);
  if (codes?.join('') !== phenomenaText) return null;

  const intensity = getGroupIntensity(group);
  return {
    precipitation: codes.filter(isPrecipitationCode).map((code) => ({ code, intensity })),
    otherCodes: codes.filter((code) => !isPrecipitationCode(code)),
  };
}
