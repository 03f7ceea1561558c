import { isDateInScope } from '~/domain/logScope';
import type { LogScope } from '~/domain/records';
import type { Unsubscribe } from '~/services/platform/emitter';
import type { WatchCommand } from '~/services/sync/watchCommand';
import { REMOTE_STOP_EFFECT } from '../services/alertEffects';
import type { MonitorControls } from './monitorControls';
import type { MonitorLoop } from './monitorLoop';
import { openDay } from './openDay';
import type { WatchDependencies } from './watchRuntime';

/** Applies the phone's edits, commands and deletions to the monitor. */
export function subscribeToPhoneRequests(
  { services, endpoint, store }: WatchDependencies,
  loop: MonitorLoop,
  controls: MonitorControls,
): Unsubscribe[] {
  function handleRemoteChange(): void {
    const isStoppedByPhone = store.getState().monitor.phase !== 'off' && !endpoint.isRunning();
    controls.refreshMonitor();
    if (isStoppedByPhone) services.alertOutput.playEffect(REMOTE_STOP_EFFECT);
  }

  function handleCommand(command: WatchCommand): void {
    switch (command.type) {
      case 'snooze':
        loop.dispatchAction({ type: 'snooze' });
        break;
      case 'testAlert':
        loop.playAlert(command.kind, endpoint.getSettings());
        break;
      case 'requestPermission':
        void controls.requestPermission(command.name);
    }
  }

  function handleLogDelete(scope: LogScope): void {
    const { date } = store.getState().summary;
    if (!isDateInScope(date, scope)) return;
    const day = openDay(endpoint.log, date, endpoint.getSettings());
    store.setState(day);
    loop.dispatchAction({ type: 'logDelete', summary: day.summary });
  }

  return [
    endpoint.onRemoteChange(handleRemoteChange),
    endpoint.onCommand(handleCommand),
    endpoint.onLogDelete(handleLogDelete),
  ];
}
