import { clampToRange } from '../range';
import type { EventType } from '../records';
import type { Settings } from '../settings';
import { isEscalating } from '../status';
import { MS_PER_MIN, MS_PER_SEC, type Instant } from '../time';
import { HYSTERESIS_TIMEOUT_MS, isWithinHysteresis } from './hysteresis';
import { getEffectiveDelaySec } from './limit';
import type { Observation } from './observation';

interface Escalation {
  phase: 'above' | 'nudging' | 'alarm';
  aboveSince: number;
  nudgeCount: number;
  /** The time above the limit since the crossing or the last nudge. */
  elapsedMs: number;
  /** The time under the limit that hysteresis has ignored so far; null while above. */
  underMs: number | null;
}

interface Snooze {
  phase: 'snoozed';
  /** The end on the monotonic clock, which decides. */
  endMs: number;
  /** The end on the wall clock, for display and for a restart. */
  snoozeUntil: number;
}

export type AlertState = { phase: 'off' | 'watching' } | Escalation | Snooze;

interface AlertTransition {
  alert: AlertState;
  eventType?: EventType;
}

const WATCHING: AlertState = { phase: 'watching' };

export function isEscalation(alert: AlertState): alert is Escalation {
  return isEscalating(alert.phase);
}

function createSnooze(now: Instant, durationMs: number): Snooze {
  return {
    phase: 'snoozed',
    endMs: now.monotonicMs + durationMs,
    snoozeUntil: now.ts + durationMs,
  };
}

/** Returns the time from the crossing to the first nudge, or from a nudge to the next alert. */
function getStepDurationMs(escalation: Escalation, settings: Settings, isActive: boolean): number {
  if (escalation.phase === 'above') return getEffectiveDelaySec(settings, isActive) * MS_PER_SEC;
  return settings.nudgeIntervalSec * MS_PER_SEC;
}

function advanceOff(alert: AlertState, { input, settings }: Observation): AlertTransition {
  if (input.type === 'start') return { alert: WATCHING, eventType: 'start' };
  if (input.type !== 'restore') return { alert };
  if (input.snoozeUntil === null) return { alert: WATCHING };

  const snoozeRangeMs = { min: 0, max: settings.snoozeMin * MS_PER_MIN };
  const remainingMs = clampToRange(input.snoozeUntil - input.now.ts, snoozeRangeMs);
  return { alert: createSnooze(input.now, remainingMs) };
}

function advanceWatching(observation: Observation): AlertTransition {
  const { input, heldBpm, effectiveLimit, quietUntil } = observation;
  const isAbove = heldBpm !== null && heldBpm > effectiveLimit;
  if (!isAbove || quietUntil !== null) return { alert: WATCHING };
  return {
    alert: { phase: 'above', aboveSince: input.now.ts, nudgeCount: 0, elapsedMs: 0, underMs: null },
  };
}

function addElapsedTime(alert: Escalation, { monitoredMs, clockShiftMs }: Observation): Escalation {
  const aboveSince = alert.aboveSince + clockShiftMs;
  if (alert.underMs !== null) return { ...alert, aboveSince, underMs: alert.underMs + monitoredMs };
  return { ...alert, aboveSince, elapsedMs: alert.elapsedMs + monitoredMs };
}

function escalateAlertIfDue(
  alert: Escalation,
  { settings, isActive }: Observation,
): AlertTransition {
  if (alert.phase === 'alarm') {
    return {
      alert: settings.isAlarmEnabled ? alert : { ...alert, phase: 'nudging', elapsedMs: 0 },
    };
  }
  if (alert.elapsedMs < getStepDurationMs(alert, settings, isActive)) return { alert };
  if (settings.isAlarmEnabled && alert.nudgeCount >= settings.nudgesBeforeAlarm) {
    return { alert: { ...alert, phase: 'alarm' }, eventType: 'alarm' };
  }
  const nudgeCount = alert.nudgeCount + 1;
  return { alert: { ...alert, phase: 'nudging', nudgeCount, elapsedMs: 0 }, eventType: 'nudge' };
}

function advanceEscalation(previous: Escalation, observation: Observation): AlertTransition {
  const { input, settings, heldBpm, effectiveLimit, wasSignalLost, quietUntil } = observation;
  if (input.type === 'snooze') {
    return { alert: createSnooze(input.now, settings.snoozeMin * MS_PER_MIN), eventType: 'snooze' };
  }
  if (wasSignalLost || quietUntil !== null) return advanceWatching(observation);

  const alert = addElapsedTime(previous, observation);
  if (heldBpm === null) return { alert };
  if (heldBpm > effectiveLimit) return escalateAlertIfDue({ ...alert, underMs: null }, observation);

  const underMs = alert.underMs ?? 0;
  if (alert.nudgeCount > 0 && isWithinHysteresis(settings, effectiveLimit - heldBpm, underMs)) {
    return { alert: { ...alert, underMs } };
  }
  return { alert: WATCHING, eventType: 'below' };
}

function advanceSnooze(snooze: Snooze, { input, clockShiftMs }: Observation): AlertTransition {
  if (input.now.monotonicMs >= snooze.endMs) return { alert: WATCHING, eventType: 'resume' };
  return { alert: { ...snooze, snoozeUntil: snooze.snoozeUntil + clockShiftMs } };
}

/** Makes at most one transition of the alert state machine. */
export function advanceAlert(alert: AlertState, observation: Observation): AlertTransition {
  if (observation.input.type === 'stop' && alert.phase !== 'off') {
    return { alert: { phase: 'off' }, eventType: 'stop' };
  }
  switch (alert.phase) {
    case 'off':
      return advanceOff(alert, observation);
    case 'watching':
      return advanceWatching(observation);
    case 'above':
    case 'nudging':
    case 'alarm':
      return advanceEscalation(alert, observation);
    case 'snoozed':
      return advanceSnooze(alert, observation);
  }
}

/** Returns the time with a valid reading that remains until an escalation next changes. */
export function getMsUntilEscalationChange(
  alert: AlertState,
  settings: Settings,
  isActive: boolean,
): number | null {
  if (!isEscalation(alert)) return null;
  if (alert.underMs !== null) return HYSTERESIS_TIMEOUT_MS - alert.underMs;
  if (alert.phase === 'alarm') return null;
  return getStepDurationMs(alert, settings, isActive) - alert.elapsedMs;
}
