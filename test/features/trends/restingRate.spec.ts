import { presentRestingRate, presentRestingRateReadout } from '~/features/trends/restingRate';
import { createTestLocalizer } from '../../support/createTestLocalizer';
import { createTestPeriod } from './createTestPeriod';

const localizer = createTestLocalizer();
const period = createTestPeriod([
  {},
  { restingBpm: 58 },
  null,
  { restingBpm: 70 },
  { restingBpm: 61 },
]);

describe('presentRestingRate', () => {
  it('has a gap on each day without a resting rate', () => {
    expect(presentRestingRate(period, localizer)?.valuesBpm).toEqual([null, 58, null, 70, 61]);
  });

  it('states the median, the range and the latest rate', () => {
    expect(presentRestingRate(period, localizer)).toMatchObject({
      keyFigure: '61 bpm median',
      spokenSummary: 'Resting rate chart. From 58 to 70 bpm, most recently 61.',
    });
  });

  it('returns null without a resting rate', () => {
    expect(presentRestingRate(createTestPeriod([{}, null]), localizer)).toBeNull();
  });
});

describe('presentRestingRateReadout', () => {
  it.each([
    [0.5, 'Too few calm readings'],
    [1.5, '58 bpm'],
    [2.5, 'Not monitored'],
  ])('describes x = %d as %s', (x, expectedValue) => {
    expect(presentRestingRateReadout(period, x, localizer).value).toBe(expectedValue);
  });
});
