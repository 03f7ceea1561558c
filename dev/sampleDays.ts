import { getLocalDate, getTimeOfDayMs, MS_PER_DAY, MS_PER_SEC } from '~/domain/time';
import { createValueStore } from '~/services/storage/valueStore';
import { createWatchEndpoint } from '~/services/sync/createWatchEndpoint';
import { openDay } from '~watch/state/openDay';
import { playTrace } from './replay/playTrace';
import { runMonitor } from './replay/runMonitor';
import { createSyntheticDay } from './replay/syntheticTrace';
import type { TraceRow } from './replay/trace';
import type { Wrist } from './sensors-fake';
import type { SimulatedWatch } from './simulatedWatch';

/**
 * A sensor that reports only every 8 to 14 s keeps the loading of many days short. The interval
 * changes by the day, so that recovery times are not all multiples of one number.
 */
function getSampleWrist(ts: number): Partial<Wrist> {
  return { reportIntervalMs: (8 + (Math.floor(ts / MS_PER_DAY) % 7)) * MS_PER_SEC };
}

function getLastMidnightTs({ timeline, services }: SimulatedWatch): number {
  return timeline.getTs() - getTimeOfDayMs(services.clock.getNow());
}

function createRestOfDay(watch: SimulatedWatch): TraceRow[] {
  const midnightTs = getLastMidnightTs(watch);
  const rows = createSyntheticDay(midnightTs, Math.round(midnightTs / MS_PER_DAY));
  return rows.filter(({ ts }) => ts >= watch.timeline.getTs());
}

/** Past days go through the monitor, storage and sync, but skip the alerts, stores and surfaces. */
function* iteratePastDays(watch: SimulatedWatch, endTs: number): Generator<void> {
  const { timeline, services } = watch;
  watch.killProcess();
  const endpoint = createWatchEndpoint(
    services,
    createValueStore(services.storage, services.logger),
  );

  while (getLastMidnightTs(watch) + MS_PER_DAY <= endTs) {
    const now = services.clock.getNow();
    const settings = endpoint.getSettings();
    const [firstRow, ...otherRows] = createRestOfDay(watch);
    if (firstRow) {
      const { summary } = openDay(endpoint.log, getLocalDate(now), settings);
      const options = {
        settings,
        summary,
        utcOffsetMin: now.utcOffsetMin,
        wrist: getSampleWrist(now.ts),
      };
      const result = runMonitor([firstRow, ...otherRows], options);
      result.recordsByInput.forEach(endpoint.saveRecords);
      endpoint.saveSummary(result.summary);
      endpoint.sendRecords();
    }
    timeline.advanceTo(getLastMidnightTs(watch) + MS_PER_DAY);
    yield;
  }
  endpoint.dispose();
  watch.restartApp();
}

/**
 * Monitors synthetic days from the current time to `endTs`, and yields after each midnight. The
 * watch must have its screen off. It is left monitoring a resting wearer, on a new `runtime`.
 */
export function* iterateSampleDays(watch: SimulatedWatch, endTs: number): Generator<void> {
  const { sensors } = watch.services;
  const restingWrist = sensors.getWrist();
  watch.runtime.startMonitoring();
  yield* iteratePastDays(watch, endTs);

  sensors.setWrist(getSampleWrist(endTs));
  playTrace(
    watch.timeline,
    sensors,
    createRestOfDay(watch).filter(({ ts }) => ts <= endTs),
  );
  sensors.setWrist(restingWrist);
  watch.timeline.advanceTo(endTs);
}

export function playSampleDays(watch: SimulatedWatch, endTs: number): void {
  Array.from(iterateSampleDays(watch, endTs));
}
