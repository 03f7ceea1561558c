import type { Accuracy, DailySummary } from '../records';
import type { Instant } from '../time';

export type MonitorAction =
  | { type: 'reading'; bpm: number; accuracy: Accuracy }
  | { type: 'steps'; stepCount: number }
  | { type: 'wrist'; isWorn: boolean }
  | { type: 'liveView'; isVisible: boolean }
  | { type: 'start' }
  /** Resumes monitoring after process death or a reboot. */
  | { type: 'restore'; snoozeUntil: number | null }
  | { type: 'stop' }
  | { type: 'snooze' }
  /** Today's log was deleted, and `summary` is what remains of it. */
  | { type: 'logDelete'; summary: DailySummary }
  /** Time has passed or the settings have changed. It is harmless when nothing is due. */
  | { type: 'deadline' };

export type MonitorInput = MonitorAction & {
  now: Instant;
  /** The totals to continue from. Required on the first input of a different local date. */
  nextSummary?: DailySummary;
};
