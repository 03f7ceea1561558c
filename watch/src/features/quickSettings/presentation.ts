import { getAdaptiveLimit } from '~/domain/monitor/limit';
import type { Localizer } from '~/i18n/localizer';

/** The setting that a stepper changes. The offset is shown as the limit that it results in. */
export type QuickSetting =
  { name: 'limitBpm' | 'snoozeMin' } | { name: 'adaptiveOffsetBpm'; restingBpm: number };

interface StepperView {
  title: string;
  shownValue: number;
  unit?: string;
  detail?: string;
  spokenLabel: string;
}

/** Without `restingBpm` the adaptive limit falls back to the fixed one, so that is what changes. */
export function getLimitSetting(isAdaptive: boolean, restingBpm: number | null): QuickSetting {
  if (!isAdaptive || restingBpm === null) return { name: 'limitBpm' };
  return { name: 'adaptiveOffsetBpm', restingBpm };
}

export function presentStepper(
  setting: QuickSetting,
  value: number,
  { t }: Localizer,
): StepperView {
  switch (setting.name) {
    case 'limitBpm':
      return {
        title: t('watch.quickSettings.limit'),
        shownValue: value,
        spokenLabel: t('watch.quickSettings.spokenLimit', { limit: value }),
      };
    case 'adaptiveOffsetBpm': {
      const limit = getAdaptiveLimit(setting.restingBpm, value);
      return {
        title: t('watch.quickSettings.limit'),
        shownValue: limit,
        detail: t('watch.quickSettings.adaptiveOffset', { offset: value }),
        spokenLabel: t('watch.quickSettings.spokenAdaptiveLimit', { limit, offset: value }),
      };
    }
    case 'snoozeMin':
      return {
        title: t('watch.quickSettings.snooze'),
        shownValue: value,
        unit: t('watch.quickSettings.minutesUnit'),
        spokenLabel: t('watch.quickSettings.spokenSnooze', { count: value }),
      };
  }
}
