import { createTestPair } from '../../support/createTestPair';

const UPDATE = {
  version: 1,
  values: { limitBpm: 120 },
  updatedAt: { limitBpm: Date.parse('2027-02-01') },
  requestId: null,
  replyTo: null,
};

const encodeUpdate = (fields: object) => JSON.stringify({ ...UPDATE, ...fields });

function deliverToWatch(payload: string, topic = 'settings:update') {
  const { link, watch } = createTestPair({ limitBpm: 90 }, { isRunning: false });
  link.deliverMessage({ sender: 'phone', topic, payload });
  return watch;
}

describe('an incoming message', () => {
  it.each([
    ['payload is not JSON', '{"version":1,'],
    ['version is not 1', encodeUpdate({ version: 2 })],
    ['topic or payload is invalid', encodeUpdate({ values: { limitBpm: 500 } })],
    ['payload exceeds 50000 bytes', encodeUpdate({ padding: ' '.repeat(50_000) })],
  ])('is dropped and logged when its %s', (reason, payload) => {
    const watch = deliverToWatch(payload);

    expect(watch.getState().settings.limitBpm).toBe(90);
    expect(watch.services.logger.messages).toEqual([
      `Dropped message "settings:update": ${reason}`,
    ]);
  });

  it('is dropped when its topic is unknown', () => {
    expect(deliverToWatch(encodeUpdate({}), 'settings:patch').getState().settings.limitBpm).toBe(
      90,
    );
  });

  it('is repaired by the retry after it arrives malformed', () => {
    const { timeline, link, watch, phone } = createTestPair({}, { isRunning: false });
    link.setFaults({ dropRate: 1 });
    phone.runtime.updateSettings({ limitBpm: 85 });
    link.setFaults({});

    link.deliverMessage({ sender: 'phone', topic: 'settings:update', payload: '{"version":1,' });
    timeline.advanceBy(3000);

    expect(watch.getState().settings.limitBpm).toBe(85);
  });

  it('is logged again when it is malformed after a valid one', () => {
    const { link, watch } = createTestPair({}, { isRunning: false });

    for (const payload of ['{', encodeUpdate({}), '{']) {
      link.deliverMessage({ sender: 'phone', topic: 'settings:update', payload });
    }

    expect(watch.services.logger.messages).toHaveLength(2);
  });

  it('applies although a newer release has added a setting', () => {
    const watch = deliverToWatch(
      encodeUpdate({ values: { limitBpm: 120, newSetting: { on: 1 } } }),
    );

    expect(watch.getState().settings.limitBpm).toBe(120);
  });

  it('is answered while the connection is still being checked', () => {
    const { timeline, link, phone } = createTestPair({}, { isRunning: false });
    phone.runtime.updateSettings({ limitBpm: 85 });

    link.setStatus('checking');
    timeline.advanceBy(0);

    expect(phone.runtime.store.getState().hasPendingSettings).toBe(false);
  });
});

describe('a refused message', () => {
  it('is logged once, however often it is retried', async () => {
    const { timeline, link, phone } = createTestPair({}, { isRunning: false });
    link.setFaults({ rejectRate: 1 });

    phone.runtime.updateSettings({ limitBpm: 85 });
    timeline.advanceBy(60_000);
    await Promise.resolve();

    expect(phone.services.logger.messages).toEqual([
      'Dropped message "settings:update": the link refused it',
    ]);
  });
});
