import { useMemo } from 'react';
import type { LocalDate } from '~/domain/time';
import type { LogReader } from '~/services/storage/logReader';
import { usePhoneRuntime, usePhoneState } from './phoneContext';
import { useAnnotations } from './useAnnotations';

/** Returns the log as a memo dependency: its identity changes whenever a past day does. */
export function useLogHistory(): LogReader {
  const { log } = usePhoneRuntime();
  const revision = usePhoneState((state) => state.historyRevision);
  return useMemo(() => ({ ...log, revision }), [log, revision]);
}

/** Returns the dates with records, and as `allDates` also those that have only an annotation. */
export function useLogDates(): { recordedDates: LocalDate[]; allDates: LocalDate[] } {
  const history = useLogHistory();
  const annotations = useAnnotations();
  return useMemo(() => {
    const recordedDates = history.listDates();
    return {
      recordedDates,
      allDates: [...new Set([...recordedDates, ...annotations.listDates()])],
    };
  }, [history, annotations]);
}
