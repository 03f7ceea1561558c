import { isEscalating, type Phase } from '../status';
import { MS_PER_MIN } from '../time';
import type { Observation } from './observation';
import { TRIGGERED_CONTINUOUS_TIMEOUT_MS } from './triggeredSampling';

const NEAR_LIMIT_BAND_BPM = 10;
const CONTINUOUS_TIMEOUT_MS = 2 * MS_PER_MIN;

export interface ContinuousSampling {
  /** The countdown to its end; null while the rate is still near the limit. */
  timeout: { startMs: number; endMs: number } | null;
}

function isNearLimit({ signal, effectiveLimit }: Observation): boolean {
  return signal.status === 'valid' && signal.bpm >= effectiveLimit - NEAR_LIMIT_BAND_BPM;
}

/** Extra windows follow from a valid reading, so without one the full timeout applies. */
function getTimeoutMs({ settings, signal }: Observation): number {
  return settings.isTriggeredSamplingEnabled && signal.status === 'valid'
    ? TRIGGERED_CONTINUOUS_TIMEOUT_MS
    : CONTINUOUS_TIMEOUT_MS;
}

/** Sampling is continuous near the limit and during an alert, and for 2 min after either. */
export function advanceContinuousSampling(
  previous: ContinuousSampling | null,
  phase: Phase,
  observation: Observation,
): ContinuousSampling | null {
  if (isEscalating(phase) || isNearLimit(observation)) return { timeout: null };
  if (previous === null || observation.wasSignalLost) return null;

  const { monotonicMs } = observation.input.now;
  const startMs = previous.timeout?.startMs ?? monotonicMs;
  const endMs = startMs + getTimeoutMs(observation);
  return monotonicMs < endMs ? { timeout: { startMs, endMs } } : null;
}
