import type { StoreApi } from 'zustand/vanilla';
import { getRemainingBudgetMin } from '~/domain/monitor/budget';
import { MS_PER_MIN, type Instant } from '~/domain/time';
import type { Localizer } from '~/i18n/localizer';
import type { Unsubscribe } from '~/services/platform/emitter';
import { presentComplication, presentTile } from '../features/surfaces/presentation';
import type { Snapshot } from '../services/surfaces';
import type { WatchServices, WatchState } from './watchRuntime';

const TILE_INTERVAL_MS = MS_PER_MIN;
const COMPLICATION_INTERVAL_MS = 5 * MS_PER_MIN;

interface UpdaterOptions<Content> {
  /** The shortest time between updates that only bring a newer reading. */
  intervalMs: number;
  /** Returns a value that changes when the published snapshot becomes outdated. */
  getKey: (state: WatchState, now: Instant) => string;
  createSnapshot: (state: WatchState, now: Instant) => Snapshot<Content>;
  publishSnapshot: (snapshot: Snapshot<Content>) => void;
}

function getStatusKey(state: WatchState, now: Instant): string {
  const { monitor, summary, latestReading, isStartBlocked } = state;
  // Near the limit these two phases alternate with each reading, so they follow the interval.
  const phase = monitor.phase === 'above' ? 'watching' : monitor.phase;
  const hasReading = latestReading !== null;
  return [
    phase,
    monitor.sensorStatus,
    monitor.quietUntil,
    hasReading,
    isStartBlocked,
    summary.date,
    summary.budgetMin,
    now.utcOffsetMin,
  ].join();
}

function getTileKey(state: WatchState, now: Instant): string {
  return `${getStatusKey(state, now)},${getRemainingBudgetMin(state.summary)}`;
}

function createUpdater<Content>(options: UpdaterOptions<Content>) {
  const { intervalMs, getKey, createSnapshot, publishSnapshot } = options;
  let published: { key: string; monotonicMs: number; snapshot: Snapshot<Content> } | null = null;
  let lastDropoutMs = -Infinity;

  function isUpdateDue(
    key: string,
    now: Instant,
    isDropout: boolean,
    hasNewReading: boolean,
  ): boolean {
    if (published === null) return true;
    // A loose strap loses the signal every few seconds, which would exhaust Android's quota.
    if (key !== published.key) return !isDropout || now.monotonicMs - lastDropoutMs >= intervalMs;
    if (!hasNewReading) return false;
    const { validFromTs, expiryTs } = published.snapshot;
    const isShowingStale = now.ts < validFromTs || now.ts >= expiryTs;
    return isShowingStale || now.monotonicMs - published.monotonicMs >= intervalMs;
  }

  return (state: WatchState, now: Instant, hasNewReading: boolean): void => {
    const key = getKey(state, now);
    const isDropout = state.monitor.sensorStatus === 'noReading' && state.monitor.phase !== 'off';
    if (!isUpdateDue(key, now, isDropout, hasNewReading)) return;
    const snapshot = createSnapshot(state, now);
    publishSnapshot(snapshot);
    published = { key, monotonicMs: now.monotonicMs, snapshot };
    if (isDropout) lastDropoutMs = now.monotonicMs;
  };
}

/** Updates the tile and the complication from `store`, within Android's update limits. */
export function startSurfaceUpdates(
  store: StoreApi<WatchState>,
  { clock, surfaces }: Pick<WatchServices, 'clock' | 'surfaces'>,
  localizer: Localizer,
): Unsubscribe {
  const updateTile = createUpdater({
    intervalMs: TILE_INTERVAL_MS,
    getKey: getTileKey,
    createSnapshot: (state, now) => presentTile({ ...state, now }, localizer),
    publishSnapshot: (snapshot) => surfaces.updateTile(snapshot),
  });
  const updateComplication = createUpdater({
    intervalMs: COMPLICATION_INTERVAL_MS,
    getKey: getStatusKey,
    createSnapshot: (state, now) => presentComplication({ ...state, now }, localizer),
    publishSnapshot: (snapshot) => surfaces.updateComplication(snapshot),
  });

  function updateSurfaces(state: WatchState, previousState: WatchState): void {
    const now = clock.getNow();
    const hasNewReading = state.latestReading !== previousState.latestReading;
    updateTile(state, now, hasNewReading);
    updateComplication(state, now, hasNewReading);
  }

  updateSurfaces(store.getState(), store.getState());
  return store.subscribe(updateSurfaces);
}
