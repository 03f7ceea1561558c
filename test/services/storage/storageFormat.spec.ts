import { createFreshPair } from '../../support/createTestPair';
import { listBpms, openLog } from '../../support/sync/logContents';
import fixture from '../../fixtures/storageFormat1.json';

/** Launches both apps, disconnected, on the files that release 1.0 wrote. */
function launchOnFixture() {
  const pair = createFreshPair();
  pair.link.setStatus('outOfRange');
  pair.timeline.advanceBy(0);
  for (const device of ['watch', 'phone'] as const) {
    for (const [storeId, values] of Object.entries(fixture[device])) {
      const store = pair[device].services.storage.openStore(storeId);
      Object.entries<string>(values).forEach(([key, value]) => store.setString(key, value));
    }
    pair[device].restartApp();
  }
  return pair;
}

describe.each(['watch', 'phone'] as const)('storage format 1 on the %s', (device) => {
  const openFixtureLog = () => openLog(launchOnFixture()[device].services.storage).reader;

  it('opens the settings', () => {
    expect(launchOnFixture()[device].runtime.store.getState()).toMatchObject({
      settings: { limitBpm: 90 },
      storageProblem: null,
    });
  });

  it('opens the readings', () => {
    const [firstReading] = [...openFixtureLog().iterateReadings('2027-01-08')].flat();

    expect(firstReading).toEqual({
      ts: Date.parse('2027-01-08T10:00:06Z'),
      utcOffsetMin: 60,
      bpm: 72,
      accuracy: 'high',
      continuous: true,
      activityActive: false,
      effectiveLimit: 90,
    });
  });

  it('opens the events', () => {
    const { events } = openFixtureLog().loadDay('2027-01-08');

    expect(events.map(({ type }) => type)).toEqual(['start', 'nudge', 'below', 'stop']);
  });

  it('opens the summaries and episodes', () => {
    expect(openFixtureLog().loadOverviews('2027-01-08', '2027-01-08')).toMatchObject([
      { summary: { minutesAbove: 0.25 }, episodes: [{ peakBpm: 95 }] },
    ]);
  });
});

describe('sync from storage format 1', () => {
  it('opens the phone’s sync state', () => {
    expect(launchOnFixture().phone.runtime.store.getState()).toMatchObject({
      lastSyncAt: Date.parse('2027-01-08T10:01:24Z'),
      watchStatus: { monitor: { phase: 'off' } },
      hasPendingDelete: true,
    });
  });

  it('delivers the readings that the watch had not sent', () => {
    const { timeline, link, phone } = launchOnFixture();

    link.setStatus('connected');
    timeline.advanceBy(0);

    expect(listBpms(phone.runtime.log).slice(-4)).toEqual([80, 66, 66, 66]);
  });
});
