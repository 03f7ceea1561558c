import { isDateInScope } from '~/domain/logScope';
import type { LogScope } from '~/domain/records';
import { getLocalDate, type LocalDate } from '~/domain/time';
import { addChunkToDay, listReadings } from '~/services/storage/chunk';
import { createRecordLog } from '~/services/storage/recordLog';
import { readingSchema } from '~/services/storage/recordSchemas';
import type { ValueStore } from '~/services/storage/valueStore';
import { storeBatch, type LogChange } from '~/services/sync/batch';
import type { Batch } from '~/services/sync/messages';

/** It has a store of its own, because each deletion must erase the values that it replaced. */
const LATEST_READING_STORE_ID = 'latest';
const LATEST_READING_KEY = 'reading';

/** The phone's log, with the part that is on screen kept up to date in memory. */
export function createPhoneLog(valueStore: ValueStore, initialDate: LocalDate) {
  const log = createRecordLog(valueStore);
  let today = log.reader.loadDay(initialDate);
  let historyRevision = 0;
  let latestReading =
    valueStore.readValue(LATEST_READING_STORE_ID, LATEST_READING_KEY, readingSchema) ?? null;

  function applyChange(change: LogChange): void {
    const isToday = change.date === today.date;
    if (!isToday) historyRevision += 1;
    if (change.type === 'summary') {
      if (isToday) today = { ...today, summary: log.loadSummary(today.date) };
      return;
    }
    latestReading = listReadings(change.chunk).at(-1) ?? latestReading;
    if (isToday) today = addChunkToDay(today, change.chunk, change.installId);
  }

  function saveBatch(batch: Batch): boolean {
    const previousReading = latestReading;
    const isStored = storeBatch(log, batch, applyChange);
    if (latestReading !== previousReading) {
      valueStore.writeValue(LATEST_READING_STORE_ID, LATEST_READING_KEY, latestReading);
    }
    return isStored;
  }

  function loadToday(date: LocalDate): void {
    today = log.reader.loadDay(date);
    historyRevision += 1;
  }

  function eraseScope(scope: LogScope): boolean {
    if (latestReading && isDateInScope(getLocalDate(latestReading), scope)) latestReading = null;
    const keptValues = latestReading ? { [LATEST_READING_KEY]: latestReading } : {};
    const isErased =
      log.eraseDates(log.reader.listDates().filter((date) => isDateInScope(date, scope))) &&
      valueStore.rewriteStore(LATEST_READING_STORE_ID, () => false, keptValues);
    loadToday(today.date);
    return isErased;
  }

  return {
    reader: log.reader,
    getState: () => ({ today, historyRevision, latestReading }),
    getCursor: log.reader.getEndCursor,
    setDate: (date: LocalDate) => {
      if (date !== today.date) loadToday(date);
    },
    saveBatch,
    eraseScope,
  };
}
