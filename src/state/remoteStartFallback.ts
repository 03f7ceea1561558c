import type { PhoneCore, PhoneState } from './phoneCore';
import type { PhoneServices } from './phoneServices';

function isStartPending({ running, isRunningPending }: PhoneState): boolean {
  return running && isRunningPending;
}

/**
 * Android may refuse to start monitoring while the watch app is in the background. When that
 * happens to a start made on this phone, this opens the watch app, where the start is allowed.
 */
export function startRemoteStartFallback(
  { store }: Pick<PhoneCore, 'store'>,
  { remoteLauncher }: Pick<PhoneServices, 'remoteLauncher'>,
): void {
  let isAwaitingStart = isStartPending(store.getState());

  store.subscribe((state) => {
    if (isStartPending(state)) {
      isAwaitingStart = true;
      return;
    }
    if (!isAwaitingStart) return;

    const { running, watchStatus } = state;
    if (running && watchStatus?.isStartBlocked) {
      isAwaitingStart = false;
      void remoteLauncher.openApp('live');
    } else if (!running || watchStatus?.monitor.phase !== 'off') {
      isAwaitingStart = false;
    }
  });
}
