import type { MonitorEvent, Reading } from '~/domain/records';
import type { LocalDate } from '~/domain/time';
import type { LogReader } from '../storage/logReader';

const CHUNK_RECORD_COUNT = 1000;

/**
 * Yields the readings and events of `date` in the order in which they were made, in chunks of about
 * `CHUNK_RECORD_COUNT`. The last chunk may be empty.
 */
export function* iterateDayRecords(
  log: LogReader,
  date: LocalDate,
): Generator<(Reading | MonitorEvent)[], void> {
  let chunk: (Reading | MonitorEvent)[] = [];
  for (const records of log.iterateRecords(date)) {
    chunk.push(...records);
    if (chunk.length >= CHUNK_RECORD_COUNT) {
      yield chunk;
      chunk = [];
    }
  }
  yield chunk;
}
