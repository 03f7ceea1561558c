import { createTestPair } from '../support/createTestPair';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const SCREEN_OFF = { isScreenOn: false };

function listPhoneReadings({ runtime: { log } }) {
  return log.listDates().flatMap((date) => [...log.iterateReadings(date)].flat());
}

describe.each([
  ['the tile', ({ watch }) => watch.services.surfaces.tile],
  ['the complication', ({ watch }) => watch.services.surfaces.complication],
  ['the widget', ({ phone }) => phone.services.homeWidget],
])('%s, after the watch app has died at 72 bpm,', (_, getSurface) => {
  it.each([
    { clockChangeMin: 1, expected: true },
    { clockChangeMin: 11, expected: false },
    { clockChangeMin: -60, expected: false },
  ])('shows the rate $clockChangeMin min later: $expected', ({ clockChangeMin, expected }) => {
    const pair = createTestPair({}, SCREEN_OFF);
    pair.watch.killProcess();

    const content = getSurface(pair).getContent(pair.timeline.getTs() + clockChangeMin * MINUTE_MS);

    expect(JSON.stringify(content).includes('"72"')).toBe(expected);
  });
});

describe.each(['watch', 'phone'])('on the %s,', (device) => {
  describe.each([
    ['a time-zone change to the previous date', (clock) => clock.setTimeZone(() => -11 * 60)],
    ['a daylight-saving change', (clock) => clock.setTimeZone(() => 60)],
    ['a clock set a year ahead', (clock) => clock.shiftWallClock(365 * DAY_MS)],
    ['a clock set two days back', (clock) => clock.shiftWallClock(-2 * DAY_MS)],
  ])('%s', (_, changeClock) => {
    function createPairAfterClockChange() {
      const pair = createTestPair({ limitBpm: 95 });
      changeClock(pair[device].services.clock);
      return pair;
    }

    it('does not keep readings from reaching the phone', () => {
      const { watch, phone } = createPairAfterClockChange();

      watch.simulateHeartRate({ bpm: 81, durationSec: 60 });

      expect(phone.runtime.store.getState().latestReading.bpm).toBe(81);
    });

    it('does not keep an edit from reaching the other device', () => {
      const pair = createPairAfterClockChange();

      pair[device].runtime.updateSettings({ limitBpm: 88 });
      pair.timeline.advanceBy(1000);

      const limits = [pair.watch, pair.phone].map(
        ({ runtime }) => runtime.store.getState().settings.limitBpm,
      );
      expect(limits).toEqual([88, 88]);
    });
  });
});

describe('the health store', () => {
  it('receives each reading once despite duplicate messages, failed writes and restarts', async () => {
    const { timeline, link, watch, phone } = createTestPair(
      {},
      { ...SCREEN_OFF, isRunning: false },
    );
    await phone.runtime.healthSync.enableSync();
    link.setFaults({ duplicateRate: 1 });

    for (const outcome of ['grant', 'fail', 'grant']) {
      phone.services.healthStore.setOutcome(outcome);
      watch.runtime.startMonitoring();
      timeline.advanceBy(5 * MINUTE_MS);
      watch.runtime.stopMonitoring();
      timeline.advanceBy(15 * MINUTE_MS);
      await phone.runtime.flushPendingWork();
      phone.restartApp();
    }

    const sampleTimes = phone.services.healthStore.listSamples().map(({ ts }) => ts);
    expect(sampleTimes).toHaveLength(99);
    expect(sampleTimes).toEqual(listPhoneReadings(phone).map(({ ts }) => ts));
  });
});

describe('a limit raised on the phone during an alarm', () => {
  it.each([{}, { dropRate: 1 }, { rejectRate: 1 }])(
    'ends it within 10 s when the first message meets %j',
    (faults) => {
      const { timeline, link, watch, phone } = createTestPair({}, SCREEN_OFF);
      watch.simulateHeartRate({ bpm: 110, durationSec: 200 });
      link.setFaults(faults);

      phone.runtime.updateSettings({ limitBpm: 120 });
      link.setFaults({});
      timeline.advanceBy(10_000);

      expect(watch.services.alertOutput.getLoopingEffect()).toBeNull();
    },
  );
});

describe('full storage', () => {
  it.each(['watch', 'phone'])('on the %s is shown there', (device) => {
    const pair = createTestPair();

    pair[device].services.storage.setWritesFailing(true);
    pair.timeline.advanceBy(MINUTE_MS);

    expect(pair[device].runtime.store.getState().storageProblem).toBe('writeFailed');
  });

  it('on the watch does not keep a new limit from applying', () => {
    const { watch, phone } = createTestPair();
    watch.services.storage.setWritesFailing(true);

    phone.runtime.updateSettings({ limitBpm: 80 });
    watch.simulateHeartRate({ bpm: 85, durationSec: 15 });

    expect(watch.getPhase()).toBe('nudging');
  });

  it('on the watch does not keep it from nudging on a new day whose store cannot be opened', () => {
    const { watch } = createTestPair({}, { startTime: '2027-01-09T23:59:50Z' });
    watch.services.storage.openStore = () => {
      throw new Error('The file cannot be mapped');
    };

    watch.simulateHeartRate({ bpm: 110, durationSec: 10 });

    expect(watch.getPhase()).toBe('nudging');
  });

  it('on the watch keeps the budget counting while a deletion fails', () => {
    const { watch, phone } = createTestPair();
    watch.services.storage.setWritesFailing(true);
    phone.runtime.deleteLog({ type: 'all' });

    watch.simulateHeartRate({ bpm: 110, durationSec: 1200 });

    expect(watch.getState().summary.minutesAbove).toBe(20);
  });

  it('on the phone loses no reading once there is space again', () => {
    const { timeline, watch, phone } = createTestPair();
    phone.services.storage.setWritesFailing(true);
    watch.simulateHeartRate({ bpm: 81, durationSec: 599 });
    watch.runtime.stopMonitoring();

    phone.services.storage.setWritesFailing(false);
    timeline.advanceBy(10 * MINUTE_MS);

    expect(listPhoneReadings(phone).filter(({ bpm }) => bpm === 81)).toHaveLength(600);
  });
});
