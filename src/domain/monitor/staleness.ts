import type { SamplingMode } from '../settings';
import { MS_PER_MIN } from '../time';
import { WINDOW_PERIOD_MS } from './samplingPeriod';

/** The tile, complication and widget draw snapshots, which Android updates every few minutes. */
export type SurfaceKind = 'screen' | 'snapshot';

const MIN_SNAPSHOT_LIFETIME_MS = 10 * MS_PER_MIN;
const CLOCK_SKEW_TOLERANCE_MS = MS_PER_MIN;

/** Returns the age beyond which `surface` may no longer show a reading as current. */
export function getMaxReadingAgeMs(samplingMode: SamplingMode, surface: SurfaceKind): number {
  const maxAgeMs = 2 * WINDOW_PERIOD_MS[samplingMode];
  return surface === 'snapshot' ? Math.max(maxAgeMs, MIN_SNAPSHOT_LIFETIME_MS) : maxAgeMs;
}

/** A reading from the future is stale too: a clock has changed, so its true age is unknown. */
export function isStale(ageMs: number, samplingMode: SamplingMode, surface: SurfaceKind): boolean {
  return ageMs > getMaxReadingAgeMs(samplingMode, surface) || ageMs < -CLOCK_SKEW_TOLERANCE_MS;
}
