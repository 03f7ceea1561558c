import { MS_PER_HOUR } from '~/domain/time';
import { createTestPair } from '../../support/createTestPair';
import { recordMessages } from '../../support/sync/messageLog';

const createIdlePair = () => createTestPair({}, { isRunning: false });

describe('retries', () => {
  it('double their delay up to 5 min', () => {
    const { timeline, link, phone } = createIdlePair();
    const startTs = timeline.getTs();
    const sendTimesSec: number[] = [];
    link.onSend(() => sendTimesSec.push((timeline.getTs() - startTs) / 1000));
    link.setFaults({ rejectRate: 1 });

    phone.runtime.updateSettings({ limitBpm: 85 });
    timeline.advanceBy(1_000_000);

    expect(sendTimesSec).toEqual([0, 3, 9, 21, 45, 93, 189, 381, 681, 981]);
  });

  it('stop while disconnected', () => {
    const { timeline, link, phone } = createIdlePair();
    phone.runtime.updateSettings({ limitBpm: 85 });
    const messages = recordMessages(link);

    link.setStatus('outOfRange');
    timeline.advanceBy(MS_PER_HOUR);

    expect(messages).toEqual([]);
  });

  it('run early when the phone app is opened', () => {
    const { timeline, link, watch, phone } = createIdlePair();
    link.setFaults({ dropRate: 1 });
    phone.runtime.updateSettings({ limitBpm: 85 });
    timeline.advanceBy(400_000);
    link.setFaults({});

    phone.runtime.refreshSync();
    timeline.advanceBy(0);

    expect(watch.getState().settings.limitBpm).toBe(85);
  });

  it('do not run early while a reply may be in flight', () => {
    const { timeline, link, phone } = createIdlePair();
    link.setFaults({ delayMs: 2000 });
    phone.runtime.updateSettings({ limitBpm: 85 });
    timeline.advanceBy(2999);
    const messages = recordMessages(link);

    phone.runtime.refreshSync();

    expect(messages).toEqual([]);
  });

  it('keep their delays while the watch wakes for the monitor', () => {
    const { timeline, link, watch } = createTestPair({ samplingMode: 'fastest' });
    link.setFaults({ dropRate: 1 });
    const messages = recordMessages(link, 'settings:update');

    watch.runtime.updateSettings({ snoozeMin: 20 });
    timeline.advanceBy(180_000);

    expect(messages).toHaveLength(6);
  });
});
