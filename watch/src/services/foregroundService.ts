import type { Subscribe } from '~/services/platform/emitter';

/** `blocked`: Android refused a start from the background, and a notification asks for a tap. */
export type ServiceStatus = 'stopped' | 'starting' | 'running' | 'blocked';

/** Keeps the process and the sensors alive while the screen is off. */
export interface ForegroundService {
  getStatus: () => ServiceStatus;
  /** Leaves `stopped` or retries from `blocked`; the outcome arrives through `onStatusChange`. */
  startService: () => void;
  /** Also cancels the restart after a reboot, and the notification that asks for a tap. */
  stopService: () => void;
  onStatusChange: Subscribe;
  /** Reports that the wall clock was set or that the time zone changed. */
  onClockChange: Subscribe;
}
