import { createRemoteLauncher } from '~/services/sync/remoteLauncherAdapter';
import { createFakeLogger } from '../../../dev/platform-fake';
import type { Peer } from '../../../modules/device-link';
import {
  createFakeDeviceLinkModule,
  DISTANT_PEER,
  NEARBY_PEER,
  PEER_WITHOUT_APP,
} from '../../support/createFakeDeviceLinkModule';

function createTestLauncher(peers: Peer[]) {
  const nativeModule = createFakeDeviceLinkModule(peers);
  return { nativeModule, launcher: createRemoteLauncher(nativeModule, createFakeLogger()) };
}

it('opens the store listing on the nearby peer that lacks the app', async () => {
  const { launcher, nativeModule } = createTestLauncher([NEARBY_PEER, PEER_WITHOUT_APP]);

  await expect(launcher.openStoreListing()).resolves.toBe(true);

  expect(nativeModule.openUriOnPeer).toHaveBeenCalledWith(
    'market://details?id=app.lento.pacing',
    'without-app',
  );
});

it.each([
  ['live', 'lento://live'],
  ['settings', 'lento://settings'],
] as const)('opens %s on the nearby peer that has the app', async (path, expectedUri) => {
  const { launcher, nativeModule } = createTestLauncher([PEER_WITHOUT_APP, NEARBY_PEER]);

  await expect(launcher.openApp(path)).resolves.toBe(true);

  expect(nativeModule.openUriOnPeer).toHaveBeenCalledWith(expectedUri, 'nearby');
});

it.each([
  ['there is no peer', []],
  ['the peer is not nearby', [DISTANT_PEER]],
  ['the peer lacks the app', [PEER_WITHOUT_APP]],
])('does not open the app when %s', async (_description, peers) => {
  const { launcher } = createTestLauncher(peers);

  await expect(launcher.openApp('live')).resolves.toBe(false);
});

it.each(['listPeers', 'openUriOnPeer'] as const)(
  'resolves to false when %s fails',
  async (functionName) => {
    const { launcher, nativeModule } = createTestLauncher([NEARBY_PEER]);
    nativeModule[functionName].mockRejectedValue(new Error('Timed out'));

    await expect(launcher.openApp('live')).resolves.toBe(false);
  },
);
