import { MS_PER_HOUR } from '~/domain/time';
import { createTestPair } from '../support/createTestPair';

function createOfflinePair() {
  const pair = createTestPair();
  pair.link.setStatus('outOfRange');
  return pair;
}

describe('createPhoneCore', () => {
  it('starts a new day at midnight without a message', () => {
    const { timeline, phone } = createOfflinePair();

    timeline.advanceTo(Date.parse('2027-01-10T00:00:00Z'));

    expect(phone.runtime.store.getState().today).toMatchObject({ date: '2027-01-10', events: [] });
  });

  it('restores what it last received from the watch', () => {
    const { timeline, phone } = createOfflinePair();
    timeline.advanceBy(MS_PER_HOUR);

    phone.restartApp();

    expect(phone.runtime.store.getState()).toMatchObject({
      running: true,
      watchStatus: { monitor: { phase: 'watching' } },
      latestReading: { bpm: 72 },
      lastSyncAt: Date.parse('2027-01-09T10:00:06Z'),
    });
  });

  it.each(['settings', 'watchStatus', 'historyRevision'] as const)(
    'leaves %s as it is when readings arrive',
    (field) => {
      const { watch, phone } = createTestPair();
      const previousState = phone.runtime.store.getState();

      watch.simulateHeartRate({ bpm: 75, durationSec: 60 });

      expect(phone.runtime.store.getState()[field]).toBe(previousState[field]);
    },
  );
});

describe('deleteLog', () => {
  it.each([
    { date: '2027-01-09', expectedBpm: undefined },
    { date: '2027-01-08', expectedBpm: 72 },
  ])('leaves the latest rate $expectedBpm after deleting $date', ({ date, expectedBpm }) => {
    const { phone } = createOfflinePair();

    phone.runtime.deleteLog({ type: 'day', date });
    phone.restartApp();

    expect(phone.runtime.store.getState().latestReading?.bpm).toBe(expectedBpm);
  });

  it('returns false and keeps the log when storage refuses it', () => {
    const { phone } = createOfflinePair();
    phone.services.storage.setWritesFailing(true);

    expect(phone.runtime.deleteLog({ type: 'all' })).toBe(false);
    expect(phone.runtime.log.isEmpty()).toBe(false);
  });

  it.each([1, 2, 3, 4, 5, 6])('is finished at launch after a crash at write %i', (writeCount) => {
    const { phone } = createOfflinePair();
    phone.services.storage.failWritesAfter(writeCount);
    phone.runtime.deleteLog({ type: 'all' });
    phone.services.storage.setWritesFailing(false);

    phone.restartApp();

    expect(phone.runtime.log.isEmpty()).toBe(true);
    expect(phone.runtime.store.getState().latestReading).toBeNull();
  });
});
