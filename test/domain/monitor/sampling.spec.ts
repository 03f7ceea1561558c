import { createTestMonitor } from '../../support/createTestMonitor';

describe('windows', () => {
  it.each([
    { samplingMode: 'saver', periodSec: 300 },
    { samplingMode: 'balanced', periodSec: 120 },
    { samplingMode: 'fastest', periodSec: 30 },
  ])('last 15 s and start every $periodSec s in $samplingMode', ({ samplingMode, periodSec }) => {
    const monitor = createTestMonitor({ samplingMode });

    monitor.simulateHeartRate({ bpm: 89, durationSec: periodSec + 20 });

    expect(monitor.sensorPeriodsSec).toEqual([
      [0, 15],
      [periodSec, periodSec + 15],
    ]);
  });

  it('are counted from the latest Start', () => {
    const monitor = createTestMonitor();
    monitor.dispatchAction({ type: 'stop' });
    monitor.advanceSeconds(50);

    monitor.dispatchAction({ type: 'start' });
    monitor.simulateHeartRate({ bpm: 70, durationSec: 140 });

    expect(monitor.sensorPeriodsSec.slice(1)).toEqual([
      [50, 65],
      [170, 185],
    ]);
  });

  it('follow a change of the sampling mode', () => {
    const monitor = createTestMonitor({ samplingMode: 'saver' });
    monitor.simulateHeartRate({ bpm: 70, durationSec: 100 });

    monitor.updateSettings({ samplingMode: 'fastest' });
    monitor.simulateHeartRate({ bpm: 70, durationSec: 40 });

    expect(monitor.sensorPeriodsSec[1]).toEqual([120, 135]);
  });

  it('extend until the first valid reading', () => {
    const monitor = createTestMonitor();
    monitor.advanceSeconds(22);

    monitor.simulateHeartRate({ bpm: 70 });

    expect(monitor.sensorPeriodsSec).toEqual([[0, 22]]);
  });

  it('end after 30 s without a valid reading', () => {
    const monitor = createTestMonitor();

    monitor.simulateHeartRate({ bpm: 70, durationSec: 60, accuracy: 'low' });

    expect(monitor.sensorPeriodsSec).toEqual([[0, 30]]);
  });

  it('extend for as long as activity lasts', () => {
    const monitor = createTestMonitor({ samplingMode: 'saver' });
    monitor.advanceSeconds(10);
    monitor.dispatchAction({ type: 'steps', stepCount: 12 });

    monitor.advanceSeconds(200);

    expect(monitor.sensorPeriodsSec).toEqual([[0, 130]]);
  });

  it('open at the end of a snooze', () => {
    const monitor = createTestMonitor({ samplingMode: 'saver', snoozeMin: 4 });
    monitor.simulateHeartRate({ bpm: 110 });
    monitor.dispatchAction({ type: 'snooze' });

    monitor.simulateHeartRate({ bpm: 70, durationSec: 270 });

    expect(monitor.sensorPeriodsSec[1]).toEqual([240, 255]);
  });

  it('open when the watch is put on, without moving the grid', () => {
    const monitor = createTestMonitor();
    monitor.dispatchAction({ type: 'wrist', isWorn: false });
    monitor.advanceSeconds(200);

    monitor.dispatchAction({ type: 'wrist', isWorn: true });
    monitor.simulateHeartRate({ bpm: 70, durationSec: 60 });

    expect(monitor.sensorPeriodsSec).toEqual([
      [0, 0],
      [200, 215],
      [240, 255],
    ]);
  });

  it('ask for no deadline before midnight while the watch stays off the wrist', () => {
    const monitor = createTestMonitor({}, '2027-01-09T23:00:00Z');
    monitor.dispatchAction({ type: 'wrist', isWorn: false });

    monitor.advanceSeconds(120);

    expect(monitor.getNextDeadline()).toBe(3_600_000);
  });
});

describe('continuous sampling', () => {
  it('starts at 10 bpm under the limit', () => {
    const monitor = createTestMonitor();

    monitor.simulateHeartRate({ bpm: 90, durationSec: 200 });

    expect(monitor.sensorPeriodsSec).toEqual([[0]]);
  });

  it('ends after 2 min below that band', () => {
    const monitor = createTestMonitor();
    monitor.simulateHeartRate({ bpm: 90, durationSec: 40 });

    monitor.simulateHeartRate({ bpm: 89, durationSec: 150 });

    expect(monitor.sensorPeriodsSec).toEqual([[0, 160]]);
  });

  it('ends at its deadline when the sensor reports only on change', () => {
    const monitor = createTestMonitor({ samplingMode: 'saver' });
    monitor.simulateHeartRate({ bpm: 90, durationSec: 40 });
    monitor.simulateHeartRate({ bpm: 89, durationSec: 115 });

    monitor.advanceSeconds(10);

    expect(monitor.sensorPeriodsSec).toEqual([[0, 160]]);
  });

  it('lasts for 2 min after an alert that "No reading" had paused', () => {
    const monitor = createTestMonitor({ samplingMode: 'saver' });
    monitor.simulateHeartRate({ bpm: 110 });
    monitor.simulateHeartRate({ bpm: 110, durationSec: 60, accuracy: 'low' });

    monitor.simulateHeartRate({ bpm: 70, durationSec: 150 });

    expect(monitor.sensorPeriodsSec).toEqual([[0, 180]]);
  });

  it('continues while snoozed', () => {
    const monitor = createTestMonitor();
    monitor.simulateHeartRate({ bpm: 110 });
    monitor.dispatchAction({ type: 'snooze' });

    monitor.simulateHeartRate({ bpm: 110, durationSec: 400 });

    expect(monitor.sensorPeriodsSec).toEqual([[0]]);
  });

  it('ends after 2 min of "No reading" during an alert', () => {
    const monitor = createTestMonitor({ samplingMode: 'saver' });
    monitor.simulateHeartRate({ bpm: 110, durationSec: 20 });

    monitor.simulateHeartRate({ bpm: 110, durationSec: 200, accuracy: 'low' });

    expect(monitor.sensorPeriodsSec).toEqual([[0, 140]]);
  });

  it('lasts for as long as the live view is visible', () => {
    const monitor = createTestMonitor();
    monitor.dispatchAction({ type: 'liveView', isVisible: true });
    monitor.simulateHeartRate({ bpm: 70, durationSec: 50 });

    monitor.dispatchAction({ type: 'liveView', isVisible: false });

    expect(monitor.sensorPeriodsSec).toEqual([[0, 50]]);
  });

  it.each([
    { bpm: 89, continuous: false },
    { bpm: 90, continuous: true },
  ])('marks a reading of $bpm bpm as continuous: $continuous', ({ bpm, continuous }) => {
    const monitor = createTestMonitor();

    monitor.simulateHeartRate({ bpm });

    expect(monitor.readings[0].continuous).toBe(continuous);
  });
});

describe('a silent sensor', () => {
  it.each([
    { silenceSec: 14, expectedCount: 1 },
    { silenceSec: 15, expectedCount: 2 },
    { silenceSec: 44, expectedCount: 2 },
    { silenceSec: 45, expectedCount: 3 },
  ])('has $expectedCount registrations after $silenceSec s', ({ silenceSec, expectedCount }) => {
    const monitor = createTestMonitor();
    monitor.simulateHeartRate({ bpm: 95, durationSec: 3 });

    monitor.advanceSeconds(silenceSec);

    expect(monitor.getState().sensor.registrationCount).toBe(expectedCount);
  });
});
