import { getRestingBpm, listRestingRateDates } from '~/domain/monitor/restingRate';

/** Creates readings of 60, 61, 62 ... bpm. */
function createReadings(length, { intervalSec = 300, activityActive = false } = {}) {
  return Array.from({ length }, (_, index) => ({
    ts: index * intervalSec * 1000,
    bpm: 60 + index,
    activityActive,
  }));
}

describe('getRestingBpm', () => {
  it.each([
    { readingCount: 99, expected: null },
    { readingCount: 100, expected: 69 },
    { readingCount: 101, expected: 70 },
  ])('is $expected for $readingCount readings without activity', ({ readingCount, expected }) => {
    expect(getRestingBpm([createReadings(readingCount).reverse()])).toBe(expected);
  });

  it('ignores readings taken during activity', () => {
    expect(getRestingBpm([createReadings(100, { activityActive: true })])).toBeNull();
  });

  it('counts one reading per 5 min toward the minimum', () => {
    expect(getRestingBpm([createReadings(150, { intervalSec: 150 })])).toBeNull();
  });

  it('uses the first reading of each 5 min', () => {
    expect(getRestingBpm([createReadings(200, { intervalSec: 150 })])).toBe(78);
  });
});

describe('listRestingRateDates', () => {
  it('lists the previous three dates', () => {
    expect(listRestingRateDates('2027-01-02')).toEqual(['2026-12-30', '2026-12-31', '2027-01-01']);
  });
});
