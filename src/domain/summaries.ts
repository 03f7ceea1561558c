import { pairs } from 'd3-array';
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
  let rebuilt = { ...summary, minutesAbove: 0, minutesMonitored: 0 };
  for (const [reading, nextReading] of pairs(readings)) {
    const durationMs = nextReading.ts - reading.ts;
    const isAbove = reading.bpm > reading.effectiveLimit;
    const maxDurationMs = isAbove ? WINDOW_PERIOD_MS.fastest : WINDOW_PERIOD_MS.saver;
    if (durationMs < 0 || durationMs > maxDurationMs) continue;
    rebuilt = addMonitoredTime(rebuilt, durationMs, isAbove);
  }
  return rebuilt;
}
