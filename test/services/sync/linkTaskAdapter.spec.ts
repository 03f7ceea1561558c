import type { AppStateStatus } from 'react-native';
import { startLinkTask } from '~/services/sync/linkTaskAdapter';
import { createFakeLogger } from '../../../dev/platform-fake';

function startTestTask() {
  const taskProviders = new Map();
  const setHeadlessTask = jest.fn();
  const addEventListener = jest.fn();
  const logger = createFakeLogger();
  const task = jest.fn().mockResolvedValue(undefined);
  startLinkTask(
    {
      deviceLink: { setHeadlessTask },
      appRegistry: { registerHeadlessTask: (key, provider) => taskProviders.set(key, provider) },
      appState: { addEventListener },
    },
    logger,
    task,
  );
  const [taskKey] = setHeadlessTask.mock.lastCall;
  const [, handleAppState] = addEventListener.mock.lastCall;
  return {
    task,
    logger,
    runHeadlessTask: taskProviders.get(taskKey)(),
    setAppState: (state: AppStateStatus) => handleAppState(state),
  };
}

it('runs the task at start-up', () => {
  expect(startTestTask().task).toHaveBeenCalledTimes(1);
});

it('runs the task under the key that the native module was given', async () => {
  const { task, runHeadlessTask } = startTestTask();
  task.mockClear();

  await runHeadlessTask();

  expect(task).toHaveBeenCalledTimes(1);
});

it('logs a failure and still finishes the headless task', async () => {
  const { task, logger, runHeadlessTask } = startTestTask();
  task.mockRejectedValue(new Error('Flush failed'));

  await runHeadlessTask();

  expect(logger.messages).toEqual(['DeviceLinkTask failed']);
});

it.each([
  [1, 'active'],
  [0, 'background'],
] as const)('runs the task %i times when the app state becomes %s', (expectedCallCount, state) => {
  const { task, setAppState } = startTestTask();
  task.mockClear();

  setAppState(state);

  expect(task).toHaveBeenCalledTimes(expectedCallCount);
});
