import { sum } from 'd3-array';
import { createSummary } from '~/domain/monitor/budget';
import type { MonitorEvent } from '~/domain/records';
import { DEFAULT_SETTINGS, type Settings } from '~/domain/settings';
import { getLocalDate, MS_PER_SEC, SEC_PER_MIN } from '~/domain/time';
import { replayTrace, type ReplayOptions } from './replayTrace';
import { runMonitor } from './runMonitor';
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

function scoreRuns(
  trace: Trace,
  events: MonitorEvent[],
  { limitBpm, delaySec }: Settings,
): ReplayScore['runs'] {
  const nudges = events.filter((event) => event.type === 'nudge');
  return listPeriodsAbove(trace, limitBpm).map((run) => {
    const nudge = nudges.find(({ ts }) => ts >= run.startTs && ts < run.endTs);
    const lagSec = nudge
      ? Math.max(0, getDurationSec({ ...run, endTs: nudge.ts }) - delaySec)
      : null;
    return { durationSec: getDurationSec(run), lagSec };
  });
}

function getWornSec(trace: Trace): number {
  return sum(listPeriodsAbove(trace, -Infinity), getDurationSec);
}

/** Replays `trace` through both runtimes at a fixed limit, and scores the result. */
export function scoreReplay(trace: Trace, options: ReplayOptions): ReplayScore {
  const { days, sensorOnSec, sensorStartCount } = replayTrace(trace, options);
  const events = days.flatMap((day) => day.events);
  return {
    runs: scoreRuns(trace, events, { ...DEFAULT_SETTINGS, ...options.settings }),
    measuredAboveSec: sum(days, (day) => day.summary?.minutesAbove) * SEC_PER_MIN,
    wornSec: getWornSec(trace),
    sensorOnSec,
    sensorStartCount,
  };
}

/** Returns the score of `scoreReplay` in a tenth of the time, by running only the monitor. */
export function scoreMonitor(trace: Trace, options: ReplayOptions): ReplayScore {
  const settings = { ...DEFAULT_SETTINGS, ...options.settings };
  const date = getLocalDate({ ts: trace[0].ts, utcOffsetMin: 0 });
  const { recordsByInput, summary, sensors } = runMonitor(trace, {
    settings,
    summary: createSummary(date, settings, null),
    utcOffsetMin: 0,
    wrist: options.warmUpMs === undefined ? {} : { warmUpMs: options.warmUpMs },
  });
  const events = recordsByInput.flatMap((records) => records.events);
  return {
    runs: scoreRuns(trace, events, settings),
    measuredAboveSec: summary.minutesAbove * SEC_PER_MIN,
    wornSec: getWornSec(trace),
    sensorOnSec: sensors.getOnDurationMs() / MS_PER_SEC,
    sensorStartCount: sensors.getStartCount(),
  };
}
