import { addReadingToBuckets, createEmptyDayLog } from '~/domain/dayLog';

function createReading(bpm, effectiveLimit = 100) {
  return { ts: Date.parse('2027-01-09T00:20:00Z'), utcOffsetMin: 60, bpm, effectiveLimit };
}

function createBuckets(...readings) {
  return readings.reduce(addReadingToBuckets, createEmptyDayLog('2027-01-09').buckets);
}

describe('createEmptyDayLog', () => {
  it('has a bucket for each quarter of an hour', () => {
    expect(createEmptyDayLog('2027-01-09').buckets).toHaveLength(96);
  });
});

describe('addReadingToBuckets', () => {
  it('uses the quarter of an hour on the local clock', () => {
    expect(createBuckets(createReading(70)).findIndex(Boolean)).toBe(5);
  });

  it('keeps the range and the limit at the highest reading', () => {
    const buckets = createBuckets(createReading(80), createReading(105, 110), createReading(65));

    expect(buckets[5]).toEqual({ minBpm: 65, maxBpm: 105, effectiveLimit: 110 });
  });

  it('keeps the buckets of earlier readings', () => {
    const laterReading = { ...createReading(90), ts: Date.parse('2027-01-09T12:00:00Z') };

    const buckets = createBuckets(createReading(70), laterReading);

    expect(buckets.filter(Boolean)).toMatchObject([{ maxBpm: 70 }, { maxBpm: 90 }]);
  });

  it.each([60, 70, 80])('returns the same array for %d bpm within the range', (bpm) => {
    const buckets = createBuckets(createReading(60), createReading(80));

    expect(addReadingToBuckets(buckets, createReading(bpm))).toBe(buckets);
  });
});
