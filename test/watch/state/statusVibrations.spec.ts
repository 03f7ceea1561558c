import { STATUS_EFFECTS } from '~watch/services/alertEffects';
import { createTestWatch } from '../../support/createTestWatch';

const RECOVERY = { statusVibrations: { recovery: true, budget: false } };
const BUDGET = { statusVibrations: { recovery: false, budget: true }, dailyBudgetMin: 2 };
const MUTE = { alertsMutedUntil: Date.parse('2027-01-09T11:00:00Z') };

function listStatusVibrations(watch) {
  return watch.services.alertOutput.playedEffects.flatMap((effect) =>
    Object.keys(STATUS_EFFECTS).filter((name) => STATUS_EFFECTS[name] === effect),
  );
}

describe('status vibrations', () => {
  it.each([
    { aboveSec: 10, underSec: 60, expected: ['recovered'] },
    { aboveSec: 10, underSec: 59, expected: [] },
    { aboveSec: 9, underSec: 60, expected: [] },
  ])(
    'are $expected after $aboveSec s above and $underSec s under',
    ({ aboveSec, underSec, expected }) => {
      const watch = createTestWatch(RECOVERY);

      watch.simulateHeartRate({ bpm: 110, durationSec: aboveSec });
      watch.simulateHeartRate({ bpm: 80, durationSec: underSec });

      expect(listStatusVibrations(watch)).toEqual(expected);
    },
  );

  it('mark a recovery whose last rise was too brief for another nudge', () => {
    const watch = createTestWatch(RECOVERY);
    watch.simulateHeartRate({ bpm: 110, durationSec: 10 });
    watch.simulateHeartRate({ bpm: 80, durationSec: 20 });
    watch.simulateHeartRate({ bpm: 110, durationSec: 0 });

    watch.simulateHeartRate({ bpm: 80, durationSec: 60 });

    expect(listStatusVibrations(watch)).toEqual(['recovered']);
  });

  it.each([
    { durationSec: 89, expected: [] },
    { durationSec: 90, expected: ['budgetWarning'] },
    { durationSec: 120, expected: ['budgetWarning', 'budgetExhausted'] },
    { durationSec: 180, expected: ['budgetWarning', 'budgetExhausted'] },
  ])('are $expected after $durationSec s of a 2 min budget', ({ durationSec, expected }) => {
    const watch = createTestWatch(BUDGET);

    watch.simulateHeartRate({ bpm: 110, durationSec });

    expect(listStatusVibrations(watch)).toEqual(expected);
  });

  it('follow a nudge that is due at the same instant', () => {
    const watch = createTestWatch({ ...BUDGET, delaySec: 60 });

    watch.simulateHeartRate({ bpm: 110, durationSec: 130 });

    expect(listStatusVibrations(watch)).toEqual(['budgetWarning', 'budgetExhausted']);
  });

  it('do not cut a nudge short', () => {
    const watch = createTestWatch({ ...BUDGET, delaySec: 90 });

    watch.simulateHeartRate({ bpm: 110, durationSec: 90 });
    watch.simulateHeartRate({ bpm: 111, durationSec: 0.5 });

    expect(listStatusVibrations(watch)).toEqual([]);
  });

  it.each([
    ['by default', { dailyBudgetMin: 2 }],
    ['for recovery in quiet time', { ...RECOVERY, ...MUTE }],
    ['for the budget in quiet time', { ...BUDGET, ...MUTE }],
  ])('are silent %s', (_, settings) => {
    const watch = createTestWatch(settings);

    watch.simulateHeartRate({ bpm: 110, durationSec: 150 });
    watch.simulateHeartRate({ bpm: 80, durationSec: 90 });

    expect(listStatusVibrations(watch)).toEqual([]);
  });

  it('are silent when Stop brings the total to 75% of the budget', () => {
    const watch = createTestWatch(BUDGET);
    watch.simulateHeartRate({ bpm: 110, durationSec: 89 });
    watch.services.sensors.setWrist({ isSensorSilent: true });
    watch.timeline.advanceBy(1000);

    watch.runtime.stopMonitoring();

    expect(listStatusVibrations(watch)).toEqual([]);
  });

  it('are not repeated on a date revisited after travel', () => {
    const watch = createTestWatch(BUDGET, { startTime: '2027-01-09T23:57:00Z' });
    watch.simulateHeartRate({ bpm: 110, durationSec: 90 });
    watch.simulateHeartRate({ bpm: 80, durationSec: 120 });

    watch.services.clock.setTimeZone(() => -300);
    watch.services.foregroundService.reportClockChange();

    expect(listStatusVibrations(watch)).toEqual(['budgetWarning']);
  });

  it.each([RECOVERY, BUDGET])('are silent in a snooze with $statusVibrations', (settings) => {
    const watch = createTestWatch(settings);
    watch.simulateHeartRate({ bpm: 110, durationSec: 20 });
    watch.runtime.snoozeAlert();

    watch.simulateHeartRate({ bpm: 110, durationSec: 130 });
    watch.simulateHeartRate({ bpm: 80, durationSec: 90 });

    expect(listStatusVibrations(watch)).toEqual([]);
  });
});
