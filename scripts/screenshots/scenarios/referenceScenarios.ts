import type { Scenario } from '../Scenario';

export const REFERENCE_SCENARIOS: Scenario[] = [];
