import type { DayLog, DayOverview } from '~/domain/dayLog';
import type { MonitorEvent, Reading, Stored } from '~/domain/records';
import type { LocalDate } from '~/domain/time';

/** A position in the log: the last sequence number consumed, by the install id of each watch. */
export type LogCursor = Readonly<Record<string, number>>;

/** Reads the log. An unreadable value is reported and skipped, so no method throws. */
export interface LogReader {
  loadDay: (date: LocalDate) => DayLog;
  /** Returns the monitored days from `firstDate` to `lastDate`, oldest first. Loads no reading. */
  loadOverviews: (firstDate: LocalDate, lastDate: LocalDate) => DayOverview[];
  /** Returns whether `listDates` would be empty, at a cost that does not grow with history. */
  isEmpty: () => boolean;
  /** Returns every date that has a record or a summary, oldest first. */
  listDates: () => LocalDate[];
  /** Yields the readings of `date` in small chunks, in the order in which they were made. */
  iterateReadings: (date: LocalDate) => Iterable<Reading[]>;
  /** Like `iterateReadings`, with the events among the readings. */
  iterateRecords: (date: LocalDate) => Iterable<(Reading | MonitorEvent)[]>;
  /** Returns the position after the last stored record. */
  getEndCursor: () => LogCursor;
  /** Returns the next readings of one watch, at most `maxCount`, and the position after them. */
  loadReadingsAfter: (
    cursor: LogCursor,
    maxCount: number,
  ) => { readings: Stored<Reading>[]; cursor: LogCursor };
}
