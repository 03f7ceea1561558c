import type { Subscribe, Unsubscribe } from '../platform/emitter';

export type Device = 'watch' | 'phone';

/** Carries messages to the other device. It may delay, drop, duplicate or reorder them. */
export interface PushChannel {
  /** Resolves when the link has accepted the message, which does not mean that it arrived. */
  send: (topic: string, payload: string) => Promise<void>;
  onMessage: (handler: (topic: string, payload: string) => void) => Unsubscribe;
}

/**
 * The other device, as seen from this one. `checking` lasts until the first answer after launch.
 * On the watch, `noWatch` means that no phone is paired.
 */
export type ConnectionStatus = 'checking' | 'connected' | 'outOfRange' | 'appMissing' | 'noWatch';

export interface DeviceLink extends PushChannel {
  getConnectionStatus: () => ConnectionStatus;
  onConnectionChange: Subscribe<ConnectionStatus>;
}
