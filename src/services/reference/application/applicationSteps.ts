import { isInBand } from '../../dataset/temperatureBand';
import type { Mixture } from '../../dataset/vocabulary';

export type ApplicationMethod = 'oneStep' | 'twoStep';

export interface ApplicationStep {
  title: string;
  instructions: string[];
  /** The permitted mixtures; empty where the freezing point decides the mixture. */
  mixtures: Mixture[];
  startsHoldoverTime: boolean;
}

export interface ApplicationRow {
  /** In the notation of `parseTemperatureBand`. */
  band: string;
  mixtures: Mixture[];
}

export type StepsByMethod = Record<ApplicationMethod, ApplicationStep[]>;

const SECOND_STEP_TIMING_TEXTS = [
  'Spray before the first fluid freezes, which usually leaves 3 minutes.',
  'You may have longer, or less in heavy precipitation, in colder air or on composite surfaces. If need be, do both steps one area at a time.',
];

const HOT_TYPE_I_TEXTS = [
  'Use a Type I mixture that leaves the nozzle at 60 °C (140 °F) or hotter.',
  'Its freezing point must lie 10 °C (18 °F) or more below the outside air temperature.',
];

function createFinalStep(title: string, mixtures: Mixture[], instructions: string[]): ApplicationStep {
  return { title, instructions, mixtures, startsHoldoverTime: true };
}

/** Plain water is permitted only in the band at or above 0 °C. */
function createTwoSteps(
  row: ApplicationRow,
  deIcingFluid: string,
  antiIcingTexts: string[],
): ApplicationStep[] {
  const deIcingTexts = isInBand(row.band, 0)
    ? [`Clean the aircraft with hot water, or with a heated ${deIcingFluid} mixture.`]
    : [
        `Clean the aircraft with a heated ${deIcingFluid} mixture.`,
        'Its freezing point must be no warmer than the outside air.',
      ];
  return [
    { title: 'De-ice', instructions: deIcingTexts, mixtures: [], startsHoldoverTime: false },
    createFinalStep('Anti-ice', row.mixtures, [...antiIcingTexts, ...SECOND_STEP_TIMING_TEXTS]),
  ];
}

/** Table 63 (Tables p. 89). */
export function createTypeISteps(row: ApplicationRow): StepsByMethod {
  return {
    oneStep: [
      createFinalStep('De-ice and anti-ice', row.mixtures, [
        ...HOT_TYPE_I_TEXTS,
        'When everything frozen is gone, keep spraying without a break: at least another 1 l/m² (about 2 gal per 100 sq ft).',
      ]),
    ],
    twoStep: createTwoSteps(row, 'Type I', [
      ...HOT_TYPE_I_TEXTS,
      'Put at least 1 l/m² (about 2 gal per 100 sq ft) on the clean surfaces.',
    ]),
  };
}

/** Table 64 (Tables p. 90). */
export function createTypeIIAndIVSteps(row: ApplicationRow): StepsByMethod {
  return {
    oneStep: [
      createFinalStep('De-ice and anti-ice', row.mixtures, [
        'Clean and coat the aircraft with heated Type II or Type IV.',
        'If the aircraft is already clean, the fluid need not be heated.',
      ]),
    ],
    twoStep: createTwoSteps(row, 'Type I, II, III or IV', [
      'Coat the clean surfaces with Type II or Type IV, heated or not.',
    ]),
  };
}

/** Table 65 (Tables p. 91). */
export function createTypeIIISteps(row: ApplicationRow): StepsByMethod {
  const coatingText = 'Coat the clean surfaces with unheated Type III.';
  return {
    oneStep: [
      createFinalStep('Anti-ice only', row.mixtures, [
        'The aircraft must already be clean. If it needs de-icing, use two steps.',
        coatingText,
      ]),
    ],
    twoStep: createTwoSteps(row, 'Type I, II, III or IV', [coatingText]),
  };
}
