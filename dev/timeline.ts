interface Timer {
  dueTs: number;
  priority: number;
  callback: () => void;
}

/** The order of timers that are due at the same time. A reading precedes a deadline. */
export const TIMER_PRIORITIES = { wrist: 0, sensor: 1, steps: 2, link: 3, deadline: 4 };

function isDueBefore(timer: Timer, other: Timer): boolean {
  return timer.dueTs === other.dueTs ? timer.priority < other.priority : timer.dueTs < other.dueTs;
}

/** Simulated time, shared by both devices. It moves only when it is advanced. */
export function createTimeline(startTs: number) {
  let nowTs = startTs;
  const timers = new Set<Timer>();

  function findNextTimer(): Timer | undefined {
    let next: Timer | undefined;
    for (const timer of timers) {
      if (next === undefined || isDueBefore(timer, next)) next = timer;
    }
    return next;
  }

  /** Runs every timer that is due up to and including `endTs`, in order. */
  function advanceTo(endTs: number): void {
    let timer = findNextTimer();
    while (timer && timer.dueTs <= endTs) {
      timers.delete(timer);
      nowTs = timer.dueTs;
      timer.callback();
      timer = findNextTimer();
    }
    nowTs = Math.max(nowTs, endTs);
  }

  return {
    /** Returns the true time in epoch milliseconds, whatever a device's clock is set to. */
    getTs: () => nowTs,
    advanceTo,
    advanceBy: (durationMs: number) => advanceTo(nowTs + durationMs),
    /** Returns the function that cancels the timer. */
    setTimer: (delayMs: number, priority: number, callback: () => void) => {
      const timer = { dueTs: nowTs + Math.max(0, delayMs), priority, callback };
      timers.add(timer);
      return () => {
        timers.delete(timer);
      };
    },
  };
}

export type Timeline = ReturnType<typeof createTimeline>;
