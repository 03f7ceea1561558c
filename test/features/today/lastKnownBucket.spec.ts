import { getLastKnownBucketIndex } from '~/features/today/lastKnownBucket';

const NOW = { ts: Date.parse('2027-01-09T12:00+01:00'), utcOffsetMin: 60 };

describe('getLastKnownBucketIndex', () => {
  it.each([
    { connectionStatus: 'connected', syncTime: '2027-01-09T10:00+01:00', expected: 48 },
    { connectionStatus: 'outOfRange', syncTime: '2027-01-09T10:00+01:00', expected: 40 },
    { connectionStatus: 'outOfRange', syncTime: '2027-01-08T22:00+01:00', expected: 0 },
  ] as const)(
    'is $expected at noon when $connectionStatus after a sync at $syncTime',
    ({ connectionStatus, syncTime, expected }) => {
      const state = { connectionStatus, lastSyncAt: Date.parse(syncTime) };

      expect(getLastKnownBucketIndex(state, NOW)).toBe(expected);
    },
  );
});
