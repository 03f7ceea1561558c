import type { InboxMessage, Peer } from '../../modules/device-link';

export const NEARBY_PEER: Peer = { nodeId: 'nearby', isNearby: true, hasApp: true };
export const DISTANT_PEER: Peer = { nodeId: 'distant', isNearby: false, hasApp: true };
export const PEER_WITHOUT_APP: Peer = { nodeId: 'without-app', isNearby: true, hasApp: false };

/** The native side of the device link, with an inbox in memory. */
export function createFakeDeviceLinkModule(peers: Peer[] = [NEARBY_PEER]) {
  const deviceLink = {
    inbox: [] as InboxMessage[],
    listPeers: jest.fn().mockResolvedValue(peers),
    sendMessage: jest.fn().mockResolvedValue(undefined),
    openUriOnPeer: jest.fn().mockResolvedValue(undefined),
    peekMessage: jest.fn(async (): Promise<InboxMessage | null> => deviceLink.inbox[0] ?? null),
    removeMessage: jest.fn(async (id: string): Promise<void> => {
      deviceLink.inbox = deviceLink.inbox.filter((message) => message.id !== id);
    }),
  };
  return deviceLink;
}
