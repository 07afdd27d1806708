import type { Dataset } from '../dataset/createDataset';
import type { Intensity, Weather } from '../dataset/vocabulary';
import { getSnowIntensity, type SnowObservation } from '../holdover/getSnowIntensity';
import type { Conditions } from '../holdover/holdoverTypes';
import { isTemperatureInRange } from '../holdover/temperature';
import { getHeavierIntensity, getIntensities } from '../holdover/weather';
import { classifyWeather } from './classifyWeather';
import type { MetarReport } from './decodeMetar';
import type { AskQuestion, MetarAnswers, MetarQuestion } from './metarQuestions';
import type { Precipitation } from './parseWeatherGroup';
import { resolvePrecipitation } from './resolvePrecipitation';

/** The suggested intensity is the heavier of `reportedIntensity` and `tableIntensity`. */
export interface SnowAssessment extends SnowObservation {
  reportedIntensity: Intensity;
  tableIntensity: Intensity;
}

export type BlockedReason = 'unreadableGroup' | 'noTemperature' | 'temperatureOutOfRange';
export type TemperatureOnlyReason = 'unanswered' | 'noIcingCondition' | 'weatherMissing' | 'noVisibility';

export type MetarOutcome =
  | { kind: 'conditions'; conditions: Conditions; snow: SnowAssessment | null }
  | { kind: 'lightingRequired'; weather: Weather }
  | { kind: 'temperatureOnly'; temperatureC: number; reason: TemperatureOnlyReason }
  | { kind: 'blocked'; reason: BlockedReason };

interface MetarSuggestion {
  outcome: MetarOutcome;
  /** The questions that apply, answered or not, in the order in which they arise. */
  questions: MetarQuestion[];
}

/** Returns the intensity of the heaviest component. Ice crystals and freezing fog are reported without one. */
function getReportedIntensity(precipitation: Precipitation[]): Intensity {
  return precipitation
    .filter(({ code }) => code !== 'IC' && code !== 'FZFG')
    .map(({ intensity }) => intensity)
    .reduce(getHeavierIntensity, 'light');
}

function getOutcome(dataset: Dataset, report: MetarReport, askQuestion: AskQuestion): MetarOutcome {
  const { temperatureC, visibility } = report;
  if (report.unreadableGroups.length > 0) return { kind: 'blocked', reason: 'unreadableGroup' };
  if (temperatureC === null) return { kind: 'blocked', reason: 'noTemperature' };
  if (!isTemperatureInRange(temperatureC)) return { kind: 'blocked', reason: 'temperatureOutOfRange' };
  if (report.isWeatherMissing) return { kind: 'temperatureOnly', temperatureC, reason: 'weatherMissing' };

  const precipitation = resolvePrecipitation(report, askQuestion);
  if (precipitation === null) return { kind: 'temperatureOnly', temperatureC, reason: 'unanswered' };

  const weather = classifyWeather(precipitation, report, askQuestion);
  if (weather === 'unanswered') return { kind: 'temperatureOnly', temperatureC, reason: 'unanswered' };
  if (weather === 'none') return { kind: 'temperatureOnly', temperatureC, reason: 'noIcingCondition' };

  const reportedIntensity = getIntensities(weather).length > 0 ? getReportedIntensity(precipitation) : null;
  if (reportedIntensity === null || !precipitation.some(({ code }) => code === 'SN')) {
    return {
      kind: 'conditions',
      conditions: { weather, intensity: reportedIntensity, temperatureC },
      snow: null,
    };
  }

  // The intensity of snow, alone or mixed, requires the visibility table (Tables p. 74).
  if (visibility === null) return { kind: 'temperatureOnly', temperatureC, reason: 'noVisibility' };
  const lighting = askQuestion('lighting');
  if (lighting === undefined) return { kind: 'lightingRequired', weather };

  const observation = { visibility, lighting, temperatureC };
  const tableIntensity = getSnowIntensity(dataset, observation);
  return {
    kind: 'conditions',
    conditions: { weather, intensity: getHeavierIntensity(reportedIntensity, tableIntensity), temperatureC },
    snow: { ...observation, reportedIntensity, tableIntensity },
  };
}

/** Suggests the calculator's conditions for `report`, given the pilot's `answers` so far. */
export function suggestConditions(
  dataset: Dataset,
  report: MetarReport,
  answers: MetarAnswers,
): MetarSuggestion {
  const questions = new Set<MetarQuestion>();
  const outcome = getOutcome(dataset, report, (question) => {
    questions.add(question);
    return answers[question];
  });
  return { outcome, questions: [...questions] };
}
