import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { shallow } from 'zustand/shallow';
import { usePhoneRuntime } from '~/state/phoneContext';
import type { PhoneState } from '~/state/phoneCore';
import { loadPeriod, type Period } from './period';

/** Selects the values whose change is visible in a trend. Most readings change none of them. */
function selectRevision({ today, historyRevision }: PhoneState, annotationRevision: number) {
  return {
    date: today.date,
    historyRevision,
    annotationRevision,
    episodeCount: today.episodes.length,
    isMonitored: (today.summary?.minutesMonitored ?? 0) > 0,
    minutesAbove: Math.ceil(today.summary?.minutesAbove ?? 0),
    budgetMin: today.summary?.budgetMin,
    limitBpm: today.summary?.limitBpm,
  };
}

/** Returns the `dayCount` days until today. It follows the log only while the screen is focused. */
export function usePeriod(dayCount: number): Period {
  const { log, store, annotations } = usePhoneRuntime();
  const readRevision = useCallback(
    () => selectRevision(store.getState(), annotations.store.getState().revision),
    [store, annotations],
  );
  const [revision, setRevision] = useState(readRevision);

  useFocusEffect(
    useCallback(() => {
      function updateRevision() {
        const nextRevision = readRevision();
        if (!shallow(revision, nextRevision)) setRevision(nextRevision);
      }
      updateRevision();
      return store.subscribe(updateRevision);
    }, [store, revision, readRevision]),
  );

  return useMemo(
    () => loadPeriod(log, annotations.reader, revision.date, dayCount),
    [log, annotations, revision, dayCount],
  );
}
