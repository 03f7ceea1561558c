import type { Point } from '~/features/charts/model';
import type { Period } from '~/features/trends/period';
import { formatEmptyRecoveryTitle, presentRecovery } from '~/features/trends/recovery';
import { presentRecoveryReadout } from '~/features/trends/recoveryReadout';
import { createTestLocalizer } from '../../support/createTestLocalizer';
import { createTestPeriod } from './createTestPeriod';

const localizer = createTestLocalizer();

describe('presentRecovery', () => {
  it('has no chart without an episode', () => {
    expect(presentRecovery(createTestPeriod([{}, null]), localizer)).toBeNull();
  });

  it('plots peakRecoverySec at the end time of each episode', () => {
    const period = createTestPeriod([{ recoveriesSec: [20] }, null, { recoveriesSec: [130] }]);

    expect(presentRecovery(period, localizer)?.points).toMatchObject([
      { x: 0.5, y: 20 },
      { x: 2.5, y: 130 },
    ]);
  });

  it.each([
    { recoveriesSec: [45], expected: '45 s for one recovery' },
    { recoveriesSec: [10, 130, 900], expected: '2 min 10 s median' },
  ])('leads with "$expected"', ({ recoveriesSec, expected }) => {
    expect(presentRecovery(createTestPeriod([{ recoveriesSec }]), localizer)?.keyFigure).toBe(
      expected,
    );
  });

  it('breaks the median line at an unmonitored day', () => {
    const period = createTestPeriod([
      { recoveriesSec: [40], rollingMedianSec: 40 },
      null,
      { rollingMedianSec: 35 },
    ]);

    expect(presentRecovery(period, localizer)?.mediansSec).toEqual([40, null, 35]);
  });

  it('draws no median line for a single day', () => {
    const period = createTestPeriod([null, { recoveriesSec: [40], rollingMedianSec: 40 }]);

    expect(presentRecovery(period, localizer)?.mediansSec).toEqual([]);
  });

  it('does not stretch the axis for a rare outlier', () => {
    const period = createTestPeriod([{ recoveriesSec: [...Array(99).fill(40), 5000] }]);

    const ticks = presentRecovery(period, localizer)?.valueAxis.ticks;

    expect(ticks?.map((tick) => tick.label)).toEqual(['0 s', '15 s', '1 min', '3+ min']);
  });

  it('extends the axis to the median line', () => {
    const period = createTestPeriod([{ recoveriesSec: [40], rollingMedianSec: 400 }]);

    expect(presentRecovery(period, localizer)?.valueAxis.range.max).toBe(600);
  });

  it('speaks the range of the episodes and the change of the median', () => {
    const period = createTestPeriod([
      { recoveriesSec: [90], rollingMedianSec: 90 },
      { recoveriesSec: [10], rollingMedianSec: 50 },
    ]);

    expect(presentRecovery(period, localizer)?.spokenSummary).toBe(
      'Recovery time chart. 2 recoveries, from 10 s to 1 min 30 s. The 30-day median went from 1 min 30 s to 50 s.',
    );
  });
});

describe('presentRecoveryReadout', () => {
  function presentReadout(period: Period, touch: Point) {
    const view = presentRecovery(period, localizer);
    return view && presentRecoveryReadout(view, touch, localizer);
  }

  it('describes an episode of the nearest day that has one', () => {
    const period = createTestPeriod([
      { recoveriesSec: [20], rollingMedianSec: 20 },
      null,
      null,
      { recoveriesSec: [130], rollingMedianSec: 75 },
    ]);

    expect(presentReadout(period, { x: 2.4, y: 20 })).toMatchObject({
      value: '2 min 10 s',
      details: ['9 January, 12:00', 'Peak 120 bpm', '30-day median 1 min 15 s'],
    });
  });

  it('selects the nearest duration within a day', () => {
    const period = createTestPeriod([{ recoveriesSec: [10, 50, 170] }]);

    expect(presentReadout(period, { x: 0.5, y: 60 })?.value).toBe('50 s');
  });

  it('states the true duration of an episode at the end of the axis', () => {
    const period = createTestPeriod([{ recoveriesSec: [...Array(99).fill(40), 3000] }]);

    expect(presentReadout(period, { x: 0.5, y: 180 })?.value).toBe('50 min');
  });
});

describe('formatEmptyRecoveryTitle', () => {
  it('does not deny the recoveries before the period', () => {
    const period = createTestPeriod([{ rollingMedianSec: 40 }]);

    expect(formatEmptyRecoveryTitle(period, localizer)).toBe('No recoveries in this period');
  });
});
