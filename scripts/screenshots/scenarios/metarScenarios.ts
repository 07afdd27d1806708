import type { Scenario } from '../Scenario';

export const METAR_SCENARIOS: Scenario[] = [];
