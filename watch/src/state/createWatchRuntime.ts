import { createLocalizer } from '~/i18n/localizer';
import { createValueStore } from '~/services/storage/valueStore';
import { createWatchEndpoint } from '~/services/sync/createWatchEndpoint';
import { createWatchStore } from './createWatchStore';
import { createMonitorControls } from './monitorControls';
import { createMonitorLoop } from './monitorLoop';
import { subscribeToPhoneRequests } from './phoneRequests';
import { startSurfaceUpdates } from './surfaceUpdates';
import type { WatchRuntime, WatchServices } from './watchRuntime';

/** Creates the watch app without its screens, and resumes monitoring if it was running. */
export function createWatchRuntime(services: WatchServices): WatchRuntime {
  const { clock, scheduler, sensors, display, foregroundService, notifications, link } = services;
  const localizer = createLocalizer(services.localeSource);
  const valueStore = createValueStore(services.storage, services.logger);
  const endpoint = createWatchEndpoint(services, valueStore);
  const store = createWatchStore(services, endpoint, valueStore);
  const dependencies = { services, localizer, valueStore, endpoint, store };
  const loop = createMonitorLoop(dependencies);
  const controls = createMonitorControls(dependencies, loop);

  const stopMonitoring = () => controls.setRunning(false);
  const snoozeAlert = () => loop.dispatchAction({ type: 'snooze' });

  const subscriptions = [
    sensors.onHeartRate((sample) => loop.dispatchAction({ type: 'reading', ...sample })),
    sensors.onSteps((stepCount) => loop.dispatchAction({ type: 'steps', stepCount })),
    sensors.onWornChange((isWorn) => loop.dispatchAction({ type: 'wrist', isWorn })),
    scheduler.onDeadline(controls.handleDeadline),
    display.onScreenStateChange(controls.handleScreenState),
    foregroundService.onStatusChange(controls.refreshMonitor),
    foregroundService.onClockChange(controls.refreshMonitor),
    notifications.onAction((action) => (action === 'stop' ? stopMonitoring() : snoozeAlert())),
    ...subscribeToPhoneRequests(dependencies, loop, controls),
    link.onConnectionChange((connectionStatus) => store.setState({ connectionStatus })),
    valueStore.onProblemChange(() => store.setState({ storageProblem: valueStore.getProblem() })),
    store.subscribe(({ summary }, previous) => {
      if (summary.date !== previous.summary.date) endpoint.applyRetention();
    }),
  ];

  loop.restoreCheckpoint();
  loop.dispatchAction({ type: 'wrist', isWorn: sensors.isWorn() });
  controls.refreshMonitor();
  controls.updateLiveView();
  subscriptions.push(startSurfaceUpdates(store, services, localizer));
  endpoint.applyRetention();

  return {
    services,
    localizer,
    store,
    startMonitoring: () => controls.setRunning(true),
    stopMonitoring,
    snoozeAlert,
    acceptDisclaimer: () => controls.updateSettings({ disclaimerAcceptedAt: clock.getNow().ts }),
    updateSettings: controls.updateSettings,
    requestPermission: controls.requestPermission,
    setLivePageSelected: controls.setLivePageSelected,
    dispose() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      endpoint.dispose();
    },
  };
}
