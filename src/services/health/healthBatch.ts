import type { Reading, Stored } from '~/domain/records';
import { MS_PER_DAY, MS_PER_MIN } from '~/domain/time';
import type { LogCursor, LogReader } from '../storage/logReader';
import type { HeartRateSample } from './healthStore';

/** Health Connect accepts 1,000 records a call, and each record holds at least one reading. */
export const MAX_BATCH_SIZE = 1000;

/** A reading further ahead of the phone's clock is skipped, so that it cannot block the queue. */
const MAX_DEFERRAL_MS = MS_PER_DAY;

interface HealthRecord {
  id: string;
  utcMinute: number;
  readings: Reading[];
}

interface BatchQuery {
  cursor: LogCursor;
  /** Readings from before this time are skipped. */
  startTs: number;
  nowTs: number;
  maxRecordCount: number;
}

interface HealthBatch {
  /** Empty when every reading of the batch is skipped. */
  samples: HeartRateSample[];
  recordCount: number;
  nextCursor: LogCursor;
}

/**
 * Groups consecutive readings of one UTC minute under the id of the first. A retry from the same
 * cursor therefore yields the same ids, even when readings have arrived since.
 */
function groupIntoRecords(readings: Stored<Reading>[]): HealthRecord[] {
  const records: HealthRecord[] = [];
  for (const reading of readings) {
    const utcMinute = Math.floor(reading.ts / MS_PER_MIN);
    const lastRecord = records.at(-1);
    if (lastRecord?.utcMinute === utcMinute) lastRecord.readings.push(reading);
    else records.push({ id: reading.id, utcMinute, readings: [reading] });
  }
  return records;
}

/**
 * Loads the next batch, or null when no record is due. Health Connect rejects future times, so
 * the batch ends before the first record that is ahead of `nowTs`.
 */
export function loadHealthBatch(
  log: Pick<LogReader, 'loadReadingsAfter'>,
  { cursor, startTs, nowTs, maxRecordCount }: BatchQuery,
): HealthBatch | null {
  const { readings } = log.loadReadingsAfter(cursor, MAX_BATCH_SIZE);
  const records = groupIntoRecords(readings).slice(0, maxRecordCount);
  const deferredIndex = records.findIndex((record) =>
    record.readings.some(({ ts }) => ts > nowTs && ts <= nowTs + MAX_DEFERRAL_MS),
  );
  const dueRecords = deferredIndex === -1 ? records : records.slice(0, deferredIndex);
  if (dueRecords.length === 0) return null;

  const samples = dueRecords.flatMap((record) =>
    record.readings.map(({ ts, utcOffsetMin, bpm }) => ({
      recordId: record.id,
      ts,
      utcOffsetMin,
      bpm,
    })),
  );
  return {
    samples: samples.filter(({ ts }) => ts >= startTs && ts <= nowTs),
    recordCount: dueRecords.length,
    nextCursor: log.loadReadingsAfter(cursor, samples.length).cursor,
  };
}
