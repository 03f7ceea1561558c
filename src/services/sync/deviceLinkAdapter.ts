import { MS_PER_SEC } from '~/domain/time';
import type { DeviceLinkModule, InboxMessage, Peer } from '../../../modules/device-link';
import type { Clock } from '../platform/clock';
import { createEmitter } from '../platform/emitter';
import type { Logger } from '../platform/logger';
import type { ConnectionStatus, DeviceLink } from './pushChannel';

const STATUS_MAX_AGE_MS = 15 * MS_PER_SEC;

interface NativeDeviceLink extends DeviceLink {
  /**
   * Queries the status if it is `STATUS_MAX_AGE_MS` old. Call it regularly: no event is certain to
   * follow a failed query, or a peer's move between Google's relay and Bluetooth.
   */
  pollStatus: () => Promise<void>;
  /** Refreshes the status, passes the inbox to the handlers, and waits until replies are sent. */
  receiveMessages: () => Promise<void>;
}

function getStatusFromPeers(peers: Peer[]): ConnectionStatus {
  const nearbyPeers = peers.filter((peer) => peer.isNearby);
  if (nearbyPeers.some((peer) => peer.hasApp)) return 'connected';
  if (nearbyPeers.length > 0) return 'appMissing';
  return peers.length > 0 ? 'outOfRange' : 'noWatch';
}

export function createDeviceLink(
  deviceLink: Pick<DeviceLinkModule, 'listPeers' | 'sendMessage' | 'peekMessage' | 'removeMessage'>,
  clock: Clock,
  logger: Logger,
): NativeDeviceLink {
  const messages = createEmitter<InboxMessage>();
  const statusChanges = createEmitter<ConnectionStatus>();
  let status: ConnectionStatus = 'checking';
  let statusExpiryMs = 0;
  let pendingUpdate = Promise.resolve();
  /** The native module sends in call order, so every earlier send settles before this one. */
  let latestSend = Promise.resolve();

  /** Runs one update at a time, so that no message is handled twice and no old status wins. */
  function enqueueUpdate(runUpdate: () => Promise<void>): Promise<void> {
    pendingUpdate = pendingUpdate.then(runUpdate).catch((error: unknown) => {
      logger.logError('Failed to update the device link', error);
    });
    return pendingUpdate;
  }

  async function queryStatus(): Promise<ConnectionStatus> {
    try {
      return getStatusFromPeers(await deviceLink.listPeers());
    } catch (error) {
      logger.logWarning('listPeers failed', error);
      return status === 'checking' ? 'outOfRange' : status;
    }
  }

  function refreshStatus(): Promise<void> {
    statusExpiryMs = clock.getNow().monotonicMs + STATUS_MAX_AGE_MS;
    return enqueueUpdate(async () => {
      const nextStatus = await queryStatus();
      if (nextStatus === status) return;
      status = nextStatus;
      statusChanges.emit(status);
    });
  }

  /** A message whose handler throws counts as handled, or it would block the inbox forever. */
  function handleMessage(message: InboxMessage): void {
    try {
      messages.emit(message);
    } catch (error) {
      logger.logError(`Failed to handle a message with topic (${message.topic})`, error);
    }
  }

  async function drainInbox(): Promise<void> {
    let message = await deviceLink.peekMessage();
    while (message) {
      handleMessage(message);
      await deviceLink.removeMessage(message.id);
      message = await deviceLink.peekMessage();
    }
  }

  return {
    async send(topic, payload) {
      try {
        latestSend = deviceLink.sendMessage(topic, payload);
        await latestSend;
      } catch (error) {
        await refreshStatus();
        throw error;
      }
    },
    async receiveMessages() {
      await refreshStatus();
      await enqueueUpdate(drainInbox);
      // Android may freeze a process without a screen once its headless task has finished.
      await Promise.allSettled([latestSend]);
    },
    async pollStatus() {
      if (clock.getNow().monotonicMs >= statusExpiryMs) await refreshStatus();
    },
    onMessage: (handler) => messages.subscribe(({ topic, payload }) => handler(topic, payload)),
    getConnectionStatus: () => status,
    onConnectionChange: statusChanges.subscribe,
  };
}
