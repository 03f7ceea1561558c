import { getDayBudgetMin, getDayLimit } from '~/domain/monitor/reducedLimit';
import type { PhoneState } from '~/state/phoneCore';

/** A day has no summary before it is monitored, so until then the watch's status gives the rate. */
export function selectRestingBpm({ today, watchStatus }: PhoneState): number | null {
  return (today.summary ?? watchStatus?.monitor)?.restingBpm ?? null;
}

/** Selects today's limit according to the phone's settings, without the activity margin. */
export function selectDayLimit(state: PhoneState): number {
  return getDayLimit(state.settings, state.today.date, selectRestingBpm(state));
}

export function selectDayBudgetMin({ settings, today }: PhoneState): number {
  return getDayBudgetMin(settings, today.date);
}

export function selectIsLimitReduced({ settings, today }: PhoneState): boolean {
  return settings.reducedLimitDate === today.date;
}

/** Selects the values that the watch counts by: its last reported ones while a change is pending. */
export function selectConfirmedDayValues(state: PhoneState): {
  limitBpm: number;
  budgetMin: number;
} {
  const { hasPendingSettings, today, watchStatus } = state;
  if (hasPendingSettings && today.summary) return today.summary;
  const reportedLimit =
    hasPendingSettings && watchStatus?.monitor.phase !== 'off'
      ? watchStatus?.monitor.effectiveLimit
      : undefined;
  return { limitBpm: reportedLimit ?? selectDayLimit(state), budgetMin: selectDayBudgetMin(state) };
}
