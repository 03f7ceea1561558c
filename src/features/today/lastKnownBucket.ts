import { getBucketIndex } from '~/domain/dayLog';
import { clampToRange } from '~/domain/range';
import { getTimeOfDayMs, type ZonedTime } from '~/domain/time';
import type { PhoneState } from '~/state/phoneCore';

/**
 * Returns the last of today's buckets that the phone knows about. A disconnected watch may still be
 * recording, so the time since the last sync is not drawn as unmonitored.
 */
export function getLastKnownBucketIndex(
  { connectionStatus, lastSyncAt }: Pick<PhoneState, 'connectionStatus' | 'lastSyncAt'>,
  now: ZonedTime,
): number {
  if (connectionStatus === 'connected' || lastSyncAt === null) return getBucketIndex(now);
  const ts = clampToRange(lastSyncAt, { min: now.ts - getTimeOfDayMs(now), max: now.ts });
  return getBucketIndex({ ts, utcOffsetMin: now.utcOffsetMin });
}
