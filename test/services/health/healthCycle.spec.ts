import { MS_PER_DAY, MS_PER_HOUR } from '~/domain/time';
import { createEnabledHealthPair, createHealthPair } from '../../support/createHealthPair';

describe('the health store receives each reading once', () => {
  it('over several cycles', async () => {
    const pair = await createEnabledHealthPair();
    await pair.monitorFor(40);

    await pair.flushLastReadings();

    expect(pair.listWrittenTimes().length).toBeGreaterThanOrEqual(2400);
    expect(pair.listWrittenTimes()).toEqual(pair.listLoggedTimes(pair.startTs));
  });

  it('after a failed write', async () => {
    const pair = await createEnabledHealthPair();
    pair.healthStore.setOutcome('fail');
    await pair.monitorFor(20);
    pair.healthStore.setOutcome('grant');

    await pair.flushLastReadings();

    expect(pair.listWrittenTimes()).toEqual(pair.listLoggedTimes(pair.startTs));
  });

  it('after a write that succeeded but reported a failure', async () => {
    const pair = await createEnabledHealthPair();
    const { writeHeartRate } = pair.healthStore;
    jest
      .spyOn(pair.healthStore, 'writeHeartRate')
      .mockImplementationOnce((samples) => writeHeartRate(samples).then(() => 'failed'));
    await pair.monitorFor(20);

    await pair.flushLastReadings();

    expect(pair.listWrittenTimes()).toEqual(pair.listLoggedTimes(pair.startTs));
  });

  it('after a crash between the write and storing the cursor', async () => {
    const pair = await createEnabledHealthPair();
    pair.healthStore.setOutcome('fail');
    await pair.monitorFor(20);
    pair.healthStore.setOutcome('grant');
    pair.phone.services.storage.setWritesFailing(true);
    await pair.flushLastReadings();
    pair.phone.services.storage.setWritesFailing(false);
    pair.phone.restartApp();

    await pair.flushLastReadings();

    expect(pair.listWrittenTimes()).toEqual(pair.listLoggedTimes(pair.startTs));
  });

  it('when the clock of the watch is ahead', async () => {
    const pair = await createEnabledHealthPair();
    pair.watch.services.clock.shiftWallClock(5 * 60_000);
    await pair.monitorFor(20);

    await pair.flushLastReadings();

    expect(pair.listWrittenTimes()).toEqual(pair.listLoggedTimes(pair.startTs));
  });
});

describe('the health store never receives', () => {
  it('a backlog from before the toggle was turned on', async () => {
    const pair = createHealthPair();
    pair.link.setStatus('outOfRange');
    await pair.monitorFor(20);
    const startTs = pair.timeline.getTs();
    await pair.phone.runtime.healthSync.enableSync();
    pair.link.setStatus('connected');
    await pair.monitorFor(2);

    await pair.flushLastReadings();

    expect(pair.listWrittenTimes()[0]).toBe(startTs);
  });

  it.each([{ type: 'all' }, { type: 'day', date: '2027-01-09' }] as const)(
    'readings that were deleted with the scope $type',
    async (scope) => {
      const pair = await createEnabledHealthPair();
      await pair.monitorFor(5, 60);
      await pair.monitorFor(1, 80);
      pair.phone.runtime.deleteLog(scope);
      await pair.monitorFor(2, 80);

      await pair.flushLastReadings();

      expect(new Set(pair.healthStore.listSamples().map(({ bpm }) => bpm))).toEqual(new Set([80]));
    },
  );

  it('more than 1,000 samples in one call', async () => {
    const pair = await createEnabledHealthPair();
    pair.healthStore.setOutcome('fail');
    await pair.monitorFor(45);
    pair.healthStore.setOutcome('grant');
    const write = jest.spyOn(pair.healthStore, 'writeHeartRate');

    await pair.flushLastReadings();

    expect(Math.max(...write.mock.calls.map(([samples]) => samples.length))).toBeLessThanOrEqual(
      1000,
    );
    expect(write).toHaveBeenCalledTimes(3);
  });
});

describe('the queue continues', () => {
  it('after an invalid record, of which only that minute is skipped', async () => {
    const pair = await createEnabledHealthPair();
    const isInvalid = (ts: number) => new Date(ts).toISOString().startsWith('2027-01-09T10:07');
    const { writeHeartRate } = pair.healthStore;
    jest
      .spyOn(pair.healthStore, 'writeHeartRate')
      .mockImplementation(async (samples) =>
        samples.some(({ ts }) => isInvalid(ts)) ? 'invalid' : writeHeartRate(samples),
      );
    await pair.monitorFor(12);

    await pair.flushLastReadings();

    const expectedTimes = pair.listLoggedTimes(pair.startTs).filter((ts) => !isInvalid(ts));
    expect(pair.listWrittenTimes()).toEqual(expectedTimes);
  });

  it('after readings dated a year ahead', async () => {
    const pair = await createEnabledHealthPair();
    pair.watch.services.clock.shiftWallClock(365 * MS_PER_DAY);
    await pair.monitorFor(1, 60);
    pair.watch.services.clock.shiftWallClock(-365 * MS_PER_DAY);
    await pair.monitorFor(1, 80);

    await pair.flushLastReadings();

    expect(pair.healthStore.listSamples().at(-1)).toMatchObject({ bpm: 80 });
  });

  it.each([
    { shiftHours: 5, waitHours: 5 },
    { shiftHours: 48, waitHours: 0 },
  ])(
    '$waitHours h after both clocks are set back by $shiftHours h',
    async ({ shiftHours, waitHours }) => {
      const pair = await createEnabledHealthPair();
      pair.watch.services.clock.shiftWallClock(-shiftHours * MS_PER_HOUR);
      pair.phone.services.clock.shiftWallClock(-shiftHours * MS_PER_HOUR);
      await pair.monitorFor(1, 80);
      pair.watch.runtime.stopMonitoring();
      pair.timeline.advanceBy(waitHours * MS_PER_HOUR);

      await pair.flushLastReadings();

      expect(pair.healthStore.listSamples().at(-1)).toMatchObject({ bpm: 80 });
    },
  );
});
