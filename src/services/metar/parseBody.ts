import type { Visibility } from '../dataset/vocabulary';
import { parseVisibility } from '../holdover/parseVisibility';
import { parseWeatherGroup, type WeatherGroup } from './parseWeatherGroup';

export interface MetarBody extends WeatherGroup {
  temperatureC: number | null;
  /** Also true for "M00", which is below 0 °C although `temperatureC` is 0. */
  isBelowZero: boolean;
  /** The prevailing visibility. */
  visibility: Visibility | null;
  /** A lower visibility in one direction. */
  minimumVisibility: Visibility | null;
  /** The observed weather groups as written, whether parsed or not. */
  weatherGroups: string[];
  /** Groups that could hold observed weather and could not be parsed. */
  unreadableGroups: string[];
  /** An automatic station could not observe the weather. */
  isWeatherMissing: boolean;
}

/** Unanchored, so that it also matches mistyped words: "TEMP0", "TTEMPO", "TEMPO4000", "BCMG". */
const TREND_PATTERN =
  /TEMP|[ET]MPO|TEM?PO|TEPMO|BEC|[BE]CMG|NOS[I1G]|^(?:INTER|TREND|PROB\d\d|(?:FM|TL|AT)\d{4})/;
const WIND_PATTERN = /^(?:E?[\d/P]{4,7}|VRB[\d/]{1,3})(?:G[\d/P]{1,4})?(?:KTS?|MPS|KMH)$/;
const TEMPERATURE_PATTERN = /^([M-]\d\d?|\d\d)\/(?:[M-]?\d\d?|[/MX]*)$/;
const PRESSURE_PATTERN = /^(?:Q|QNH|A)[\d/]{4}$/;
const VISIBILITY_PATTERN = /^(CAVOK|[MP]?\d{4}|\d+K?M|[MP]?\d[\d /.]*SM)(NDV|[NS][EW]?|[EW])?$/;
/** Matches one group, where "1 1/2SM" and "1 SM" are one group each. */
const GROUP_PATTERN = /(?:\d )?[MP]?[\d/]+ ?SM(?= |$)|\S+/g;
const MISSING_WEATHER_GROUP = '//';

/** Groups that do not report the temperature, the visibility or the weather at the station. */
const IGNORED_GROUP_PATTERNS = Object.values({
  reportModifier: /^(?:AUTO|COR|RTD|NIL|CC[A-Z])$/,
  wind: WIND_PATTERN,
  windVariation: /^[\d/]{3}V[\d/]{3}$/,
  runwayVisualRangeOrState: /^(?:R[\d/]{2}[LCR]?\/(?:CLRD)?[\d/PMV]*(?:FT?)?\/?[UDN]?|RVRNO|R\/SNOCLO)$/,
  cloud: /^(?:(?:FEW|SCT|BKN|[O0]VC|VV|\/{3})[\d/O]{2,4})?\/*(?:(?:CB|TCU)\/*)?$/,
  noCloud: /^(?:SKC|CLR|NSC|NCD|NSW)$/,
  missingValue: /^(?:\/+(?:SM|NDV|M?\d\d)?|XX\/XX)$/,
  recentWeather: /^RE[A-Z/]{2,}$/,
  vicinityWeather: /^VC(?:TS|SH(?:RA|SN)*|(?:FZ)?FG|BL(?:SN|SA|DU)|PO|FC|SS|DS|VA)$/,
  colourState: /^(?:BLACK)?(?:BLU|WHT|GRN|YLO[12]?|AMB|RED)\+?$/,
});

function isIgnoredGroup(group: string): boolean {
  return IGNORED_GROUP_PATTERNS.some((pattern) => pattern.test(group));
}

function parseTemperatureGroup(group: string): Pick<MetarBody, 'temperatureC' | 'isBelowZero'> {
  const signedText = TEMPERATURE_PATTERN.exec(group)?.[1]?.replace('M', '-');
  if (signedText === undefined) return { temperatureC: null, isBelowZero: false };
  // `|| 0` replaces the negative zero of "M00".
  return { temperatureC: Number(signedText) || 0, isBelowZero: signedText.startsWith('-') };
}

/** Stores `group` in `body` and returns true if it is the prevailing or a directional visibility. */
function readVisibilityGroup(body: MetarBody, group: string): boolean {
  const [, distanceText = '', direction] = VISIBILITY_PATTERN.exec(group) ?? [];
  const parsed = parseVisibility(distanceText, 'm');
  if (parsed.kind !== 'valid') return false;

  const { visibility } = parsed;
  if (body.visibility === null) {
    body.visibility = visibility;
    return true;
  }
  if (visibility.unit === 'm' && body.visibility.unit === 'm' && visibility.value <= body.visibility.value) {
    body.minimumVisibility = visibility;
    return true;
  }
  // Some stations add the highest visibility with its direction.
  return direction !== undefined;
}

function readWeatherGroup(body: MetarBody, group: string): void {
  if (/^[-+]?[A-Z]+$/.test(group)) body.weatherGroups.push(group);

  const weather = parseWeatherGroup(group);
  if (weather === null) {
    body.unreadableGroups.push(group);
    return;
  }
  body.precipitation.push(...weather.precipitation);
  body.otherCodes.push(...weather.otherCodes);
}

function takeUntil(groups: string[], isEnd: (group: string) => boolean): string[] {
  const endIndex = groups.findIndex(isEnd);
  return endIndex === -1 ? groups : groups.slice(0, endIndex);
}

/** Parses the text between the observation time and the remarks, without its trend forecast. */
export function parseBody(bodyText: string): MetarBody {
  const groups = takeUntil(bodyText.match(GROUP_PATTERN) ?? [], (group) => TREND_PATTERN.test(group));
  const leadingGroups = takeUntil(
    groups,
    (group) => TEMPERATURE_PATTERN.test(group) || PRESSURE_PATTERN.test(group),
  );
  // A second wind or visibility starts a trend whose keyword is missing.
  const trailingGroups = takeUntil(
    groups.slice(leadingGroups.length),
    (group) => WIND_PATTERN.test(group) || VISIBILITY_PATTERN.test(group),
  );

  const body: MetarBody = {
    ...parseTemperatureGroup(trailingGroups[0] ?? ''),
    visibility: null,
    minimumVisibility: null,
    weatherGroups: [],
    precipitation: [],
    otherCodes: [],
    unreadableGroups: [],
    isWeatherMissing: leadingGroups.includes(MISSING_WEATHER_GROUP),
  };
  for (const group of leadingGroups) {
    if (!isIgnoredGroup(group) && !readVisibilityGroup(body, group)) readWeatherGroup(body, group);
  }
  // Other weather after the temperature can be a misplaced observation, so it is not skipped.
  body.unreadableGroups.push(
    ...trailingGroups.filter((group) => !isIgnoredGroup(group) && parseWeatherGroup(group) !== null),
  );
  return body;
}
