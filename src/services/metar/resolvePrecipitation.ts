import type { MetarReport } from './decodeMetar';
import type { AskQuestion } from './metarQuestions';
import type { Precipitation, PrecipitationCode } from './parseWeatherGroup';

/** The contiguous states, Alaska and Hawaii. */
const US_STATION_PATTERN = /^(?:K|P[AFOPH])/;
const CANADIAN_STATION_PATTERN = /^C/;
const US_SMALL_HAIL_REMARK_PATTERN = /\bGR (?:LESS THAN |< ?|M)1\/4\b/;
const CANADIAN_HAIL_REMARK_PATTERN = /\b(?:HAIL|DIAM)/;
const CANADIAN_PELLET_GROUP_PATTERN = /(?:SH|TS)(?:[A-Z]{2})*GS/;

/** True for "GR", unless a US station remarks that the hail is smaller than 1/4 inch (GI p. 21). */
export function hasHail({ precipitation, station, remarksText }: MetarReport): boolean {
  const isSmallHail = US_STATION_PATTERN.test(station) && US_SMALL_HAIL_REMARK_PATTERN.test(remarksText);
  return !isSmallHail && precipitation.some(({ code }) => code === 'GR');
}

/** "GS" is snow pellets or small hail, by the country of the station (GI p. 21). */
function resolvePelletCode(report: MetarReport, askQuestion: AskQuestion): PrecipitationCode | undefined {
  if (US_STATION_PATTERN.test(report.station)) return 'SN';
  if (!CANADIAN_STATION_PATTERN.test(report.station)) return 'PL';
  if (CANADIAN_HAIL_REMARK_PATTERN.test(report.remarksText)) return 'PL';
  if (report.weatherGroups.some((group) => CANADIAN_PELLET_GROUP_PATTERN.test(group))) return 'SN';

  // The guidelines do not define a Canadian "GS" without "SH" or "TS".
  const pelletType = askQuestion('pelletType');
  return pelletType && (pelletType === 'snowPellets' ? 'SN' : 'PL');
}

function resolveCode(
  code: PrecipitationCode,
  report: MetarReport,
  askQuestion: AskQuestion,
): PrecipitationCode | undefined {
  switch (code) {
    case 'SG':
      return 'SN';
    case 'GS':
      return resolvePelletCode(report, askQuestion);
    case 'GR':
      return hasHail(report) ? 'GR' : 'PL';
    case 'UP':
    case 'FZUP': {
      const answer = askQuestion(code === 'UP' ? 'unknownPrecipitation' : 'unknownFreezingPrecipitation');
      return answer === 'unidentified' ? code : answer;
    }
    default:
      return code;
  }
}

/**
 * Replaces each reported code with the one whose times apply: "SN" for snow grains and snow pellets, "PL" for
 * small hail (GI p. 20), and the pilot's observation for "UP". Returns null while a question is unanswered.
 */
export function resolvePrecipitation(report: MetarReport, askQuestion: AskQuestion): Precipitation[] | null {
  const resolved: Precipitation[] = [];
  for (const { code, intensity } of report.precipitation) {
    const resolvedCode = resolveCode(code, report, askQuestion);
    if (resolvedCode === undefined) return null;
    resolved.push({ code: resolvedCode, intensity });
  }
  return resolved;
}
