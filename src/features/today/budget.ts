import { getOverBudgetMin, getRemainingBudgetMin } from '~/domain/monitor/budget';
import type { Localizer } from '~/i18n/localizer';
import type { PhoneState } from '~/state/phoneCore';
import type { Tone } from '~/theme/colors';
import { selectConfirmedDayValues } from './daySelectors';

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

/** A disconnected watch may have used more of the budget, so its last total is not shown as current. */
export function presentTodayBudget(
  state: PhoneState,
  utcOffsetMin: number,
  localizer: Localizer,
): BudgetView {
  const { t, formatTime } = localizer;
  const { connectionStatus, lastSyncAt, today } = state;
  const { budgetMin } = selectConfirmedDayValues(state);
  const view = presentBudget(budgetMin, today.summary?.minutesAbove ?? 0, localizer);
  const isDisconnected = connectionStatus !== 'connected' && connectionStatus !== 'checking';
  if (!isDisconnected || lastSyncAt === null) return view;

  if (today.summary === null) {
    return {
      remaining: t('today.budget.unknown'),
      usage: t('today.budget.notSynced'),
      fraction: 0,
      tone: 'neutral',
    };
  }
  const time = formatTime({ ts: lastSyncAt, utcOffsetMin });
  return { ...view, usage: t('today.budget.asOf', { time }), tone: 'neutral' };
}
