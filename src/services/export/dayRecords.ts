import type { MonitorEvent, Reading } from '~/domain/records';
import type { LocalDate } from '~/domain/time';
import type { LogReader } from '../storage/logReader';

const CHUNK_RECORD_COUNT = 1000;

/**
 * Yields the readings and events of `date`, merged in time order, in chunks of about
 * `CHUNK_RECORD_COUNT`. A reading precedes an event of the same time. The last chunk may be empty.
 */
export function* iterateDayRecords(
  log: LogReader,
  date: LocalDate,
): Generator<(Reading | MonitorEvent)[], void> {
  const { events } = log.loadDay(date);
  let eventIndex = 0;
  let chunk: (Reading | MonitorEvent)[] = [];

  for (const readings of log.iterateReadings(date)) {
    for (const reading of readings) {
      let event = events[eventIndex];
      while (event && event.ts < reading.ts) {
        chunk.push(event);
        eventIndex += 1;
        event = events[eventIndex];
      }
      chunk.push(reading);
    }
    if (chunk.length >= CHUNK_RECORD_COUNT) {
      yield chunk;
      chunk = [];
    }
  }
  yield [...chunk, ...events.slice(eventIndex)];
}
