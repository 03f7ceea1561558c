import { MS_PER_SEC } from '~/domain/time';

/** A longer gap between two rows means that the watch was off the wrist. */
const MAX_ROW_GAP_MS = 60 * MS_PER_SEC;

export interface TraceRow {
  ts: number;
  bpm: number;
  /** The steps since the previous row. */
  stepCount: number;
}

/** At least one row, in strictly increasing order of `ts`. */
export type Trace = readonly [TraceRow, ...TraceRow[]];

/** Returns when `row` ceases to hold: at the next row, or after 1 s before a gap or the end. */
export function getRowEndTs(row: TraceRow, nextRow: TraceRow | undefined): number {
  return nextRow && nextRow.ts - row.ts <= MAX_ROW_GAP_MS ? nextRow.ts : row.ts + MS_PER_SEC;
}
