import { app } from './app';
import { chart } from './chart';
import { common } from './common';
import { events } from './events';
import { exportLog } from './exportLog';
import { firstRun } from './firstRun';
import { health } from './health';
import { log } from './log';
import { monitor } from './monitor';
import { notifications } from './notifications';
import { permissions } from './permissions';
import { settings } from './settings';
import { surfaces } from './surfaces';
import { tips } from './tips';
import { today } from './today';
import { trends } from './trends';
import { watch } from './watch';
import { widget } from './widget';

export const en = {
  app,
  chart,
  common,
  events,
  exportLog,
  firstRun,
  health,
  log,
  monitor,
  notifications,
  permissions,
  settings,
  surfaces,
  tips,
  today,
  trends,
  watch,
  widget,
} as const;
