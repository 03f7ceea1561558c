import { getDayBudgetMin, getDayLimit } from '~/domain/monitor/reducedLimit';
import type { Settings } from '~/domain/settings';
import type { LocalDate } from '~/domain/time';
import type { Localizer } from '~/i18n/localizer';

export interface DayLimitSource {
  settings: Settings;
  date: LocalDate;
  restingBpm: number | null;
}

/** Returns the "Low day" switch. `limitBpm` and `budgetMin` are the values while it is on. */
export function presentReducedLimit(
  { settings, date, restingBpm }: DayLimitSource,
  { t }: Localizer,
) {
  const reducedSettings = { ...settings, reducedLimitDate: date };
  const limitBpm = getDayLimit(reducedSettings, date, restingBpm);
  const budgetMin = getDayBudgetMin(reducedSettings, date);
  const isOn = settings.reducedLimitDate === date;
  const detail = isOn
    ? t('monitor.reducedLimit.on', { limitBpm, budgetMin })
    : t('monitor.reducedLimit.off');
  return { isOn, detail, limitBpm, budgetMin };
}
