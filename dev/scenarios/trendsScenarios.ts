import type { Scenario } from './scenario';

export const trendsScenarios: Scenario[] = [];
