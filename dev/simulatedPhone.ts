import type { AlertKind, OutputChannels } from '~/domain/monitor/output';
import { createEmitter } from '~/services/platform/emitter';
import type { DeviceLink } from '~/services/sync/pushChannel';
import { createPhoneRuntime } from '~/state/createPhoneRuntime';
import packageJson from '../package.json';
import { createFakeTipBilling, createFakeTokenHasher } from '../test/tip-fake';
import type { TimeZone } from './clock-fake';
import { createFakeExportFiles } from './export-fake';
import { createFakeHealthStore } from './health-fake';
import { createFakeLinkSource } from './link-source-fake';
import { createFakePlatform } from './platform-fake';
import { createFakePdfPrinter } from './printer-fake';
import { createFakeRemoteLauncher } from './remote-launcher-fake';
import type { Timeline } from './timeline';
import { createFakeHomeWidget } from './widget-fake';

function createFakeAlertPreview() {
  const previews = createEmitter<{ kind: AlertKind; channels: OutputChannels }>();
  return {
    playAlert: (kind: AlertKind, channels: OutputChannels) => {
      previews.emit({ kind, channels });
      return Promise.resolve();
    },
    onPlay: previews.subscribe,
  };
}

/** Runs the real phone runtime on fake services. */
export function createSimulatedPhone(timeline: Timeline, link: DeviceLink, timeZone?: TimeZone) {
  const services = {
    ...createFakePlatform(timeline, timeZone),
    link,
    appVersion: packageJson.version,
    remoteLauncher: createFakeRemoteLauncher(link),
    storeBrowser: { openStoreListing: () => Promise.resolve(true) },
    alertPreview: createFakeAlertPreview(),
    exportFiles: createFakeExportFiles(),
    pdfPrinter: createFakePdfPrinter(),
    healthStore: createFakeHealthStore(),
    tipBilling: createFakeTipBilling(),
    tokenHasher: createFakeTokenHasher(),
    homeWidget: createFakeHomeWidget(),
  };

  const phone = {
    services,
    linkSource: createFakeLinkSource(),
    runtime: createPhoneRuntime(services),
    /** Replaces `runtime` with a new one on the same storage. */
    restartApp: () => {
      phone.runtime.dispose();
      phone.runtime = createPhoneRuntime(services);
    },
  };
  return phone;
}

export type SimulatedPhone = ReturnType<typeof createSimulatedPhone>;
