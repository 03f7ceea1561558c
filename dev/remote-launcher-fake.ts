import { createEmitter } from '~/services/platform/emitter';
import type { DeviceLink } from '~/services/sync/pushChannel';

type RemoteScreen = 'storeListing' | 'live' | 'settings';

/** A `RemoteLauncher` that succeeds when `link` reaches the other device. */
export function createFakeRemoteLauncher(link: DeviceLink) {
  const launches = createEmitter<RemoteScreen>();
  const openedScreens: RemoteScreen[] = [];

  function openScreen(screen: RemoteScreen): Promise<boolean> {
    const status = link.getConnectionStatus();
    const canOpen =
      status === 'connected' || (status === 'appMissing' && screen === 'storeListing');
    if (canOpen) {
      openedScreens.push(screen);
      launches.emit(screen);
    }
    return Promise.resolve(canOpen);
  }

  return {
    openStoreListing: () => openScreen('storeListing'),
    openApp: openScreen,
    openedScreens,
    onLaunch: launches.subscribe,
  };
}
