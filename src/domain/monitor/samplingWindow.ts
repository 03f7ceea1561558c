import { MS_PER_SEC } from '../time';
import type { Observation } from './observation';
import { WINDOW_DURATION_MS } from './samplingPeriod';
import { TRIGGERED_WINDOW_READING_COUNT } from './triggeredSampling';

/** How long a sensor that has just been registered may take to deliver a valid reading. */
export const ACQUISITION_TIMEOUT_MS = 30 * MS_PER_SEC;

export interface SamplingWindow {
  startMs: number;
  readingCount: number;
}

/** Returns when `window` closes. Without a valid reading it extends, indefinitely in activity. */
export function getWindowEndMs(window: SamplingWindow, isActive: boolean): number | null {
  if (window.readingCount > 0) return window.startMs + WINDOW_DURATION_MS;
  return isActive ? null : window.startMs + ACQUISITION_TIMEOUT_MS;
}

/** Returns the window after one input, or null when that input closes it. */
export function advanceWindow(
  previous: SamplingWindow,
  observation: Observation,
): SamplingWindow | null {
  const { input, settings, hasNewReading, isActive } = observation;
  const window = hasNewReading
    ? { ...previous, readingCount: previous.readingCount + 1 }
    : previous;
  if (
    settings.isTriggeredSamplingEnabled &&
    window.readingCount >= TRIGGERED_WINDOW_READING_COUNT
  ) {
    return null;
  }
  const endMs = getWindowEndMs(window, isActive);
  return endMs !== null && input.now.monotonicMs >= endMs ? null : window;
}
