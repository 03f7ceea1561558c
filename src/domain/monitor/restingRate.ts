import type { Reading } from '../records';
import { addDays, listDatesBetween, MS_PER_MIN, type LocalDate } from '../time';

const SOURCE_DAY_COUNT = 3;
const SAMPLE_INTERVAL_MS = 5 * MS_PER_MIN;
const MIN_SAMPLE_COUNT = 100;
const PERCENTILE = 10;

/** Returns the dates whose readings give the resting rate of `date`. */
export function listRestingRateDates(date: LocalDate): LocalDate[] {
  return listDatesBetween(addDays(date, -SOURCE_DAY_COUNT), addDays(date, -1));
}

/**
 * Returns the nearest-rank 10th percentile of the readings without activity, or null with fewer
 * than 100. Only the first of each 5 min counts: continuous sampling happens near the limit, so
 * counting every reading would raise the result.
 */
export function getRestingBpm(readingChunks: Iterable<readonly Reading[]>): number | null {
  const bpmByInterval = new Map<number, number>();
  for (const readings of readingChunks) {
    for (const { ts, bpm, activityActive } of readings) {
      const intervalIndex = Math.floor(ts / SAMPLE_INTERVAL_MS);
      if (activityActive || bpmByInterval.has(intervalIndex)) continue;
      bpmByInterval.set(intervalIndex, bpm);
    }
  }
  if (bpmByInterval.size < MIN_SAMPLE_COUNT) return null;

  const sortedBpms = [...bpmByInterval.values()].sort((first, second) => first - second);
  const rank = Math.ceil((sortedBpms.length * PERCENTILE) / 100);
  return sortedBpms[rank - 1] ?? null;
}
