import { presentDayStats } from '~/features/today/dayStats';
import { createTestLocalizer } from '../../support/createTestLocalizer';

const localizer = createTestLocalizer();

const SOURCE = {
  buckets: [
    { minBpm: 70, maxBpm: 133, effectiveLimit: 100 },
    null,
    { minBpm: 64, maxBpm: 80, effectiveLimit: 100 },
  ],
  restingBpm: 66,
  minutesMonitored: 1120,
};

describe('presentDayStats', () => {
  it('lists the resting rate, the highest rate and the monitored time', () => {
    expect(presentDayStats(SOURCE, localizer)).toEqual([
      { label: 'Resting', value: '66 bpm' },
      { label: 'Highest', value: '133 bpm' },
      { label: 'Monitored', value: '18 h 40 min' },
    ]);
  });

  it('gives no number for an unknown resting rate', () => {
    const stats = presentDayStats({ ...SOURCE, restingBpm: null }, localizer);

    expect(stats).toContainEqual({ label: 'Resting', value: 'Not yet' });
  });

  it('has no figures before the first reading', () => {
    expect(presentDayStats({ ...SOURCE, buckets: [null] }, localizer)).toBeNull();
  });
});
