import { shallow } from 'zustand/vanilla/shallow';
import { getEarliestDeadline } from '~/domain/deadline';
import { advanceMonitor, type MonitorResult } from '~/domain/monitor/advanceMonitor';
import { createEngineState, getMonitorState, type EngineState } from '~/domain/monitor/engineState';
import type { MonitorAction } from '~/domain/monitor/input';
import { getNextDeadline } from '~/domain/monitor/nextDeadline';
import type { WatchStatus } from '~/domain/status';
import { getLocalDate } from '~/domain/time';
import { createAlertPlayer } from './alertPlayer';
import { createLogRecorder } from './logRecorder';
import { createMonitorCheckpoint } from './monitorCheckpoint';
import { createNotifier } from './notifier';
import { openDay } from './openDay';
import type { WatchDependencies } from './watchRuntime';

/** Passes each input through `advanceMonitor` and applies the result to the services and store. */
export function createMonitorLoop({
  services,
  localizer,
  valueStore,
  endpoint,
  store,
}: WatchDependencies) {
  const { clock, scheduler, sensors, logger } = services;
  const alertPlayer = createAlertPlayer(services.alertOutput);
  const notifier = createNotifier(services.notifications, localizer);
  const logRecorder = createLogRecorder(endpoint, store);
  const checkpoint = createMonitorCheckpoint(valueStore);
  let engine = createEngineState(clock.getNow(), store.getState().summary);
  let status: WatchStatus | undefined;
  /** Undefined when the scheduler must be set whatever the next deadline is. */
  let scheduledMs: number | null | undefined;

  function updateSensor(previous: EngineState): void {
    if (engine.sensor?.registrationCount === previous.sensor?.registrationCount) return;
    if (engine.sensor === null) sensors.stopHeartRate();
    else sensors.startHeartRate();
  }

  function updateNotifications(): void {
    const isPermissionMissing =
      endpoint.isRunning() && store.getState().permissions.heartRate !== 'granted';
    notifier.updateNotifications(engine, isPermissionMissing);
  }

  function updateStore({ records }: MonitorResult): void {
    const monitor = getMonitorState(engine);
    store.setState((current) => ({
      monitor: shallow(monitor, current.monitor) ? current.monitor : monitor,
      latestReading:
        monitor.phase === 'off' ? null : (records.readings.at(-1) ?? current.latestReading),
      summary: engine.summary,
      settings: endpoint.getSettings(),
    }));
  }

  function saveCheckpoint(): void {
    checkpoint.saveState(store.getState().monitor);
  }

  function publishStatus(): void {
    const { monitor, permissions, hasHeartRateSensor, isStartBlocked } = store.getState();
    if (
      status?.monitor !== monitor ||
      status.permissions !== permissions ||
      status.hasHeartRateSensor !== hasHeartRateSensor ||
      status.isStartBlocked !== isStartBlocked
    ) {
      status = { monitor, permissions, hasHeartRateSensor, isStartBlocked };
    }
    endpoint.publishStatus(status);
  }

  function scheduleDeadline(): void {
    const deadlineMs = getEarliestDeadline([
      getNextDeadline(engine, endpoint.getSettings()),
      endpoint.getNextDeadline(),
    ]);
    if (deadlineMs !== scheduledMs) scheduler.setDeadline(deadlineMs);
    scheduledMs = deadlineMs;
  }

  /** A failure in one step must not keep the later ones, or the next alert, from running. */
  function runStep(stepName: string, step: () => void): void {
    try {
      step();
    } catch (error) {
      logger.logError(`Monitor step ${stepName} failed`, error);
    }
  }

  function dispatchAction(action: MonitorAction): void {
    const now = clock.getNow();
    const settings = endpoint.getSettings();
    const date = getLocalDate(now);
    const nextDay =
      date === engine.summary.date ? undefined : openDay(endpoint.log, date, settings);

    const previous = engine;
    const result = advanceMonitor(
      previous,
      { ...action, now, nextSummary: nextDay?.summary },
      settings,
    );
    engine = result.state;

    runStep('updateOutput', () => alertPlayer.updateOutput(result, settings));
    runStep('updateSensor', () => updateSensor(previous));
    runStep('updateNotifications', updateNotifications);
    if (nextDay) runStep('openDay', () => store.setState(nextDay));
    runStep('recordResult', () => logRecorder.recordResult(previous, result));
    runStep('updateStore', () => updateStore(result));
    runStep('saveCheckpoint', saveCheckpoint);
    runStep('publishStatus', publishStatus);
    runStep('scheduleDeadline', scheduleDeadline);
  }

  function restoreCheckpoint(): void {
    const { isMonitoring, snoozeUntil } = checkpoint.getSavedState();
    if (isMonitoring) dispatchAction({ type: 'restore', snoozeUntil });
  }

  return {
    dispatchAction,
    restoreCheckpoint,
    playAlert: alertPlayer.playAlert,
    /** The deadline has fired, so the next one is set even if it has the same value. */
    clearDeadline: () => {
      scheduledMs = undefined;
    },
  };
}

export type MonitorLoop = ReturnType<typeof createMonitorLoop>;
