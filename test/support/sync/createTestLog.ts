import type { DailySummary, Reading } from '~/domain/records';
import { MS_PER_SEC, type LocalDate } from '~/domain/time';
import { createLogWriter } from '~/services/storage/logWriter';
import { createRecordLog } from '~/services/storage/recordLog';
import { createValueStore } from '~/services/storage/valueStore';
import { createFakePlatform } from '../../../dev/platform-fake';
import { createFakeStorage } from '../../../dev/storage-fake';
import { createTimeline } from '../../../dev/timeline';

export function createReading(fields: Partial<Reading> & Pick<Reading, 'ts'>): Reading {
  return {
    utcOffsetMin: 0,
    bpm: 72,
    accuracy: 'high',
    continuous: false,
    activityActive: false,
    effectiveLimit: 100,
    ...fields,
  };
}

export function createDailySummary(fields: Partial<DailySummary> = {}): DailySummary {
  return {
    date: '2027-01-09',
    minutesAbove: 5,
    minutesMonitored: 60,
    budgetMin: 30,
    limitBpm: 100,
    restingBpm: null,
    ...fields,
  };
}

/** Creates a log with the watch's writer, and no runtime. */
export function createTestLog(storage = createFakeStorage()) {
  const services = createFakePlatform(createTimeline(0));
  const valueStore = createValueStore(storage, services.logger);
  const log = createRecordLog(valueStore);
  const writer = createLogWriter(log, services);

  const saveReadings = (readings: Reading[]) =>
    writer.saveRecords({ readings, events: [], episodes: [] });

  /** Saves `count` readings, one second apart from the ISO 8601 `startTime`. */
  function saveReadingSeries(startTime: string, count: number): void {
    const getTs = (index: number) => Date.parse(startTime) + index * MS_PER_SEC;
    saveReadings(Array.from({ length: count }, (_, index) => createReading({ ts: getTs(index) })));
  }

  /** Saves a summary and one episode. */
  function saveDay(date: LocalDate, peakRecoverySec = 30): void {
    const backUnder = Date.parse(`${date}T12:00:00Z`);
    const times = { startAbove: backUnder - 90_000, backUnder, utcOffsetMin: 0 };
    const episode = { ...times, peakBpm: 120, recoverySec: 60, peakRecoverySec, aboveSec: 30 };
    writer.saveRecords({ readings: [], events: [], episodes: [episode] });
    writer.saveSummary(createDailySummary({ date }));
  }

  return { ...log, storage, valueStore, writer, saveReadings, saveReadingSeries, saveDay };
}
