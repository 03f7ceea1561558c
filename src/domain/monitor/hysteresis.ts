import type { Settings } from '../settings';
import { MS_PER_SEC } from '../time';

export const HYSTERESIS_TIMEOUT_MS = 30 * MS_PER_SEC;
const HYSTERESIS_BAND_BPM = 5;

/** Returns whether a rate `distanceBpm` under the limit for `underMs` keeps the nudge count. */
export function isWithinHysteresis(
  settings: Settings,
  distanceBpm: number,
  underMs: number,
): boolean {
  return (
    settings.isHysteresisEnabled &&
    distanceBpm < HYSTERESIS_BAND_BPM &&
    underMs < HYSTERESIS_TIMEOUT_MS
  );
}
