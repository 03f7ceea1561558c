import { registerRootComponent } from 'expo';
import * as audio from 'expo-audio';
import * as backgroundTask from 'expo-background-task';
import Constants from 'expo-constants';
import * as crypto from 'expo-crypto';
import * as fileSystem from 'expo-file-system';
import * as haptics from 'expo-haptics';
import * as localization from 'expo-localization';
import * as print from 'expo-print';
import * as sharing from 'expo-sharing';
import * as taskManager from 'expo-task-manager';
import * as webBrowser from 'expo-web-browser';
import { createElement } from 'react';
import { AppRegistry, AppState, Linking } from 'react-native';
import * as mmkv from 'react-native-mmkv';
import { PhoneApp } from '~/PhoneApp';
import { createAlertPreview } from '~/services/alerts/alertPreviewAdapter';
import { registerBackgroundTask } from '~/services/background/backgroundTaskAdapter';
import { createExportFilesAdapter } from '~/services/export/exportFilesAdapter';
import { createPdfPrinter } from '~/services/export/pdfPrinterAdapter';
import { createHealthStore } from '~/services/health/healthStoreAdapter';
import { createLinkSource } from '~/services/links/linkSourceAdapter';
import { createStoreBrowser } from '~/services/links/storeBrowserAdapter';
import { createSharedServices } from '~/services/platform/sharedServicesAdapter';
import { createTimerScheduler } from '~/services/platform/timerSchedulerAdapter';
import { startLinkTask } from '~/services/sync/linkTaskAdapter';
import { createTipBilling } from '~/services/tips/tipBillingAdapter';
import { createTokenHasher } from '~/services/tips/tokenHasherAdapter';
import { createHomeWidget } from '~/services/widget/homeWidgetAdapter';
import { createPhoneRuntime } from '~/state/createPhoneRuntime';
import alarmTone from './assets/tones/alarm.wav';
import nudgeTone from './assets/tones/nudge.wav';
import { loadDeviceClockModule } from './modules/device-clock';
import { loadDeviceLinkModule } from './modules/device-link';
import { loadHealthStoreModule } from './modules/health-store';
import { loadHomeWidgetModule } from './modules/home-widget';
import { loadTipBillingModule } from './modules/tip-billing';

const LINK_POLL_INTERVAL_MS = 5000;

const deviceClock = loadDeviceClockModule();
const deviceLink = loadDeviceLinkModule();
const shared = createSharedServices({
  deviceClock,
  deviceLink,
  crypto,
  localization,
  mmkv,
  console,
});
const { clock, link, logger } = shared;

// The runtime is created outside React, because Android also starts this bundle without a screen.
const runtime = createPhoneRuntime({
  ...shared,
  scheduler: createTimerScheduler(clock),
  appVersion: Constants.expoConfig?.version ?? '',
  storeBrowser: createStoreBrowser(webBrowser, logger),
  alertPreview: createAlertPreview(haptics, audio, { nudge: nudgeTone, alarm: alarmTone }),
  exportFiles: createExportFilesAdapter(fileSystem, sharing),
  pdfPrinter: createPdfPrinter(print, fileSystem, localization),
  healthStore: createHealthStore(loadHealthStoreModule(), logger),
  tipBilling: createTipBilling(loadTipBillingModule(), logger),
  tokenHasher: createTokenHasher(crypto),
  homeWidget: createHomeWidget(loadHomeWidgetModule()),
});

async function syncAndFlush(): Promise<void> {
  await link.receiveMessages();
  await runtime.flushPendingWork();
}

function resumeIfActive(): void {
  if (AppState.currentState !== 'active') return;
  void runtime.tipPurchases.finishPurchases();
  void runtime.healthSync.checkPermission();
}

startLinkTask({ deviceLink, appRegistry: AppRegistry, appState: AppState }, logger, syncAndFlush);
void registerBackgroundTask({ taskManager, backgroundTask }, logger, syncAndFlush);
AppState.addEventListener('change', resumeIfActive);
resumeIfActive();
// Timers pause in the background, so this never wakes the phone.
setInterval(() => void link.pollStatus(), LINK_POLL_INTERVAL_MS);

const linkSource = createLinkSource(Linking);
registerRootComponent(() => createElement(PhoneApp, { runtime, linkSource }));
