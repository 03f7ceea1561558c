import { isAlarmOn } from '~/domain/monitor/engineState';
import { createTestMonitor } from '../../support/createTestMonitor';

function createMonitorAbove(durationSec) {
  const monitor = createTestMonitor({ isHysteresisEnabled: true });
  monitor.simulateHeartRate({ bpm: 110, durationSec });
  return monitor;
}

describe('hysteresis', () => {
  it.each([
    { bpm: 96, durationSec: 29, expectedCount: 1 },
    { bpm: 96, durationSec: 30, expectedCount: 0 },
    { bpm: 95, durationSec: 0, expectedCount: 0 },
  ])(
    'leaves a count of $expectedCount after $durationSec s at $bpm bpm',
    ({ bpm, durationSec, expectedCount }) => {
      const monitor = createMonitorAbove(10);

      monitor.simulateHeartRate({ bpm, durationSec });

      expect(monitor.getMonitorState().nudgeCount).toBe(expectedCount);
    },
  );

  it('stops the alarm at the first reading under the limit', () => {
    const monitor = createMonitorAbove(190);

    monitor.simulateHeartRate({ bpm: 100 });

    expect(isAlarmOn(monitor.getState())).toBe(false);
  });

  it('resumes the alarm when the rate rises again in time', () => {
    const monitor = createMonitorAbove(190);
    monitor.simulateHeartRate({ bpm: 100, durationSec: 20 });

    monitor.simulateHeartRate({ bpm: 101 });

    expect(isAlarmOn(monitor.getState())).toBe(true);
  });

  it('pauses the nudge interval under the limit', () => {
    const monitor = createMonitorAbove(20);
    monitor.simulateHeartRate({ bpm: 99, durationSec: 20 });

    monitor.simulateHeartRate({ bpm: 110, durationSec: 60 });

    expect(monitor.eventTimes).toEqual(['nudge at 10', 'nudge at 90']);
  });

  it('logs below at its deadline when the sensor reports only on change', () => {
    const monitor = createMonitorAbove(10);
    monitor.simulateHeartRate({ bpm: 99, durationSec: 25 });

    monitor.advanceSeconds(10);

    expect(monitor.eventTimes.at(-1)).toBe('below at 40');
  });

  it('does not add up crossings that are each too brief for a nudge', () => {
    const monitor = createMonitorAbove(8);
    monitor.simulateHeartRate({ bpm: 99, durationSec: 2 });

    monitor.simulateHeartRate({ bpm: 110, durationSec: 8 });

    expect(monitor.getPhase()).toBe('above');
  });
});
