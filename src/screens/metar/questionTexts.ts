import type { Segment } from '../../components/SegmentedControl';
import type { MetarAnswer, MetarQuestion } from '../../services/metar/metarQuestions';
import { LIGHTING_SEGMENTS } from '../shared/segments';

interface QuestionText<Question extends MetarQuestion> {
  title: string;
  reason?: string;
  answers: Segment<MetarAnswer<Question>>[];
}

const YES_OR_NO: Segment<'yes' | 'no'>[] = [
  { value: 'yes', label: 'Yes' },
  { value: 'no', label: 'No' },
];

const FREEZING_ANSWERS: Segment<MetarAnswer<'unknownFreezingPrecipitation'>>[] = [
  { value: 'FZDZ', label: 'Freezing drizzle' },
  { value: 'FZRA', label: 'Freezing rain' },
  { value: 'unidentified', label: 'Mixed or not sure' },
];

export const QUESTION_TEXTS: { [Question in MetarQuestion]: QuestionText<Question> } = {
  unknownPrecipitation: {
    title: 'What do you see falling?',
    reason: 'The station could not identify the precipitation.',
    answers: [
      { value: 'SN', label: 'Snow' },
      { value: 'PL', label: 'Ice pellets' },
      { value: 'RA', label: 'Rain' },
      ...FREEZING_ANSWERS,
    ],
  },
  unknownFreezingPrecipitation: {
    title: 'What do you see falling?',
    reason: 'The station reports only that it is freezing. Unless it is clearly drizzle, choose rain.',
    answers: FREEZING_ANSWERS,
  },
  pelletType: {
    title: 'Snow pellets or small hail?',
    reason: 'The report does not say which. Small hail counts as ice pellets.',
    answers: [
      { value: 'snowPellets', label: 'Snow pellets' },
      { value: 'smallHail', label: 'Small hail' },
    ],
  },
  isRainFreezing: {
    title: 'Is the rain or drizzle freezing?',
    reason: 'It is not reported as freezing, but it can be at this temperature.',
    answers: YES_OR_NO,
  },
  isWingColdSoaked: {
    title: 'Is the wing cold-soaked?',
    reason: 'Rain or drizzle can freeze on a wing that cold fuel keeps below 0\u00a0°C.',
    answers: YES_OR_NO,
  },
  isFrostForming: {
    title: 'Is frost forming?',
    reason: 'No precipitation is reported, and a METAR does not report frost.',
    answers: YES_OR_NO,
  },
  fogDeposit: {
    title: 'What do you see on the aircraft?',
    reason: 'Mist or fog can be freezing at this temperature.',
    answers: [
      { value: 'freezingFog', label: 'Freezing mist or fog' },
      { value: 'activeFrost', label: 'Frost' },
      { value: 'neither', label: 'Neither' },
    ],
  },
  isFogFreezing: {
    title: 'Is the fog freezing?',
    reason: 'It is not reported as freezing. Snow with freezing fog has its own, shorter times.',
    answers: YES_OR_NO,
  },
  lighting: { title: 'Day or night?', answers: LIGHTING_SEGMENTS },
};
