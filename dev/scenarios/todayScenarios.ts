import { MS_PER_HOUR, MS_PER_MIN, MS_PER_SEC } from '~/domain/time';
import type { Simulation } from '../simulation';
import { PACING_SETTINGS } from './pacingSettings';
import type { Scenario } from './scenario';

/** Turns the watch's screen on first, so that sampling is continuous from the first second. */
function holdHeartRate({ watch }: Simulation, bpm: number, durationSec: number): void {
  watch.services.display.setScreenState('on');
  watch.simulateHeartRate({ bpm: 82, durationSec: 10 });
  watch.simulateHeartRate({ bpm, durationSec });
}

function removeWatch({ watch, timeline }: Simulation): void {
  watch.services.sensors.setWrist({ isWorn: false });
  timeline.advanceBy(5 * MS_PER_MIN);
}

function muteAlerts({ phone, timeline }: Simulation): void {
  phone.runtime.updateSettings(PACING_SETTINGS.mute);
  timeline.advanceBy(MS_PER_SEC);
}

const SAMPLE_DAY = { surface: 'phone', sampleDayCount: 4 } as const;

const pacingScenarios = [
  { name: 'today-quiet-sheet', presses: ['Quiet time'] },
  { name: 'today-quiet-sheet-on', setUp: muteAlerts, presses: ['Quiet time'] },
  {
    name: 'today-quiet-sheet-hours',
    settings: PACING_SETTINGS.quietHours,
    presses: ['Quiet time'],
  },
  {
    name: 'today-quiet-reduced-limit',
    setUp: (simulation: Simulation) => {
      simulation.phone.runtime.updateSettings({
        dailyBudgetMin: 60,
        ...PACING_SETTINGS.reducedLimit,
      });
      muteAlerts(simulation);
    },
    scrollToText: 'Low day',
  },
  {
    name: 'today-quiet-no-reading',
    setUp: (simulation: Simulation) => {
      muteAlerts(simulation);
      removeWatch(simulation);
    },
  },
  {
    name: 'today-quiet-pending',
    setUp: ({ link }: Simulation) => link.setStatus('outOfRange'),
    presses: ['Low day', 'Quiet time', 'Quiet for 1 hour'],
    scrollToText: 'Low day',
  },
  {
    name: 'today-hysteresis',
    settings: { isHysteresisEnabled: true },
    setUp: (simulation: Simulation) => {
      holdHeartRate(simulation, 108, 30);
      simulation.watch.simulateHeartRate({ bpm: 98, durationSec: 25 });
    },
  },
].map((scenario): Scenario => ({ surface: 'phone', sampleDayCount: 1, ...scenario }));

export const todayScenarios: Scenario[] = [
  ...pacingScenarios,
  { name: 'today-first-day', surface: 'phone', isFullLength: true },
  {
    ...SAMPLE_DAY,
    name: 'today-watching',
    isFullLength: true,
    setUp: (simulation) => holdHeartRate(simulation, 82, 40),
  },
  {
    ...SAMPLE_DAY,
    name: 'today-near-limit',
    setUp: (simulation) => holdHeartRate(simulation, 94, 40),
  },
  { ...SAMPLE_DAY, name: 'today-above', setUp: (simulation) => holdHeartRate(simulation, 104, 6) },
  {
    ...SAMPLE_DAY,
    name: 'today-nudging',
    setUp: (simulation) => holdHeartRate(simulation, 108, 75),
  },
  {
    ...SAMPLE_DAY,
    name: 'today-alarm',
    setUp: (simulation) => holdHeartRate(simulation, 117, 200),
  },
  {
    ...SAMPLE_DAY,
    name: 'today-snoozed',
    setUp: (simulation) => {
      holdHeartRate(simulation, 112, 200);
      simulation.watch.runtime.snoozeAlert();
      simulation.watch.simulateHeartRate({ bpm: 104, durationSec: 48 });
    },
  },
  {
    ...SAMPLE_DAY,
    name: 'today-snooze-failed',
    setUp: (simulation) => {
      holdHeartRate(simulation, 108, 75);
      simulation.link.setStatus('outOfRange');
    },
    presses: ['Snooze for 10 min'],
  },
  {
    ...SAMPLE_DAY,
    name: 'today-off',
    setUp: ({ phone, timeline }) => {
      phone.runtime.setRunning(false);
      timeline.advanceBy(50 * MS_PER_MIN);
    },
  },
  {
    name: 'today-measuring',
    surface: 'phone',
    setUp: ({ phone, timeline }) => {
      phone.runtime.setRunning(true);
      timeline.advanceBy(MS_PER_SEC);
    },
  },
  {
    name: 'today-first-hour',
    surface: 'phone',
    setUp: ({ phone, timeline }) => {
      phone.runtime.setRunning(true);
      timeline.advanceBy(45 * MS_PER_MIN);
    },
  },
  {
    name: 'today-switch-pending',
    surface: 'phone',
    setUp: ({ link }) => link.setFaults({ delayMs: MS_PER_MIN }),
    presses: ['Monitoring'],
  },
  {
    name: 'today-needs-tap',
    surface: 'phone',
    setUp: ({ watch, phone, timeline }) => {
      watch.services.foregroundService.setBackgroundStartAllowed(false);
      phone.runtime.setRunning(true);
      timeline.advanceBy(MS_PER_SEC);
    },
  },
  {
    ...SAMPLE_DAY,
    name: 'today-no-reading',
    setUp: removeWatch,
  },
  {
    ...SAMPLE_DAY,
    name: 'today-stale',
    setUp: ({ link, timeline }) => {
      link.setFaults({ dropRate: 1 });
      timeline.advanceBy(12 * MS_PER_MIN);
    },
  },
  {
    ...SAMPLE_DAY,
    name: 'today-over-budget',
    settings: { dailyBudgetMin: 5 },
    setUp: (simulation) => holdHeartRate(simulation, 78, 40),
  },
  {
    ...SAMPLE_DAY,
    name: 'today-limit-changed',
    setUp: ({ phone, timeline }) => {
      phone.runtime.updateSettings({ limitBpm: 88 });
      timeline.advanceBy(40 * MS_PER_MIN);
    },
  },
  {
    ...SAMPLE_DAY,
    name: 'today-not-connected',
    setUp: ({ link, timeline }) => {
      link.setStatus('outOfRange');
      timeline.advanceBy(25 * MS_PER_MIN);
    },
  },
  {
    name: 'today-not-synced',
    surface: 'phone',
    sampleDayCount: 1,
    setUp: ({ link, timeline }) => {
      link.setStatus('outOfRange');
      timeline.advanceBy(12 * MS_PER_HOUR);
    },
  },
  {
    name: 'today-install-on-watch',
    surface: 'phone',
    setUp: ({ link }) => link.setStatus('appMissing'),
  },
  {
    name: 'today-permission-missing',
    surface: 'phone',
    setUp: ({ watch, timeline }) => {
      watch.setPermissions({ heartRate: 'denied' });
      timeline.advanceBy(MS_PER_SEC);
    },
  },
];
