import { isAlarmOn } from '~/domain/monitor/engineState';
import { createTestMonitor } from '../../support/createTestMonitor';

function createAlarmingMonitor() {
  const monitor = createTestMonitor();
  monitor.simulateHeartRate({ bpm: 110, durationSec: 190 });
  return monitor;
}

describe('a reading', () => {
  it.each([
    { bpm: 24, accuracy: 'high', expectedCount: 0 },
    { bpm: 25, accuracy: 'high', expectedCount: 1 },
    { bpm: 250, accuracy: 'high', expectedCount: 1 },
    { bpm: 251, accuracy: 'high', expectedCount: 0 },
    { bpm: NaN, accuracy: 'high', expectedCount: 0 },
    { bpm: 70, accuracy: 'medium', expectedCount: 1 },
    { bpm: 70, accuracy: 'low', expectedCount: 0 },
  ])(
    'of $bpm bpm with $accuracy accuracy makes $expectedCount records',
    ({ bpm, accuracy, expectedCount }) => {
      const monitor = createTestMonitor();

      monitor.simulateHeartRate({ bpm, accuracy });

      expect(monitor.readings).toHaveLength(expectedCount);
    },
  );

  it('is rounded to a whole bpm', () => {
    const monitor = createTestMonitor();

    monitor.simulateHeartRate({ bpm: 71.6 });

    expect(monitor.readings[0].bpm).toBe(72);
  });

  it.each([{ type: 'wrist', isWorn: false }, { type: 'stop' }])('is ignored after %j', (action) => {
    const monitor = createTestMonitor();
    monitor.dispatchAction(action);

    monitor.dispatchAction({ type: 'reading', bpm: 110, accuracy: 'high' });

    expect(monitor.readings).toEqual([]);
  });

  it.each([
    { silenceSec: 29, expectedStatus: 'valid' },
    { silenceSec: 30, expectedStatus: 'noReading' },
  ])('is $expectedStatus after $silenceSec s of silence', ({ silenceSec, expectedStatus }) => {
    const monitor = createTestMonitor();
    monitor.simulateHeartRate({ bpm: 95, durationSec: 7 });

    monitor.advanceSeconds(silenceSec);

    expect(monitor.getMonitorState().sensorStatus).toBe(expectedStatus);
  });

  it('stays valid between windows', () => {
    const monitor = createTestMonitor({ samplingMode: 'saver' });

    monitor.simulateHeartRate({ bpm: 70, durationSec: 299 });

    expect(monitor.getMonitorState().sensorStatus).toBe('valid');
  });

  it('is ignored when it arrives after its window has closed', () => {
    const monitor = createTestMonitor();
    monitor.simulateHeartRate({ bpm: 70, durationSec: 16 });

    monitor.dispatchAction({ type: 'reading', bpm: 0, accuracy: 'low' });

    expect(monitor.getMonitorState().sensorStatus).toBe('valid');
  });

  it('stays valid when Start is repeated', () => {
    const monitor = createTestMonitor();
    monitor.simulateHeartRate({ bpm: 70 });

    monitor.dispatchAction({ type: 'start' });

    expect(monitor.getMonitorState().sensorStatus).toBe('valid');
  });

  it('is not carried over to the next Start', () => {
    const monitor = createTestMonitor();
    monitor.simulateHeartRate({ bpm: 70 });
    monitor.dispatchAction({ type: 'stop' });

    monitor.dispatchAction({ type: 'start' });

    expect(monitor.getMonitorState().sensorStatus).toBe('acquiring');
  });
});

describe('a watch that has been off the wrist for 10 min', () => {
  it.each([
    { action: { type: 'deadline' }, expectedStatus: 'offWrist' },
    { action: { type: 'wrist', isWorn: false }, expectedStatus: 'offWrist' },
    { action: { type: 'wrist', isWorn: true }, expectedStatus: 'acquiring' },
  ])('is $expectedStatus after $action', ({ action, expectedStatus }) => {
    const monitor = createTestMonitor();
    monitor.dispatchAction({ type: 'wrist', isWorn: false });
    monitor.advanceSeconds(600);

    monitor.dispatchAction(action);

    expect(monitor.getMonitorState().sensorStatus).toBe(expectedStatus);
  });
});

describe('"No reading"', () => {
  it('follows 30 s without a first reading', () => {
    const monitor = createTestMonitor();

    monitor.advanceSeconds(30);

    expect(monitor.getMonitorState().sensorStatus).toBe('noReading');
  });

  it.each([
    { type: 'reading', bpm: 110, accuracy: 'low' },
    { type: 'wrist', isWorn: false },
  ])('stops the alarm at once on %j', (action) => {
    const monitor = createAlarmingMonitor();

    monitor.dispatchAction(action);

    expect(isAlarmOn(monitor.getState())).toBe(false);
  });

  it('pauses the delay', () => {
    const monitor = createTestMonitor();
    monitor.simulateHeartRate({ bpm: 110, durationSec: 6 });
    monitor.simulateHeartRate({ bpm: 110, durationSec: 20, accuracy: 'low' });

    monitor.simulateHeartRate({ bpm: 110, durationSec: 10 });

    expect(monitor.eventTimes).toEqual(['nudge at 30']);
  });

  it('asks for no deadline for a paused delay', () => {
    const monitor = createTestMonitor();
    monitor.simulateHeartRate({ bpm: 110, durationSec: 9 });

    monitor.simulateHeartRate({ bpm: 110, accuracy: 'low' });

    const windowEndMs = 15_000;
    expect(monitor.getNextDeadline()).toBe(windowEndMs);
  });

  it('pauses the nudge interval', () => {
    const monitor = createTestMonitor();
    monitor.simulateHeartRate({ bpm: 110, durationSec: 40 });
    monitor.simulateHeartRate({ bpm: 110, durationSec: 50, accuracy: 'low' });

    monitor.simulateHeartRate({ bpm: 110, durationSec: 40 });

    expect(monitor.eventTimes).toEqual(['nudge at 10', 'nudge at 120']);
  });

  it('resumes the alarm after 119 s', () => {
    const monitor = createAlarmingMonitor();
    monitor.simulateHeartRate({ bpm: 110, durationSec: 119, accuracy: 'low' });

    monitor.simulateHeartRate({ bpm: 110 });

    expect(isAlarmOn(monitor.getState())).toBe(true);
  });

  it('returns to watching after 2 min', () => {
    const monitor = createAlarmingMonitor();
    monitor.dispatchAction({ type: 'wrist', isWorn: false });

    monitor.advanceSeconds(120);

    expect(monitor.getPhase()).toBe('watching');
  });

  it('logs no below event when it ends an alarm', () => {
    const monitor = createAlarmingMonitor();
    monitor.dispatchAction({ type: 'wrist', isWorn: false });

    monitor.advanceSeconds(120);

    expect(monitor.eventTimes.at(-1)).toBe('alarm at 190');
  });

  it('starts a new escalation when the deadline for the 2 min came too late', () => {
    const monitor = createAlarmingMonitor();
    monitor.clock.monotonicMs += 3_600_000;

    monitor.simulateHeartRate({ bpm: 110 });

    expect(monitor.getPhase()).toBe('above');
  });
});
