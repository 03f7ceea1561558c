import { shallow } from 'zustand/vanilla/shallow';
import type { MonitorResult } from '~/domain/monitor/advanceMonitor';
import { isAlarmOn, isAlertActive, isSilenced } from '~/domain/monitor/engineState';
import { getOutputChannels, type AlertKind, type OutputChannels } from '~/domain/monitor/output';
import type { StatusVibration } from '~/domain/monitor/statusVibration';
import type { Settings } from '~/domain/settings';
import { getAlertEffect, STATUS_EFFECTS } from '../services/alertEffects';
import type { AlertOutput } from '../services/alertOutput';

const NUDGE_DURATION_MS = 1000;

/** Starts and stops vibration and sound to match the monitor's state. */
export function createAlertPlayer(alertOutput: AlertOutput) {
  // The previous JavaScript instance may have left an alarm running.
  let mayBePlaying = true;
  let alarmChannels: OutputChannels | null = null;
  let nudgeEndMs = 0;
  let pendingVibration: StatusVibration | null = null;

  function playAlert(kind: AlertKind, settings: Settings): void {
    const channels = getOutputChannels(kind, settings, alertOutput.isMuted());
    alertOutput.playEffect(getAlertEffect(kind, channels));
  }

  function loopAlarm(settings: Settings): void {
    const channels = getOutputChannels('alarm', settings, alertOutput.isMuted());
    if (shallow(channels, alarmChannels)) return;
    alertOutput.loopEffect(getAlertEffect('alarm', channels));
    alarmChannels = channels;
  }

  function playNudge({ state, records }: MonitorResult, settings: Settings): void {
    if (!records.events.some((event) => event.type === 'nudge')) return;
    playAlert('nudge', settings);
    nudgeEndMs = state.now.monotonicMs + NUDGE_DURATION_MS;
  }

  /** A new vibration replaces the one that is playing, so this one waits for the end of a nudge. */
  function playStatusVibration({ state, statusVibration }: MonitorResult): void {
    pendingVibration = isSilenced(state) ? null : (statusVibration ?? pendingVibration);
    if (pendingVibration === null || state.now.monotonicMs < nudgeEndMs) return;
    alertOutput.playEffect(STATUS_EFFECTS[pendingVibration]);
    pendingVibration = null;
  }

  function updateOutput(result: MonitorResult, settings: Settings): void {
    const { state } = result;
    const hasAlarmEnded = alarmChannels !== null && !isAlarmOn(state);
    if (hasAlarmEnded || (mayBePlaying && !isAlertActive(state))) {
      alertOutput.stopOutput();
      alarmChannels = null;
    }
    mayBePlaying = isAlertActive(state);

    if (isAlarmOn(state)) loopAlarm(settings);
    playNudge(result, settings);
    playStatusVibration(result);
  }

  return { playAlert, updateOutput };
}
