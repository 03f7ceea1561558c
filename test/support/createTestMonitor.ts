import { advanceMonitor } from '~/domain/monitor/advanceMonitor';
import { createSummary } from '~/domain/monitor/budget';
import { createEngineState, getMonitorState } from '~/domain/monitor/engineState';
import type { MonitorAction } from '~/domain/monitor/input';
import { getNextDeadline } from '~/domain/monitor/nextDeadline';
import type { DailySummary, LogRecords } from '~/domain/records';
import { DEFAULT_SETTINGS, type Settings } from '~/domain/settings';
import { getLocalDate } from '~/domain/time';

/**
 * Drives `advanceMonitor` without a runtime. Monitoring starts at second 0, the sensor has no
 * warm-up, and time passes only through the deadlines that the monitor asks for.
 */
export function createTestMonitor(
  overrides: Partial<Settings> = {},
  startTime = '2027-01-09T10:00:00Z',
) {
  const settings = { ...DEFAULT_SETTINGS, ...overrides };
  const clock = { startTs: Date.parse(startTime), monotonicMs: 0, utcOffsetMin: 0 };
  const getNow = () => ({ ...clock, ts: clock.startTs + clock.monotonicMs });
  const createTodaySummary = () => createSummary(getLocalDate(getNow()), settings, null);

  const records: LogRecords = { readings: [], events: [], episodes: [] };
  const closedSummaries: DailySummary[] = [];
  const eventTimes: string[] = [];
  const sensorPeriodsSec: number[][] = [];
  let state = createEngineState(getNow(), createTodaySummary());

  function dispatchAction(action: MonitorAction) {
    const now = getNow();
    const nowSec = now.monotonicMs / 1000;
    const nextSummary = getLocalDate(now) === state.summary.date ? undefined : createTodaySummary();
    const result = advanceMonitor(state, { ...action, now, nextSummary }, settings);

    records.readings.push(...result.records.readings);
    records.events.push(...result.records.events);
    records.episodes.push(...result.records.episodes);
    eventTimes.push(...result.records.events.map(({ type }) => `${type} at ${nowSec}`));
    if (result.closedSummary) closedSummaries.push(result.closedSummary);
    if (result.state.sensor && !state.sensor) sensorPeriodsSec.push([nowSec]);
    if (state.sensor && !result.state.sensor) sensorPeriodsSec.at(-1).push(nowSec);
    state = result.state;
    return result;
  }

  function advanceTo(endMs: number) {
    let deadlineMs = getNextDeadline(state, settings);
    while (deadlineMs !== null && deadlineMs <= endMs) {
      clock.monotonicMs = Math.max(clock.monotonicMs, deadlineMs);
      dispatchAction({ type: 'deadline' });
      deadlineMs = getNextDeadline(state, settings);
    }
    clock.monotonicMs = endMs;
  }

  /** Reports `bpm` now and after each of `durationSec` seconds, whenever the sensor is on. */
  function simulateHeartRate({ bpm, durationSec = 0, accuracy = 'high' }) {
    for (let second = 0; second <= durationSec; second += 1) {
      if (second > 0) {
        advanceTo(clock.monotonicMs + 999);
        clock.monotonicMs += 1;
      }
      if (state.sensor) dispatchAction({ type: 'reading', bpm, accuracy });
      advanceTo(clock.monotonicMs);
    }
  }

  dispatchAction({ type: 'start' });
  eventTimes.length = 0;

  return {
    ...records,
    clock,
    closedSummaries,
    /** The events after the initial start, such as `nudge at 10`. */
    eventTimes,
    /** The start and, once known, the end of each period with the sensor on. */
    sensorPeriodsSec,
    dispatchAction,
    simulateHeartRate,
    advanceSeconds: (durationSec: number) => advanceTo(clock.monotonicMs + durationSec * 1000),
    updateSettings: (changes: Partial<Settings>) => {
      Object.assign(settings, changes);
      dispatchAction({ type: 'deadline' });
    },
    getState: () => state,
    getMonitorState: () => getMonitorState(state),
    getPhase: () => state.alert.phase,
    getNextDeadline: () => getNextDeadline(state, settings),
  };
}
