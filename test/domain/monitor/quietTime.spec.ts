import { isAlarmOn } from '~/domain/monitor/engineState';
import { getQuietUntil } from '~/domain/monitor/quietTime';
import { DEFAULT_SETTINGS } from '~/domain/settings';
import { createTestMonitor } from '../../support/createTestMonitor';

const NIGHT = { startMin: 22 * 60, endMin: 7 * 60 };
const AFTERNOON = { startMin: 13 * 60, endMin: 15 * 60 };

/** Parses a local time in January 2027 at UTC+1, such as `09T22:00`. */
function parseTime(time) {
  return time && Date.parse(`2027-01-${time}+01:00`);
}

describe('getQuietUntil', () => {
  it.each([
    { quietHours: NIGHT, now: '09T21:59', expected: null },
    { quietHours: NIGHT, now: '09T22:00', expected: '10T07:00' },
    { quietHours: NIGHT, now: '10T00:00', expected: '10T07:00' },
    { quietHours: NIGHT, now: '10T06:59', expected: '10T07:00' },
    { quietHours: NIGHT, now: '10T07:00', expected: null },
    { quietHours: AFTERNOON, now: '09T14:00', expected: '09T15:00' },
    { quietHours: AFTERNOON, now: '09T23:00', expected: null },
    { quietHours: { startMin: 600, endMin: 600 }, now: '09T10:00', expected: null },
  ])('for $quietHours at $now is $expected', ({ quietHours, now, expected }) => {
    const quietUntil = getQuietUntil(
      { ...DEFAULT_SETTINGS, quietHours },
      { ts: parseTime(now), utcOffsetMin: 60 },
    );

    expect(quietUntil).toBe(parseTime(expected));
  });

  it.each([
    { mutedUntil: '09T16:00', now: '09T12:00', expected: '09T16:00' },
    { mutedUntil: '09T16:00', now: '09T16:00', expected: null },
    { mutedUntil: '09T16:00', now: '09T11:55', expected: '09T16:00' },
    { mutedUntil: '09T16:00', now: '09T11:54', expected: null },
    { mutedUntil: '09T23:00', now: '09T21:00', expected: '10T07:00' },
    { mutedUntil: '10T08:00', now: '10T06:00', expected: '10T08:00' },
  ])(
    'at $now with quiet nights and a mute until $mutedUntil is $expected',
    ({ mutedUntil, now, expected }) => {
      const settings = {
        ...DEFAULT_SETTINGS,
        quietHours: NIGHT,
        alertsMutedUntil: parseTime(mutedUntil),
      };

      expect(getQuietUntil(settings, { ts: parseTime(now), utcOffsetMin: 60 })).toBe(
        parseTime(expected),
      );
    },
  );
});

describe('skippedQuietHoursDate', () => {
  it.each([
    { now: '09T23:00', expected: null },
    { now: '10T06:00', expected: null },
    { now: '10T22:00', expected: '11T07:00' },
  ])('of 10 January leaves quiet time until $expected at $now', ({ now, expected }) => {
    const settings = {
      ...DEFAULT_SETTINGS,
      quietHours: NIGHT,
      skippedQuietHoursDate: '2027-01-10',
    };

    expect(getQuietUntil(settings, { ts: parseTime(now), utcOffsetMin: 60 })).toBe(
      parseTime(expected),
    );
  });
});

describe('quiet time', () => {
  const MUTE = { alertsMutedUntil: Date.parse('2027-01-09T10:05:00Z') };

  it('suppresses every alert until it ends, and then applies the full delay', () => {
    const monitor = createTestMonitor(MUTE);

    monitor.simulateHeartRate({ bpm: 120, durationSec: 320 });

    expect(monitor.eventTimes).toEqual(['nudge at 310']);
  });

  it('keeps the budget counting', () => {
    const monitor = createTestMonitor(MUTE);

    monitor.simulateHeartRate({ bpm: 120, durationSec: 120 });

    expect(monitor.getState().summary.minutesAbove).toBe(2);
  });

  it('keeps recording episodes', () => {
    const monitor = createTestMonitor(MUTE);

    monitor.simulateHeartRate({ bpm: 120, durationSec: 30 });
    monitor.simulateHeartRate({ bpm: 80, durationSec: 60 });

    expect(monitor.episodes).toHaveLength(1);
  });

  it('ends an alarm when it begins', () => {
    const monitor = createTestMonitor({ quietHours: NIGHT }, '2027-01-09T21:55:00Z');
    monitor.simulateHeartRate({ bpm: 120, durationSec: 295 });

    monitor.advanceSeconds(5);

    expect(isAlarmOn(monitor.getState())).toBe(false);
  });

  it('ends on time while the watch is off the wrist', () => {
    const monitor = createTestMonitor(MUTE);
    monitor.dispatchAction({ type: 'wrist', isWorn: false });

    monitor.advanceSeconds(300);

    expect(monitor.getMonitorState().quietUntil).toBeNull();
  });
});
