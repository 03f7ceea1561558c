import type { Clock } from '~/services/platform/clock';
import type { Timeline } from './timeline';

/** Returns the UTC offset in minutes that a time zone has at `ts`. */
export type TimeZone = (ts: number) => number;

/** The zone of the Node process or the browser. */
export const getHostUtcOffsetMin: TimeZone = (ts) => 0 - new Date(ts).getTimezoneOffset();

export interface FakeClock extends Clock {
  /** Moves the wall clock, as a manual change does. The monotonic clock is unaffected. */
  shiftWallClock: (shiftMs: number) => void;
  setTimeZone: (timeZone: TimeZone) => void;
  /** Restarts the monotonic clock at zero, as a reboot does. */
  resetMonotonicClock: () => void;
}

/** Creates the clocks of one device, in UTC unless `initialTimeZone` is given. */
export function createFakeClock(
  timeline: Timeline,
  initialTimeZone: TimeZone = () => 0,
): FakeClock {
  let getUtcOffsetMin = initialTimeZone;
  let bootTs = timeline.getTs();
  let skewMs = 0;

  return {
    getNow() {
      const ts = timeline.getTs() + skewMs;
      return { ts, utcOffsetMin: getUtcOffsetMin(ts), monotonicMs: timeline.getTs() - bootTs };
    },
    shiftWallClock(shiftMs) {
      skewMs += shiftMs;
    },
    setTimeZone(timeZone) {
      getUtcOffsetMin = timeZone;
    },
    resetMonotonicClock() {
      bootTs = timeline.getTs();
    },
  };
}
