import type { StoreApi } from 'zustand/vanilla';
import type { DayLog } from '~/domain/dayLog';
import type { LogScope, Reading } from '~/domain/records';
import type { Settings } from '~/domain/settings';
import type { WatchStatus } from '~/domain/status';
import type { Subscribe } from '~/services/platform/emitter';
import type { StorageProblem } from '~/services/storage/keyValueStore';
import type { LogReader } from '~/services/storage/logReader';
import type { ValueStore } from '~/services/storage/valueStore';
import type { ConnectionStatus } from '~/services/sync/pushChannel';
import type { WatchCommand } from '~/services/sync/watchCommand';

/** What the phone's screens show. A field keeps its identity until its value changes. */
export interface PhoneState {
  settings: Settings;
  /** The watch has not confirmed the latest settings. */
  hasPendingSettings: boolean;
  /** The latest request, from either device, to start or stop monitoring. */
  running: boolean;
  /** The watch has not confirmed `running`. */
  isRunningPending: boolean;
  /** The watch's last report; null before the first. */
  watchStatus: WatchStatus | null;
  latestReading: Reading | null;
  connectionStatus: ConnectionStatus;
  /** When the last valid message arrived, in epoch milliseconds on the phone's clock. */
  lastSyncAt: number | null;
  /** Rolls over at local midnight. */
  today: DayLog;
  /** Increases when a day other than today changes, and at each deletion. */
  historyRevision: number;
  /** The watch has not confirmed a deletion. */
  hasPendingDelete: boolean;
  isFirstRunComplete: boolean;
  storageProblem: StorageProblem | null;
}

/** The phone's copy of the settings, the monitor's state and the log, kept in sync with the watch. */
export interface PhoneCore {
  store: StoreApi<PhoneState>;
  log: LogReader;
  /** For the values of other features, so that their failures appear in `storageProblem`. */
  valueStore: ValueStore;
  updateSettings: (changes: Partial<Settings>) => void;
  setRunning: (running: boolean) => void;
  /** Resolves to whether the watch confirmed `command` in time. */
  sendCommand: (command: WatchCommand) => Promise<boolean>;
  /** Returns false when storage refused the deletion. */
  deleteLog: (scope: LogScope) => boolean;
  completeFirstRun: () => void;
  dismissStorageProblem: () => void;
  /** Checks the date, and sends again whatever the watch has not confirmed. */
  refreshSync: () => void;
  onLogDelete: Subscribe<LogScope>;
  dispose: () => void;
}
