import type { LogScope } from '~/domain/records';
import { createLocalizer } from '~/i18n/localizer';
import { createAnnotations } from './createAnnotations';
import { createHealthSync } from './createHealthSync';
import { createLogExport } from './createLogExport';
import { createPhoneCore } from './createPhoneCore';
import { createTipPurchases } from './createTipPurchases';
import type { PhoneServices } from './phoneServices';
import { startRemoteStartFallback } from './remoteStartFallback';
import { startWidgetUpdates } from './widgetUpdates';

/** Creates the phone app without its screens, so that background tasks can run it too. */
export function createPhoneRuntime(services: PhoneServices) {
  const localizer = createLocalizer(services.localeSource);
  const core = createPhoneCore(services);
  const annotations = createAnnotations(core.valueStore);
  const healthSync = createHealthSync(core, services);
  const logExport = createLogExport(core, annotations.reader, services);
  const tipPurchases = createTipPurchases(core, services);
  startWidgetUpdates(core, services, localizer);
  startRemoteStartFallback(core, services);

  /** Runs when the app is opened, after watch messages, and from the background task. */
  async function flushPendingWork(): Promise<void> {
    core.refreshSync();
    annotations.retryUnsavedNotes();
    await healthSync.flushReadings();
  }

  /** Annotations go first, so that a log never looks deleted while its notes remain. */
  function deleteLog(scope: LogScope): boolean {
    return annotations.deleteScope(scope) && core.deleteLog(scope);
  }

  return {
    ...core,
    deleteLog,
    services,
    localizer,
    annotations,
    healthSync,
    logExport,
    tipPurchases,
    flushPendingWork,
  };
}

export type PhoneRuntime = ReturnType<typeof createPhoneRuntime>;
