import type { DailySummary } from '../records';
import { getMsUntilMidnight, MS_PER_SEC, type Instant } from '../time';
import { addMonitoredTime } from './budget';
import type { EngineState } from './engineState';
import type { MonitorInput } from './input';
import { expireSignal, getSignalExpiryMs, type SignalState } from './signal';

/** The two clocks are read one after the other, so a smaller difference is not a clock change. */
const MIN_CLOCK_SHIFT_MS = MS_PER_SEC;

/** The effect of the time between two inputs, before the second one is applied. */
interface ElapsedTime {
  signal: SignalState;
  monitoredMs: number;
  clockShiftMs: number;
  summary: DailySummary;
  /** The final totals of the previous date, when the date has changed. */
  closedSummary: DailySummary | null;
}

function getClockShiftMs(previous: Instant, now: Instant): number {
  const shiftMs = now.ts - previous.ts - (now.monotonicMs - previous.monotonicMs);
  return Math.abs(shiftMs) >= MIN_CLOCK_SHIFT_MS ? shiftMs : 0;
}

/** Time counts only up to the signal's expiry, so a late deadline leaves a gap in the totals. */
export function applyElapsedTime(state: EngineState, input: MonitorInput): ElapsedTime {
  const { now, nextSummary } = input;
  const { signal, sampling, sensor, isAbove } = state;
  const expiryMs =
    sampling === null
      ? Infinity
      : getSignalExpiryMs(signal, sensor?.startMs ?? sampling.nextWindowMs);
  const isMonitored = sampling !== null && signal.status === 'valid';
  const monitoredMs = isMonitored ? Math.min(now.monotonicMs, expiryMs) - state.now.monotonicMs : 0;

  const sameDateMs = nextSummary
    ? Math.min(monitoredMs, getMsUntilMidnight(state.now))
    : monitoredMs;
  const summary =
    input.type === 'logDelete'
      ? input.summary
      : addMonitoredTime(state.summary, sameDateMs, isAbove);
  return {
    signal: expireSignal(signal, expiryMs, now.monotonicMs),
    monitoredMs,
    clockShiftMs: getClockShiftMs(state.now, now),
    summary: nextSummary
      ? addMonitoredTime(nextSummary, monitoredMs - sameDateMs, isAbove)
      : summary,
    closedSummary: nextSummary ? summary : null,
  };
}
