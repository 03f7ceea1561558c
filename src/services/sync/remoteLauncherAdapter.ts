import type { DeviceLinkModule } from '../../../modules/device-link';
import type { Logger } from '../platform/logger';
import type { RemoteLauncher } from './remoteLauncher';

const STORE_LISTING_URI = 'market://details?id=app.lento.pacing';

export function createRemoteLauncher(
  deviceLink: Pick<DeviceLinkModule, 'listPeers' | 'openUriOnPeer'>,
  logger: Logger,
): RemoteLauncher {
  async function openUri(uri: string, target: { hasApp: boolean }): Promise<boolean> {
    try {
      const peers = await deviceLink.listPeers();
      const peer = peers.find(({ isNearby, hasApp }) => isNearby && hasApp === target.hasApp);
      if (peer === undefined) return false;
      await deviceLink.openUriOnPeer(uri, peer.nodeId);
      return true;
    } catch (error) {
      logger.logWarning(`Failed to open uri (${uri}) on the other device`, error);
      return false;
    }
  }

  return {
    openStoreListing: () => openUri(STORE_LISTING_URI, { hasApp: false }),
    openApp: (path) => openUri(`lento://${path}`, { hasApp: true }),
  };
}
