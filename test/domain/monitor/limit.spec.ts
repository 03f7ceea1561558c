import { getBaseLimit } from '~/domain/monitor/limit';
import { DEFAULT_SETTINGS } from '~/domain/settings';
import { createTestMonitor } from '../../support/createTestMonitor';

describe('getBaseLimit', () => {
  it.each([
    { adaptiveLimit: false, restingBpm: 66, expected: 100 },
    { adaptiveLimit: true, restingBpm: 66, expected: 71 },
    { adaptiveLimit: true, restingBpm: null, expected: 100 },
    { adaptiveLimit: true, restingBpm: 30, expected: 40 },
    { adaptiveLimit: true, restingBpm: 199, expected: 200 },
  ])(
    'is $expected for adaptiveLimit $adaptiveLimit and restingBpm $restingBpm',
    ({ adaptiveLimit, restingBpm, expected }) => {
      const settings = { ...DEFAULT_SETTINGS, adaptiveLimit, adaptiveOffsetBpm: 5 };

      expect(getBaseLimit(settings, restingBpm)).toBe(expected);
    },
  );
});

describe('activity awareness', () => {
  const CASES = [
    { activityAware: true, stepCount: 12, expectedLimit: 110, expectedEvent: 'nudge at 30' },
    { activityAware: true, stepCount: 0, expectedLimit: 100, expectedEvent: 'nudge at 10' },
    { activityAware: false, stepCount: 12, expectedLimit: 100, expectedEvent: 'nudge at 10' },
  ];

  it.each(CASES)(
    'set to $activityAware gives limit $expectedLimit after $stepCount steps',
    ({ activityAware, stepCount, expectedLimit }) => {
      const monitor = createTestMonitor({ activityAware });

      monitor.dispatchAction({ type: 'steps', stepCount });

      expect(monitor.getMonitorState().effectiveLimit).toBe(expectedLimit);
    },
  );

  it.each(CASES)(
    'set to $activityAware gives $expectedEvent after $stepCount steps',
    ({ activityAware, stepCount, expectedEvent }) => {
      const monitor = createTestMonitor({ activityAware });
      monitor.dispatchAction({ type: 'steps', stepCount });

      monitor.simulateHeartRate({ bpm: 120, durationSec: 40 });

      expect(monitor.eventTimes).toEqual([expectedEvent]);
    },
  );

  it('nudges without waiting for a window when activity ends and the margin is withdrawn', () => {
    const settings = { activityAware: true, activityMarginBpm: 30, samplingMode: 'saver' };
    const monitor = createTestMonitor(settings);
    monitor.dispatchAction({ type: 'steps', stepCount: 12 });

    monitor.simulateHeartRate({ bpm: 115, durationSec: 140 });

    expect(monitor.eventTimes).toEqual(['nudge at 131']);
  });
});

describe('a change of the limit', () => {
  it('ends the alarm when the rate is under the new limit', () => {
    const monitor = createTestMonitor();
    monitor.simulateHeartRate({ bpm: 110, durationSec: 200 });

    monitor.updateSettings({ limitBpm: 110 });

    expect(monitor.eventTimes.at(-1)).toBe('below at 200');
  });

  it('turns the sensor on between windows when the last reading is near the new limit', () => {
    const monitor = createTestMonitor();
    monitor.simulateHeartRate({ bpm: 80, durationSec: 60 });

    monitor.updateSettings({ limitBpm: 75 });

    expect(monitor.sensorPeriodsSec[1]).toEqual([60]);
  });

  it('does not alert on a reading from an earlier window', () => {
    const monitor = createTestMonitor();
    monitor.simulateHeartRate({ bpm: 80, durationSec: 60 });

    monitor.updateSettings({ limitBpm: 75 });
    monitor.advanceSeconds(5);
    monitor.dispatchAction({ type: 'deadline' });

    expect(monitor.getPhase()).toBe('watching');
  });
});
