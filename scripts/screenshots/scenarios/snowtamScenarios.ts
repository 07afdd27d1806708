import type { Scenario } from '../Scenario';

export const SNOWTAM_SCENARIOS: Scenario[] = [];
