import { getOutputChannels, type AlertKind } from '~/domain/monitor/output';
import type { PhoneRuntime } from '~/state/createPhoneRuntime';

async function playOnPhone({ store, services }: PhoneRuntime, kind: AlertKind): Promise<boolean> {
  const channels = getOutputChannels(kind, store.getState().settings, false);
  try {
    await services.alertPreview.playAlert(kind, channels);
    return true;
  } catch (error) {
    services.logger.logError(`playAlert failed for kind "${kind}"`, error);
    return false;
  }
}

/** Plays a sample of an alert on the phone, and on the watch when it is connected. */
export async function previewAlert(runtime: PhoneRuntime, kind: AlertKind) {
  const isConnected = runtime.store.getState().connectionStatus === 'connected';
  const [hasPhonePlayed, hasWatchPlayed] = await Promise.all([
    playOnPhone(runtime, kind),
    runtime.sendCommand({ type: 'testAlert', kind }),
  ]);

  if (!hasPhonePlayed) return hasWatchPlayed ? 'phoneFailed' : 'bothFailed';
  if (hasWatchPlayed) return 'bothPlayed';
  return isConnected ? 'watchFailed' : 'watchDisconnected';
}
