import { setImmediate } from 'node:timers/promises';
import { createDeviceLink } from '~/services/sync/deviceLinkAdapter';
import { createFakeClock } from '../../../dev/clock-fake';
import { createFakeLogger } from '../../../dev/platform-fake';
import { createTimeline } from '../../../dev/timeline';
import type { Peer } from '../../../modules/device-link';
import {
  createFakeDeviceLinkModule,
  DISTANT_PEER,
  NEARBY_PEER,
  PEER_WITHOUT_APP,
} from '../../support/createFakeDeviceLinkModule';

const STATE_MESSAGE = { id: '1', topic: 'state:update', payload: 'first' };
const BATCH_MESSAGE = { id: '2', topic: 'batch:events', payload: 'second' };

function createTestLink(peers?: Peer[]) {
  const nativeModule = createFakeDeviceLinkModule(peers);
  const logger = createFakeLogger();
  const timeline = createTimeline(0);
  const link = createDeviceLink(nativeModule, createFakeClock(timeline), logger);
  const handleMessage = jest.fn();
  link.onMessage(handleMessage);
  return { link, nativeModule, timeline, logger, handleMessage };
}

describe('connection status', () => {
  it('is checking before the first answer', () => {
    expect(createTestLink().link.getConnectionStatus()).toBe('checking');
  });

  it.each([
    ['connected', 'a nearby peer', [NEARBY_PEER]],
    ['connected', 'two nearby peers, one with the app', [PEER_WITHOUT_APP, NEARBY_PEER]],
    ['appMissing', 'a nearby peer without the app', [DISTANT_PEER, PEER_WITHOUT_APP]],
    ['outOfRange', 'a peer that is not nearby', [DISTANT_PEER]],
    ['noWatch', 'no peers', []],
  ])('is %s with %s', async (expectedStatus, _description, peers) => {
    const { link } = createTestLink(peers);

    await link.receiveMessages();

    expect(link.getConnectionStatus()).toBe(expectedStatus);
  });

  it('reports each change once', async () => {
    const { link, nativeModule } = createTestLink();
    const statuses: string[] = [];
    link.onConnectionChange((status) => statuses.push(status));

    await link.receiveMessages();
    await link.receiveMessages();
    nativeModule.listPeers.mockResolvedValue([DISTANT_PEER]);
    await link.receiveMessages();

    expect(statuses).toEqual(['connected', 'outOfRange']);
  });

  it('stops checking when the first query fails', async () => {
    const { link, nativeModule } = createTestLink();
    nativeModule.listPeers.mockRejectedValue(new Error('Timed out'));

    await link.receiveMessages();

    expect(link.getConnectionStatus()).toBe('outOfRange');
  });

  it('is unchanged when a later query fails', async () => {
    const { link, nativeModule } = createTestLink();
    await link.receiveMessages();
    nativeModule.listPeers.mockRejectedValue(new Error('Timed out'));

    await link.receiveMessages();

    expect(link.getConnectionStatus()).toBe('connected');
  });

  it('is refreshed before a message is handled, so that the handler can reply', async () => {
    const { link, nativeModule, handleMessage } = createTestLink([DISTANT_PEER]);
    handleMessage.mockImplementation(link.getConnectionStatus);
    await link.receiveMessages();
    nativeModule.listPeers.mockResolvedValue([NEARBY_PEER]);
    nativeModule.inbox = [STATE_MESSAGE];

    await link.receiveMessages();

    expect(handleMessage).toHaveReturnedWith('connected');
  });

  it('is refreshed by a failed send', async () => {
    const { link, nativeModule } = createTestLink();
    await link.receiveMessages();
    nativeModule.listPeers.mockResolvedValue([DISTANT_PEER]);
    nativeModule.sendMessage.mockRejectedValue(new Error('No nearby peer'));

    await Promise.allSettled([link.send('batch:ack', '{}')]);

    expect(link.getConnectionStatus()).toBe('outOfRange');
  });

  it.each([
    ['outOfRange', 14_999],
    ['connected', 15_000],
  ])(
    'is %s when polled %i ms after a peer returned without an event',
    async (expectedStatus, elapsedMs) => {
      const { link, nativeModule, timeline } = createTestLink([DISTANT_PEER]);
      await link.receiveMessages();
      nativeModule.listPeers.mockResolvedValue([NEARBY_PEER]);
      timeline.advanceBy(elapsedMs);

      await link.pollStatus();

      expect(link.getConnectionStatus()).toBe(expectedStatus);
    },
  );
});

describe('send', () => {
  it('passes the topic and payload to the native module', async () => {
    const { link, nativeModule } = createTestLink();

    await link.send('batch:ack', '{}');

    expect(nativeModule.sendMessage).toHaveBeenCalledWith('batch:ack', '{}');
  });

  it('rejects with the native error', async () => {
    const { link, nativeModule } = createTestLink();
    nativeModule.sendMessage.mockRejectedValue(new Error('No nearby peer'));

    await expect(link.send('batch:ack', '{}')).rejects.toThrow('No nearby peer');
  });
});

describe('inbox', () => {
  it('delivers nothing when it is empty', async () => {
    const { link, handleMessage } = createTestLink();

    await link.receiveMessages();

    expect(handleMessage).not.toHaveBeenCalled();
  });

  it('delivers each message once and in order, also to overlapping calls', async () => {
    const { link, nativeModule, handleMessage } = createTestLink();
    nativeModule.inbox = [STATE_MESSAGE, BATCH_MESSAGE];

    await Promise.all([link.receiveMessages(), link.receiveMessages()]);

    expect(handleMessage.mock.calls).toEqual([
      ['state:update', 'first'],
      ['batch:events', 'second'],
    ]);
  });

  it('removes a message only after its handler has run', async () => {
    const { link, nativeModule, handleMessage } = createTestLink();
    handleMessage.mockImplementation(() => nativeModule.inbox.length);
    nativeModule.inbox = [STATE_MESSAGE];

    await link.receiveMessages();

    expect(handleMessage).toHaveReturnedWith(1);
    expect(nativeModule.inbox).toEqual([]);
  });

  it('finishes only after the reply to a message has been sent', async () => {
    const { link, nativeModule, handleMessage } = createTestLink();
    const handleSendEnd = jest.fn();
    nativeModule.sendMessage.mockImplementation(() => setImmediate().then(handleSendEnd));
    handleMessage.mockImplementation(() => link.send('batch:ack', '{}'));
    nativeModule.inbox = [BATCH_MESSAGE];

    await link.receiveMessages();

    expect(handleSendEnd).toHaveBeenCalledTimes(1);
  });

  it('finishes after a failed send', async () => {
    const { link, nativeModule } = createTestLink();
    nativeModule.sendMessage.mockRejectedValue(new Error('No nearby peer'));
    await Promise.allSettled([link.send('batch:ack', '{}')]);

    await expect(link.receiveMessages()).resolves.toBeUndefined();
  });

  it('continues after a handler throws', async () => {
    const { link, nativeModule, handleMessage, logger } = createTestLink();
    handleMessage.mockImplementationOnce(() => {
      throw new Error('Handler failed');
    });
    nativeModule.inbox = [STATE_MESSAGE, BATCH_MESSAGE];

    await link.receiveMessages();

    expect(handleMessage).toHaveBeenLastCalledWith('batch:events', 'second');
    expect(logger.messages).toEqual(['Failed to handle a message with topic (state:update)']);
  });

  it('is drained when the peers cannot be listed', async () => {
    const { link, nativeModule, handleMessage } = createTestLink();
    nativeModule.listPeers.mockRejectedValue(new Error('Timed out'));
    nativeModule.inbox = [STATE_MESSAGE];

    await link.receiveMessages();

    expect(handleMessage).toHaveBeenCalledWith('state:update', 'first');
  });

  it.each(['peekMessage', 'removeMessage'] as const)(
    'delivers a message at the next call after %s fails',
    async (functionName) => {
      const { link, nativeModule, handleMessage } = createTestLink();
      nativeModule[functionName].mockRejectedValueOnce(new Error('EIO'));
      nativeModule.inbox = [STATE_MESSAGE];
      await link.receiveMessages();
      handleMessage.mockClear();

      await link.receiveMessages();

      expect(handleMessage.mock.calls).toEqual([['state:update', 'first']]);
    },
  );
});
