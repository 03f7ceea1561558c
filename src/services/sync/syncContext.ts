import type { PlatformServices } from '../platform/platformServices';
import type { ValueStore } from '../storage/valueStore';

/** What the parts of one device's endpoint share. */
export interface SyncContext<Outgoing> extends Pick<
  PlatformServices,
  'clock' | 'idGenerator' | 'logger' | 'link'
> {
  valueStore: ValueStore;
  sendMessage: (message: Outgoing) => void;
}
