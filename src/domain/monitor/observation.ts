import type { Settings } from '../settings';
import type { MonitorInput } from './input';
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
  isActive: boolean;
  isQuiet: boolean;
  effectiveLimit: number;
}
