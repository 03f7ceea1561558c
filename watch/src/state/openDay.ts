import { applySettingsToSummary, createSummary } from '~/domain/monitor/budget';
import { getRestingBpm, listRestingRateDates } from '~/domain/monitor/restingRate';
import type { Reading } from '~/domain/records';
import type { Settings } from '~/domain/settings';
import type { LocalDate } from '~/domain/time';
import type { LogReader } from '~/services/storage/logReader';
import type { WatchState } from './watchRuntime';

function* iterateRestingRateReadings(log: LogReader, date: LocalDate): Iterable<Reading[]> {
  for (const sourceDate of listRestingRateDates(date)) yield* log.iterateReadings(sourceDate);
}

/** Returns what the log holds of `date`. A new date gets its resting rate and empty totals. */
export function openDay(
  log: LogReader,
  date: LocalDate,
  settings: Settings,
): Pick<WatchState, 'buckets' | 'events' | 'summary'> {
  const { buckets, events, summary } = log.loadDay(date);
  if (summary !== null) {
    return { buckets, events, summary: applySettingsToSummary(summary, settings) };
  }

  const restingBpm = getRestingBpm(iterateRestingRateReadings(log, date));
  return { buckets, events, summary: createSummary(date, settings, restingBpm) };
}
