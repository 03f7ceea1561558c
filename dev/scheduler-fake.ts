import type { Clock } from '~/services/platform/clock';
import { createEmitter } from '~/services/platform/emitter';
import type { Scheduler } from '~/services/platform/scheduler';
import { TIMER_PRIORITIES, type Timeline } from './timeline';

export function createFakeScheduler(timeline: Timeline, clock: Clock): Scheduler {
  const deadlines = createEmitter();
  let cancelTimer: (() => void) | undefined;

  return {
    setDeadline(monotonicMs) {
      cancelTimer?.();
      if (monotonicMs === null) return;
      const delayMs = monotonicMs - clock.getNow().monotonicMs;
      cancelTimer = timeline.setTimer(delayMs, TIMER_PRIORITIES.deadline, deadlines.emit);
    },
    onDeadline: deadlines.subscribe,
  };
}
