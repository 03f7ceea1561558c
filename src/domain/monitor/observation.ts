import type { DailySummary } from '../records';
import type { Settings } from '../settings';
import type { ActivityState } from './activity';
import type { MonitorInput } from './input';
import type { MuteState } from './quietTime';
import type { SignalState } from './signal';

/** What is known about the wearer at one input. The alert, recovery and sampling rules read it. */
export interface Observation {
  input: MonitorInput;
  settings: Settings;
  signal: SignalState;
  /** Whether the input is a valid reading. */
  hasNewReading: boolean;
  /** The valid reading that holds now; null in "No reading" and between windows. */
  heldBpm: number | null;
  /** Whether "No reading" had lasted for 2 min by this input. */
  wasSignalLost: boolean;
  /** The time since the previous input that was outside "No reading". */
  monitoredMs: number;
  /** How far the wall clock was moved since the previous input. */
  clockShiftMs: number;
  activity: ActivityState;
  isActive: boolean;
  effectiveLimit: number;
  mute: MuteState;
  /** When quiet time ends, in epoch milliseconds; null outside it. */
  quietUntil: number | null;
  summary: DailySummary;
  closedSummary: DailySummary | null;
}
