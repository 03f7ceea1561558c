import { getEarliestDeadline } from '../deadline';
import type { SamplingMode } from '../settings';
import type { Phase } from '../status';
import { advanceContinuousSampling, type ContinuousSampling } from './continuousSampling';
import type { Observation } from './observation';
import { WINDOW_PERIOD_MS } from './samplingPeriod';
import { advanceWindow, getWindowEndMs, type SamplingWindow } from './samplingWindow';
import { advancePause, type SamplingPause } from './triggeredSampling';

/** When the monitor needs readings. It exists only while monitoring runs. */
export interface SamplingState {
  /** The time of Start, from which the scheduled windows are counted. */
  gridStartMs: number;
  nextWindowMs: number;
  window: SamplingWindow | null;
  continuous: ContinuousSampling | null;
  /** Null while readings are needed. */
  pause: SamplingPause | null;
}

function getNextWindowMs(
  gridStartMs: number,
  monotonicMs: number,
  samplingMode: SamplingMode,
): number {
  const periodMs = WINDOW_PERIOD_MS[samplingMode];
  return monotonicMs + periodMs - ((monotonicMs - gridStartMs) % periodMs);
}

/** `isResuming` means that a snooze has just ended or the watch was just put on: a window opens. */
export function advanceSampling(
  previous: SamplingState | null,
  phase: Phase,
  isResuming: boolean,
  observation: Observation,
): SamplingState | null {
  if (phase === 'off') return null;

  const { monotonicMs } = observation.input.now;
  const gridStartMs = previous?.gridStartMs ?? monotonicMs;
  const nextWindowMs = getNextWindowMs(gridStartMs, monotonicMs, observation.settings.samplingMode);
  const window = previous?.window ? advanceWindow(previous.window, observation) : null;
  const continuous = advanceContinuousSampling(previous?.continuous ?? null, phase, observation);
  const pause = window || continuous ? null : advancePause(previous?.pause ?? null, observation);

  const isScheduledWindowDue = previous === null || monotonicMs >= previous.nextWindowMs;
  const isExtraWindowDue = monotonicMs >= (pause?.extraWindowMs ?? Infinity);
  if (isScheduledWindowDue || isExtraWindowDue || isResuming) {
    const newWindow = { startMs: monotonicMs, readingCount: 0 };
    return { gridStartMs, nextWindowMs, window: newWindow, continuous, pause: null };
  }
  return { gridStartMs, nextWindowMs, window, continuous, pause };
}

export function needsReadings(sampling: SamplingState): boolean {
  return sampling.pause === null;
}

export function getSamplingDeadline(sampling: SamplingState, isActive: boolean): number | null {
  return getEarliestDeadline([
    sampling.nextWindowMs,
    sampling.window && getWindowEndMs(sampling.window, isActive),
    sampling.continuous?.timeout?.endMs ?? null,
    sampling.pause?.extraWindowMs ?? null,
  ]);
}
