import { createMmkvStorage } from '../storage/mmkvAdapter';
import { createDeviceLink } from '../sync/deviceLinkAdapter';
import { createRemoteLauncher } from '../sync/remoteLauncherAdapter';
import { createClock } from './clockAdapter';
import { createLocaleSource } from './localeSourceAdapter';
import { createLogger } from './loggerAdapter';

interface SharedLibraries {
  deviceClock: Parameters<typeof createClock>[0];
  deviceLink: Parameters<typeof createDeviceLink>[0] & Parameters<typeof createRemoteLauncher>[0];
  crypto: { randomUUID: () => string };
  localization: Parameters<typeof createLocaleSource>[0];
  mmkv: Parameters<typeof createMmkvStorage>[0];
  console: Parameters<typeof createLogger>[0];
}

/** Creates the services that are the same on the phone and the watch. */
export function createSharedServices(libraries: SharedLibraries) {
  const logger = createLogger(libraries.console);
  const clock = createClock(libraries.deviceClock);
  return {
    logger,
    clock,
    idGenerator: { createUuid: libraries.crypto.randomUUID },
    localeSource: createLocaleSource(libraries.localization),
    storage: createMmkvStorage(libraries.mmkv),
    link: createDeviceLink(libraries.deviceLink, clock, logger),
    remoteLauncher: createRemoteLauncher(libraries.deviceLink, logger),
  };
}
