import type { Reading } from '~/domain/records';
import type { MonitorState } from '~/domain/status';

export const WATCHING_MONITOR: MonitorState = {
  phase: 'watching',
  aboveSince: null,
  nudgeCount: 0,
  snoozeUntil: null,
  quietUntil: null,
  sensorStatus: 'valid',
  effectiveLimit: 100,
};

export function createReading(fields: Pick<Reading, 'ts' | 'bpm'> & Partial<Reading>): Reading {
  return {
    utcOffsetMin: 0,
    accuracy: 'high',
    continuous: false,
    activityActive: false,
    effectiveLimit: 100,
    ...fields,
  };
}
