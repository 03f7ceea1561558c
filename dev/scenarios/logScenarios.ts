import { MS_PER_DAY, MS_PER_SEC } from '~/domain/time';
import type { Simulation } from '../simulation';
import type { Scenario } from './scenario';

export const OPEN_CALENDAR = 'Choose a date, showing Saturday 9 January';

/** Plays an episode that reaches the alarm, one during its snooze, and three brief crossings. */
export function playEpisodes({ watch }: Simulation): void {
  watch.simulateHeartRate({ bpm: 95, durationSec: 150 });
  watch.simulateHeartRate({ bpm: 115, durationSec: 60 });
  watch.simulateHeartRate({ bpm: 133, durationSec: 60 });
  watch.simulateHeartRate({ bpm: 128, durationSec: 90 });
  watch.runtime.snoozeAlert();
  watch.simulateHeartRate({ bpm: 95, durationSec: 120 });
  watch.simulateHeartRate({ bpm: 108, durationSec: 90 });
  watch.simulateHeartRate({ bpm: 95, durationSec: 480 });
  for (const bpm of [103, 106, 102]) {
    watch.simulateHeartRate({ bpm, durationSec: bpm - 99 });
    watch.simulateHeartRate({ bpm: 94, durationSec: 150 });
  }
}

function stopForOneDay({ watch, timeline }: Simulation): void {
  watch.runtime.stopMonitoring();
  timeline.advanceBy(MS_PER_DAY);
}

/** Time stands still in a scenario, so the watch answers only when the timeline is advanced. */
function advanceTimeAfterDelete({ phone, timeline }: Simulation): void {
  phone.runtime.onLogDelete(() => queueMicrotask(() => timeline.advanceBy(MS_PER_SEC)));
}

const phoneScenarios: Omit<Scenario, 'surface'>[] = [
  { name: 'log-empty', presses: ['Log'] },
  { name: 'log-empty-today', sampleDayCount: 1, setUp: stopForOneDay, presses: ['Log'] },
  {
    name: 'log-empty-day',
    sampleDayCount: 2,
    presses: ['Log', 'Tuesday 5 January, Not monitored'],
  },
  { name: 'log-no-events', settings: { limitBpm: 135 }, sampleDayCount: 2, presses: ['Log'] },
  { name: 'log-busy-day', sampleDayCount: 7, presses: ['Log'] },
  {
    name: 'log-episodes',
    sampleDayCount: 1,
    setUp: playEpisodes,
    presses: ['Log', '3 brief crossings'],
    scrollToText: 'Above, alerts paused',
  },
  { name: 'log-calendar', sampleDayCount: 7, presses: ['Log', OPEN_CALENDAR] },
  {
    name: 'log-calendar-months',
    presses: ['Log', OPEN_CALENDAR, 'Choose a month, showing January 2027', 'Previous year'],
  },
  { name: 'log-export-options', sampleDayCount: 3, presses: ['Log', 'Export log'] },
  {
    name: 'log-export-progress',
    sampleDayCount: 1,
    // A real export of sample data ends before it can be seen.
    setUp: ({ phone }) =>
      phone.runtime.logExport.store.setState({ status: 'writing', percent: 62 }),
    presses: ['Log', 'Export log'],
  },
  {
    name: 'log-export-ready',
    sampleDayCount: 3,
    setUp: ({ phone }) => phone.runtime.logExport.startExport({ type: 'all' }, 'zip'),
    presses: ['Log', 'Export log'],
  },
  {
    name: 'log-export-failed',
    sampleDayCount: 1,
    setUp: ({ phone }) => phone.services.exportFiles.setFailingOperation('write'),
    presses: ['Log', 'Export log', 'Export this day'],
  },
  { name: 'log-delete-day', sampleDayCount: 3, presses: ['Log', 'Delete log'] },
  {
    name: 'log-delete-everything',
    settings: { adaptiveLimit: true, adaptiveOffsetBpm: 40 },
    sampleDayCount: 3,
    presses: ['Log', 'Delete log', 'Everything'],
  },
  {
    name: 'log-delete-watch-away',
    sampleDayCount: 2,
    setUp: ({ link }) => link.setStatus('outOfRange'),
    presses: ['Log', 'Delete log', 'Everything', 'Delete everything'],
  },
  {
    name: 'log-delete-done',
    sampleDayCount: 2,
    setUp: advanceTimeAfterDelete,
    presses: ['Log', 'Delete log', 'Delete this day'],
  },
  {
    name: 'log-delete-failed',
    sampleDayCount: 1,
    setUp: ({ phone }) => phone.services.storage.setWritesFailing(true),
    presses: ['Log', 'Delete log', 'Delete this day'],
  },
];

export const logScenarios: Scenario[] = phoneScenarios.map((scenario) => ({
  ...scenario,
  surface: 'phone',
}));
