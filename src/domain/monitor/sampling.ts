import { getEarliestDeadline } from '../deadline';
import type { SamplingMode } from '../settings';
import type { Phase } from '../status';
import { advanceContinuousSampling, type ContinuousSampling } from './continuousSampling';
import type { Observation } from './observation';
import { WINDOW_PERIOD_MS } from './samplingPeriod';
import { advanceWindow, getWindowEndMs, type SamplingWindow } from './samplingWindow';

/** When the monitor needs readings. It exists only while monitoring runs. */
export interface SamplingState {
  /** The time of Start, from which the scheduled windows are counted. */
  gridStartMs: number;
  nextWindowMs: number;
  window: SamplingWindow | null;
  continuous: ContinuousSampling | null;
}

interface SamplingContext {
  phase: Phase;
  /** A snooze has just ended or the watch was just put on, so a window opens at once. */
  isResuming: boolean;
}

function getNextWindowMs(
  gridStartMs: number,
  monotonicMs: number,
  samplingMode: SamplingMode,
): number {
  const periodMs = WINDOW_PERIOD_MS[samplingMode];
  return monotonicMs + periodMs - ((monotonicMs - gridStartMs) % periodMs);
}

export function advanceSampling(
  previous: SamplingState | null,
  { phase, isResuming }: SamplingContext,
  observation: Observation,
): SamplingState | null {
  if (phase === 'off') return null;

  const { monotonicMs } = observation.input.now;
  const { gridStartMs, nextWindowMs, window, continuous } = previous ?? {
    gridStartMs: monotonicMs,
    nextWindowMs: monotonicMs,
    window: null,
    continuous: null,
  };
  const isWindowDue = isResuming || monotonicMs >= nextWindowMs;
  return {
    gridStartMs,
    nextWindowMs: getNextWindowMs(gridStartMs, monotonicMs, observation.settings.samplingMode),
    window: isWindowDue
      ? { startMs: monotonicMs, readingCount: 0 }
      : window && advanceWindow(window, observation),
    continuous: advanceContinuousSampling(continuous, phase, observation),
  };
}

export function needsReadings(sampling: SamplingState): boolean {
  return sampling.window !== null || sampling.continuous !== null;
}

export function getSamplingDeadline(sampling: SamplingState, isActive: boolean): number | null {
  return getEarliestDeadline([
    sampling.nextWindowMs,
    sampling.window && getWindowEndMs(sampling.window, isActive),
    sampling.continuous?.endMs ?? null,
  ]);
}
