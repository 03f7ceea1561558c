import { advanceMonitor } from '~/domain/monitor/advanceMonitor';
import { createEngineState } from '~/domain/monitor/engineState';
import type { MonitorAction } from '~/domain/monitor/input';
import { getNextDeadline } from '~/domain/monitor/nextDeadline';
import type { DailySummary, LogRecords } from '~/domain/records';
import type { Settings } from '~/domain/settings';
import { createFakeClock } from '../clock-fake';
import { createFakeScheduler } from '../scheduler-fake';
import { createFakeSensors, type Wrist } from '../sensors-fake';
import { createTimeline } from '../timeline';
import { playTrace } from './playTrace';
import type { Trace } from './trace';

interface MonitorRunOptions {
  settings: Settings;
  /** The totals to continue from. They do not restart at midnight. */
  summary: DailySummary;
  utcOffsetMin: number;
  wrist: Partial<Wrist>;
}

/** Runs `trace` through the monitor alone, which is many times faster than through the runtime. */
export function runMonitor(
  trace: Trace,
  { settings, summary, utcOffsetMin, wrist }: MonitorRunOptions,
) {
  const timeline = createTimeline(trace[0].ts);
  const clock = createFakeClock(timeline, () => utcOffsetMin);
  const scheduler = createFakeScheduler(timeline, clock);
  const sensors = createFakeSensors(timeline);
  const recordsByInput: LogRecords[] = [];
  let state = createEngineState(clock.getNow(), summary);

  function dispatchAction(action: MonitorAction): void {
    const result = advanceMonitor(state, { ...action, now: clock.getNow() }, settings);
    state = result.state;
    recordsByInput.push(result.records);
    if (state.sensor === null) sensors.stopHeartRate();
    else if (!sensors.isHeartRateOn()) sensors.startHeartRate();
    scheduler.setDeadline(getNextDeadline(state, settings));
  }

  sensors.setWrist(wrist);
  sensors.onHeartRate((sample) => dispatchAction({ type: 'reading', ...sample }));
  sensors.onSteps((stepCount) => dispatchAction({ type: 'steps', stepCount }));
  sensors.onWornChange((isWorn) => dispatchAction({ type: 'wrist', isWorn }));
  scheduler.onDeadline(() => dispatchAction({ type: 'deadline' }));
  dispatchAction({ type: 'restore', snoozeUntil: null });
  playTrace(timeline, sensors, trace);
  return { recordsByInput, summary: state.summary, sensors };
}
