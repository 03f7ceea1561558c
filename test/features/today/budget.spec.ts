import { presentBudget, presentTodayBudget } from '~/features/today/budget';
import { createTestLocalizer } from '../../support/createTestLocalizer';
import { createTestPair } from '../../support/createTestPair';

const localizer = createTestLocalizer();

describe('presentBudget', () => {
  it('rounds so that the minutes left and used add up to the budget', () => {
    expect(presentBudget(30, 10.6, localizer)).toMatchObject({
      remaining: '20 min left',
      usage: '10 of 30 used',
    });
  });

  it.each([
    { minutesAbove: 0, fraction: 1, tone: 'accent' },
    { minutesAbove: 29, fraction: 0.275, tone: 'accent' },
    { minutesAbove: 30, fraction: 0.25, tone: 'warning' },
    { minutesAbove: 40, fraction: 0, tone: 'warning' },
    { minutesAbove: 41, fraction: 0, tone: 'alert' },
  ])('drains to $fraction after $minutesAbove of 40 min', ({ minutesAbove, ...expected }) => {
    expect(presentBudget(40, minutesAbove, localizer)).toMatchObject(expected);
  });

  it('states the minutes over an exhausted budget', () => {
    expect(presentBudget(30, 42, localizer)).toMatchObject({
      remaining: '0 min left',
      usage: '12 min over',
    });
  });

  it('shows an empty gauge for a budget of 0', () => {
    expect(presentBudget(0, 0, localizer)).toMatchObject({ remaining: '0 min left', fraction: 0 });
  });
});

describe('presentTodayBudget', () => {
  it.each([
    { status: 'connected', hourCount: 1, remaining: '30 min left', usage: '0 of 30 used' },
    { status: 'outOfRange', hourCount: 1, remaining: '30 min left', usage: 'As of 22:00' },
    { status: 'outOfRange', hourCount: 3, remaining: 'Not known yet', usage: 'Waiting to sync' },
  ])('says "$usage" after $hourCount h $status', ({ status, hourCount, ...expected }) => {
    const { timeline, link, phone } = createTestPair(
      {},
      { startTime: '2027-01-09T22:00:00Z', isScreenOn: false },
    );
    timeline.advanceBy(30_000);
    link.setStatus(status);

    timeline.advanceBy(hourCount * 3_600_000);

    expect(presentTodayBudget(phone.runtime.store.getState(), 0, localizer)).toMatchObject(
      expected,
    );
  });
});
