import { annotationScenarios } from './annotationScenarios';
import { appScenarios } from './appScenarios';
import { firstRunScenarios } from './firstRunScenarios';
import { logScenarios } from './logScenarios';
import { serviceScenarios } from './serviceScenarios';
import { settingsScenarios } from './settingsScenarios';
import { surfaceScenarios } from './surfaceScenarios';
import { todayScenarios } from './todayScenarios';
import { trendsScenarios } from './trendsScenarios';
import { watchScenarios } from './watchScenarios';
import { widgetScenarios } from './widgetScenarios';

export const SCENARIOS = [
  ...annotationScenarios,
  ...appScenarios,
  ...firstRunScenarios,
  ...logScenarios,
  ...serviceScenarios,
  ...settingsScenarios,
  ...surfaceScenarios,
  ...todayScenarios,
  ...trendsScenarios,
  ...watchScenarios,
  ...widgetScenarios,
];
