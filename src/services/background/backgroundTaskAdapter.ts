import type * as BackgroundTask from 'expo-background-task';
import type * as TaskManager from 'expo-task-manager';
import type { Logger } from '../platform/logger';

const TASK_NAME = 'FlushPendingWork';
const INTERVAL_MIN = 15;

interface BackgroundTaskLibraries {
  taskManager: Pick<typeof TaskManager, 'defineTask'>;
  backgroundTask: Pick<typeof BackgroundTask, 'registerTaskAsync' | 'BackgroundTaskResult'>;
}

/**
 * Asks Android to run `task` about every 15 minutes, which it does only with a network connection.
 * Call it while the bundle loads: the task manager unregisters a task that it finds undefined.
 */
export function registerBackgroundTask(
  { taskManager, backgroundTask }: BackgroundTaskLibraries,
  logger: Logger,
  task: () => Promise<void>,
): Promise<void> {
  taskManager.defineTask(TASK_NAME, async () => {
    try {
      await task();
      return backgroundTask.BackgroundTaskResult.Success;
    } catch (error) {
      logger.logError(`${TASK_NAME} failed`, error);
      return backgroundTask.BackgroundTaskResult.Failed;
    }
  });

  return backgroundTask
    .registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MIN })
    .catch((error: unknown) => logger.logError(`Failed to register ${TASK_NAME}`, error));
}
