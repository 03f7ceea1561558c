import { useMemo } from 'react';
import type { LocalDate } from '~/domain/time';
import { usePhoneState } from '~/state/phoneContext';
import { useLogHistory } from '~/state/useLogHistory';
import type { DateRange } from './calendarDates';
import { getDayStatus, type DayStatus } from './presentation';

/** Returns the function that looks up the status of a date in the range. Loads no reading. */
export function useDayStatuses({ firstDate, lastDate }: DateRange): (date: LocalDate) => DayStatus {
  const history = useLogHistory();
  const todayDate = usePhoneState((state) => state.today.date);
  const todayStatus = usePhoneState((state) => getDayStatus(state.today.summary));
  const summaries = useMemo(
    () => history.loadOverviews(firstDate, lastDate).map(({ summary }) => summary),
    [history, firstDate, lastDate],
  );

  return (date) => {
    if (date === todayDate) return todayStatus;
    return getDayStatus(summaries.find((summary) => summary.date === date) ?? null);
  };
}
