import { createTestPair } from '../../support/createTestPair';
import { listBpms } from '../../support/sync/logContents';
import { holdMessages, recordMessages } from '../../support/sync/messageLog';

/** Creates a pair whose watch has stopped monitoring, with its whole log acknowledged. */
function createSyncedPair() {
  const pair = createTestPair();
  pair.watch.runtime.stopMonitoring();
  pair.timeline.advanceBy(0);
  return pair;
}

describe('a reconnect', () => {
  it('sends at once what a stopped watch recorded while disconnected', () => {
    const { timeline, link, watch, phone } = createTestPair();
    link.setStatus('outOfRange');
    watch.simulateHeartRate({ bpm: 80, durationSec: 1 });
    watch.runtime.stopMonitoring();

    link.setStatus('connected');
    timeline.advanceBy(0);

    expect(listBpms(phone.runtime.log)).toEqual([72, 72, 80, 80]);
  });

  it('sends no batch when nothing is new', () => {
    const { timeline, link } = createSyncedPair();
    link.setStatus('outOfRange');
    const batches = recordMessages(link, 'batch:events');

    link.setStatus('connected');
    timeline.advanceBy(0);

    expect(batches).toEqual([]);
  });
});

describe('a restart', () => {
  it('of the watch does not send acknowledged records again', () => {
    const { timeline, link, watch } = createSyncedPair();
    const batches = recordMessages(link, 'batch:events');

    watch.restartApp();
    timeline.advanceBy(0);

    expect(batches.map(({ payload }) => JSON.parse(payload))).toMatchObject([
      { segments: [{ chunks: [] }] },
    ]);
  });

  it('of the phone costs no batch', () => {
    const { timeline, link, phone } = createSyncedPair();
    const batches = recordMessages(link, 'batch:events');

    phone.restartApp();
    timeline.advanceBy(0);

    expect(batches).toEqual([]);
  });
});

describe('a summary that changes without a new record', () => {
  it('reaches the phone', () => {
    const { timeline, watch, phone } = createSyncedPair();

    watch.runtime.updateSettings({ dailyBudgetMin: 45 });
    timeline.advanceBy(0);

    expect(phone.runtime.store.getState().today.summary?.budgetMin).toBe(45);
  });

  it('reaches the phone although the watch restarts before it is sent', () => {
    const { timeline, link, watch, phone } = createSyncedPair();
    link.setStatus('outOfRange');
    watch.runtime.updateSettings({ dailyBudgetMin: 45 });
    watch.restartApp();

    link.setStatus('connected');
    timeline.advanceBy(0);

    expect(phone.runtime.store.getState().today.summary?.budgetMin).toBe(45);
  });
});

describe('an event that is recorded while a batch is in flight', () => {
  it('waits for the acknowledgement', () => {
    const { link, watch } = createSyncedPair();
    const batches = recordMessages(link, 'batch:events');
    watch.runtime.startMonitoring();

    watch.runtime.stopMonitoring();

    expect(batches).toHaveLength(1);
  });

  it('is sent when the acknowledgement arrives', () => {
    const { timeline, link, watch, phone } = createTestPair({}, { isRunning: false });
    const deliverMessages = holdMessages(link, 'batch:ack');
    watch.runtime.startMonitoring();
    watch.runtime.stopMonitoring();
    timeline.advanceBy(0);

    deliverMessages();
    timeline.advanceBy(0);

    expect(phone.runtime.store.getState().today.events).toMatchObject([
      { type: 'start' },
      { type: 'stop' },
    ]);
  });
});
