import { z } from 'zod';

import { AUTHORITIES, VISIBILITY_UNITS } from '../dataset/vocabulary';
import { TEMPERATURE_UNITS } from '../holdover/temperature';

export const ALERT_LEVELS = ['initial', 'last', 'expiry'] as const;
export type AlertLevel = (typeof ALERT_LEVELS)[number];

export const settingsSchema = z.object({
  hasAcceptedDisclaimer: z.boolean(),
  authority: z.enum(AUTHORITIES),
  isDegreeSpecificAllowed: z.boolean(),
  opsEmail: z.string().nullable(),
  initialLeadMinutes: z.int().positive(),
  lastLeadMinutes: z.int().positive(),
  alertSignals: z.record(
    z.enum(ALERT_LEVELS),
    z.object({ hasSound: z.boolean(), hasVibration: z.boolean() }),
  ),
  temperatureUnit: z.enum(TEMPERATURE_UNITS),
  visibilityUnit: z.enum(VISIBILITY_UNITS),
  startClock: z.enum(['utc', 'device']),
  endDisplay: z.enum(['countdown', 'utc', 'device']),
  theme: z.enum(['system', 'light', 'dark']),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  hasAcceptedDisclaimer: false,
  authority: 'FAA',
  isDegreeSpecificAllowed: false,
  opsEmail: null,
  initialLeadMinutes: 5,
  lastLeadMinutes: 2,
  alertSignals: {
    initial: { hasSound: true, hasVibration: true },
    last: { hasSound: true, hasVibration: true },
    expiry: { hasSound: true, hasVibration: true },
  },
  temperatureUnit: 'C',
  visibilityUnit: 'SM',
  startClock: 'utc',
  endDisplay: 'countdown',
  theme: 'system',
};
