import type { LocalDate, ZonedTime } from './time';

export type Accuracy = 'low' | 'medium' | 'high';

export interface Reading extends ZonedTime {
  bpm: number;
  accuracy: Accuracy;
  /** Whether it was taken in continuous sampling rather than in a window. */
  continuous: boolean;
  activityActive: boolean;
  effectiveLimit: number;
}

export const EVENT_TYPES = [
  'nudge',
  'alarm',
  'snooze',
  'resume',
  'start',
  'stop',
  'below',
] as const;
export type EventType = (typeof EVENT_TYPES)[number];

export interface MonitorEvent extends ZonedTime {
  type: EventType;
  /** Null when there was no current reading, as at Start. */
  bpm: number | null;
  effectiveLimit: number;
}

/** A period above the limit and the return under it. Times are epoch milliseconds. */
export interface RecoveryEpisode {
  startAbove: number;
  peakBpm: number;
  /** When the rate had stayed under the limit for 60 s. The episode belongs to this local date. */
  backUnder: number;
  /** The UTC offset at `backUnder`. */
  utcOffsetMin: number;
  /** From the last reading above the limit to `backUnder`. */
  recoverySec: number;
  /** From the last reading at `peakBpm` to the first reading of the final 60 s under the limit. */
  peakRecoverySec: number;
  /** The part of the episode that was spent above the limit. */
  aboveSec: number;
}

export interface DailySummary {
  date: LocalDate;
  minutesAbove: number;
  /** Running time outside "No reading", including the time between windows. */
  minutesMonitored: number;
  budgetMin: number;
  /** The day's last limit, without the activity margin. */
  limitBpm: number;
  /** Null until the previous three days hold enough readings without activity. */
  restingBpm: number | null;
}

/** A record as the log returns it. The log assigns the `id`. */
export type Stored<T> = T & { id: string };

/** Records in the order in which they were made. */
export interface LogRecords {
  readings: Reading[];
  events: MonitorEvent[];
  episodes: RecoveryEpisode[];
}

/** The part of the log that an export or a deletion covers. */
export type LogScope = { type: 'day'; date: LocalDate } | { type: 'all' };
