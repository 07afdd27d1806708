import type { Aircraft } from '../../src/services/aircraft/aircraft';
import type { Entitlement } from '../../src/services/billing/BillingService';
import { getProductId } from '../../src/services/billing/productId';
import { HOUR_MS } from '../../src/services/clock/Clock';
import { EMPTY_CONDITIONS_INPUT, type ConditionsInput } from '../../src/services/conditions/conditionsInput';
import { loadBundledDatasetFile } from '../../src/services/dataset/loadBundledDataset';
import type { FluidSelection } from '../../src/services/holdover/holdoverTypes';
import { DEFAULT_SETTINGS, type Settings } from '../../src/services/settings/settings';
import { serializeRecord } from '../../src/services/storage/recordFormat';

/** The time at which tests and screenshots run. */
export const SAMPLE_NOW_MS = Date.parse('2027-01-09T05:12:00Z');

export const LIGHT_SNOW: Partial<ConditionsInput> = {
  temperatureC: -3,
  weather: 'snow',
  lighting: 'night',
  intensitySource: { kind: 'chosen', intensity: 'light' },
};

export interface SampleOptions {
  settings?: Partial<Settings>;
  aircraft?: Partial<Aircraft>;
  conditions?: Partial<ConditionsInput>;
  fluid?: Partial<FluidSelection>;
  favouriteIds?: string[];
  /** null: not subscribed. */
  entitlement?: Partial<Entitlement> | null;
  /** Further records, as their data by storage key. */
  records?: Record<string, unknown>;
}

/** Returns the storage content of a subscribed user with an A320 and generic Type IV 100/0. */
export function createSampleRecords(
  options: SampleOptions = {},
  nowMs = SAMPLE_NOW_MS,
): Record<string, string> {
  const { season } = loadBundledDatasetFile('FAA').edition;
  const aircraft: Aircraft = {
    id: 'a320',
    name: 'A320',
    flaps: 'retracted',
    wingSurface: 'aluminum',
    rotationSpeed: 'high115',
    ...options.aircraft,
  };
  const entitlement: Entitlement = {
    productId: getProductId(season),
    season,
    active: true,
    expiresAt: nowMs + 300 * 24 * HOUR_MS,
    lastCheckedAt: nowMs,
    ...options.entitlement,
  };
  const dataByKey = {
    settings: { ...DEFAULT_SETTINGS, hasAcceptedDisclaimer: true, ...options.settings },
    aircraft: { fleet: [aircraft], selectedId: aircraft.id },
    conditions: { input: { ...EMPTY_CONDITIONS_INPUT, ...options.conditions }, lastUsedAt: nowMs },
    fluids: {
      selection: { fluidType: 'IV', fluidId: null, mixture: '100/0', ...options.fluid },
      favouriteIds: options.favouriteIds ?? [],
    },
    entitlement: options.entitlement === null ? null : entitlement,
    ...options.records,
  };
  return Object.fromEntries(Object.entries(dataByKey).map(([key, data]) => [key, serializeRecord(data)]));
}
