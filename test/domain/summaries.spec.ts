import { rebuildSummary } from '~/domain/summaries';
import { createDailySummary, createReading } from '../support/sync/createTestLog';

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
