import { listDatesBetween } from '~/domain/time';
import { buildBatch, storeBatch } from '~/services/sync/batch';
import type { Batch } from '~/services/sync/messages';
import { createDailySummary, createTestLog } from '../../support/sync/createTestLog';
import { listRecordIds } from '../../support/sync/logContents';

type TestLog = ReturnType<typeof createTestLog>;

function listBatches(log: TestLog, afterSeq = 0): Batch[] {
  const { installId } = log.writer;
  if (afterSeq >= log.getEndSeq(installId)) return [];
  const batch = buildBatch(log, installId, afterSeq);
  return [batch, ...listBatches(log, batch.lastSeq)];
}

/** The days differ in size, so that some batch ends between two days. */
function saveYear(log: TestLog): void {
  for (const [index, date] of listDatesBetween('2026-01-01', '2026-12-31').entries()) {
    log.saveReadingSeries(`${date}T10:00:00Z`, 1 + (index % 7));
    log.writer.saveSummary(createDailySummary({ date }));
  }
}

describe.each<[string, (log: TestLog) => void]>([
  ['10,000 readings', (log) => log.saveReadingSeries('2027-01-09T10:00:00Z', 10_000)],
  ['365 days', saveYear],
])('a backlog of %s', (_name, saveRecords) => {
  it('is split into batches that leave space for an envelope within 50 KB', () => {
    const watchLog = createTestLog();
    saveRecords(watchLog);

    const sizes = listBatches(watchLog).map((batch) => JSON.stringify(batch).length);

    expect(Math.max(...sizes)).toBeLessThanOrEqual(49_800);
  });

  it('loses no record between two batches', () => {
    const watchLog = createTestLog();
    const phoneLog = createTestLog();
    saveRecords(watchLog);

    listBatches(watchLog).forEach((batch) => storeBatch(phoneLog, batch, jest.fn()));

    expect(listRecordIds(phoneLog.reader)).toEqual(listRecordIds(watchLog.reader));
  });
});

describe('storeBatch', () => {
  it('reports no change for a batch that it has stored before', () => {
    const watchLog = createTestLog();
    const phoneLog = createTestLog();
    watchLog.saveDay('2027-01-09');
    const batch = buildBatch(watchLog, watchLog.writer.installId, 0);
    storeBatch(phoneLog, batch, jest.fn());
    const onChange = jest.fn();

    storeBatch(phoneLog, batch, onChange);

    expect(onChange).not.toHaveBeenCalled();
  });

  it('returns false when the readings cannot be written', () => {
    const watchLog = createTestLog();
    const phoneLog = createTestLog();
    watchLog.saveReadingSeries('2027-01-09T10:00:00Z', 3);
    const batch = buildBatch(watchLog, watchLog.writer.installId, 0);
    phoneLog.storage.setWritesFailing(true);

    expect(storeBatch(phoneLog, batch, jest.fn())).toBe(false);
  });
});
