import { getOverBudgetMin, getRemainingBudgetMin } from '~/domain/monitor/budget';
import { createTestMonitor } from '../../support/createTestMonitor';

describe('getRemainingBudgetMin', () => {
  it.each([
    { budgetMin: 30, minutesAbove: 20, expected: 10 },
    { budgetMin: 30, minutesAbove: 29.9, expected: 1 },
    { budgetMin: 30, minutesAbove: 45, expected: 0 },
    { budgetMin: 0, minutesAbove: 0, expected: 0 },
  ])('is $expected after $minutesAbove of $budgetMin min', ({ expected, ...usage }) => {
    expect(getRemainingBudgetMin(usage)).toBe(expected);
  });
});

describe('getOverBudgetMin', () => {
  it.each([
    { minutesAbove: 10, expected: 0 },
    { minutesAbove: 30, expected: 0 },
    { minutesAbove: 30.1, expected: 1 },
  ])('is $expected after $minutesAbove of 30 min', ({ minutesAbove, expected }) => {
    expect(getOverBudgetMin({ budgetMin: 30, minutesAbove })).toBe(expected);
  });
});

describe('minutesAbove', () => {
  it.each([
    { bpm: 100, expected: 0 },
    { bpm: 101, expected: 20 },
  ])('is $expected after 20 min at $bpm bpm', ({ bpm, expected }) => {
    const monitor = createTestMonitor();

    monitor.simulateHeartRate({ bpm, durationSec: 1200 });

    expect(monitor.getState().summary.minutesAbove).toBe(expected);
  });

  it('includes snoozed time', () => {
    const monitor = createTestMonitor();
    monitor.simulateHeartRate({ bpm: 110 });
    monitor.dispatchAction({ type: 'snooze' });

    monitor.simulateHeartRate({ bpm: 110, durationSec: 180 });

    expect(monitor.getState().summary.minutesAbove).toBe(3);
  });

  it('stops when the last reading ceases to hold', () => {
    const monitor = createTestMonitor();
    monitor.simulateHeartRate({ bpm: 110 });

    monitor.advanceSeconds(600);

    expect(monitor.getState().summary.minutesAbove).toBe(0.5);
  });

  it('is split at local midnight', () => {
    const monitor = createTestMonitor({}, '2027-01-09T23:58:00Z');

    monitor.simulateHeartRate({ bpm: 110, durationSec: 300 });

    expect(monitor.closedSummaries).toMatchObject([{ date: '2027-01-09', minutesAbove: 2 }]);
    expect(monitor.getState().summary).toMatchObject({ date: '2027-01-10', minutesAbove: 3 });
  });

  it('is split at midnight when the first input comes later', () => {
    const monitor = createTestMonitor({}, '2027-01-09T23:59:54Z');
    monitor.simulateHeartRate({ bpm: 110 });
    monitor.clock.monotonicMs = 18_000;

    monitor.simulateHeartRate({ bpm: 110 });

    expect(monitor.closedSummaries[0].minutesAbove).toBe(0.1);
    expect(monitor.getState().summary.minutesAbove).toBe(0.2);
  });
});

describe('minutesMonitored', () => {
  it('includes the time between windows', () => {
    const monitor = createTestMonitor();

    monitor.simulateHeartRate({ bpm: 70, durationSec: 600 });

    expect(monitor.getState().summary.minutesMonitored).toBe(10);
  });

  it.each([{ type: 'wrist', isWorn: false }, { type: 'stop' }])('stops at %j', (action) => {
    const monitor = createTestMonitor();
    monitor.simulateHeartRate({ bpm: 70, durationSec: 60 });
    monitor.dispatchAction(action);
    monitor.advanceSeconds(600);

    monitor.dispatchAction({ type: 'deadline' });

    expect(monitor.getState().summary.minutesMonitored).toBe(1);
  });

  it('leaves out the time by which a window is more than 30 s late', () => {
    const monitor = createTestMonitor();
    monitor.simulateHeartRate({ bpm: 70, durationSec: 15 });
    monitor.clock.monotonicMs = 3_600_000;

    monitor.dispatchAction({ type: 'deadline' });

    expect(monitor.getState().summary.minutesMonitored).toBe(2.5);
  });
});

describe('the summary', () => {
  it.each([
    { changes: { limitBpm: 95 }, expected: { limitBpm: 95, budgetMin: 30 } },
    { changes: { dailyBudgetMin: 45 }, expected: { limitBpm: 100, budgetMin: 45 } },
  ])('follows the settings change $changes', ({ changes, expected }) => {
    const monitor = createTestMonitor();

    monitor.updateSettings(changes);

    expect(monitor.getState().summary).toMatchObject(expected);
  });

  it('stays the same object while nothing is monitored, so that it is not stored again', () => {
    const monitor = createTestMonitor();
    const { summary } = monitor.getState();

    monitor.advanceSeconds(600);

    expect(monitor.getState().summary).toBe(summary);
  });
});
