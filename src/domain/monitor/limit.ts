import { clampToRange } from '../range';
import { NUMERIC_SETTINGS, type Settings } from '../settings';

export function getAdaptiveLimit(restingBpm: number, adaptiveOffsetBpm: number): number {
  return clampToRange(restingBpm + adaptiveOffsetBpm, NUMERIC_SETTINGS.limitBpm);
}

/** Returns the limit without the activity margin. Without `restingBpm`, the fixed limit applies. */
export function getBaseLimit(settings: Settings, restingBpm: number | null): number {
  if (!settings.adaptiveLimit || restingBpm === null) return settings.limitBpm;
  return getAdaptiveLimit(restingBpm, settings.adaptiveOffsetBpm);
}

export function getEffectiveLimit(
  settings: Settings,
  baseLimit: number,
  isActive: boolean,
): number {
  return settings.activityAware && isActive ? baseLimit + settings.activityMarginBpm : baseLimit;
}

export function getEffectiveDelaySec(settings: Settings, isActive: boolean): number {
  const { activityAware, activityExtraDelaySec, delaySec } = settings;
  return activityAware && isActive ? delaySec + activityExtraDelaySec : delaySec;
}
