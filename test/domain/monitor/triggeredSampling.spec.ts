import { createTestMonitor } from '../../support/createTestMonitor';

const SETTINGS = { isTriggeredSamplingEnabled: true };

describe('triggered sampling', () => {
  it('ends a window at its second reading', () => {
    const monitor = createTestMonitor(SETTINGS);

    monitor.simulateHeartRate({ bpm: 60, durationSec: 10 });

    expect(monitor.sensorPeriodsSec).toEqual([[0, 1]]);
  });

  it('does not count a step as a second reading', () => {
    const monitor = createTestMonitor(SETTINGS);
    monitor.simulateHeartRate({ bpm: 60 });

    monitor.dispatchAction({ type: 'steps', stepCount: 1 });

    expect(monitor.sensorPeriodsSec).toEqual([[0]]);
  });

  it.each([
    { bpm: 89, expectedStartSec: 16 },
    { bpm: 84, expectedStartSec: 16 },
    { bpm: 83, expectedStartSec: 31 },
    { bpm: 76, expectedStartSec: 31 },
    { bpm: 75, expectedStartSec: 120 },
  ])('opens the next window at $expectedStartSec s after $bpm bpm', ({ bpm, expectedStartSec }) => {
    const monitor = createTestMonitor(SETTINGS);

    monitor.simulateHeartRate({ bpm, durationSec: 130 });

    expect(monitor.sensorPeriodsSec[1][0]).toBe(expectedStartSec);
  });

  it.each([
    { stepSec: 10, expectedStartsSec: [0, 31, 120] },
    { stepSec: 50, expectedStartsSec: [0, 50, 120] },
  ])(
    'opens windows at $expectedStartsSec after a step at $stepSec s',
    ({ stepSec, expectedStartsSec }) => {
      const monitor = createTestMonitor(SETTINGS);
      monitor.simulateHeartRate({ bpm: 60, durationSec: stepSec });

      monitor.dispatchAction({ type: 'steps', stepCount: 1 });
      monitor.simulateHeartRate({ bpm: 60, durationSec: 130 });

      expect(monitor.sensorPeriodsSec.map(([startSec]) => startSec)).toEqual(expectedStartsSec);
    },
  );

  it('ends continuous sampling after 15 s below its band', () => {
    const monitor = createTestMonitor(SETTINGS);
    monitor.simulateHeartRate({ bpm: 90, durationSec: 40 });

    monitor.simulateHeartRate({ bpm: 60, durationSec: 60 });

    expect(monitor.sensorPeriodsSec).toEqual([[0, 55]]);
  });

  it('nudges on time after 40 s of "No reading" near the limit', () => {
    const monitor = createTestMonitor(SETTINGS);
    monitor.simulateHeartRate({ bpm: 98, durationSec: 10 });
    monitor.simulateHeartRate({ bpm: 110, durationSec: 40, accuracy: 'low' });

    monitor.simulateHeartRate({ bpm: 120, durationSec: 10 });

    expect(monitor.eventTimes).toEqual(['nudge at 60']);
  });

  it('is off by default, so a step opens no window', () => {
    const monitor = createTestMonitor();
    monitor.simulateHeartRate({ bpm: 60, durationSec: 60 });

    monitor.dispatchAction({ type: 'steps', stepCount: 1 });

    expect(monitor.sensorPeriodsSec).toEqual([[0, 15]]);
  });
});
