import type { Clock } from '../platform/clock';
import type { Logger } from '../platform/logger';
import type { LogReader } from '../storage/logReader';
import { loadHealthBatch, MAX_BATCH_SIZE } from './healthBatch';
import type { HealthProgress } from './healthProgress';
import type { HealthFailure, HealthStore } from './healthStore';

/** Keeps a cycle within a background task's time limit and Health Connect's call quota. */
const MAX_BATCHES_PER_CYCLE = 25;

interface CycleDependencies {
  log: LogReader;
  healthStore: HealthStore;
  clock: Clock;
  logger: Logger;
  /** Returns false when `progress` was not stored, which ends the cycle. */
  commitProgress: (progress: HealthProgress) => boolean;
}

/**
 * Writes the readings after the cursor, batch by batch, and resolves to the failure that ended
 * the cycle, if any. An invalid batch is halved until the invalid record is found and skipped.
 */
export async function writePendingReadings(
  initialProgress: HealthProgress,
  { log, healthStore, clock, logger, commitProgress }: CycleDependencies,
): Promise<HealthFailure | null> {
  // Read once, so that readings which arrive during the cycle wait for the next.
  const nowTs = clock.getNow().ts;
  let progress = initialProgress;
  let maxRecordCount = MAX_BATCH_SIZE;

  for (let batchIndex = 0; batchIndex < MAX_BATCHES_PER_CYCLE; batchIndex += 1) {
    const batch = loadHealthBatch(log, { ...progress, nowTs, maxRecordCount });
    if (batch === null) break;

    const result =
      batch.samples.length > 0 ? await healthStore.writeHeartRate(batch.samples) : 'empty';
    switch (result) {
      case 'empty':
        break;
      case 'written':
        progress = { ...progress, lastWriteAt: nowTs };
        break;
      case 'invalid':
        if (batch.recordCount > 1) {
          maxRecordCount = Math.ceil(batch.recordCount / 2);
          continue;
        }
        logger.logWarning('Skipped a record that the health store rejected as invalid');
        maxRecordCount = MAX_BATCH_SIZE;
        break;
      default:
        return result;
    }

    progress = { ...progress, cursor: batch.nextCursor };
    if (!commitProgress(progress)) return 'failed';
  }
  return null;
}
