import { MS_PER_SEC } from '../time';
import type { Observation } from './observation';

/** A window ends at its second valid reading, because a sensor's first is its least reliable. */
export const TRIGGERED_WINDOW_READING_COUNT = 2;

/** Continuous sampling ends sooner, because the extra windows take over from it. */
export const TRIGGERED_CONTINUOUS_TIMEOUT_MS = 15 * MS_PER_SEC;

const INNER_BAND_BPM = 16;
const OUTER_BAND_BPM = 24;
const SHORT_PAUSE_MS = 15 * MS_PER_SEC;
const LONG_PAUSE_MS = 30 * MS_PER_SEC;

/** The time from the end of one window, or of continuous sampling, to the next window. */
export interface SamplingPause {
  startMs: number;
  hasSteps: boolean;
  /** When an extra window opens; null when the next scheduled one is soon enough. */
  extraWindowMs: number | null;
}

/** A pause lasts at most 15 s within 16 bpm of the limit; 30 s within 24 bpm or after a step. */
function getMaxPauseMs(hasSteps: boolean, { signal, effectiveLimit }: Observation): number | null {
  const distanceBpm = signal.status === 'valid' ? effectiveLimit - signal.bpm : Infinity;
  if (distanceBpm <= INNER_BAND_BPM) return SHORT_PAUSE_MS;
  return distanceBpm <= OUTER_BAND_BPM || hasSteps ? LONG_PAUSE_MS : null;
}

export function advancePause(
  previous: SamplingPause | null,
  observation: Observation,
): SamplingPause {
  const { input, settings } = observation;
  const startMs = previous?.startMs ?? input.now.monotonicMs;
  const hasSteps = previous?.hasSteps === true || input.type === 'steps';
  const maxPauseMs = settings.isTriggeredSamplingEnabled
    ? getMaxPauseMs(hasSteps, observation)
    : null;
  return { startMs, hasSteps, extraWindowMs: maxPauseMs === null ? null : startMs + maxPauseMs };
}
