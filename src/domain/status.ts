export const PHASES = ['off', 'watching', 'above', 'nudging', 'alarm', 'snoozed'] as const;
export type Phase = (typeof PHASES)[number];

/**
 * `acquiring` lasts from Start, or from putting the watch on, until the first valid reading.
 * `valid` includes the time between windows. Users see the last two as "No reading".
 */
export const SENSOR_STATUSES = ['acquiring', 'valid', 'noReading', 'offWrist'] as const;
export type SensorStatus = (typeof SENSOR_STATUSES)[number];

/** What the monitor is doing. The watch owns it. Times are epoch milliseconds. */
export interface MonitorState {
  phase: Phase;
  aboveSince: number | null;
  nudgeCount: number;
  snoozeUntil: number | null;
  /** When quiet time ends; null outside it. */
  quietUntil: number | null;
  sensorStatus: SensorStatus;
  effectiveLimit: number;
  /** Known before the day's first summary, which needs some monitored time. */
  restingBpm: number | null;
}

export const PERMISSION_NAMES = [
  'heartRate',
  'notifications',
  'backgroundHeartRate',
  'exactAlarms',
  'steps',
] as const;
export type PermissionName = (typeof PERMISSION_NAMES)[number];

/** `denied` can still be requested with a dialog; `blocked` only in the system settings. */
export const PERMISSION_STATUSES = ['granted', 'denied', 'blocked'] as const;
export type PermissionStatus = (typeof PERMISSION_STATUSES)[number];

export type WatchPermissions = Record<PermissionName, PermissionStatus>;

/** What the watch reports about itself in `state:update`. */
export interface WatchStatus {
  monitor: MonitorState;
  permissions: WatchPermissions;
  hasHeartRateSensor: boolean;
  /** Android refused a start from the background, so monitoring waits for a tap on the watch. */
  isStartBlocked: boolean;
}

/** Returns whether a nudge or the alarm has fired in the current escalation. */
export function isAlerting(phase: Phase): boolean {
  return phase === 'nudging' || phase === 'alarm';
}

/** Returns whether `phase` leads to the alarm. These are the phases that a tap snoozes. */
export function isEscalating(phase: Phase): boolean {
  return phase === 'above' || isAlerting(phase);
}
