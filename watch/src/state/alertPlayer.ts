import { shallow } from 'zustand/vanilla/shallow';
import type { MonitorResult } from '~/domain/monitor/advanceMonitor';
import { isAlarmOn, isAlertActive } from '~/domain/monitor/engineState';
import { getOutputChannels, type AlertKind, type OutputChannels } from '~/domain/monitor/output';
import type { Settings } from '~/domain/settings';
import { getAlertEffect, STATUS_EFFECTS } from '../services/alertEffects';
import type { AlertOutput } from '../services/alertOutput';

/** Keeps vibration and sound in step with the monitor. */
export function createAlertPlayer(alertOutput: AlertOutput) {
  // The previous JavaScript instance may have left an alarm running.
  let mayBePlaying = true;
  let alarmChannels: OutputChannels | null = null;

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

  function updateOutput(
    { state, records, statusVibration }: MonitorResult,
    settings: Settings,
  ): void {
    const hasAlarmEnded = alarmChannels !== null && !isAlarmOn(state);
    if (hasAlarmEnded || (mayBePlaying && !isAlertActive(state))) {
      alertOutput.stopOutput();
      alarmChannels = null;
    }
    mayBePlaying = isAlertActive(state);

    if (isAlarmOn(state)) loopAlarm(settings);
    if (records.events.some((event) => event.type === 'nudge')) playAlert('nudge', settings);
    else if (statusVibration !== null) alertOutput.playEffect(STATUS_EFFECTS[statusVibration]);
  }

  return { playAlert, updateOutput };
}
