import { registerRootComponent } from 'expo';
import * as crypto from 'expo-crypto';
import * as localization from 'expo-localization';
import { createElement } from 'react';
import { AppRegistry, AppState } from 'react-native';
import * as mmkv from 'react-native-mmkv';
import { createSharedServices } from '~/services/platform/sharedServicesAdapter';
import { startLinkTask } from '~/services/sync/linkTaskAdapter';
import { createDisplay } from '~watch/services/displayAdapter';
import { createForegroundService } from '~watch/services/foregroundServiceAdapter';
import { createInputQueue } from '~watch/services/inputQueueAdapter';
import { createNotifications } from '~watch/services/notificationsAdapter';
import { createPermissions } from '~watch/services/permissionsAdapter';
import { createScheduler } from '~watch/services/schedulerAdapter';
import { createSensors } from '~watch/services/sensorsAdapter';
import { createSurfaces } from '~watch/services/surfacesAdapter';
import { createWatchRuntime } from '~watch/state/createWatchRuntime';
import { WatchApp } from '~watch/WatchApp';
import { loadDeviceClockModule } from '../modules/device-clock';
import { loadDeviceLinkModule } from '../modules/device-link';
import { loadMonitorServiceModule } from './modules/monitor-service';
import { loadWatchDisplayModule } from './modules/watch-display';
import { loadWatchPermissionsModule } from './modules/watch-permissions';
import { loadWatchSurfacesModule } from './modules/watch-surfaces';

const deviceClock = loadDeviceClockModule();
const deviceLink = loadDeviceLinkModule();
const monitorService = loadMonitorServiceModule();
const shared = createSharedServices({
  deviceClock,
  deviceLink,
  crypto,
  localization,
  mmkv,
  console,
});
const { clock, link, logger } = shared;
const display = createDisplay(loadWatchDisplayModule());
const { onInput, startDelivery } = createInputQueue(monitorService, logger);

// The runtime is created outside React, because the service starts this bundle without a screen.
const runtime = createWatchRuntime({
  ...shared,
  display,
  scheduler: createScheduler(monitorService, onInput),
  foregroundService: createForegroundService(monitorService, onInput, display),
  sensors: createSensors(monitorService, onInput, clock),
  alertOutput: monitorService,
  notifications: createNotifications(monitorService, onInput),
  permissions: createPermissions(loadWatchPermissionsModule()),
  surfaces: createSurfaces(loadWatchSurfacesModule(), logger),
});

// JavaScript timers stop with the screen off, so the inputs drive the polling.
onInput(() => void link.pollStatus());
startDelivery();
startLinkTask(
  { deviceLink, appRegistry: AppRegistry, appState: AppState },
  logger,
  link.receiveMessages,
);

registerRootComponent(() => createElement(WatchApp, { runtime }));
