import { getDayLimit } from '~/domain/monitor/reducedLimit';
import type { DayLimitSource } from '~/features/monitor/reducedLimit';
import type { Localizer } from '~/i18n/localizer';
import type { WatchState } from '../../state/watchRuntime';

/** The setting that a stepper changes. The first two are shown as today's resulting limit. */
export type QuickSettingName = 'limitBpm' | 'adaptiveOffsetBpm' | 'snoozeMin';

interface StepperView {
  title: string;
  shownValue: number;
  unit?: string;
  detail?: string;
  spokenLabel: string;
}

export function selectDayLimitSource({ settings, summary }: WatchState): DayLimitSource {
  return { settings, date: summary.date, restingBpm: summary.restingBpm };
}

/** Without `restingBpm` the adaptive limit falls back to the fixed one, so that is what changes. */
export function getLimitSettingName(
  isAdaptive: boolean,
  restingBpm: number | null,
): QuickSettingName {
  return isAdaptive && restingBpm !== null ? 'adaptiveOffsetBpm' : 'limitBpm';
}

export function presentStepper(
  name: QuickSettingName,
  { settings, date, restingBpm }: DayLimitSource,
  { t }: Localizer,
): StepperView {
  if (name === 'snoozeMin') {
    return {
      title: t('watch.quickSettings.snooze'),
      shownValue: settings.snoozeMin,
      unit: t('watch.quickSettings.minutesUnit'),
      spokenLabel: t('watch.quickSettings.spokenSnooze', { count: settings.snoozeMin }),
    };
  }

  const limit = getDayLimit(settings, date, restingBpm);
  const view = { title: t('watch.quickSettings.limit'), shownValue: limit };
  if (settings.reducedLimitDate === date) {
    return {
      ...view,
      detail: t('watch.quickSettings.reducedLimit'),
      spokenLabel: t('watch.quickSettings.spokenReducedLimit', { limit }),
    };
  }
  if (name === 'adaptiveOffsetBpm') {
    const offset = settings.adaptiveOffsetBpm;
    return {
      ...view,
      detail: t('watch.quickSettings.adaptiveOffset', { offset }),
      spokenLabel: t('watch.quickSettings.spokenAdaptiveLimit', { limit, offset }),
    };
  }
  return { ...view, spokenLabel: t('watch.quickSettings.spokenLimit', { limit }) };
}
