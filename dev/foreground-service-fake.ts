import { createEmitter } from '~/services/platform/emitter';
import type { Display } from '~watch/services/display';
import type { ServiceStatus } from '~watch/services/foregroundService';

export function createFakeForegroundService(display: Display) {
  const statusChanges = createEmitter();
  const clockChanges = createEmitter();
  let status: ServiceStatus = 'stopped';
  let isBackgroundStartAllowed = true;

  return {
    getStatus: () => status,
    startService: () => {
      status =
        isBackgroundStartAllowed || display.getScreenState() === 'on' ? 'running' : 'blocked';
    },
    stopService: () => {
      status = 'stopped';
    },
    onStatusChange: statusChanges.subscribe,
    onClockChange: clockChanges.subscribe,
    /** Changes the status from Android's side. */
    setStatus: (nextStatus: ServiceStatus) => {
      status = nextStatus;
      statusChanges.emit();
    },
    setBackgroundStartAllowed: (isAllowed: boolean) => {
      isBackgroundStartAllowed = isAllowed;
    },
    reportClockChange: clockChanges.emit,
  };
}
