import type { Settings } from '~/domain/settings';
import type { PermissionName } from '~/domain/status';
import type { ScreenState } from '../services/display';
import type { MonitorLoop } from './monitorLoop';
import { reconcileMonitoring } from './reconcileMonitoring';
import type { WatchDependencies } from './watchRuntime';

/** Turns the user's requests, screen changes and deadlines into actions for `loop`. */
export function createMonitorControls(
  { services, endpoint, store }: WatchDependencies,
  loop: MonitorLoop,
) {
  const { display, foregroundService, logger } = services;
  let isLivePageSelected = true;
  let deferredPermission: PermissionName | null = null;

  /** Brings the monitor up to date with the time, the settings, `running` and the permissions. */
  function refreshMonitor(): void {
    loop.dispatchAction(reconcileMonitoring(endpoint.isRunning(), services, store));
  }

  /** Android accepts a start that follows a tap or comes from a visible app. */
  function retryBlockedStart(): void {
    if (store.getState().isStartBlocked) foregroundService.startService();
  }

  function setRunning(running: boolean): void {
    endpoint.setRunning(running);
    if (running) retryBlockedStart();
    refreshMonitor();
  }

  function updateSettings(changes: Partial<Settings>): void {
    endpoint.updateSettings(changes);
    refreshMonitor();
  }

  function updateLiveView(): void {
    loop.dispatchAction({
      type: 'liveView',
      isVisible: isLivePageSelected && display.getScreenState() === 'on',
    });
  }

  function setLivePageSelected(isSelected: boolean): void {
    isLivePageSelected = isSelected;
    updateLiveView();
  }

  async function requestPermission(name: PermissionName): Promise<void> {
    // The phone opens the app and then asks, so a request can arrive before the screen is on.
    deferredPermission = display.getScreenState() === 'on' ? null : name;
    if (deferredPermission !== null) return;
    try {
      await services.permissions.requestPermission(name);
    } catch (error) {
      logger.logError(`Request for permission ${name} failed`, error);
    }
    refreshMonitor();
  }

  function handleScreenState(screenState: ScreenState): void {
    if (screenState === 'on') {
      retryBlockedStart();
      if (deferredPermission !== null) void requestPermission(deferredPermission);
    }
    refreshMonitor();
    updateLiveView();
    store.setState({ screenState });
  }

  function handleDeadline(): void {
    loop.clearDeadline();
    endpoint.handleDeadline();
    refreshMonitor();
  }

  return {
    refreshMonitor,
    setRunning,
    updateSettings,
    updateLiveView,
    setLivePageSelected,
    requestPermission,
    handleScreenState,
    handleDeadline,
  };
}

export type MonitorControls = ReturnType<typeof createMonitorControls>;
