import { getOverBudgetMin, getRemainingBudgetMin } from '~/domain/monitor/budget';
import type { Localizer } from '~/i18n/localizer';
import type { Tone } from '~/theme/colors';

const LOW_BUDGET_FRACTION = 0.25;

interface BudgetView {
  remaining: string;
  usage: string;
  /** The part of the budget that is left, from 0 to 1. */
  fraction: number;
  tone: Tone;
}

export function presentBudget(
  budgetMin: number,
  minutesAbove: number,
  { t, formatMinutes }: Localizer,
): BudgetView {
  const remainingMin = getRemainingBudgetMin({ budgetMin, minutesAbove });
  const overMin = getOverBudgetMin({ budgetMin, minutesAbove });
  const remaining = t('monitor.minutesLeft', { count: remainingMin });
  if (overMin > 0) {
    const usage = t('today.budget.over', { duration: formatMinutes(overMin) });
    return { remaining, usage, fraction: 0, tone: 'alert' };
  }

  const fraction = budgetMin === 0 ? 0 : remainingMin / budgetMin;
  return {
    remaining,
    usage: t('today.budget.used', { usedMin: budgetMin - remainingMin, budgetMin }),
    fraction,
    tone: fraction <= LOW_BUDGET_FRACTION ? 'warning' : 'accent',
  };
}
