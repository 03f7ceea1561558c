import { isAlarmOn } from '~/domain/monitor/engineState';
import { createTestMonitor } from '../../support/createTestMonitor';

const ESCALATING_PHASES = [
  { phase: 'above', durationSec: 5 },
  { phase: 'nudging', durationSec: 10 },
  { phase: 'alarm', durationSec: 190 },
];

function createSnoozedMonitor() {
  const monitor = createTestMonitor({ snoozeMin: 1 });
  monitor.simulateHeartRate({ bpm: 110, durationSec: 10 });
  monitor.dispatchAction({ type: 'snooze' });
  return monitor;
}

describe('escalation', () => {
  it.each([
    { bpm: 100, durationSec: 60, expectedPhase: 'watching' },
    { bpm: 101, durationSec: 0, expectedPhase: 'above' },
    { bpm: 101, durationSec: 9, expectedPhase: 'above' },
    { bpm: 101, durationSec: 10, expectedPhase: 'nudging' },
    { bpm: 101, durationSec: 189, expectedPhase: 'nudging' },
    { bpm: 101, durationSec: 190, expectedPhase: 'alarm' },
  ])(
    'is $expectedPhase after $durationSec s at $bpm bpm',
    ({ bpm, durationSec, expectedPhase }) => {
      const monitor = createTestMonitor();

      monitor.simulateHeartRate({ bpm, durationSec });

      expect(monitor.getPhase()).toBe(expectedPhase);
    },
  );

  it('logs each nudge and then the alarm once', () => {
    const monitor = createTestMonitor({ delaySec: 3, nudgeIntervalSec: 15, nudgesBeforeAlarm: 2 });

    monitor.simulateHeartRate({ bpm: 110, durationSec: 120 });

    expect(monitor.eventTimes).toEqual(['nudge at 3', 'nudge at 18', 'alarm at 33']);
  });

  it.each([0, 4])('nudges at its deadline when the last reading is at %d s', (durationSec) => {
    const monitor = createTestMonitor();
    monitor.simulateHeartRate({ bpm: 110, durationSec });

    monitor.advanceSeconds(12);

    expect(monitor.eventTimes).toEqual(['nudge at 10']);
  });

  it('records the rate and the limit with an event', () => {
    const monitor = createTestMonitor({ limitBpm: 90 });

    monitor.simulateHeartRate({ bpm: 95, durationSec: 10 });

    expect(monitor.events.at(-1)).toMatchObject({ type: 'nudge', bpm: 95, effectiveLimit: 90 });
  });

  it('keeps the alarm off while nudging', () => {
    const monitor = createTestMonitor();

    monitor.simulateHeartRate({ bpm: 110, durationSec: 189 });

    expect(isAlarmOn(monitor.getState())).toBe(false);
  });

  it('keeps the alarm on while the rate stays high', () => {
    const monitor = createTestMonitor();

    monitor.simulateHeartRate({ bpm: 110, durationSec: 900 });

    expect(isAlarmOn(monitor.getState())).toBe(true);
  });
});

describe('a reading at or below the limit', () => {
  it.each(ESCALATING_PHASES)('ends $phase', ({ durationSec }) => {
    const monitor = createTestMonitor();
    monitor.simulateHeartRate({ bpm: 110, durationSec });

    monitor.simulateHeartRate({ bpm: 100 });

    expect(monitor.getMonitorState()).toMatchObject({ phase: 'watching', nudgeCount: 0 });
  });

  it.each(ESCALATING_PHASES)('logs below in $phase', ({ durationSec }) => {
    const monitor = createTestMonitor();
    monitor.simulateHeartRate({ bpm: 110, durationSec });

    monitor.simulateHeartRate({ bpm: 100 });

    expect(monitor.eventTimes.at(-1)).toBe(`below at ${durationSec}`);
  });

  it('prevents a nudge that is due at the same instant', () => {
    const monitor = createTestMonitor();
    monitor.simulateHeartRate({ bpm: 110, durationSec: 9 });
    monitor.clock.monotonicMs = 10_000;

    monitor.simulateHeartRate({ bpm: 95 });

    expect(monitor.eventTimes).toEqual(['below at 10']);
  });
});

describe('snooze', () => {
  it.each(ESCALATING_PHASES)('starts from $phase', ({ durationSec }) => {
    const monitor = createTestMonitor();
    monitor.simulateHeartRate({ bpm: 110, durationSec });

    monitor.dispatchAction({ type: 'snooze' });

    expect(monitor.getPhase()).toBe('snoozed');
  });

  it('is ignored while watching', () => {
    const monitor = createTestMonitor();

    monitor.dispatchAction({ type: 'snooze' });

    expect(monitor.getPhase()).toBe('watching');
  });

  it('continues when the rate drops', () => {
    const monitor = createSnoozedMonitor();

    monitor.simulateHeartRate({ bpm: 70, durationSec: 59 });

    expect(monitor.getPhase()).toBe('snoozed');
  });

  it('is followed by the full delay', () => {
    const monitor = createSnoozedMonitor();

    monitor.simulateHeartRate({ bpm: 110, durationSec: 75 });

    expect(monitor.eventTimes.slice(2)).toEqual(['resume at 70', 'nudge at 81']);
  });

  it('keeps counting down off the wrist', () => {
    const monitor = createSnoozedMonitor();
    monitor.dispatchAction({ type: 'wrist', isWorn: false });

    monitor.advanceSeconds(60);

    expect(monitor.eventTimes.at(-1)).toBe('resume at 70');
  });

  it.each([
    { snoozeUntil: '2027-01-09T10:04:00Z', expectedEvent: 'resume at 240' },
    { snoozeUntil: '2027-01-10T10:00:00Z', expectedEvent: 'resume at 600' },
    { snoozeUntil: '2027-01-09T09:00:00Z', expectedEvent: 'resume at 0' },
  ])('restored until $snoozeUntil logs $expectedEvent', ({ snoozeUntil, expectedEvent }) => {
    const monitor = createTestMonitor({ snoozeMin: 10 });
    monitor.dispatchAction({ type: 'stop' });

    monitor.dispatchAction({ type: 'restore', snoozeUntil: Date.parse(snoozeUntil) });
    monitor.advanceSeconds(900);

    expect(monitor.eventTimes.slice(1)).toEqual([expectedEvent]);
  });
});

describe('stop', () => {
  it.each(ESCALATING_PHASES)('ends $phase', ({ durationSec }) => {
    const monitor = createTestMonitor();
    monitor.simulateHeartRate({ bpm: 110, durationSec });

    monitor.dispatchAction({ type: 'stop' });

    expect(monitor.getPhase()).toBe('off');
  });

  it('leaves no deadline after a snooze', () => {
    const monitor = createSnoozedMonitor();

    monitor.dispatchAction({ type: 'stop' });

    expect(monitor.getNextDeadline()).toBeNull();
  });

  it('is logged once when repeated', () => {
    const monitor = createTestMonitor();

    monitor.dispatchAction({ type: 'stop' });
    monitor.dispatchAction({ type: 'stop' });

    expect(monitor.eventTimes).toEqual(['stop at 0']);
  });
});

describe('with isAlarmEnabled off', () => {
  it('nudges continue in place of the alarm', () => {
    const monitor = createTestMonitor({ isAlarmEnabled: false, nudgesBeforeAlarm: 1 });

    monitor.simulateHeartRate({ bpm: 110, durationSec: 140 });

    expect(monitor.eventTimes).toEqual(['nudge at 10', 'nudge at 70', 'nudge at 130']);
  });

  it('an alarm in progress is replaced by a nudge one interval later', () => {
    const monitor = createTestMonitor({ nudgesBeforeAlarm: 1 });
    monitor.simulateHeartRate({ bpm: 110, durationSec: 100 });

    monitor.updateSettings({ isAlarmEnabled: false });
    monitor.simulateHeartRate({ bpm: 110, durationSec: 60 });

    expect(monitor.eventTimes).toEqual(['nudge at 10', 'alarm at 70', 'nudge at 160']);
  });
});
