import { LIGHTINGS } from '../dataset/vocabulary';

const YES_OR_NO = ['yes', 'no'] as const;

/** What a report cannot tell, with the answers that the pilot can give. */
export const QUESTION_ANSWERS = {
  unknownPrecipitation: ['SN', 'PL', 'FZDZ', 'FZRA', 'RA', 'unidentified'],
  unknownFreezingPrecipitation: ['FZDZ', 'FZRA', 'unidentified'],
  pelletType: ['snowPellets', 'smallHail'],
  isRainFreezing: YES_OR_NO,
  isWingColdSoaked: YES_OR_NO,
  isFrostForming: YES_OR_NO,
  fogDeposit: ['freezingFog', 'activeFrost', 'neither'],
  isFogFreezing: YES_OR_NO,
  lighting: LIGHTINGS,
} as const;

export type MetarQuestion = keyof typeof QUESTION_ANSWERS;
export type MetarAnswer<Question extends MetarQuestion = MetarQuestion> =
  (typeof QUESTION_ANSWERS)[Question][number];
export type MetarAnswers = { [Question in MetarQuestion]?: MetarAnswer<Question> };

/** Records that `question` applies to the report, and returns the pilot's answer if there is one yet. */
export type AskQuestion = <Question extends MetarQuestion>(question: Question) => MetarAnswers[Question];
