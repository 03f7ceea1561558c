import { getDayBudgetMin, getDayLimit } from '~/domain/monitor/reducedLimit';
import { DEFAULT_SETTINGS } from '~/domain/settings';
import { createTestMonitor } from '../../support/createTestMonitor';

const DATE = '2027-01-09';
const SETTINGS = { ...DEFAULT_SETTINGS, reducedLimitDate: DATE };

describe('on reducedLimitDate', () => {
  it.each([
    [{ limitBpm: 100 }, 90],
    [{ limitBpm: 45 }, 40],
    [{ adaptiveLimit: true }, 75],
  ])('the limit for %j with a resting rate of 70 is %d', (changes, expected) => {
    expect(getDayLimit({ ...SETTINGS, ...changes }, DATE, 70)).toBe(expected);
  });

  it.each([
    [30, 15],
    [15, 8],
    [0, 0],
  ])('a budget of %d min becomes %d', (dailyBudgetMin, expected) => {
    expect(getDayBudgetMin({ ...SETTINGS, dailyBudgetMin }, DATE)).toBe(expected);
  });

  it('a rate between the two limits gets a nudge', () => {
    const monitor = createTestMonitor(SETTINGS);

    monitor.simulateHeartRate({ bpm: 95, durationSec: 10 });

    expect(monitor.eventTimes).toEqual(['nudge at 10']);
  });

  it('the usual limit and budget return at midnight', () => {
    const monitor = createTestMonitor(SETTINGS, `${DATE}T23:59:00Z`);

    monitor.advanceSeconds(60);

    expect(monitor.getState().summary).toMatchObject({ limitBpm: 100, budgetMin: 30 });
  });
});
