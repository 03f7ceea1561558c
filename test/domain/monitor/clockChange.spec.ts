import { createTestMonitor } from '../../support/createTestMonitor';

describe('a change of the wall clock', () => {
  it.each([-3_600_000, 3_600_000])('by %d ms does not move a nudge', (shiftMs) => {
    const monitor = createTestMonitor();
    monitor.simulateHeartRate({ bpm: 110, durationSec: 5 });

    monitor.clock.startTs += shiftMs;
    monitor.simulateHeartRate({ bpm: 110, durationSec: 10 });

    expect(monitor.eventTimes).toEqual(['nudge at 10']);
  });

  it('moves snoozeUntil with the clock', () => {
    const monitor = createTestMonitor({ snoozeMin: 1 });
    monitor.simulateHeartRate({ bpm: 110, durationSec: 10 });
    monitor.dispatchAction({ type: 'snooze' });

    monitor.clock.startTs += 3_600_000;
    monitor.dispatchAction({ type: 'deadline' });

    expect(monitor.getMonitorState().snoozeUntil).toBe(Date.parse('2027-01-09T11:01:10Z'));
  });

  it('of less than 1 s leaves snoozeUntil as it is', () => {
    const monitor = createTestMonitor({ snoozeMin: 1 });
    monitor.simulateHeartRate({ bpm: 110, durationSec: 10 });
    monitor.dispatchAction({ type: 'snooze' });

    monitor.clock.startTs += 999;
    monitor.dispatchAction({ type: 'deadline' });

    expect(monitor.getMonitorState().snoozeUntil).toBe(Date.parse('2027-01-09T10:01:10Z'));
  });

  it('moves aboveSince with the clock', () => {
    const monitor = createTestMonitor();
    monitor.simulateHeartRate({ bpm: 110, durationSec: 5 });

    monitor.clock.startTs -= 3_600_000;
    monitor.dispatchAction({ type: 'deadline' });

    expect(monitor.getMonitorState().aboveSince).toBe(Date.parse('2027-01-09T09:00:00Z'));
  });
});
