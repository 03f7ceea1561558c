import type { Instant } from '~/domain/time';

export interface Clock {
  /** Returns the current time in whole milliseconds. */
  getNow: () => Instant;
}
