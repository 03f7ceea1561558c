import type { DeviceLinkModule, InboxMessage, Peer } from '../../../modules/device-link';
import { createEmitter } from '../platform/emitter';
import type { Logger } from '../platform/logger';
import type { ConnectionStatus, DeviceLink } from './pushChannel';

interface NativeDeviceLink extends DeviceLink {
  /** Refreshes the connection status, then passes every message in the inbox to the handlers. */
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
  logger: Logger,
): NativeDeviceLink {
  const messages = createEmitter<InboxMessage>();
  const statusChanges = createEmitter<ConnectionStatus>();
  let status: ConnectionStatus = 'checking';
  let pendingUpdate = Promise.resolve();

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

  async function refreshStatus(): Promise<void> {
    const nextStatus = await queryStatus();
    if (nextStatus === status) return;
    status = nextStatus;
    statusChanges.emit(status);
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
        await deviceLink.sendMessage(topic, payload);
      } catch (error) {
        await enqueueUpdate(refreshStatus);
        throw error;
      }
    },
    async receiveMessages() {
      await enqueueUpdate(refreshStatus);
      await enqueueUpdate(drainInbox);
    },
    onMessage: (handler) => messages.subscribe(({ topic, payload }) => handler(topic, payload)),
    getConnectionStatus: () => status,
    onConnectionChange: statusChanges.subscribe,
  };
}
