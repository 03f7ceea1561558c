import { listDatesBetween } from '~/domain/time';
import { createChunk } from '~/services/storage/chunk';
import { packReading } from '~/services/storage/readingCodec';
import { createReading, createTestLog } from '../../support/sync/createTestLog';
import { listBpms, listRecordIds, openLog } from '../../support/sync/logContents';
import { corruptValue, observeFiles } from '../../support/sync/observeStorage';

const DATE = '2027-01-09';
const NOON = '2027-01-09T12:00:00Z';
const NOON_TS = Date.parse(NOON);

describe('readings', () => {
  it.each([
    ['every flag', { accuracy: 'medium', continuous: true, activityActive: true }],
    ['the highest values', { bpm: 250, effectiveLimit: 230 }],
    ['a time hours later', { ts: NOON_TS + 10_000_123 }],
    ['an earlier time', { ts: NOON_TS - 1 }],
    ['another UTC offset', { utcOffsetMin: -210 }],
  ] as const)('keeps a second reading with %s', (_name, fields) => {
    const log = createTestLog();
    const readings = [createReading({ ts: NOON_TS }), createReading({ ts: NOON_TS, ...fields })];

    log.saveReadings(readings);

    expect([...log.reader.iterateReadings(DATE)].flat()).toEqual(readings);
  });

  it('stores a day of 25,000 readings in under 0.35 MB', () => {
    const log = createTestLog();

    log.saveReadingSeries(NOON, 25_000);

    expect(log.storage.getTotalBytes()).toBeLessThan(350_000);
  });

  it('stores a reading whose write failed together with the next one', () => {
    const log = createTestLog();
    log.saveReadings([createReading({ ts: NOON_TS, bpm: 70 })]);
    log.storage.setWritesFailing(true);
    log.saveReadings([createReading({ ts: NOON_TS + 1000, bpm: 71 })]);
    log.storage.setWritesFailing(false);

    log.saveReadings([createReading({ ts: NOON_TS + 2000, bpm: 72 })]);

    expect(listBpms(log.reader)).toEqual([70, 71, 72]);
  });

  it.each([1, 2, 3, 4])('continues a date after a crash at write %i of another', (writeCount) => {
    const { storage, saveReadingSeries } = createTestLog();
    saveReadingSeries(NOON, 1);
    storage.failWritesAfter(writeCount);
    saveReadingSeries('2027-01-10T00:00:00Z', 1);
    storage.setWritesFailing(false);
    const log = createTestLog(storage);

    log.saveReadingSeries('2027-01-09T23:00:00Z', 1);

    expect(listRecordIds(log.reader)).toHaveLength(2);
  });

  it('stores only the new part of a chunk that overlaps the last one', () => {
    const log = createTestLog();
    const segment = { date: DATE, installId: 'watch', firstSeq: 1 };
    const time = { ts: NOON_TS, utcOffsetMin: 0 };
    const packBpms = (bpms: number[]) =>
      bpms.map((bpm) => packReading(createReading({ ...time, bpm }), time)).join('');
    log.saveChunk(segment, { ...createChunk(2, time), readings: packBpms([70, 71]) });

    log.saveChunk(segment, { ...createChunk(3, time), readings: packBpms([71, 72]) });

    expect(listBpms(log.reader)).toEqual([70, 71, 72]);
  });

  it('pages through a revisited date in the order of recording', () => {
    const log = createTestLog();
    const dates = [DATE, '2027-01-10', DATE, DATE];
    log.saveReadings(
      dates.map((date, index) => createReading({ ts: Date.parse(date), bpm: 70 + index })),
    );

    const firstPage = log.reader.loadReadingsAfter({}, 3);
    const secondPage = log.reader.loadReadingsAfter(firstPage.cursor, 3);

    expect(firstPage.readings.map(({ bpm }) => bpm)).toEqual([70, 71, 72]);
    expect(secondPage.readings.map(({ bpm }) => bpm)).toEqual([73]);
  });
});

describe('a corrupt chunk', () => {
  function createCorruptLog(chunkIndex: number) {
    const log = createTestLog();
    const readFiles = observeFiles(log.storage);
    log.saveReadingSeries(NOON, 3 * 64);
    const ids = listRecordIds(log.reader);
    const key = log.storage.openStore(`day-${DATE}`).listKeys()[chunkIndex] ?? '';
    return { ...log, ids, readFiles, damagedText: corruptValue(log.storage, `day-${DATE}`, key) };
  }

  it('costs only its own readings', () => {
    expect(listBpms(createCorruptLog(1).reader)).toHaveLength(128);
  });

  it('is kept', () => {
    const { reader, storage, damagedText } = createCorruptLog(1);

    reader.loadDay(DATE);

    expect(Object.values(storage.getContents()[`day-${DATE}`] ?? {})).toContain(damagedText);
  });

  it('is reported', () => {
    const { reader, valueStore } = createCorruptLog(1);

    reader.loadDay(DATE);

    expect(valueStore.getProblem()).toBe('unreadable');
  });

  it('is erased with its day', () => {
    const { reader, eraseDates, readFiles, damagedText } = createCorruptLog(1);
    reader.loadDay(DATE);

    eraseDates([DATE]);

    expect(readFiles()).not.toContain(damagedText);
  });

  it('does not give its ids to new records when it was the last', () => {
    const { storage, ids } = createCorruptLog(2);
    const log = createTestLog(storage);

    log.saveReadingSeries('2027-01-09T13:00:00Z', 1);

    expect(listRecordIds(log.reader).filter((id) => !ids.includes(id))).toHaveLength(1);
  });
});

describe('the rolling median', () => {
  function createLogWithEpisodes() {
    const log = createTestLog();
    log.saveDay('2027-01-01', 10);
    log.saveDay('2027-01-30', 20);
    log.saveDay('2027-01-31', 60);
    const listMedians = () =>
      log.reader.loadOverviews('2027-01-30', '2027-01-31').map((day) => day.rollingMedianSec);
    return { ...log, listMedians };
  }

  it('covers the 30 days that end on its date', () => {
    expect(createLogWithEpisodes().listMedians()).toEqual([15, 40]);
  });

  it('takes in an episode that is added to an earlier date', () => {
    const log = createLogWithEpisodes();

    log.saveDay('2027-01-29', 90);

    expect(log.listMedians()).toEqual([20, 60]);
  });

  it('leaves out a deleted day', () => {
    const log = createLogWithEpisodes();

    log.eraseDates(['2027-01-01']);

    expect(log.listMedians()).toEqual([20, 40]);
  });
});

describe('opening the log', () => {
  function measureOpenedBytes(firstDate: string): number {
    const { storage, saveDay } = createTestLog();
    listDatesBetween(firstDate, DATE).forEach((date) => saveDay(date));
    storage.resetOpenedStores();
    const { reader } = openLog(storage);
    reader.isEmpty();
    reader.loadDay(DATE);
    reader.loadOverviews('2026-10-12', DATE);
    return storage.getOpenedBytes();
  }

  it('opens at most 1.1 times the bytes for 3 years of history as for 90 days', () => {
    const ratio = measureOpenedBytes('2024-01-10') / measureOpenedBytes('2026-10-12');

    expect(ratio).toBeLessThanOrEqual(1.1);
  });

  it('recovers its end from the index when the head is corrupt', () => {
    const { storage, reader, saveReadingSeries } = createTestLog();
    saveReadingSeries(NOON, 100);
    corruptValue(storage, 'app', 'logHead');

    expect(openLog(storage).reader.getEndCursor()).toEqual(reader.getEndCursor());
  });
});
