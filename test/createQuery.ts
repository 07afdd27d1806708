import { LIGHT_SNOW_QUERY } from '../dev/fakes/sampleSession';
import type { HoldoverQuery } from '../src/services/holdover/holdoverTypes';

/** Light snow at -3 °C with generic Type IV 100/0 on a jet, which reads 55 to 110 minutes in Table 20. */
export function createQuery(overrides: Partial<HoldoverQuery> = {}): HoldoverQuery {
  return { ...LIGHT_SNOW_QUERY, ...overrides };
}
