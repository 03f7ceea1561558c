import type { PhoneServices } from '~/state/phoneServices';

/** Opens the store listing on the watch, or on the phone when the watch cannot be reached. */
export async function requestWatchInstall({
  remoteLauncher,
  storeBrowser,
}: Pick<PhoneServices, 'remoteLauncher' | 'storeBrowser'>) {
  if (await remoteLauncher.openStoreListing()) return 'openedOnWatch';
  return (await storeBrowser.openStoreListing()) ? 'openedOnPhone' : 'failed';
}
