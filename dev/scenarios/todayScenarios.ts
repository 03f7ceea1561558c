import type { Scenario } from './scenario';

export const todayScenarios: Scenario[] = [];
