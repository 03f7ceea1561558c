import { sum } from 'd3-array';
import { z } from 'zod';
import type { Instant } from '~/domain/time';
import { seqSchema } from '../storage/recordSchemas';
import { APP_STORE_ID } from '../storage/valueStore';
import type { SyncContext } from './syncContext';

const SHIFTS_KEY = 'clockShifts';
const MAX_SHIFT_COUNT = 100;
/** The two clocks are not read at quite the same moment, and the wall clock is slewed. */
const MIN_SHIFT_MS = 500;

const shiftsSchema = z.array(z.object({ afterSeq: seqSchema, shiftMs: z.number() }));

const getBootTs = ({ ts, monotonicMs }: Instant) => ts - monotonicMs;

/** Remembers where in the log the wall clock was changed, so that a record's true age is known. */
export function createClockShifts(
  { clock, valueStore }: SyncContext<never>,
  getLastSeq: () => number,
) {
  let shifts = valueStore.readValue(APP_STORE_ID, SHIFTS_KEY, shiftsSchema) ?? [];
  let bootTs = getBootTs(clock.getNow());

  return {
    /** Must run before a record is numbered, and before `getShiftSince`. */
    detectShift: () => {
      const shiftMs = getBootTs(clock.getNow()) - bootTs;
      if (Math.abs(shiftMs) < MIN_SHIFT_MS) return;
      bootTs += shiftMs;
      shifts = [...shifts, { afterSeq: getLastSeq(), shiftMs }].slice(-MAX_SHIFT_COUNT);
      valueStore.writeValue(APP_STORE_ID, SHIFTS_KEY, shifts);
    },
    /** Returns how far the wall clock has been moved forward since record `seq` was made. */
    getShiftSince: (seq: number) =>
      sum(shifts, ({ afterSeq, shiftMs }) => (afterSeq >= seq ? shiftMs : 0)),
  };
}

export type ClockShifts = ReturnType<typeof createClockShifts>;
