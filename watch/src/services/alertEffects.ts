import type { AlertKind, OutputChannels } from '~/domain/monitor/output';
import type { StatusVibration } from '~/domain/monitor/statusVibration';
import type { AlertEffect } from './alertOutput';

const ALERT_VIBRATIONS: Record<AlertKind, Omit<AlertEffect, 'tone'>> = {
  nudge: { vibrationTimingsMs: [0, 250, 150, 250], vibrationAmplitude: 200 },
  alarm: { vibrationTimingsMs: [0, 500, 150, 500, 150, 500], vibrationAmplitude: 255 },
};

/** Softer than a nudge, and told apart by rhythm: one long, three short, and short then long. */
export const STATUS_EFFECTS: Record<StatusVibration, AlertEffect> = {
  recovered: { vibrationTimingsMs: [0, 600], vibrationAmplitude: 90, tone: null },
  budgetWarning: {
    vibrationTimingsMs: [0, 70, 160, 70, 160, 70],
    vibrationAmplitude: 110,
    tone: null,
  },
  budgetExhausted: { vibrationTimingsMs: [0, 70, 200, 700], vibrationAmplitude: 110, tone: null },
};

/** Tells the wearer that monitoring was stopped on the phone. */
export const REMOTE_STOP_EFFECT: AlertEffect = {
  vibrationTimingsMs: [0, 120],
  vibrationAmplitude: 160,
  tone: null,
};

export function getAlertEffect(
  kind: AlertKind,
  { hasVibration, hasSound }: OutputChannels,
): AlertEffect {
  const { vibrationTimingsMs, vibrationAmplitude } = ALERT_VIBRATIONS[kind];
  return {
    vibrationTimingsMs: hasVibration ? vibrationTimingsMs : [],
    vibrationAmplitude,
    tone: hasSound ? kind : null,
  };
}
