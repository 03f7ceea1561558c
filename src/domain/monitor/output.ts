import type { Settings } from '../settings';

export type AlertKind = 'nudge' | 'alarm';

export interface OutputChannels {
  hasVibration: boolean;
  hasSound: boolean;
}

/** Applies the mute rules: every muted alert vibrates, and only the alarm keeps its sound. */
export function getOutputChannels(
  kind: AlertKind,
  settings: Settings,
  isMuted: boolean,
): OutputChannels {
  const mode = kind === 'nudge' ? settings.nudgeOutput : settings.alarmOutput;
  const isSilenced = isMuted && kind === 'nudge';
  return {
    hasVibration: mode !== 'sound' || isMuted,
    hasSound: mode !== 'vibrate' && !isSilenced,
  };
}
