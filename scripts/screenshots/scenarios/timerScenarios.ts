import type { Scenario } from '../Scenario';

export const TIMER_SCENARIOS: Scenario[] = [];
