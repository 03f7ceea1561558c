import type { Clock } from './clock';
import { createEmitter } from './emitter';
import type { Scheduler } from './scheduler';

/**
 * The phone's scheduler. JavaScript timers pause in the background, where `flushPendingWork` does
 * the overdue work instead.
 */
export function createTimerScheduler(clock: Clock): Scheduler {
  const deadlines = createEmitter();
  let timer: ReturnType<typeof setTimeout> | undefined;

  return {
    setDeadline(monotonicMs) {
      clearTimeout(timer);
      if (monotonicMs === null) return;
      const delayMs = Math.max(0, monotonicMs - clock.getNow().monotonicMs);
      timer = setTimeout(() => deadlines.emit(), delayMs);
    },
    onDeadline: deadlines.subscribe,
  };
}
