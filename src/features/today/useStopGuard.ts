import { useEffect, useState } from 'react';
import { isEscalating } from '~/domain/status';
import { MS_PER_SEC } from '~/domain/time';
import { usePhoneState } from '~/state/phoneContext';

const GUARD_DURATION_MS = 3 * MS_PER_SEC;

/**
 * Returns true for `GUARD_DURATION_MS` after an alert ends. The monitoring switch then moves to
 * where the Snooze button was, and a late or double tap must not stop monitoring.
 */
export function useStopGuard(): boolean {
  const hasAlert = usePhoneState(
    ({ watchStatus }) => watchStatus !== null && isEscalating(watchStatus.monitor.phase),
  );
  const [hadAlert, setHadAlert] = useState(hasAlert);
  if (hasAlert && !hadAlert) setHadAlert(true);
  const isGuarded = hadAlert && !hasAlert;

  useEffect(() => {
    if (!isGuarded) return;
    const timeout = setTimeout(() => setHadAlert(false), GUARD_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [isGuarded]);

  return isGuarded;
}
