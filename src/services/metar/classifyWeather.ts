import type { Weather } from '../dataset/vocabulary';
import type { MetarReport } from './decodeMetar';
import type { AskQuestion } from './metarQuestions';
import type { Precipitation, PrecipitationCode } from './parseWeatherGroup';

/** 'none': the pilot's answer rules out every condition of the tables. */
type Classification = Weather | 'none' | 'unanswered';

/** A key lists its codes in alphabetical order. Every other combination is a mixture without times (GI p. 23). */
const WEATHER_BY_CODES: Partial<Record<string, Weather>> = {
  SN: 'snow',
  'IC SN': 'snow',
  'FZFG SN': 'snowWithFreezingFog',
  'RA SN': 'snowWithRain',
  'DZ SN': 'snowWithRain',
  'DZ RA SN': 'snowWithRain',
  FZFG: 'freezingFog',
  IC: 'freezingFog',
  'FZFG IC': 'freezingFog',
  FZDZ: 'freezingDrizzle',
  FZRA: 'freezingRain',
  PL: 'icePellets',
  'PL SN': 'icePelletsWithSnow',
  'FZDZ PL': 'icePelletsWithFreezingDrizzle',
  'DZ PL': 'icePelletsWithDrizzle',
  'FZRA PL': 'icePelletsWithFreezingRain',
  'PL RA': 'icePelletsWithRain',
  'FZRA PL SN': 'icePelletsWithFreezingRainAndSnow',
  'PL RA SN': 'icePelletsWithRainAndSnow',
};

const FREEZING_CODES: Partial<Record<PrecipitationCode, PrecipitationCode>> = { RA: 'FZRA', DZ: 'FZDZ' };

export function isLiquid(code: PrecipitationCode): boolean {
  return code in FREEZING_CODES;
}

function findWeather(codes: PrecipitationCode[]): Weather {
  return WEATHER_BY_CODES[[...new Set(codes)].sort().join(' ')] ?? 'otherMixture';
}

function findFreezingWeather(codes: PrecipitationCode[]): Weather {
  return findWeather(codes.map((code) => FREEZING_CODES[code] ?? code));
}

function selectByAnswer<Answer extends string>(
  answer: Answer | undefined,
  classifications: Record<Answer, Classification>,
): Classification {
  return answer === undefined ? 'unanswered' : classifications[answer];
}

function isAtOrBelowZero({ temperatureC }: MetarReport): boolean {
  return temperatureC !== null && temperatureC <= 0;
}

/** Mist or fog at or below 0 °C can be freezing although the report does not say so (GI p. 15). */
export function hasColdMistOrFog(report: MetarReport): boolean {
  return isAtOrBelowZero(report) && report.otherCodes.some((code) => code === 'BR' || code === 'FG');
}

function classifyNoPrecipitation(report: MetarReport, askQuestion: AskQuestion): Classification {
  if (!hasColdMistOrFog(report)) {
    return selectByAnswer(askQuestion('isFrostForming'), { yes: 'activeFrost', no: 'none' });
  }
  const deposit = askQuestion('fogDeposit') ?? 'unanswered';
  return deposit === 'neither' ? 'none' : deposit;
}

/** The times for rain on a cold-soaked wing do not cover heavy rain or drizzle (GI p. 12). */
function classifyRainAboveZero(precipitation: Precipitation[], askQuestion: AskQuestion): Classification {
  const isHeavy = precipitation.some(({ intensity }) => intensity === 'heavy');
  return selectByAnswer(askQuestion('isWingColdSoaked'), {
    yes: isHeavy ? 'otherMixture' : 'rainOnColdSoakedWing',
    no: 'none',
  });
}

/** Returns the single condition for `precipitation`, which is the result of `resolvePrecipitation` for `report`. */
export function classifyWeather(
  precipitation: Precipitation[],
  report: MetarReport,
  askQuestion: AskQuestion,
): Classification {
  const codes = precipitation.map(({ code }) => code);
  if (codes.length === 0) return classifyNoPrecipitation(report, askQuestion);
  if (codes.includes('GR')) return 'hail';
  if (codes.every(isLiquid)) {
    return isAtOrBelowZero(report)
      ? selectByAnswer(askQuestion('isRainFreezing'), { yes: findFreezingWeather(codes), no: 'none' })
      : classifyRainAboveZero(precipitation, askQuestion);
  }

  const weather = findWeather(codes);
  // Rain or drizzle that is reported below 0 °C may be freezing (GI p. 24).
  if (weather !== 'otherMixture' && report.isBelowZero && codes.some(isLiquid)) {
    return selectByAnswer(askQuestion('isRainFreezing'), { yes: findFreezingWeather(codes), no: weather });
  }
  // The observer reported this fog as not freezing, so the question is optional.
  if (weather === 'snow' && isAtOrBelowZero(report) && report.otherCodes.includes('FG')) {
    return askQuestion('isFogFreezing') === 'yes' ? 'snowWithFreezingFog' : 'snow';
  }
  return weather;
}
