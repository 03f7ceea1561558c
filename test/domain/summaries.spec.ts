import { addSummaries, rebuildSummary } from '~/domain/summaries';
import { createDailySummary, createReading } from '../support/sync/createTestLog';

describe('addSummaries', () => {
  it('adds the totals of two watches', () => {
    const earlier = createDailySummary({ minutesAbove: 5, minutesMonitored: 60 });
    const later = createDailySummary({ minutesAbove: 2, minutesMonitored: 30 });

    expect(addSummaries(earlier, later)).toMatchObject({ minutesAbove: 7, minutesMonitored: 90 });
  });
});

describe('rebuildSummary', () => {
  it.each([
    { bpm: 101, gapSec: 30, minutesAbove: 0.5, minutesMonitored: 0.5 },
    { bpm: 101, gapSec: 31, minutesAbove: 0, minutesMonitored: 0 },
    { bpm: 100, gapSec: 300, minutesAbove: 0, minutesMonitored: 5 },
    { bpm: 100, gapSec: 301, minutesAbove: 0, minutesMonitored: 0 },
    { bpm: 100, gapSec: -60, minutesAbove: 0, minutesMonitored: 0 },
  ])(
    'counts $minutesMonitored min for a gap of $gapSec s after $bpm bpm',
    ({ bpm, gapSec, ...expectedTotals }) => {
      const readings = [createReading({ ts: 0, bpm }), createReading({ ts: gapSec * 1000 })];

      expect(rebuildSummary(createDailySummary(), readings)).toMatchObject(expectedTotals);
    },
  );
});
