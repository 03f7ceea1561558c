import { sum } from 'd3-array';
import { addDays } from '~/domain/time';
import type { Localizer } from '~/i18n/localizer';
import { findRuns } from '../charts/slots';
import type { Period } from './period';

/** Marks a day of post-exertional malaise (PEM), which the screens call a crash day. */
export const PEM_MARK = { symbol: 'diamond', color: 'text' } as const;

/** Consecutive PEM days. */
interface PemRun {
  label: string;
  dayCount: number;
}

/** Returns the runs of `period`, oldest first. */
export function listPemRuns(
  { firstDate, annotations }: Period,
  { t, formatDate }: Localizer,
): PemRun[] {
  return findRuns(annotations, ({ hasPem }) => hasPem).map(({ min, max }) => {
    const start = formatDate(addDays(firstDate, min), 'short');
    const end = formatDate(addDays(firstDate, max - 1), 'short');
    const dayCount = max - min;
    return { label: dayCount === 1 ? start : t('trends.dateRange', { start, end }), dayCount };
  });
}

export function describePemRuns(runs: readonly PemRun[]): { count: number; dates: string } {
  return {
    count: sum(runs, (run) => run.dayCount),
    dates: runs.map((run) => run.label).join(', '),
  };
}

/** Formats as `3 crash days: 2 Jan, 5 Jan to 6 Jan.` Returns null for a period without one. */
export function formatPemDays(period: Period, localizer: Localizer): string | null {
  const runs = listPemRuns(period, localizer);
  return runs.length === 0 ? null : localizer.t('annotations.crashDayList', describePemRuns(runs));
}

export function listPemDayIndexes({ annotations }: Period): number[] {
  return annotations.flatMap(({ hasPem }, index) => (hasPem ? index : []));
}
