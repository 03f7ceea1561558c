import { sum } from 'd3-array';
import { DEFAULT_SETTINGS } from '~/domain/settings';
import { MS_PER_SEC, SEC_PER_MIN } from '~/domain/time';
import { replayTrace, type ReplayOptions } from './replayTrace';
import { getRowEndTs, type Trace } from './trace';

interface Period {
  startTs: number;
  endTs: number;
}

/** What the monitor made of a trace, beside what the trace itself holds. */
export interface ReplayScore {
  /** The unbroken periods for which the trace is above the limit. */
  runs: {
    durationSec: number;
    /** The time to the first nudge, less the delay setting; null when the run got no nudge. */
    lagSec: number | null;
  }[];
  measuredAboveSec: number;
  wornSec: number;
  sensorOnSec: number;
  sensorStartCount: number;
}

function listPeriodsAbove(trace: Trace, limitBpm: number): Period[] {
  const periods: Period[] = [];
  trace.forEach((row, index) => {
    if (row.bpm <= limitBpm) return;
    const endTs = getRowEndTs(row, trace[index + 1]);
    const lastPeriod = periods.at(-1);
    if (lastPeriod?.endTs === row.ts) lastPeriod.endTs = endTs;
    else periods.push({ startTs: row.ts, endTs });
  });
  return periods;
}

function getDurationSec({ startTs, endTs }: Period): number {
  return (endTs - startTs) / MS_PER_SEC;
}

/** Replays `trace` at a fixed limit and compares the result with the trace. */
export function scoreReplay(trace: Trace, options: ReplayOptions): ReplayScore {
  const { limitBpm, delaySec } = { ...DEFAULT_SETTINGS, ...options.settings };
  const { days, sensorOnSec, sensorStartCount } = replayTrace(trace, options);
  const nudges = days.flatMap((day) => day.events).filter((event) => event.type === 'nudge');

  const runs = listPeriodsAbove(trace, limitBpm).map((run) => {
    const nudge = nudges.find(({ ts }) => ts >= run.startTs && ts <= run.endTs);
    const lagSec = nudge
      ? Math.max(0, getDurationSec({ ...run, endTs: nudge.ts }) - delaySec)
      : null;
    return { durationSec: getDurationSec(run), lagSec };
  });
  return {
    runs,
    measuredAboveSec: sum(days, (day) => day.summary?.minutesAbove) * SEC_PER_MIN,
    wornSec: sum(listPeriodsAbove(trace, -Infinity), getDurationSec),
    sensorOnSec,
    sensorStartCount,
  };
}
