import { isActivityDetected } from '~/domain/monitor/activity';
import { createTestMonitor } from '../../support/createTestMonitor';

describe('activity', () => {
  it.each([
    { stepCount: 5, gapSec: 15, expected: false },
    { stepCount: 6, gapSec: 15, expected: true },
    { stepCount: 6, gapSec: 16, expected: false },
  ])(
    'after 6 steps and $stepCount more $gapSec s later is $expected',
    ({ stepCount, gapSec, expected }) => {
      const monitor = createTestMonitor();
      monitor.dispatchAction({ type: 'steps', stepCount: 6 });
      monitor.advanceSeconds(gapSec);

      monitor.dispatchAction({ type: 'steps', stepCount });

      expect(isActivityDetected(monitor.getState().activity)).toBe(expected);
    },
  );

  it.each([
    { durationSec: 119, activityActive: true },
    { durationSec: 120, activityActive: false },
  ])(
    'marks a reading $durationSec s after the last steps as $activityActive',
    ({ durationSec, activityActive }) => {
      const monitor = createTestMonitor();
      monitor.dispatchAction({ type: 'steps', stepCount: 12 });

      monitor.simulateHeartRate({ bpm: 95, durationSec });

      expect(monitor.readings.at(-1).activityActive).toBe(activityActive);
    },
  );

  it('starts from steps that are counted long after Start', () => {
    const monitor = createTestMonitor();
    monitor.advanceSeconds(600);

    monitor.dispatchAction({ type: 'steps', stepCount: 6 });
    monitor.dispatchAction({ type: 'steps', stepCount: 6 });

    expect(isActivityDetected(monitor.getState().activity)).toBe(true);
  });

  it('is not ended by a few further steps', () => {
    const monitor = createTestMonitor();
    monitor.dispatchAction({ type: 'steps', stepCount: 12 });
    monitor.advanceSeconds(60);

    monitor.dispatchAction({ type: 'steps', stepCount: 1 });

    expect(monitor.getState().activity.endMs).toBe(120_000);
  });
});
