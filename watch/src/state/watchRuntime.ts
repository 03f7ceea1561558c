import type { StoreApi } from 'zustand/vanilla';
import type { DayLog } from '~/domain/dayLog';
import type { DailySummary, Reading } from '~/domain/records';
import type { Settings } from '~/domain/settings';
import type { PermissionName, WatchStatus } from '~/domain/status';
import type { Localizer } from '~/i18n/localizer';
import type { PlatformServices } from '~/services/platform/platformServices';
import type { StorageProblem } from '~/services/storage/keyValueStore';
import type { ValueStore } from '~/services/storage/valueStore';
import type { ConnectionStatus } from '~/services/sync/pushChannel';
import type { RemoteLauncher } from '~/services/sync/remoteLauncher';
import type { WatchEndpoint } from '~/services/sync/watchEndpoint';
import type { AlertOutput } from '../services/alertOutput';
import type { Display, ScreenState } from '../services/display';
import type { ForegroundService } from '../services/foregroundService';
import type { Notifications } from '../services/notifications';
import type { Permissions } from '../services/permissions';
import type { Sensors } from '../services/sensors';
import type { Surfaces } from '../services/surfaces';

export interface WatchServices extends PlatformServices {
  foregroundService: ForegroundService;
  sensors: Sensors;
  permissions: Permissions;
  alertOutput: AlertOutput;
  notifications: Notifications;
  display: Display;
  surfaces: Surfaces;
  remoteLauncher: RemoteLauncher;
}

/** What the watch's screens show. A field keeps its identity until its value changes. */
export interface WatchState extends WatchStatus, Pick<DayLog, 'buckets' | 'events'> {
  settings: Settings;
  /** The last valid reading since Start. */
  latestReading: Reading | null;
  summary: DailySummary;
  screenState: ScreenState;
  connectionStatus: ConnectionStatus;
  storageProblem: StorageProblem | null;
}

/** What the parts of the runtime share. */
export interface WatchDependencies {
  services: WatchServices;
  localizer: Localizer;
  valueStore: ValueStore;
  endpoint: WatchEndpoint;
  store: StoreApi<WatchState>;
}

export interface WatchRuntime {
  services: WatchServices;
  localizer: Localizer;
  store: StoreApi<WatchState>;
  startMonitoring: () => void;
  stopMonitoring: () => void;
  snoozeAlert: () => void;
  acceptDisclaimer: () => void;
  updateSettings: (changes: Partial<Settings>) => void;
  requestPermission: (name: PermissionName) => Promise<void>;
  /** Sampling is continuous while the Live page is the selected page and the screen is on. */
  setLivePageSelected: (isSelected: boolean) => void;
  /** Detaches from the services without stopping monitoring, as the end of the process does. */
  dispose: () => void;
}
