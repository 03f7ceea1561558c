import { createTestPair } from '../../support/createTestPair';
import { createTestWatch } from '../../support/createTestWatch';

const HOUR_SEC = 3600;

/** A zone whose offset changes at 01:00 UTC on 2027-03-28. */
function createChangingZone(offsetBeforeMin, offsetAfterMin) {
  return (ts) => (ts < Date.parse('2027-03-28T01:00:00Z') ? offsetBeforeMin : offsetAfterMin);
}

describe('at local midnight', () => {
  const options = { startTime: '2027-01-09T22:55:00Z', timeZone: () => 60 };

  it('the budget restarts', () => {
    const watch = createTestWatch({}, options);

    watch.simulateHeartRate({ bpm: 110, durationSec: 355 });

    expect(watch.getState().summary).toMatchObject({ date: '2027-01-10', minutesAbove: 1 });
  });

  it('the event list empties', () => {
    const watch = createTestWatch({}, options);

    watch.simulateHeartRate({ bpm: 72, durationSec: 300 });

    expect(watch.getState().events).toEqual([]);
  });
});

describe('a daylight-saving change', () => {
  it.each([
    { startTime: '2027-03-27T22:59:00Z', timeZone: createChangingZone(60, 120), hourCount: 23 },
    { startTime: '2027-03-27T21:59:00Z', timeZone: createChangingZone(120, 60), hourCount: 25 },
  ])('makes a day of $hourCount hours', ({ hourCount, ...options }) => {
    const { watch, phone } = createTestPair(
      { samplingMode: 'saver' },
      { ...options, isScreenOn: false },
    );

    watch.simulateHeartRate({ bpm: 72, durationSec: 26 * HOUR_SEC });

    expect(phone.runtime.log.loadDay('2027-03-28').summary.minutesMonitored).toBe(hourCount * 60);
  });
});

describe('a date revisited after travel', () => {
  it('continues its total', () => {
    const watch = createTestWatch({}, { startTime: '2027-01-09T23:57:55Z' });
    watch.simulateHeartRate({ bpm: 110, durationSec: 180 });

    watch.services.clock.setTimeZone(() => -300);
    watch.services.foregroundService.reportClockChange();
    watch.timeline.advanceBy(60_000);

    expect(watch.getState().summary).toMatchObject({ date: '2027-01-09', minutesAbove: 3 });
  });
});

describe('the adaptive limit', () => {
  const settings = { adaptiveLimit: true, samplingMode: 'saver' };

  it.each([
    { startTime: '2027-01-09T18:00:00Z', expectedLimit: 100 },
    { startTime: '2027-01-09T12:00:00Z', expectedLimit: 87 },
  ])(
    'is $expectedLimit on the day after resting at 72 bpm from $startTime',
    ({ startTime, expectedLimit }) => {
      const watch = createTestWatch(settings, { startTime, isScreenOn: false });

      watch.simulateHeartRate({ bpm: 72, durationSec: 20 * HOUR_SEC });

      expect(watch.getState().monitor.effectiveLimit).toBe(expectedLimit);
    },
  );
});

describe('a deletion from the phone', () => {
  it.each([
    { scope: { type: 'all' }, expectedMin: 0 },
    { scope: { type: 'day', date: '2027-01-09' }, expectedMin: 0 },
    { scope: { type: 'day', date: '2027-01-08' }, expectedMin: 2 },
  ])('of $scope leaves $expectedMin min above on the watch', ({ scope, expectedMin }) => {
    const { timeline, watch, phone } = createTestPair();
    watch.simulateHeartRate({ bpm: 110, durationSec: 120 });
    watch.simulateHeartRate({ bpm: 72, durationSec: 10 });

    phone.runtime.deleteLog(scope);
    timeline.advanceBy(1000);

    expect(watch.getState().summary.minutesAbove).toBe(expectedMin);
  });

  it('discards the episode in progress, whose peak it covers', () => {
    const { watch, phone } = createTestPair();
    watch.simulateHeartRate({ bpm: 130, durationSec: 30 });
    watch.simulateHeartRate({ bpm: 72, durationSec: 10 });

    phone.runtime.deleteLog({ type: 'all' });
    watch.simulateHeartRate({ bpm: 72, durationSec: 120 });

    expect(phone.runtime.store.getState().today.episodes).toEqual([]);
  });
});
