import { MS_PER_DAY } from '~/domain/time';
import { createEnabledHealthPair, createHealthPair } from '../support/createHealthPair';

describe('the toggle', () => {
  it.each([
    ['grant', { isOn: true, problem: null }],
    ['refuse', { isOn: false, problem: 'refused' }],
    ['unavailable', { isOn: false, problem: 'unavailable' }],
    ['updateRequired', { isOn: false, problem: 'updateRequired' }],
  ] as const)('after the outcome %s is %j', async (outcome, expectedState) => {
    const pair = createHealthPair();
    pair.healthStore.setOutcome(outcome);

    await pair.phone.runtime.healthSync.enableSync();

    expect(pair.getToggleState()).toEqual(expectedState);
  });

  it('stays off when the request fails', async () => {
    const pair = createHealthPair();
    jest.spyOn(pair.healthStore, 'requestPermission').mockResolvedValue('failed');

    await pair.phone.runtime.healthSync.enableSync();

    expect(pair.getToggleState()).toEqual({ isOn: false, problem: 'requestFailed' });
  });

  it('reverts when a write finds the permission revoked', async () => {
    const pair = await createEnabledHealthPair();
    pair.healthStore.setOutcome('refuse');

    await pair.monitorFor(16);

    expect(pair.getToggleState()).toEqual({ isOn: false, problem: 'revoked' });
  });

  it('keeps the reason for reverting after a restart', async () => {
    const pair = await createEnabledHealthPair();
    pair.healthStore.setOutcome('refuse');
    await pair.monitorFor(16);

    pair.phone.restartApp();

    expect(pair.getToggleState()).toEqual({ isOn: false, problem: 'revoked' });
  });

  it('reverts when the app is opened with the permission revoked', async () => {
    const pair = await createEnabledHealthPair();
    pair.healthStore.setOutcome('refuse');

    await pair.phone.runtime.healthSync.checkPermission();

    expect(pair.getToggleState()).toEqual({ isOn: false, problem: 'revoked' });
  });

  it.each([
    ['fail', 'writeFailed'],
    ['updateRequired', 'updateRequired'],
  ] as const)('stays on after a write with the outcome %s', async (outcome, problem) => {
    const pair = await createEnabledHealthPair();
    pair.healthStore.setOutcome(outcome);

    await pair.monitorFor(16);

    expect(pair.getToggleState()).toEqual({ isOn: true, problem });
  });

  it('clears the problem once a write succeeds', async () => {
    const pair = await createEnabledHealthPair();
    pair.healthStore.setOutcome('fail');
    await pair.monitorFor(16);
    pair.healthStore.setOutcome('grant');

    await pair.flushLastReadings();

    expect(pair.getToggleState()).toEqual({ isOn: true, problem: null });
  });

  it('ends the writes when it is turned off during one', async () => {
    const pair = await createEnabledHealthPair();
    const write = jest.spyOn(pair.healthStore, 'writeHeartRate').mockImplementation(async () => {
      pair.phone.runtime.healthSync.disableSync();
      return 'written';
    });

    await pair.monitorFor(20);
    await pair.flushLastReadings();

    expect(write).toHaveBeenCalledTimes(1);
    expect(pair.getToggleState()).toEqual({ isOn: false, problem: null });
  });
});

describe('after a reinstall on the phone, with the setting still on in the watch', () => {
  async function reinstallApp(outcome: 'grant' | 'refuse') {
    const pair = await createEnabledHealthPair();
    await pair.monitorFor(5);
    pair.healthStore.setOutcome(outcome);
    pair.phone.services.storage.clearStores();
    pair.phone.restartApp();
    const reinstallTs = pair.timeline.getTs();
    await pair.monitorFor(1);
    return { ...pair, reinstallTs };
  }

  it('reverts the toggle when the permission is gone', async () => {
    const pair = await reinstallApp('refuse');

    expect(pair.getToggleState()).toEqual({ isOn: false, problem: 'revoked' });
  });

  it('writes from the reinstall when the permission remains', async () => {
    const pair = await reinstallApp('grant');

    await pair.flushLastReadings();

    expect(pair.listWrittenTimes()[0]).toBeGreaterThanOrEqual(pair.reinstallTs);
  });
});

describe('the write cycle', () => {
  it.each([
    [14, 0],
    [16, 1],
    [29, 1],
    [32, 2],
  ])('after %i min of arriving readings has run %i times', async (durationMin, expectedCount) => {
    const pair = await createEnabledHealthPair();
    const write = jest.spyOn(pair.healthStore, 'writeHeartRate');

    await pair.monitorFor(durationMin);

    expect(write).toHaveBeenCalledTimes(expectedCount);
  });

  it('runs once for concurrent calls', async () => {
    const { phone, watch, timeline, healthStore, monitorFor } = await createEnabledHealthPair();
    const write = jest.spyOn(healthStore, 'writeHeartRate');
    await monitorFor(1);
    watch.runtime.stopMonitoring();
    timeline.advanceBy(15 * 60_000);

    await Promise.all([1, 2, 3].map(() => phone.runtime.healthSync.flushReadings()));

    expect(write).toHaveBeenCalledTimes(1);
  });

  type Phone = ReturnType<typeof createHealthPair>['phone'];

  describe.each([
    ['a restart', (phone: Phone) => phone.restartApp()],
    ['a reboot', (phone: Phone) => phone.services.clock.resetMonotonicClock()],
    ['a clock change', (phone: Phone) => phone.services.clock.shiftWallClock(MS_PER_DAY)],
  ])('after %s', (_, applyChange) => {
    it.each([
      ['is not due within 15 min', 13, false],
      ['runs again after 15 min', 16, true],
    ])('%s', async (_title, durationMin, isWriteExpected) => {
      const pair = await createEnabledHealthPair();
      await pair.monitorFor(16);
      const write = jest.spyOn(pair.healthStore, 'writeHeartRate');

      applyChange(pair.phone);
      await pair.monitorFor(durationMin);

      expect(write.mock.calls.length > 0).toBe(isWriteExpected);
    });
  });
});
