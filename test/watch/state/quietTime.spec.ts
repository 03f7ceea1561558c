import { formatIsoTime } from '~/domain/time';
import { createTestPair } from '../../support/createTestPair';
import { createTestWatch } from '../../support/createTestWatch';

describe('quiet hours from 23:30 to 03:30', () => {
  it.each([
    { offsetBeforeMin: 60, offsetAfterMin: 60, expectedTime: '2027-03-28T03:30:10+01:00' },
    { offsetBeforeMin: 60, offsetAfterMin: 120, expectedTime: '2027-03-28T03:30:10+02:00' },
    { offsetBeforeMin: 120, offsetAfterMin: 60, expectedTime: '2027-03-28T03:30:10+01:00' },
  ])(
    'end by the local clock when the offset goes from $offsetBeforeMin to $offsetAfterMin',
    ({ offsetBeforeMin, offsetAfterMin, expectedTime }) => {
      const timeZone = (ts) =>
        ts < Date.parse('2027-03-28T01:00:00Z') ? offsetBeforeMin : offsetAfterMin;
      const quietHours = { startMin: 23 * 60 + 30, endMin: 3 * 60 + 30 };
      const watch = createTestWatch(
        { quietHours },
        { startTime: '2027-03-27T22:45:00Z', timeZone },
      );
      watch.services.sensors.setWrist({ reportIntervalMs: 13_000 });

      watch.simulateHeartRate({ bpm: 110, durationSec: 4 * 3600 });

      const firstNudge = watch.getState().events.find((event) => event.type === 'nudge');
      expect(formatIsoTime(firstNudge)).toBe(expectedTime);
    },
  );
});

describe('a mute that has ended', () => {
  it('does not return when the clock is set back', () => {
    const watch = createTestWatch({ alertsMutedUntil: Date.parse('2027-01-09T10:05:00Z') });
    watch.timeline.advanceBy(600_000);

    watch.services.clock.shiftWallClock(-3_600_000);
    watch.simulateHeartRate({ bpm: 110, durationSec: 10 });

    expect(watch.getPhase()).toBe('nudging');
  });
});

describe('a mute in force', () => {
  it('ends after its hour although the clock is set back', () => {
    const watch = createTestWatch({ alertsMutedUntil: Date.parse('2027-01-09T11:00:00Z') });
    watch.services.clock.shiftWallClock(-3 * 3_600_000);

    watch.simulateHeartRate({ bpm: 110, durationSec: 3610 });

    expect(watch.getPhase()).toBe('nudging');
  });

  it('is extended by an edit made on a disconnected phone', () => {
    const { timeline, link, watch, phone } = createTestPair({
      alertsMutedUntil: Date.parse('2027-01-09T10:05:00Z'),
    });
    link.setStatus('outOfRange');
    phone.runtime.updateSettings({ alertsMutedUntil: Date.parse('2027-01-09T12:00:00Z') });
    timeline.advanceBy(600_000);

    link.setStatus('connected');
    timeline.advanceBy(0);

    expect(watch.getState().monitor.quietUntil).toBe(Date.parse('2027-01-09T12:00:00Z'));
  });
});
