import { useMemo } from 'react';
import type { LogReader } from '~/services/storage/logReader';
import { usePhoneRuntime, usePhoneState } from './phoneContext';

/** Returns the log as a memo dependency: its identity changes whenever a past day does. */
export function useLogHistory(): LogReader {
  const { log } = usePhoneRuntime();
  const revision = usePhoneState((state) => state.historyRevision);
  return useMemo(() => ({ ...log, revision }), [log, revision]);
}
