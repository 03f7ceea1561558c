import { isDateInScope } from '~/domain/logScope';
import type { LogScope } from '~/domain/records';
import type { Settings } from '~/domain/settings';
import type { PermissionName } from '~/domain/status';
import { createLocalizer } from '~/i18n/localizer';
import { createValueStore } from '~/services/storage/valueStore';
import { createWatchEndpoint } from '~/services/sync/createWatchEndpoint';
import type { WatchCommand } from '~/services/sync/watchCommand';
import { REMOTE_STOP_EFFECT } from '../services/alertEffects';
import type { ScreenState } from '../services/display';
import { createWatchStore } from './createWatchStore';
import { createMonitorLoop } from './monitorLoop';
import { openDay } from './openDay';
import { reconcileMonitoring } from './reconcileMonitoring';
import { startSurfaceUpdates } from './surfaceUpdates';
import type { WatchRuntime, WatchServices } from './watchRuntime';

/** Creates the watch app without its screens, and resumes monitoring if it was running. */
export function createWatchRuntime(services: WatchServices): WatchRuntime {
  const { clock, sensors, display, foregroundService, logger } = services;
  const localizer = createLocalizer(services.localeSource);
  const valueStore = createValueStore(services.storage, logger);
  const endpoint = createWatchEndpoint(services, valueStore);
  const store = createWatchStore(services, endpoint, valueStore);
  const loop = createMonitorLoop({ services, localizer, valueStore, endpoint, store });
  const { dispatchAction } = loop;
  let isLivePageSelected = true;
  let deferredPermission: PermissionName | null = null;

  function refreshMonitor(): void {
    dispatchAction(reconcileMonitoring(endpoint.isRunning(), services, store));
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
    dispatchAction({
      type: 'liveView',
      isVisible: isLivePageSelected && display.getScreenState() === 'on',
    });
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

  function handleRemoteChange(): void {
    const isStoppedByPhone = store.getState().monitor.phase !== 'off' && !endpoint.isRunning();
    refreshMonitor();
    if (isStoppedByPhone) services.alertOutput.playEffect(REMOTE_STOP_EFFECT);
  }

  function handleCommand(command: WatchCommand): void {
    switch (command.type) {
      case 'snooze':
        dispatchAction({ type: 'snooze' });
        break;
      case 'testAlert':
        loop.playAlert(command.kind, endpoint.getSettings());
        break;
      case 'requestPermission':
        void requestPermission(command.name);
    }
  }

  function handleLogDelete(scope: LogScope): void {
    const { date } = store.getState().summary;
    if (!isDateInScope(date, scope)) return;
    const day = openDay(endpoint.log, date, endpoint.getSettings());
    store.setState(day);
    dispatchAction({ type: 'logDelete', summary: day.summary });
  }

  const subscriptions = [
    sensors.onHeartRate((sample) => dispatchAction({ type: 'reading', ...sample })),
    sensors.onSteps((stepCount) => dispatchAction({ type: 'steps', stepCount })),
    sensors.onWornChange((isWorn) => dispatchAction({ type: 'wrist', isWorn })),
    services.scheduler.onDeadline(handleDeadline),
    services.notifications.onAction((action) =>
      action === 'stop' ? setRunning(false) : dispatchAction({ type: 'snooze' }),
    ),
    services.link.onConnectionChange((connectionStatus) => store.setState({ connectionStatus })),
    display.onScreenStateChange(handleScreenState),
    foregroundService.onStatusChange(refreshMonitor),
    foregroundService.onClockChange(refreshMonitor),
    endpoint.onRemoteChange(handleRemoteChange),
    endpoint.onCommand(handleCommand),
    endpoint.onLogDelete(handleLogDelete),
    valueStore.onProblemChange(() => store.setState({ storageProblem: valueStore.getProblem() })),
    store.subscribe(({ summary }, previous) => {
      if (summary.date !== previous.summary.date) endpoint.applyRetention();
    }),
  ];

  const { isMonitoring, snoozeUntil } = loop.getCheckpoint();
  if (isMonitoring) dispatchAction({ type: 'restore', snoozeUntil });
  dispatchAction({ type: 'wrist', isWorn: sensors.isWorn() });
  refreshMonitor();
  updateLiveView();
  subscriptions.push(startSurfaceUpdates(store, services, localizer));
  endpoint.applyRetention();

  return {
    services,
    localizer,
    store,
    startMonitoring: () => setRunning(true),
    stopMonitoring: () => setRunning(false),
    snoozeAlert: () => dispatchAction({ type: 'snooze' }),
    acceptDisclaimer: () => updateSettings({ disclaimerAcceptedAt: clock.getNow().ts }),
    updateSettings,
    requestPermission,
    setLivePageSelected(isSelected) {
      isLivePageSelected = isSelected;
      updateLiveView();
    },
    dispose() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      endpoint.dispose();
    },
  };
}
