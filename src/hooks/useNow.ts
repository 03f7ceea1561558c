import { useEffect, useReducer } from 'react';
import type { Instant } from '~/domain/time';
import type { Clock } from '~/services/platform/clock';

/** Returns the current time, and renders again every `intervalMs` unless that is null. */
export function useNow(clock: Clock, intervalMs: number | null): Instant {
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);

  useEffect(() => {
    if (intervalMs === null) return;
    const interval = setInterval(requestRender, intervalMs);
    return () => clearInterval(interval);
  }, [intervalMs]);

  return clock.getNow();
}
