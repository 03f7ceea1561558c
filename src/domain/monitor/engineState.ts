import type { DailySummary } from '../records';
import { isAlerting, type MonitorState } from '../status';
import type { Instant } from '../time';
import { NO_ACTIVITY, type ActivityState } from './activity';
import { isEscalation, type AlertState } from './alert';
import type { MuteState } from './quietTime';
import type { OpenEpisode } from './recovery';
import type { SamplingState } from './sampling';
import type { SensorSession } from './sensorSession';
import { createSignal, type SignalState } from './signal';

/** Everything that `advanceMonitor` carries from one input to the next. */
export interface EngineState {
  /** The time of the last input. */
  now: Instant;
  signal: SignalState;
  activity: ActivityState;
  effectiveLimit: number;
  /** Whether a valid reading holds and exceeds `effectiveLimit`. */
  isAbove: boolean;
  summary: DailySummary;
  mute: MuteState;
  /** When quiet time ends, in epoch milliseconds; null outside it. */
  quietUntil: number | null;
  alert: AlertState;
  episode: OpenEpisode | null;
  isLiveViewVisible: boolean;
  /** Null while monitoring is off. */
  sampling: SamplingState | null;
  /** Null while the sensor is off. */
  sensor: SensorSession | null;
}

export function createEngineState(now: Instant, summary: DailySummary): EngineState {
  return {
    now,
    signal: createSignal(now.monotonicMs),
    activity: NO_ACTIVITY,
    effectiveLimit: summary.limitBpm,
    isAbove: false,
    summary,
    mute: { settingTs: null, endTs: null },
    quietUntil: null,
    alert: { phase: 'off' },
    episode: null,
    isLiveViewVisible: false,
    sampling: null,
    sensor: null,
  };
}

/** Returns whether nudging or the alarm has output. Both need a reading above the limit. */
export function isAlertActive({ alert, isAbove }: EngineState): boolean {
  return isAlerting(alert.phase) && isAbove;
}

export function isAlarmOn(state: EngineState): boolean {
  return state.alert.phase === 'alarm' && isAlertActive(state);
}

/** Returns whether quiet time, a snooze or Stop suppresses every vibration. */
export function isSilenced({ quietUntil, alert }: EngineState): boolean {
  return quietUntil !== null || alert.phase === 'snoozed' || alert.phase === 'off';
}

/** Returns the part of `state` that screens show and that the phone receives. */
export function getMonitorState(state: EngineState): MonitorState {
  const { alert, signal, quietUntil, effectiveLimit, summary } = state;
  const escalation = isEscalation(alert) ? alert : null;
  return {
    phase: alert.phase,
    aboveSince: escalation?.aboveSince ?? null,
    nudgeCount: escalation?.nudgeCount ?? 0,
    snoozeUntil: alert.phase === 'snoozed' ? alert.snoozeUntil : null,
    quietUntil,
    sensorStatus: signal.status,
    effectiveLimit,
    restingBpm: summary.restingBpm,
  };
}
