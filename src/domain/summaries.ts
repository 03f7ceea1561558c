import { addMonitoredTime } from './monitor/budget';
import { WINDOW_PERIOD_MS } from './monitor/samplingPeriod';
import type { DailySummary, Reading } from './records';

/** Adds the totals that two watches recorded for one date. The other fields come from `later`. */
export function addSummaries(earlier: DailySummary, later: DailySummary): DailySummary {
  return {
    ...later,
    minutesAbove: earlier.minutesAbove + later.minutesAbove,
    minutesMonitored: earlier.minutesMonitored + later.minutesMonitored,
  };
}

/**
 * Returns `summary` with the totals that `readings` account for. The time between two readings
 * counts unless it is longer than sampling allows, which means that monitoring had paused.
 */
export function rebuildSummary(summary: DailySummary, readings: readonly Reading[]): DailySummary {
  return readings.reduce(
    (rebuilt, reading, index) => {
      const durationMs = (readings[index + 1] ?? reading).ts - reading.ts;
      const isAbove = reading.bpm > reading.effectiveLimit;
      const maxDurationMs = WINDOW_PERIOD_MS[isAbove ? 'fastest' : 'saver'];
      if (durationMs < 0 || durationMs > maxDurationMs) return rebuilt;
      return addMonitoredTime(rebuilt, durationMs, isAbove);
    },
    { ...summary, minutesAbove: 0, minutesMonitored: 0 },
  );
}
