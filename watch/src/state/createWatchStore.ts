import { createStore, type StoreApi } from 'zustand/vanilla';
import { createEngineState, getMonitorState } from '~/domain/monitor/engineState';
import { getLocalDate } from '~/domain/time';
import type { ValueStore } from '~/services/storage/valueStore';
import type { WatchEndpoint } from '~/services/sync/watchEndpoint';
import { openDay } from './openDay';
import type { WatchServices, WatchState } from './watchRuntime';

/** Creates the store as it stands before the first input: today's log, with monitoring off. */
export function createWatchStore(
  services: WatchServices,
  endpoint: WatchEndpoint,
  valueStore: ValueStore,
): StoreApi<WatchState> {
  const now = services.clock.getNow();
  const settings = endpoint.getSettings();
  const day = openDay(endpoint.log, getLocalDate(now), settings);

  return createStore<WatchState>(() => ({
    ...day,
    settings,
    monitor: getMonitorState(createEngineState(now, day.summary)),
    latestReading: null,
    permissions: services.permissions.getStatuses(),
    hasHeartRateSensor: services.sensors.hasHeartRateSensor(),
    isStartBlocked: false,
    screenState: services.display.getScreenState(),
    connectionStatus: services.link.getConnectionStatus(),
    storageProblem: valueStore.getProblem(),
  }));
}
