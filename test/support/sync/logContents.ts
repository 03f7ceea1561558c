import type { LogReader } from '~/services/storage/logReader';
import { createRecordLog } from '~/services/storage/recordLog';
import { createValueStore } from '~/services/storage/valueStore';
import { createFakeLogger } from '../../../dev/platform-fake';
import type { FakeStorage } from '../../../dev/storage-fake';

/** Opens the log in `storage` as a new launch does. */
export function openLog(storage: FakeStorage) {
  return createRecordLog(createValueStore(storage, createFakeLogger()));
}

/** Returns the rate of every reading in `log`, oldest first. */
export function listBpms(log: LogReader): number[] {
  return log
    .listDates()
    .flatMap((date) => [...log.iterateReadings(date)].flat())
    .map(({ bpm }) => bpm);
}

/** Returns the sorted ids of every record in `log`, which must come from one watch install. */
export function listRecordIds(log: LogReader): string[] {
  const days = log.listDates().map((date) => log.loadDay(date));
  return [
    ...log.loadReadingsAfter({}, Infinity).readings,
    ...days.flatMap(({ events }) => events),
    ...days.flatMap(({ episodes }) => episodes),
  ]
    .map(({ id }) => id)
    .sort();
}
