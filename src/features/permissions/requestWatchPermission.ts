import type { PermissionName } from '~/domain/status';
import type { PhoneRuntime } from '~/state/createPhoneRuntime';

/** Opens the watch app first, because Android shows a permission dialog only over an activity. */
export async function requestWatchPermission(runtime: PhoneRuntime, name: PermissionName) {
  const isSent =
    (await runtime.services.remoteLauncher.openApp('live')) &&
    (await runtime.sendCommand({ type: 'requestPermission', name }));
  return isSent ? 'sent' : 'failed';
}
