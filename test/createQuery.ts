import type { HoldoverQuery } from '../src/services/holdover/holdoverTypes';

/** Light snow at -3 °C with generic Type IV 100/0 on a jet, which reads 55 to 110 minutes in Table 20. */
export function createQuery(overrides: Partial<HoldoverQuery> = {}): HoldoverQuery {
  return {
    weather: 'snow',
    intensity: 'light',
    temperatureC: -3,
    fluidType: 'IV',
    fluidId: null,
    mixture: '100/0',
    flaps: 'retracted',
    wingSurface: 'aluminum',
    rotationSpeed: 'high115',
    isDegreeSpecificAllowed: false,
    ...overrides,
  };
}
