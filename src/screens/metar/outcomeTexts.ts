import type { Weather } from '../../services/dataset/vocabulary';
import { BLOWING_SNOW_CAUTION } from '../../services/holdover/explainResult';
import {
  formatTemperature,
  TEMPERATURE_LIMITS,
  type TemperatureUnit,
} from '../../services/holdover/temperature';
import { formatVisibility } from '../../services/holdover/visibilityRange';
import { getHeavierIntensity, isIcePelletWeather, isSnowWeather } from '../../services/holdover/weather';
import { formatWeather, INTENSITY_LABELS, WEATHER_LABELS } from '../../services/holdover/weatherLabels';
import { isLiquid } from '../../services/metar/classifyWeather';
import type { MetarReport } from '../../services/metar/decodeMetar';
import type { MetarCaution } from '../../services/metar/getMetarCautions';
import type {
  BlockedReason,
  MetarOutcome,
  SnowAssessment,
  TemperatureOnlyReason,
} from '../../services/metar/suggestConditions';

interface OutcomeText {
  title: string;
  message: string;
}

export const CAUTION_TEXTS: Record<MetarCaution, string> = {
  takeOffNotApproved: 'Take-off is not approved in this weather.',
  freezingMist: 'Check for freezing mist: snow with freezing mist has no holdover time.',
  blowingSnow: BLOWING_SNOW_CAUTION,
  lowerDirectionalVisibility: 'Visibility is lower in one direction. The snow may be heavier where you are.',
  freezingRainSensorOff: 'The station’s freezing rain sensor is off. Check what is falling.',
};

const TEMPERATURE_ONLY_TEXTS: Record<TemperatureOnlyReason, OutcomeText> = {
  unanswered: { title: 'Your answer is needed', message: 'The report alone does not settle the weather.' },
  noIcingCondition: {
    title: 'No weather to fill in',
    message: 'With this answer, no condition in the holdover tables applies.',
  },
  weatherMissing: {
    title: 'Weather not reported',
    message: 'The station could not observe the weather. Apply the temperature, then choose what you see.',
  },
  noVisibility: {
    title: 'Visibility not reported',
    message:
      'Snow intensity needs a visibility. Apply the temperature, then choose the weather and intensity.',
  },
};

const WEATHER_REASONS: Partial<Record<Weather, string>> = {
  freezingFog: 'Freezing fog, freezing mist and ice crystals have the same times.',
  freezingDrizzle: 'If you cannot positively identify drizzle, use light freezing rain.',
  activeFrost: 'From your answer.',
  rainOnColdSoakedWing: 'From your answer.',
  hail: 'Hail has no holdover or allowance time.',
  otherMixture: 'No holdover time exists for this weather.',
};

function explainSnowIntensity({
  visibility,
  lighting,
  reportedIntensity,
  tableIntensity,
}: SnowAssessment): string {
  const reported = INTENSITY_LABELS[reportedIntensity].toLowerCase();
  const counted = INTENSITY_LABELS[tableIntensity].toLowerCase();
  const observation = `${formatVisibility(visibility)} ${lighting === 'day' ? 'by day' : 'at night'}`;
  const comparison = `Reported ${reported}; ${observation} counts as ${counted}.`;
  const isTableDecisive = getHeavierIntensity(tableIntensity, reportedIntensity) === tableIntensity;
  return isTableDecisive ? comparison : `${comparison} The heavier of the two applies.`;
}

function explainPellets({ precipitation }: MetarReport, weather: Weather): string | null {
  const codes = precipitation.map(({ code }) => code);
  const pelletCode = codes.find((code) => code === 'GS' || code === 'GR');
  if (!pelletCode || codes.includes('PL')) return null;
  if (isSnowWeather(weather)) return `${pelletCode} here is snow pellets, which count as snow.`;
  return isIcePelletWeather(weather)
    ? `${pelletCode} here is taken as small hail, which counts as ice pellets.`
    : null;
}

function explainHeavyRain({ precipitation }: MetarReport, weather: Weather): string | null {
  const hasHeavyRain = precipitation.some(({ code, intensity }) => isLiquid(code) && intensity === 'heavy');
  return weather === 'otherMixture' && hasHeavyRain ? 'No table covers heavy rain or drizzle.' : null;
}

function describeBlock(reason: BlockedReason, report: MetarReport, unit: TemperatureUnit): OutcomeText {
  switch (reason) {
    case 'unreadableGroup':
      return {
        title: `Not understood: ${[...new Set(report.unreadableGroups)].join(', ')}`,
        message:
          'This could change the weather, so nothing is suggested. Correct the report, or enter the conditions yourself.',
      };
    case 'noTemperature':
      return {
        title: 'No temperature in this report',
        message: 'Check that the whole report was pasted, or enter the conditions yourself.',
      };
    case 'temperatureOutOfRange': {
      const { min, max } = TEMPERATURE_LIMITS.C;
      return {
        title: 'Temperature out of range',
        message: `The calculator covers ${formatTemperature(min, unit)} to +${formatTemperature(max, unit)}.`,
      };
    }
  }
}

/** Returns the suggestion with its reasoning, or the reason why there is none. */
export function describeOutcome(
  outcome: MetarOutcome,
  report: MetarReport,
  unit: TemperatureUnit,
): OutcomeText {
  switch (outcome.kind) {
    case 'blocked':
      return describeBlock(outcome.reason, report, unit);
    case 'temperatureOnly':
      return TEMPERATURE_ONLY_TEXTS[outcome.reason];
    case 'lightingRequired':
      return { title: WEATHER_LABELS[outcome.weather], message: 'Choose day or night to get the intensity.' };
    case 'conditions': {
      const { conditions, snow } = outcome;
      const reasons = [
        explainPellets(report, conditions.weather),
        explainHeavyRain(report, conditions.weather),
        snow && explainSnowIntensity(snow),
        WEATHER_REASONS[conditions.weather],
      ];
      return {
        title: formatWeather(conditions),
        message: reasons.filter(Boolean).join(' ') || 'Intensity as reported.',
      };
    }
  }
}
