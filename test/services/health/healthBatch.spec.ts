import { loadHealthBatch } from '~/services/health/healthBatch';
import type { LogCursor } from '~/services/storage/logReader';

const QUERY = { cursor: {}, startTs: 0, nowTs: 600_000, maxRecordCount: 1000 };

/** Returns a log of one watch, with a reading at each of `timesSec`. */
function createLog(timesSec: number[]) {
  const storedReadings = timesSec.map((timeSec, index) => ({
    id: `watch-${index + 1}`,
    ts: timeSec * 1000,
    utcOffsetMin: 60,
    bpm: 72,
    accuracy: 'high' as const,
    continuous: true,
    activityActive: false,
    effectiveLimit: 100,
  }));
  return {
    loadReadingsAfter({ watch = 0 }: LogCursor, maxCount: number) {
      const readings = storedReadings.slice(watch, watch + maxCount);
      return { readings, cursor: { watch: watch + readings.length } };
    },
  };
}

describe('loadHealthBatch', () => {
  it('returns null when the cursor is at the end', () => {
    expect(loadHealthBatch(createLog([10]), { ...QUERY, cursor: { watch: 1 } })).toBeNull();
  });

  it('gives the readings of one minute the id of the first', () => {
    expect(loadHealthBatch(createLog([10, 59, 60]), QUERY)?.samples).toEqual([
      { recordId: 'watch-1', ts: 10_000, utcOffsetMin: 60, bpm: 72 },
      { recordId: 'watch-1', ts: 59_000, utcOffsetMin: 60, bpm: 72 },
      { recordId: 'watch-3', ts: 60_000, utcOffsetMin: 60, bpm: 72 },
    ]);
  });

  it('skips readings before startTs without changing the record id', () => {
    const batch = loadHealthBatch(createLog([10, 20]), { ...QUERY, startTs: 20_000 });

    expect(batch?.samples).toMatchObject([{ recordId: 'watch-1', ts: 20_000 }]);
  });

  it('ends before a record that is ahead of the clock', () => {
    expect(loadHealthBatch(createLog([599, 600, 601]), QUERY)).toMatchObject({
      samples: [{ ts: 599_000 }],
      nextCursor: { watch: 1 },
    });
  });

  it('skips a reading that is more than a day ahead', () => {
    expect(loadHealthBatch(createLog([87_001, 20]), QUERY)).toMatchObject({
      samples: [{ ts: 20_000 }],
      nextCursor: { watch: 2 },
    });
  });

  it('ends after maxRecordCount whole records', () => {
    const batch = loadHealthBatch(createLog([10, 20, 70]), { ...QUERY, maxRecordCount: 1 });

    expect(batch).toMatchObject({ recordCount: 1, nextCursor: { watch: 2 } });
  });
});
