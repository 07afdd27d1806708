import { z } from 'zod';

import { aircraftSchema } from '../aircraft/aircraft';
import { conditionsInputSchema } from '../conditions/conditionsInput';
import { AUTHORITIES, INTENSITIES, WEATHERS } from '../dataset/vocabulary';
import { fluidSelectionSchema } from '../fluids/fluidSelection';
import {
  CAUTIONS,
  NO_HOLDOVER_REASONS,
  type Conditions,
  type HoldoverQuery,
} from '../holdover/holdoverTypes';

const minutesSchema = z.int().nonnegative();

const tableCellFields = {
  source: z.object({ table: z.string(), page: z.string() }),
  band: z.string(),
  cautions: z.array(z.enum(CAUTIONS)),
};

const timedResultSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('holdover'),
    minMinutes: minutesSchema,
    maxMinutes: minutesSchema,
    isDegreeSpecific: z.boolean(),
    ...tableCellFields,
  }),
  z.object({ kind: z.literal('allowance'), allowanceMinutes: minutesSchema, ...tableCellFields }),
]);

const noHoldoverSchema = z.object({
  kind: z.literal('noHoldover'),
  reason: z.enum(NO_HOLDOVER_REASONS),
  explanation: z.string(),
});

const lookupSchema = z.object({
  enteredAt: z.number(),
  /** The form as the pilot filled it in, from which `conditions` was resolved. */
  input: conditionsInputSchema,
  conditions: z.object({
    weather: z.enum(WEATHERS),
    intensity: z.enum(INTENSITIES).nullable(),
    temperatureC: z.number(),
  }),
  result: z.discriminatedUnion('kind', [timedResultSchema, noHoldoverSchema]),
});
/** One set of conditions during a session, with the result that the tables gave for it. */
export type SessionLookup = z.infer<typeof lookupSchema>;

const reportDetailsSchema = z.object({
  flightNumber: z.string(),
  registration: z.string(),
  airport: z.string(),
  procedure: z.enum(['oneStep', 'twoStep']).nullable(),
});
export type ReportDetails = z.infer<typeof reportDetailsSchema>;

export const EMPTY_REPORT_DETAILS: ReportDetails = {
  flightNumber: '',
  registration: '',
  airport: '',
  procedure: null,
};

export const sessionSchema = z.object({
  id: z.string(),
  createdAt: z.number(),
  /** When the final anti-icing step began (GI p. 35), in whole seconds. */
  startAt: z.number(),
  stoppedAt: z.number().nullable(),
  /** The device's offset at `createdAt`. */
  utcOffsetMinutes: z.number(),
  /** How far the times were moved back to follow the device clock. */
  clockSetBackMs: z.number().nonnegative(),
  authority: z.enum(AUTHORITIES),
  edition: z.object({ season: z.string(), version: z.string(), validUntil: z.string() }),
  fluid: fluidSelectionSchema,
  brandName: z.string().nullable(),
  aircraft: aircraftSchema,
  isDegreeSpecificAllowed: z.boolean(),
  initialLookup: lookupSchema.extend({ result: timedResultSchema }),
  weatherChanges: z.array(lookupSchema),
  reportDetails: reportDetailsSchema,
});
/** One treatment. It holds everything that it shows, so later settings and datasets do not alter it. */
export type Session = z.infer<typeof sessionSchema>;

/** Oldest first. */
export function listLookups(session: Session): SessionLookup[] {
  return [session.initialLookup, ...session.weatherChanges];
}

export function getLatestLookup(session: Session): SessionLookup {
  return session.weatherChanges.at(-1) ?? session.initialLookup;
}

export function getSessionQuery(session: Session, conditions: Conditions): HoldoverQuery {
  const { aircraft, fluid, isDegreeSpecificAllowed } = session;
  return { ...aircraft, ...fluid, ...conditions, isDegreeSpecificAllowed };
}
