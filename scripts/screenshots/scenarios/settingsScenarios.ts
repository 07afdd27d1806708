import type { Scenario } from '../Scenario';

export const SETTINGS_SCENARIOS: Scenario[] = [];
