import { getAdaptiveLimit } from '~/domain/monitor/limit';
import { WINDOW_DURATION_MS, WINDOW_PERIOD_MS } from '~/domain/monitor/samplingPeriod';
import type { NumericSettingName, SamplingMode, Settings } from '~/domain/settings';
import { MS_PER_SEC } from '~/domain/time';
import type { Localizer } from '~/i18n/localizer';
import type { PhoneState } from '~/state/phoneCore';

export function formatSettingValue(
  name: NumericSettingName,
  value: number,
  { t, formatSeconds, formatMinutes }: Localizer,
): string {
  switch (name) {
    case 'limitBpm':
      return t('common.bpmValue', { bpm: value });
    case 'adaptiveOffsetBpm':
    case 'activityMarginBpm':
      return t('settings.addedValue', { value: t('common.bpmValue', { bpm: value }) });
    case 'delaySec':
      return t('common.seconds', { count: value });
    case 'activityExtraDelaySec':
      return t('settings.addedValue', { value: t('common.seconds', { count: value }) });
    case 'nudgeIntervalSec':
      return formatSeconds(value);
    case 'snoozeMin':
    case 'dailyBudgetMin':
      return formatMinutes(value);
    case 'nudgesBeforeAlarm':
      return String(value);
  }
}

export function describeSettingsSync(
  state: Pick<PhoneState, 'connectionStatus' | 'hasPendingSettings'>,
  { t }: Localizer,
): string {
  if (state.connectionStatus !== 'connected') {
    return t(`app.connection.${state.connectionStatus}.title`);
  }
  return t(state.hasPendingSettings ? 'settings.sync.sending' : 'settings.sync.current');
}

interface AdaptiveLimitSettings extends Pick<
  Settings,
  'adaptiveLimit' | 'adaptiveOffsetBpm' | 'limitBpm'
> {
  /** On a low day, the stated limit is not the one in force. */
  isReduced?: boolean;
}

/** States the limit that following the resting rate gives, or would give if it were turned on. */
export function describeAdaptiveLimit(
  settings: AdaptiveLimitSettings,
  restingBpm: number | null,
  { t }: Localizer,
): string {
  const { adaptiveLimit, adaptiveOffsetBpm, limitBpm, isReduced } = settings;
  if (restingBpm === null) {
    if (!adaptiveLimit) return t('settings.adaptive.unknown');
    if (isReduced) return t('settings.adaptive.fallbackReduced');
    return t('settings.adaptive.fallback', { limitBpm });
  }

  const values = {
    restingBpm,
    offsetBpm: adaptiveOffsetBpm,
    limitBpm: getAdaptiveLimit(restingBpm, adaptiveOffsetBpm),
  };
  if (!adaptiveLimit) return t('settings.adaptive.preview', values);
  if (isReduced) return t('settings.adaptive.activeReduced', values);
  return t('settings.adaptive.active', values);
}

export type EscalationSettings = Pick<
  Settings,
  'limitBpm' | 'delaySec' | 'nudgeIntervalSec' | 'nudgesBeforeAlarm' | 'isAlarmEnabled'
>;

/** Describes the alerts of a rate that stays above the limit, timed from when it crosses. */
export function presentEscalation(
  { limitBpm, delaySec, nudgeIntervalSec, nudgesBeforeAlarm, isAlarmEnabled }: EscalationSettings,
  { t, formatSeconds }: Localizer,
) {
  const firstNudgeTime = formatSeconds(delaySec);
  const values = { limitBpm, delay: firstNudgeTime, interval: formatSeconds(nudgeIntervalSec) };
  if (!isAlarmEnabled) {
    return {
      firstNudgeTime,
      alarmTime: t('settings.escalation.noAlarm'),
      summary: t('settings.escalation.summaryWithoutAlarm', values),
    };
  }
  return {
    firstNudgeTime,
    alarmTime: formatSeconds(delaySec + nudgesBeforeAlarm * nudgeIntervalSec),
    summary: t('settings.escalation.summary', { ...values, count: nudgesBeforeAlarm }),
  };
}

/** Names `mode` with its longest time without a reading and its battery trade-off. */
export function presentSamplingMode(mode: SamplingMode, { t, formatSeconds }: Localizer) {
  const longestWaitSec = (WINDOW_PERIOD_MS[mode] - WINDOW_DURATION_MS) / MS_PER_SEC;
  return {
    title: t(`settings.sampling.${mode}.title`),
    subtitle: t('settings.sampling.subtitle', {
      wait: formatSeconds(longestWaitSec),
      battery: t(`settings.sampling.${mode}.battery`),
    }),
  };
}
