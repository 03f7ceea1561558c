import type { Storage } from '../storage/keyValueStore';
import type { DeviceLink } from '../sync/pushChannel';
import type { Clock } from './clock';
import type { IdGenerator } from './idGenerator';
import type { LocaleSource } from './localeSource';
import type { Logger } from './logger';
import type { Scheduler } from './scheduler';

/** The services that both runtimes need. */
export interface PlatformServices {
  clock: Clock;
  scheduler: Scheduler;
  idGenerator: IdGenerator;
  logger: Logger;
  localeSource: LocaleSource;
  storage: Storage;
  link: DeviceLink;
}
