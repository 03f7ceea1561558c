import { createEmitter } from '../platform/emitter';
import type { Logger } from '../platform/logger';
import type { StorageProblem } from './keyValueStore';

/**
 * On a full disk, a store with free space in its file still accepts writes. Such writes end a
 * failure only after this many in a row, so that the warning does not flicker.
 */
const RECOVERY_WRITE_COUNT = 10;

/** Derives the problem to show from the outcomes of reads and writes. */
export function createProblemTracker(logger: Logger) {
  const changes = createEmitter<StorageProblem | null>();
  const problems = new Set<StorageProblem>();
  const failingStoreIds = new Set<string>();
  let successCount = 0;

  function getProblem(): StorageProblem | null {
    if (problems.has('writeFailed')) return 'writeFailed';
    return problems.has('unreadable') ? 'unreadable' : null;
  }

  function updateProblems(update: () => void): void {
    const previousProblem = getProblem();
    update();
    if (getProblem() !== previousProblem) changes.emit(getProblem());
  }

  return {
    getProblem,
    onProblemChange: changes.subscribe,
    dismissProblem: () => updateProblems(() => problems.clear()),
    reportUnreadable: (storeId: string, key: string) => {
      logger.logError(`Value "${key}" of store "${storeId}" is unreadable`);
      updateProblems(() => problems.add('unreadable'));
    },
    /** Only the first failure of a series is logged. */
    reportWriteFailure: (storeId: string, cause: unknown) => {
      const isFirstFailure = failingStoreIds.size === 0;
      failingStoreIds.add(storeId);
      successCount = 0;
      if (!isFirstFailure) return;
      logger.logError(`Writing to store "${storeId}" failed`, cause);
      updateProblems(() => problems.add('writeFailed'));
    },
    reportWriteSuccess: (storeId: string) => {
      if (failingStoreIds.size === 0) return;
      successCount += 1;
      if (!failingStoreIds.has(storeId) && successCount < RECOVERY_WRITE_COUNT) return;
      failingStoreIds.clear();
      updateProblems(() => problems.delete('writeFailed'));
    },
  };
}
