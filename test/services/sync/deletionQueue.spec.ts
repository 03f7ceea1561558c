import type { LogScope } from '~/domain/records';
import { MS_PER_DAY, MS_PER_MIN } from '~/domain/time';
import type { Simulation } from '../../../dev/simulation';
import { createTestPair } from '../../support/createTestPair';
import { openLog } from '../../support/sync/logContents';
import { recordMessages } from '../../support/sync/messageLog';

const FIRST_DAY: LogScope = { type: 'day', date: '2027-01-09' };
const SECOND_DAY: LogScope = { type: 'day', date: '2027-01-10' };
const EVERYTHING: LogScope = { type: 'all' };

/** Creates a disconnected pair that holds events of 9, 10 and 11 January on both devices. */
function createOfflinePair() {
  const pair = createTestPair({}, { isRunning: false });
  for (let dayIndex = 0; dayIndex < 3; dayIndex++) {
    pair.watch.runtime.startMonitoring();
    pair.watch.runtime.stopMonitoring();
    pair.timeline.advanceBy(MS_PER_DAY);
  }
  pair.link.setStatus('outOfRange');
  return pair;
}

const listWatchDates = ({ watch }: Simulation) =>
  openLog(watch.services.storage).reader.listDates();

describe('two queued deletions', () => {
  it.each([
    { first: FIRST_DAY, second: SECOND_DAY, expectedDates: ['2027-01-11'] },
    { first: FIRST_DAY, second: EVERYTHING, expectedDates: [] },
    { first: EVERYTHING, second: FIRST_DAY, expectedDates: [] },
  ])('of $first and $second leave $expectedDates on the watch', (testCase) => {
    const pair = createOfflinePair();
    pair.phone.runtime.deleteLog(testCase.first);
    pair.phone.runtime.deleteLog(testCase.second);

    pair.link.setStatus('connected');
    pair.timeline.advanceBy(0);

    expect(listWatchDates(pair)).toEqual(testCase.expectedDates);
  });

  it.each([
    { first: FIRST_DAY, second: SECOND_DAY, expectedScopes: [FIRST_DAY, SECOND_DAY] },
    { first: FIRST_DAY, second: FIRST_DAY, expectedScopes: [FIRST_DAY] },
    { first: FIRST_DAY, second: EVERYTHING, expectedScopes: [EVERYTHING] },
    { first: EVERYTHING, second: EVERYTHING, expectedScopes: [EVERYTHING] },
  ])('of $first and $second are sent as $expectedScopes', ({ first, second, expectedScopes }) => {
    const { timeline, link, phone } = createOfflinePair();
    phone.runtime.deleteLog(first);
    phone.runtime.deleteLog(second);
    const requests = recordMessages(link, 'log:delete');

    link.setStatus('connected');
    timeline.advanceBy(0);

    expect(requests.map(({ payload }) => JSON.parse(payload).scope)).toEqual(expectedScopes);
  });

  it('are both applied when the first is acknowledged twice', () => {
    const pair = createOfflinePair();
    pair.phone.runtime.deleteLog(FIRST_DAY);
    pair.phone.runtime.deleteLog(SECOND_DAY);
    pair.link.setFaults({ duplicateRate: 1 });

    pair.link.setStatus('connected');
    pair.timeline.advanceBy(0);

    expect(listWatchDates(pair)).toEqual(['2027-01-11']);
  });
});

describe('a queued deletion', () => {
  it('is no longer pending once the watch has applied it', () => {
    const { timeline, link, phone } = createOfflinePair();
    phone.runtime.deleteLog(FIRST_DAY);

    link.setStatus('connected');
    timeline.advanceBy(0);

    expect(phone.runtime.store.getState().hasPendingDelete).toBe(false);
  });

  it('leaves the totals of a later day as they are', () => {
    const { timeline, link, watch, phone } = createOfflinePair();
    phone.runtime.deleteLog(EVERYTHING);
    timeline.advanceBy(MS_PER_DAY);
    watch.services.display.setScreenState('off');
    watch.runtime.startMonitoring();
    watch.simulateHeartRate({ bpm: 72, durationSec: 65 });
    watch.runtime.stopMonitoring();

    link.setStatus('connected');
    timeline.advanceBy(0);

    expect(watch.getState().summary.minutesMonitored).toBe(1);
  });

  it('is finished on the phone, without a restart, once storage accepts writes again', () => {
    const { timeline, link, phone } = createOfflinePair();
    phone.services.storage.failWritesAfter(1);
    phone.runtime.deleteLog(EVERYTHING);
    phone.services.storage.setWritesFailing(false);

    link.setStatus('connected');
    timeline.advanceBy(MS_PER_MIN);

    expect(phone.runtime.log.listDates()).toEqual([]);
  });

  it('is finished on the phone together with the next one', () => {
    const { phone } = createOfflinePair();
    phone.services.storage.failWritesAfter(1);
    phone.runtime.deleteLog(FIRST_DAY);
    phone.services.storage.setWritesFailing(false);

    phone.runtime.deleteLog(SECOND_DAY);

    expect(phone.runtime.log.listDates()).toEqual(['2027-01-11']);
  });
});
