import type { Subscribe } from './emitter';

/** Holds one deadline. On the watch it also fires with the screen off, unlike a JavaScript timer. */
export interface Scheduler {
  /** Replaces the deadline; null cancels it. A past deadline fires soon, but not within this call. */
  setDeadline: (monotonicMs: number | null) => void;
  onDeadline: Subscribe;
}
