import { useSyncExternalStore } from 'react';
import { useNow } from '~/hooks/useNow';
import type { Clock } from '~/services/platform/clock';
import type { FakeSurface } from '../surfaces-fake';

const EXPIRY_CHECK_INTERVAL_MS = 1000;

/** Returns what Android would show on `surface` now. */
export function useSurfaceContent<Content>(
  surface: FakeSurface<Content>,
  clock: Clock,
): Content | null {
  useNow(clock, EXPIRY_CHECK_INTERVAL_MS);
  return useSyncExternalStore(surface.onUpdate, () => surface.getContent(clock.getNow().ts));
}
