import { getTimeOfDayMs, MS_PER_DAY, MS_PER_SEC } from '~/domain/time';
import { playTrace } from './replay/playTrace';
import { createSyntheticDay } from './replay/syntheticTrace';
import type { SimulatedWatch } from './simulatedWatch';

/** A slower sensor than the default keeps the loading of many days short. */
const REPORT_INTERVAL_MS = 10 * MS_PER_SEC;

/**
 * Monitors synthetic days from the current time to `endTs`, and yields after each day. The watch
 * must have its screen off, and is left monitoring a resting wearer.
 */
export function* iterateSampleDays(watch: SimulatedWatch, endTs: number): Generator<void> {
  const { timeline, services } = watch;
  const { bpm, reportIntervalMs } = services.sensors.getWrist();
  services.sensors.setWrist({ reportIntervalMs: REPORT_INTERVAL_MS });
  watch.runtime.startMonitoring();

  const firstMidnightTs = timeline.getTs() - getTimeOfDayMs(services.clock.getNow());
  for (let midnightTs = firstMidnightTs; midnightTs < endTs; midnightTs += MS_PER_DAY) {
    const rows = createSyntheticDay(midnightTs, Math.round(midnightTs / MS_PER_DAY));
    playTrace(
      watch,
      rows.filter(({ ts }) => ts >= timeline.getTs() && ts <= endTs),
    );
    yield;
  }
  services.sensors.setWrist({ bpm, reportIntervalMs, isWorn: true });
  timeline.advanceTo(endTs);
}

export function playSampleDays(watch: SimulatedWatch, endTs: number): void {
  Array.from(iterateSampleDays(watch, endTs));
}
