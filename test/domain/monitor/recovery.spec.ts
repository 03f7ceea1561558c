import { createTestMonitor } from '../../support/createTestMonitor';

/** Above the limit from 0 s to 100 s, with the last reading at the peak at 40 s. */
function createMonitorAfterExertion() {
  const monitor = createTestMonitor();
  monitor.simulateHeartRate({ bpm: 105, durationSec: 20 });
  monitor.simulateHeartRate({ bpm: 130, durationSec: 20 });
  monitor.simulateHeartRate({ bpm: 110, durationSec: 60 });
  return monitor;
}

describe('a recovery episode', () => {
  it('is still open after 59 s under the limit', () => {
    const monitor = createMonitorAfterExertion();

    monitor.simulateHeartRate({ bpm: 100, durationSec: 59 });

    expect(monitor.episodes).toEqual([]);
  });

  it('is recorded after 60 s under the limit', () => {
    const monitor = createMonitorAfterExertion();

    monitor.simulateHeartRate({ bpm: 100, durationSec: 60 });

    expect(monitor.episodes).toEqual([
      {
        startAbove: Date.parse('2027-01-09T10:00:00Z'),
        peakBpm: 130,
        backUnder: Date.parse('2027-01-09T10:02:40Z'),
        utcOffsetMin: 0,
        recoverySec: 60,
        peakRecoverySec: 60,
        aboveSec: 100,
      },
    ]);
  });

  it('continues through less than 60 s under the limit', () => {
    const monitor = createMonitorAfterExertion();
    monitor.simulateHeartRate({ bpm: 95, durationSec: 30 });
    monitor.simulateHeartRate({ bpm: 105, durationSec: 10 });

    monitor.simulateHeartRate({ bpm: 95, durationSec: 60 });

    expect(monitor.episodes).toMatchObject([{ peakBpm: 130, peakRecoverySec: 100, aboveSec: 110 }]);
  });

  it('completes at its deadline when the sensor reports only on change', () => {
    const monitor = createMonitorAfterExertion();
    monitor.simulateHeartRate({ bpm: 95, durationSec: 55 });

    monitor.advanceSeconds(5);

    expect(monitor.episodes).toHaveLength(1);
  });

  it('does not count "No reading" as time under the limit', () => {
    const monitor = createMonitorAfterExertion();
    monitor.simulateHeartRate({ bpm: 95, durationSec: 30 });
    monitor.simulateHeartRate({ bpm: 95, durationSec: 40, accuracy: 'low' });

    monitor.simulateHeartRate({ bpm: 95, durationSec: 30 });

    expect(monitor.episodes).toMatchObject([{ recoverySec: 100 }]);
  });

  it('does not take "No reading" for the return under the limit', () => {
    const monitor = createMonitorAfterExertion();
    monitor.simulateHeartRate({ bpm: 95, durationSec: 40, accuracy: 'low' });

    monitor.simulateHeartRate({ bpm: 95, durationSec: 60 });

    expect(monitor.episodes).toMatchObject([{ peakRecoverySec: 100 }]);
  });

  it('is discarded by Stop', () => {
    const monitor = createMonitorAfterExertion();

    monitor.dispatchAction({ type: 'stop' });
    monitor.dispatchAction({ type: 'start' });
    monitor.simulateHeartRate({ bpm: 95, durationSec: 120 });

    expect(monitor.episodes).toEqual([]);
  });

  it('is discarded by 2 min of "No reading"', () => {
    const monitor = createMonitorAfterExertion();

    monitor.simulateHeartRate({ bpm: 95, durationSec: 120, accuracy: 'low' });
    monitor.simulateHeartRate({ bpm: 95, durationSec: 120 });

    expect(monitor.episodes).toEqual([]);
  });
});
