import { z } from 'zod';

import { AUTHORITIES, INTENSITIES, LIGHTINGS, VISIBILITY_UNITS, WEATHERS } from '../dataset/vocabulary';

/** The two forms that take conditions: the HOT tab, and "Weather changed" on the Timer tab. */
export type ConditionsTarget = 'calculator' | 'weatherChange';

export const conditionsInputSchema = z.object({
  /** null: the default authority of the settings. */
  authority: z.enum(AUTHORITIES).nullable(),
  temperatureC: z.number().nullable(),
  weather: z.enum(WEATHERS).nullable(),
  lighting: z.enum(LIGHTINGS).nullable(),
  intensitySource: z
    .discriminatedUnion('kind', [
      z.object({ kind: z.literal('chosen'), intensity: z.enum(INTENSITIES) }),
      z.object({
        kind: z.literal('visibility'),
        visibility: z.object({ value: z.number(), unit: z.enum(VISIBILITY_UNITS) }),
        /** From a METAR; applies when it is heavier than the intensity of `visibility`. */
        reportedIntensity: z.enum(INTENSITIES).nullable(),
      }),
    ])
    .nullable(),
  /** Measured, in g/dm²/h. */
  snowRate: z.number().nonnegative().nullable(),
  hasBlowingSnow: z.boolean(),
});
export type ConditionsInput = z.infer<typeof conditionsInputSchema>;

export const EMPTY_CONDITIONS_INPUT: ConditionsInput = {
  authority: null,
  temperatureC: null,
  weather: null,
  lighting: null,
  intensitySource: null,
  snowRate: null,
  hasBlowingSnow: false,
};
