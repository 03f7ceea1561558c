import { registerBackgroundTask } from '~/services/background/backgroundTaskAdapter';
import { createFakeLogger } from '../../../dev/platform-fake';

const BackgroundTaskResult = { Success: 1, Failed: 2 } as const;

async function registerTestTask(registerTaskAsync = jest.fn().mockResolvedValue(undefined)) {
  const defineTask = jest.fn();
  const logger = createFakeLogger();
  const task = jest.fn().mockResolvedValue(undefined);
  await registerBackgroundTask(
    { taskManager: { defineTask }, backgroundTask: { registerTaskAsync, BackgroundTaskResult } },
    logger,
    task,
  );
  const [taskName, executeTask] = defineTask.mock.lastCall;
  return { task, taskName, executeTask, registerTaskAsync, logger };
}

it('schedules the defined task every 15 minutes', async () => {
  const { taskName, registerTaskAsync } = await registerTestTask();

  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});

it('runs the task and reports success', async () => {
  const { task, executeTask } = await registerTestTask();

  await expect(executeTask()).resolves.toBe(BackgroundTaskResult.Success);

  expect(task).toHaveBeenCalledTimes(1);
});

it('reports failure when the task rejects', async () => {
  const { task, executeTask } = await registerTestTask();
  task.mockRejectedValue(new Error('Flush failed'));

  await expect(executeTask()).resolves.toBe(BackgroundTaskResult.Failed);
});

it('logs a failed registration', async () => {
  const { logger } = await registerTestTask(jest.fn().mockRejectedValue(new Error('Unavailable')));

  expect(logger.messages).toEqual(['Failed to register FlushPendingWork']);
});
