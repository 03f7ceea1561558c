import { alertOptions } from './alertOptions';
import { annotations } from './annotations';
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
import { summary } from './summary';
import { surfaces } from './surfaces';
import { tips } from './tips';
import { today } from './today';
import { trends } from './trends';
import { watch } from './watch';
import { widget } from './widget';

export const en = {
  alertOptions,
  annotations,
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
  summary,
  surfaces,
  tips,
  today,
  trends,
  watch,
  widget,
} as const;
