import type { Lighting } from '../dataset/vocabulary';

type YesOrNo = 'yes' | 'no';

/** The pilot's answers to the questions that a report leaves open. */
export interface MetarAnswers {
  unknownPrecipitation?: 'SN' | 'PL' | 'RA' | 'FZDZ' | 'FZRA' | 'unidentified';
  unknownFreezingPrecipitation?: 'FZDZ' | 'FZRA' | 'unidentified';
  pelletType?: 'snowPellets' | 'smallHail';
  isRainFreezing?: YesOrNo;
  isWingColdSoaked?: YesOrNo;
  isFrostForming?: YesOrNo;
  fogDeposit?: 'freezingFog' | 'activeFrost' | 'neither';
  isFogFreezing?: YesOrNo;
  lighting?: Lighting;
}

export type MetarQuestion = keyof MetarAnswers;
export type MetarAnswer<Question extends MetarQuestion = MetarQuestion> = NonNullable<MetarAnswers[Question]>;

/** Records that `question` applies to the report, and returns the pilot's answer if there is one yet. */
export type AskQuestion = <Question extends MetarQuestion>(question: Question) => MetarAnswers[Question];
