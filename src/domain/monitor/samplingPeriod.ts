import type { SamplingMode } from '../settings';
import { MS_PER_MIN, MS_PER_SEC } from '../time';

export const WINDOW_DURATION_MS = 15 * MS_PER_SEC;

/** The time from the start of one scheduled window to the start of the next. */
export const WINDOW_PERIOD_MS: Record<SamplingMode, number> = {
  saver: 5 * MS_PER_MIN,
  balanced: 2 * MS_PER_MIN,
  fastest: 30 * MS_PER_SEC,
};
