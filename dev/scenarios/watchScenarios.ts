import { MS_PER_HOUR } from '~/domain/time';
import type { SimulatedWatch } from '../simulatedWatch';
import type { Simulation } from '../simulation';
import { PACING_SETTINGS } from './pacingSettings';
import type { Scenario } from './scenario';

type WatchScenario = Omit<Scenario, 'surface'>;

function monitorHeartRate(watch: SimulatedWatch, bpm: number, durationSec = 8): void {
  watch.runtime.startMonitoring();
  watch.simulateHeartRate({ bpm, durationSec });
}

function failStorage({ watch }: Simulation): void {
  watch.services.storage.setWritesFailing(true);
  monitorHeartRate(watch, 82);
}

function denyOptionalPermissions({ watch }: Simulation): void {
  watch.setPermissions({
    notifications: 'denied',
    backgroundHeartRate: 'denied',
    exactAlarms: 'blocked',
  });
}

const permissionScenarios: WatchScenario[] = [
  { name: 'watch-ask-notifications', presses: ['I understand'] },
  { name: 'watch-ask-background', presses: ['I understand', 'Allow'] },
  { name: 'watch-ask-alarms', presses: ['I understand', 'Allow', 'Allow'] },
].map((scenario) => ({ ...scenario, isFreshInstall: true, setUp: denyOptionalPermissions }));

const liveScenarios: WatchScenario[] = [
  { name: 'watch-live-off' },
  { name: 'watch-live-acquiring', setUp: ({ watch }) => watch.runtime.startMonitoring() },
  { name: 'watch-live-watching', setUp: ({ watch }) => monitorHeartRate(watch, 82) },
  { name: 'watch-live-near-limit', setUp: ({ watch }) => monitorHeartRate(watch, 94) },
  { name: 'watch-live-above', setUp: ({ watch }) => monitorHeartRate(watch, 103) },
  { name: 'watch-live-nudging', setUp: ({ watch }) => monitorHeartRate(watch, 108, 90) },
  { name: 'watch-live-alarm', setUp: ({ watch }) => monitorHeartRate(watch, 117, 240) },
  {
    name: 'watch-live-snoozed',
    setUp: ({ watch }) => {
      monitorHeartRate(watch, 117, 240);
      watch.runtime.snoozeAlert();
      watch.simulateHeartRate({ bpm: 104, durationSec: 48 });
    },
  },
  {
    name: 'watch-live-no-reading',
    setUp: ({ watch }) => {
      monitorHeartRate(watch, 82);
      watch.services.sensors.setWrist({ isWorn: false });
    },
  },
  {
    name: 'watch-live-between-windows',
    setUp: ({ watch }) => {
      watch.services.display.setScreenState('off');
      monitorHeartRate(watch, 74, 60);
      watch.services.display.setScreenState('on');
    },
  },
  {
    name: 'watch-live-stale',
    setUp: ({ watch }) => {
      monitorHeartRate(watch, 82);
      watch.services.clock.shiftWallClock(MS_PER_HOUR);
    },
  },
  {
    name: 'watch-live-budget-used',
    settings: { dailyBudgetMin: 1 },
    setUp: ({ watch }) => {
      monitorHeartRate(watch, 108, 90);
      watch.simulateHeartRate({ bpm: 84, durationSec: 5 });
    },
  },
  {
    name: 'watch-live-start-blocked',
    setUp: ({ watch }) => {
      watch.runtime.startMonitoring();
      watch.services.foregroundService.setStatus('blocked');
    },
  },
  { name: 'watch-live-storage-problem', setUp: failStorage },
  { name: 'watch-live-disclaimer', isFreshInstall: true },
  {
    name: 'watch-live-permission-denied',
    setUp: ({ watch }) => watch.setPermissions({ heartRate: 'denied' }),
  },
  {
    name: 'watch-live-permission-blocked',
    setUp: ({ watch }) => watch.setPermissions({ heartRate: 'blocked' }),
  },
  {
    name: 'watch-live-no-sensor',
    setUp: ({ watch }) => {
      watch.services.sensors.setWrist({ hasHeartRateSensor: false });
      watch.restartApp();
    },
  },
  {
    name: 'watch-live-ambient',
    setUp: ({ watch }) => {
      monitorHeartRate(watch, 82);
      watch.services.display.setScreenState('ambient');
    },
  },
  {
    name: 'watch-live-crash',
    setUp: ({ watch }) => {
      monitorHeartRate(watch, 82);
      watch.services.localeSource.getLanguageTag = () => 'invalid tag';
    },
    expectedError: 'RangeError',
  },
];

const pacingScenarios: WatchScenario[] = [
  {
    name: 'watch-quiet-live',
    settings: PACING_SETTINGS.mute,
    setUp: ({ watch }) => monitorHeartRate(watch, 82),
  },
  {
    name: 'watch-quiet-no-reading',
    settings: PACING_SETTINGS.mute,
    setUp: ({ watch }) => {
      monitorHeartRate(watch, 82);
      watch.services.sensors.setWrist({ isWorn: false });
    },
  },
  {
    name: 'watch-quiet-snoozed',
    setUp: ({ watch }) => {
      monitorHeartRate(watch, 108, 30);
      watch.runtime.snoozeAlert();
      watch.runtime.updateSettings(PACING_SETTINGS.mute);
    },
  },
  {
    name: 'watch-quiet-ambient',
    settings: PACING_SETTINGS.mute,
    setUp: ({ watch }) => {
      watch.services.localeSource.uses24HourClock = () => false;
      monitorHeartRate(watch, 82);
      watch.services.display.setScreenState('ambient');
    },
  },
  {
    name: 'watch-live-hysteresis',
    settings: { isHysteresisEnabled: true },
    setUp: ({ watch }) => {
      monitorHeartRate(watch, 108, 30);
      watch.simulateHeartRate({ bpm: 98, durationSec: 5 });
    },
  },
];

const dayLogScenarios: WatchScenario[] = [
  { name: 'watch-log-empty' },
  { name: 'watch-log-busy', sampleDayCount: 1 },
  { name: 'watch-log-scrolled', sampleDayCount: 1, scrollToText: 'Nudge' },
  { name: 'watch-log-storage-problem', setUp: failStorage },
];

const quickSettingsScenarios: WatchScenario[] = [
  { name: 'watch-settings-default' },
  { name: 'watch-settings-minimum', settings: { limitBpm: 40, snoozeMin: 1 } },
  { name: 'watch-settings-maximum', settings: { limitBpm: 200, snoozeMin: 60 } },
  { name: 'watch-settings-adaptive', settings: { adaptiveLimit: true }, sampleDayCount: 2 },
  { name: 'watch-settings-reduced-limit', settings: PACING_SETTINGS.reducedLimit },
  { name: 'watch-settings-reduced-limit-switch', presses: ['Low day'], scrollToText: 'Budget' },
  { name: 'watch-settings-quiet-off', scrollToText: 'More on phone' },
  { name: 'watch-settings-quiet-on', presses: ['Quiet for 2 hours'], scrollToText: '2 h' },
  {
    name: 'watch-settings-quiet-hours',
    settings: PACING_SETTINGS.quietHours,
    scrollToText: 'End quiet',
  },
  { name: 'watch-settings-phone-opened', presses: ['More on phone'] },
  {
    name: 'watch-settings-phone-unreachable',
    setUp: ({ link }) => link.setStatus('outOfRange'),
    presses: ['More on phone'],
  },
  {
    name: 'watch-settings-permissions',
    setUp: denyOptionalPermissions,
    scrollToText: 'Notifications',
  },
];

export const watchScenarios: Scenario[] = [
  ...permissionScenarios,
  ...liveScenarios,
  ...pacingScenarios,
  ...dayLogScenarios.map((scenario) => ({ ...scenario, watchPageIndex: 1 })),
  ...quickSettingsScenarios.map((scenario) => ({ ...scenario, watchPageIndex: 2 })),
].map((scenario) => ({ ...scenario, surface: 'watch' }));
