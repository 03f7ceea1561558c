import { presentTimeAbove, presentTimeAboveReadout } from '~/features/trends/timeAbove';
import { createTestLocalizer } from '../../support/createTestLocalizer';
import { createTestPeriod } from './createTestPeriod';

const localizer = createTestLocalizer();

describe('presentTimeAbove', () => {
  it('has no chart without a monitored day', () => {
    expect(presentTimeAbove(createTestPeriod([null, null]), localizer)).toBeNull();
  });

  it.each([
    { name: 'a summary', day: null },
    { name: 'monitored time', day: { minutesMonitored: 0 } },
  ])('draws a day without $name as a gap, not as zero', ({ day }) => {
    const view = presentTimeAbove(createTestPeriod([day, { minutesAbove: 0 }]), localizer);

    expect(view).toMatchObject({
      gaps: [{ min: 0, max: 1 }],
      barsWithinBudget: [{ index: 1, max: 0 }],
    });
  });

  it('compares each day with its own budget', () => {
    const period = createTestPeriod([
      { minutesAbove: 25, budgetMin: 25 },
      { minutesAbove: 25, budgetMin: 20 },
    ]);

    expect(presentTimeAbove(period, localizer)).toMatchObject({
      budgetsMin: [25, 20],
      barsWithinBudget: [{ index: 0 }],
      barsOverBudget: [{ index: 1 }],
    });
  });

  it('summarizes only the monitored days', () => {
    const period = createTestPeriod([
      null,
      null,
      { minutesAbove: 10 },
      { minutesAbove: 19 },
      { minutesAbove: 90 },
    ]);

    expect(presentTimeAbove(period, localizer)).toMatchObject({
      keyFigure: '19 min on a typical day',
      budgetSummary: 'Within budget on 2 of 3 monitored days',
    });
  });

  it.each([
    [0.2, '12 s on one day'],
    [24.6, '24 min on one day'],
    [30.2, '31 min on one day'],
  ])('rounds %d minutes of a 30 min budget to "%s"', (minutesAbove, expectedKeyFigure) => {
    const view = presentTimeAbove(createTestPeriod([{ minutesAbove }]), localizer);

    expect(view?.keyFigure).toBe(expectedKeyFigure);
  });

  it('keeps an axis of whole minutes when every value is 0', () => {
    const view = presentTimeAbove(createTestPeriod([{ budgetMin: 0 }]), localizer);

    expect(view?.valueAxis.ticks.map((tick) => tick.value)).toEqual([1, 2, 3, 4, 0]);
  });
});

describe('presentTimeAboveReadout', () => {
  const period = createTestPeriod([null, { minutesAbove: 24 }]);

  it('describes the touched day', () => {
    expect(presentTimeAboveReadout(period, 1.2, localizer)).toEqual({
      x: 1.5,
      value: '24 min above',
      details: ['Saturday 9 January', 'Budget 30 min', 'Monitored 10 h'],
    });
  });

  it('gives no minutes for an unmonitored day', () => {
    expect(presentTimeAboveReadout(period, 0.2, localizer).value).toBe('Not monitored');
  });
});
