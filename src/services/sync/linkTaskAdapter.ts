import type { AppRegistry, AppState } from 'react-native';
import type { DeviceLinkModule } from '../../../modules/device-link';
import type { Logger } from '../platform/logger';

const TASK_KEY = 'DeviceLinkTask';

interface LinkTaskLibraries {
  deviceLink: Pick<DeviceLinkModule, 'setHeadlessTask'>;
  appRegistry: Pick<typeof AppRegistry, 'registerHeadlessTask'>;
  appState: Pick<typeof AppState, 'addEventListener'>;
}

/**
 * Runs `task` now, whenever the app is opened, and after each message and each change of the peers,
 * also without a screen. Call it once the runtime has subscribed to the link.
 */
export function startLinkTask(
  { deviceLink, appRegistry, appState }: LinkTaskLibraries,
  logger: Logger,
  task: () => Promise<void>,
): void {
  // React Native never reports a rejected headless task as finished.
  const runTask = () =>
    task().catch((error: unknown) => logger.logError(`${TASK_KEY} failed`, error));

  appRegistry.registerHeadlessTask(TASK_KEY, () => runTask);
  deviceLink.setHeadlessTask(TASK_KEY);
  appState.addEventListener('change', (state) => {
    if (state === 'active') void runTask();
  });
  void runTask();
}
