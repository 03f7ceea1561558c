import { MS_PER_HOUR, MS_PER_MIN, MS_PER_SEC } from '~/domain/time';
import type { SimulatedWatch } from '../../../dev/simulatedWatch';
import { createTestWatch } from '../../support/createTestWatch';

function getTile({ services }: SimulatedWatch) {
  return services.surfaces.tile.getContent(services.clock.getNow().ts);
}

function getComplication({ services }: SimulatedWatch) {
  return services.surfaces.complication.getContent(services.clock.getNow().ts);
}

function spyOnUpdates(watch: SimulatedWatch, surface: 'tile' | 'complication') {
  const onUpdate = jest.fn();
  watch.services.surfaces[surface].onUpdate(onUpdate);
  return onUpdate;
}

/** Alternates between `firstBpm` and `secondBpm` every 3 s for 10 min. */
function alternateHeartRate(watch: SimulatedWatch, firstBpm: number, secondBpm: number): void {
  for (let cycleIndex = 0; cycleIndex < 100; cycleIndex += 1) {
    watch.simulateHeartRate({ bpm: firstBpm, durationSec: 3 });
    watch.simulateHeartRate({ bpm: secondBpm, durationSec: 3 });
  }
}

describe('update limits', () => {
  it.each([
    ['tile', 10],
    ['complication', 2],
  ] as const)(
    'updates the %s %i times in 10 min of continuous readings',
    (surface, expectedCount) => {
      const watch = createTestWatch();
      const onUpdate = spyOnUpdates(watch, surface);

      alternateHeartRate(watch, 70, 75);

      expect(onUpdate).toHaveBeenCalledTimes(expectedCount);
    },
  );

  it('keeps the interval while the rate alternates around the limit', () => {
    const watch = createTestWatch();
    const onUpdate = spyOnUpdates(watch, 'complication');

    alternateHeartRate(watch, 101, 99);

    expect(onUpdate).toHaveBeenCalledTimes(2);
  });

  it('shows one loss and one return of an unsteady signal per interval', () => {
    const watch = createTestWatch();
    const onUpdate = spyOnUpdates(watch, 'complication');

    alternateHeartRate(watch, 0, 75);

    expect(onUpdate).toHaveBeenCalledTimes(4);
  });

  it.each(['saver', 'balanced', 'fastest'] as const)(
    'never goes stale in a calm %s hour',
    (samplingMode) => {
      const watch = createTestWatch({ samplingMode }, { isScreenOn: false });
      const shownTexts = new Set<string | undefined>();

      for (let elapsedSec = 0; elapsedSec < 3600; elapsedSec += 1) {
        watch.timeline.advanceBy(MS_PER_SEC);
        shownTexts.add(getTile(watch)?.bpmText).add(getComplication(watch)?.text);
      }

      expect([...shownTexts]).toEqual(['72']);
    },
  );
});

describe('immediate updates', () => {
  it('shows Off before monitoring has started', () => {
    const watch = createTestWatch({}, { isRunning: false });

    expect(getTile(watch)?.statusText).toBe('Off');
  });

  it('shows the start', () => {
    const watch = createTestWatch({}, { isRunning: false });

    watch.runtime.startMonitoring();

    expect(getTile(watch)?.statusText).toBe('Measuring');
  });

  it.each([
    [10, 'Lento: Nudging, 110 bpm at 10:00'],
    [190, 'Lento: Alarm, 110 bpm at 10:03'],
  ])(
    'shows the alert that starts after %i s above the limit',
    (durationSec, expectedDescription) => {
      const watch = createTestWatch();

      watch.simulateHeartRate({ bpm: 110, durationSec });

      expect(getComplication(watch)?.description).toBe(expectedDescription);
    },
  );

  it.each<[string, (watch: SimulatedWatch) => void]>([
    ['Off', (watch) => watch.runtime.stopMonitoring()],
    ['Snoozed', (watch) => watch.runtime.snoozeAlert()],
    ['Watching', (watch) => watch.simulateHeartRate({ bpm: 85, durationSec: 0 })],
    ['No reading', (watch) => watch.services.sensors.setWrist({ isWorn: false })],
    ['Tap to resume', (watch) => watch.services.foregroundService.setStatus('blocked')],
  ])('replaces Nudging with %s', (expectedStatus, changeState) => {
    const watch = createTestWatch();
    watch.simulateHeartRate({ bpm: 110, durationSec: 12 });

    changeState(watch);

    expect(getTile(watch)?.statusText).toBe(expectedStatus);
  });

  it('removes the rate when the sensor falls silent', () => {
    const watch = createTestWatch();

    watch.services.sensors.setWrist({ isSensorSilent: true });
    watch.timeline.advanceBy(30 * MS_PER_SEC);

    expect(getComplication(watch)?.text).toBe('– –');
  });

  it('shows a changed budget', () => {
    const watch = createTestWatch();

    watch.runtime.updateSettings({ dailyBudgetMin: 45 });

    expect(getTile(watch)?.footerText).toBe('45 min left');
  });

  it.each([-MS_PER_HOUR, MS_PER_HOUR])(
    'shows the next reading after a clock change of %i ms',
    (shiftMs) => {
      const watch = createTestWatch();

      watch.services.clock.shiftWallClock(shiftMs);
      watch.simulateHeartRate({ bpm: 80, durationSec: 1 });

      expect(getComplication(watch)?.text).toBe('80');
    },
  );
});

describe('without the app', () => {
  it('goes stale 10 min after the last reading', () => {
    const watch = createTestWatch();

    watch.killProcess();
    watch.timeline.advanceBy(10 * MS_PER_MIN);

    expect(getTile(watch)?.statusText).toBe('Out of date');
  });

  it('restores the budget at midnight when monitoring is off', () => {
    const watch = createTestWatch({}, { startTime: '2027-01-09T23:30:00Z' });
    watch.simulateHeartRate({ bpm: 110, durationSec: 300 });
    watch.runtime.stopMonitoring();

    watch.killProcess();
    watch.timeline.advanceTo(Date.parse('2027-01-10T00:00:00Z'));

    expect(getTile(watch)?.footerText).toBe('30 min left');
  });
});

describe('optional settings', () => {
  it('shows a mute at once', () => {
    const watch = createTestWatch();

    watch.runtime.updateSettings({ alertsMutedUntil: watch.timeline.getTs() + MS_PER_HOUR });

    expect(getComplication(watch)?.quietTitle).toBe('Quiet');
  });

  it('returns to watching when quiet hours end', () => {
    const watch = createTestWatch({ quietHours: { startMin: 0, endMin: 601 } });

    watch.timeline.advanceBy(MS_PER_MIN);

    expect(getComplication(watch)?.description).toMatch(/^Lento: Watching/);
  });

  it('shows the halved budget of a low day as a full gauge', () => {
    const watch = createTestWatch();

    watch.runtime.updateSettings({ reducedLimitDate: '2027-01-09' });

    expect(getTile(watch)).toMatchObject({ footerText: '15 min left', budgetFraction: 1 });
  });

  it('shows the whole budget on the day after a low day while monitoring is off', () => {
    const watch = createTestWatch({ reducedLimitDate: '2027-01-09' }, { isRunning: false });

    watch.timeline.advanceBy(15 * MS_PER_HOUR);

    expect(getTile(watch)?.footerText).toBe('30 min left');
  });
});
