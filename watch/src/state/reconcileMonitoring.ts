import type { StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { MonitorAction } from '~/domain/monitor/input';
import type { WatchServices, WatchState } from './watchRuntime';

/**
 * Starts or stops the foreground service to match `isRequested` and the permission, and returns the
 * action that makes the monitor follow it. The monitor never claims to run without the service.
 */
export function reconcileMonitoring(
  isRequested: boolean,
  { foregroundService, permissions }: WatchServices,
  store: StoreApi<WatchState>,
): MonitorAction {
  const statuses = permissions.getStatuses();
  if (!shallow(statuses, store.getState().permissions)) store.setState({ permissions: statuses });

  const shouldRun =
    isRequested && statuses.heartRate === 'granted' && store.getState().hasHeartRateSensor;
  const isServiceStopped = foregroundService.getStatus() === 'stopped';
  if (shouldRun && isServiceStopped) foregroundService.startService();
  if (!shouldRun && !isServiceStopped) foregroundService.stopService();

  const serviceStatus = foregroundService.getStatus();
  const isStartBlocked = shouldRun && serviceStatus === 'blocked';
  if (isStartBlocked !== store.getState().isStartBlocked) store.setState({ isStartBlocked });

  if (!shouldRun || isStartBlocked) return { type: 'stop' };
  return { type: serviceStatus === 'running' ? 'start' : 'deadline' };
}
