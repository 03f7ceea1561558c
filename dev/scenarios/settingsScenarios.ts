import { MS_PER_SEC } from '~/domain/time';
import { PACING_SETTINGS } from './pacingSettings';
import type { Scenario } from './scenario';

const partialScenarios: Omit<Scenario, 'surface'>[] = [
  { name: 'settings-top', sampleDayCount: 2 },
  {
    name: 'settings-all',
    sampleDayCount: 2,
    settings: { adaptiveLimit: true, adaptiveOffsetBpm: 35, activityAware: true },
    isFullLength: true,
  },
  { name: 'settings-adaptive-fallback', settings: { adaptiveLimit: true } },
  {
    name: 'settings-escalation-shortest',
    settings: { limitBpm: 40, delaySec: 3, nudgeIntervalSec: 15, nudgesBeforeAlarm: 1 },
    scrollToText: 'Wait before the first nudge',
  },
  {
    name: 'settings-escalation-longest',
    settings: { limitBpm: 200, delaySec: 119, nudgeIntervalSec: 599, nudgesBeforeAlarm: 10 },
    scrollToText: 'Wait before the first nudge',
  },
  {
    name: 'settings-changes-waiting',
    setUp: ({ link }) => link.setStatus('outOfRange'),
    presses: ['Settings', 'Decrease Heart rate limit'],
  },
  {
    name: 'settings-try-it',
    setUp: ({ link }) => link.setStatus('outOfRange'),
    presses: ['Settings', 'Try it: nudge'],
    scrollToText: 'Alarm with',
  },
  {
    name: 'settings-permissions-missing',
    setUp: ({ watch, timeline }) => {
      watch.setPermissions({ notifications: 'denied', exactAlarms: 'blocked' });
      timeline.advanceBy(MS_PER_SEC);
    },
  },
  {
    name: 'settings-steps-missing',
    settings: { activityAware: true },
    setUp: ({ watch, timeline }) => {
      watch.setPermissions({ steps: 'denied' });
      timeline.advanceBy(MS_PER_SEC);
    },
    scrollToText: 'Grant access',
  },
  {
    name: 'settings-options-applied',
    settings: {
      ...PACING_SETTINGS.reducedLimit,
      isAlarmEnabled: false,
      isTriggeredSamplingEnabled: true,
    },
    isFullLength: true,
  },
  { name: 'settings-options-default', presses: ['Settings', 'Gentler alerts'] },
  {
    name: 'settings-options-on',
    settings: {
      isAlarmEnabled: false,
      isHysteresisEnabled: true,
      statusVibrations: { recovery: true, budget: true },
    },
    setUp: ({ phone, link }) => {
      phone.services.localeSource.uses24HourClock = () => false;
      link.setStatus('outOfRange');
    },
    presses: ['Settings', 'Gentler alerts', 'Quiet hours'],
    isFullLength: true,
  },
  { name: 'settings-about', scrollToText: 'Privacy' },
  { name: 'settings-privacy', presses: ['Settings', 'Privacy'] },
];

export const settingsScenarios = partialScenarios.map((scenario): Scenario => ({
  surface: 'phone',
  presses: ['Settings'],
  ...scenario,
}));
