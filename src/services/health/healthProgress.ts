import { z } from 'zod';
import { MS_PER_MIN, type Instant } from '~/domain/time';
import type { LogCursor } from '../storage/logReader';

export const CYCLE_INTERVAL_MS = 15 * MS_PER_MIN;

export const healthProblemSchema = z.enum([
  'refused',
  'revoked',
  'unavailable',
  'updateRequired',
  'requestFailed',
  'writeFailed',
]);
export type HealthProblem = z.infer<typeof healthProblemSchema>;

export const healthProgressSchema = z.object({
  /** The position after the last reading that was written or skipped. */
  cursor: z.record(z.string(), z.int()),
  /** When the toggle was turned on. Older readings are skipped, also if they arrive later. */
  startTs: z.number(),
  lastCycleMonotonicMs: z.number(),
  lastWriteAt: z.number().nullable(),
});
export type HealthProgress = z.infer<typeof healthProgressSchema>;

export function createProgress(cursor: LogCursor, now: Instant): HealthProgress {
  return { cursor, startTs: now.ts, lastCycleMonotonicMs: now.monotonicMs, lastWriteAt: null };
}

/** Returns the progress at the start of the next cycle, or null while that is not due. */
export function startNextCycle(progress: HealthProgress, now: Instant): HealthProgress | null {
  // After a reboot, the time since boot is a lower bound on the time since the last cycle.
  const hasRebooted = now.monotonicMs < progress.lastCycleMonotonicMs;
  const elapsedMs = now.monotonicMs - (hasRebooted ? 0 : progress.lastCycleMonotonicMs);
  if (elapsedMs < CYCLE_INTERVAL_MS) return null;

  // If the wall clock was set back to before `startTs`, every new reading would be skipped.
  const startTs = Math.min(progress.startTs, now.ts - elapsedMs);
  return { ...progress, startTs, lastCycleMonotonicMs: now.monotonicMs };
}
