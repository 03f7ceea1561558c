import { MS_PER_DAY } from '~/domain/time';
import { createFreshPair, createTestPair } from '../../support/createTestPair';
import { recordMessages } from '../../support/sync/messageLog';

const createIdlePair = () => createTestPair({ limitBpm: 90 }, { isRunning: false });

describe('settings', () => {
  it('keeps the edits that both devices made while disconnected', () => {
    const { timeline, link, watch, phone } = createIdlePair();
    link.setStatus('outOfRange');
    phone.runtime.updateSettings({ limitBpm: 85 });
    watch.runtime.updateSettings({ snoozeMin: 20 });

    link.setStatus('connected');
    timeline.advanceBy(0);

    expect(watch.getState().settings).toMatchObject({ limitBpm: 85, snoozeMin: 20 });
    expect(phone.runtime.store.getState().settings).toMatchObject({ limitBpm: 85, snoozeMin: 20 });
  });

  it('gives a tie to the watch', () => {
    const { timeline, watch, phone } = createIdlePair();

    watch.runtime.updateSettings({ limitBpm: 80 });
    phone.runtime.updateSettings({ limitBpm: 85 });
    timeline.advanceBy(0);

    expect(phone.runtime.store.getState().settings.limitBpm).toBe(80);
  });

  it('lets an edit replace one from a clock that is a day ahead', () => {
    const { timeline, watch, phone } = createIdlePair();
    watch.services.clock.shiftWallClock(MS_PER_DAY);
    watch.runtime.updateSettings({ limitBpm: 80 });
    timeline.advanceBy(1000);

    phone.runtime.updateSettings({ limitBpm: 85 });
    timeline.advanceBy(0);

    expect(watch.getState().settings.limitBpm).toBe(85);
  });

  it('stops alerting at the old limit within 10 s although the first message is lost', () => {
    const { link, watch, phone } = createTestPair({ limitBpm: 90 });
    watch.simulateHeartRate({ bpm: 95, durationSec: 12 });
    link.setFaults({ dropRate: 1 });
    phone.runtime.updateSettings({ limitBpm: 100 });
    link.setFaults({});

    watch.simulateHeartRate({ bpm: 95, durationSec: 10 });

    expect(watch.getPhase()).toBe('watching');
  });

  it('shows nothing as pending on a fresh install', () => {
    const { phone } = createFreshPair();

    expect(phone.runtime.store.getState().hasPendingSettings).toBe(false);
  });

  it('shows an offline edit as pending after a restart', () => {
    const { link, phone } = createIdlePair();
    link.setStatus('outOfRange');
    phone.runtime.updateSettings({ limitBpm: 85 });

    phone.restartApp();

    expect(phone.runtime.store.getState().hasPendingSettings).toBe(true);
  });

  it('keeps a received edit after a restart while disconnected', () => {
    const { link, watch } = createIdlePair();
    link.setStatus('outOfRange');

    watch.restartApp();

    expect(watch.getState().settings.limitBpm).toBe(90);
  });

  it('does not show a confirmed edit as pending after a restart', () => {
    const { link, phone } = createIdlePair();
    link.setStatus('outOfRange');

    phone.restartApp();

    expect(phone.runtime.store.getState().hasPendingSettings).toBe(false);
  });

  it('stores an edit made while storage was full once there is space', () => {
    const { link, watch } = createTestPair();
    link.setStatus('outOfRange');
    watch.services.storage.setWritesFailing(true);
    watch.runtime.updateSettings({ limitBpm: 85 });
    watch.services.storage.setWritesFailing(false);

    watch.simulateHeartRate({ bpm: 70, durationSec: 10 });
    watch.restartApp();

    expect(watch.getState().settings.limitBpm).toBe(85);
  });

  it('returns a delayed edit to the device that lost it in a restart', () => {
    const { timeline, link, phone } = createIdlePair();
    const messages = recordMessages(link);
    link.setFaults({ dropRate: 1 });
    phone.services.storage.setWritesFailing(true);
    phone.runtime.updateSettings({ limitBpm: 85 });
    const delayedMessages = [...messages];
    link.setFaults({});
    phone.restartApp();
    timeline.advanceBy(0);

    link.setFaults({ dropRate: 1 });
    delayedMessages.forEach((message) => link.deliverMessage(message));
    link.setFaults({});
    timeline.advanceBy(3000);

    expect(phone.runtime.store.getState().settings.limitBpm).toBe(85);
  });

  it('ignores an edit that is out of range', () => {
    const { phone } = createIdlePair();

    phone.runtime.updateSettings({ limitBpm: 500 });

    expect(phone.runtime.store.getState().settings.limitBpm).toBe(90);
    expect(phone.services.logger.messages).toEqual([expect.stringContaining('limitBpm')]);
  });

  it('does not reset a field that an edit gives as undefined', () => {
    const { phone } = createIdlePair();

    phone.runtime.updateSettings({ limitBpm: undefined });

    expect(phone.runtime.store.getState().settings.limitBpm).toBe(90);
  });

  it.each(['watch', 'phone'] as const)(
    'keeps the settings after a reinstall on the %s',
    (device) => {
      const pair = createIdlePair();

      pair[device].services.storage.clearStores();
      pair[device].restartApp();
      pair.timeline.advanceBy(0);

      expect(pair[device].runtime.store.getState().settings.limitBpm).toBe(90);
    },
  );
});
