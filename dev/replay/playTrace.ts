import type { FakeSensors } from '../sensors-fake';
import { TIMER_PRIORITIES, type Timeline } from '../timeline';
import { getRowEndTs, type TraceRow } from './trace';

/** Moves the simulated wrist through `rows`, and leaves the timeline at the last one. */
export function playTrace(
  timeline: Timeline,
  sensors: FakeSensors,
  rows: readonly TraceRow[],
): void {
  function setTimerAt(ts: number, priority: number, callback: () => void): void {
    timeline.setTimer(ts - timeline.getTs(), priority, callback);
  }

  rows.forEach((row, index) => {
    setTimerAt(row.ts, TIMER_PRIORITIES.wrist, () =>
      sensors.setWrist({ bpm: row.bpm, isWorn: true }),
    );
    if (row.stepCount > 0) {
      setTimerAt(row.ts, TIMER_PRIORITIES.steps, () => sensors.reportSteps(row.stepCount));
    }
    timeline.advanceTo(row.ts);

    const nextRow = rows[index + 1];
    const endTs = getRowEndTs(row, nextRow);
    if (nextRow && endTs < nextRow.ts) {
      setTimerAt(endTs, TIMER_PRIORITIES.wrist, () => sensors.setWrist({ isWorn: false }));
    }
  });
}
