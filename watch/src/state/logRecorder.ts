import type { StoreApi } from 'zustand/vanilla';
import { addReadingToBuckets } from '~/domain/dayLog';
import type { MonitorResult } from '~/domain/monitor/advanceMonitor';
import { isAlertActive, type EngineState } from '~/domain/monitor/engineState';
import type { MonitorEvent, Reading, Stored } from '~/domain/records';
import { MS_PER_SEC } from '~/domain/time';
import type { WatchEndpoint } from '~/services/sync/watchEndpoint';
import type { WatchState } from './watchRuntime';

const CONTINUOUS_SEND_INTERVAL_MS = 30 * MS_PER_SEC;

/** Returns whether the phone's screens would be wrong without the records made so far. */
function hasVisibleChange(
  previous: EngineState,
  { state, records, closedSummary }: MonitorResult,
): boolean {
  return (
    records.events.length > 0 ||
    records.episodes.length > 0 ||
    closedSummary !== null ||
    isAlertActive(state) !== isAlertActive(previous) ||
    state.alert.phase !== previous.alert.phase ||
    state.summary.limitBpm !== previous.summary.limitBpm ||
    state.summary.budgetMin !== previous.summary.budgetMin ||
    (state.signal.status === 'valid' && previous.signal.status !== 'valid')
  );
}

/** Stores new records, adds them to today's graph and list, and decides when to send them. */
export function createLogRecorder(endpoint: WatchEndpoint, store: StoreApi<WatchState>) {
  let lastSendMs = 0;

  function saveSummaries(previous: EngineState, { state, closedSummary }: MonitorResult): void {
    for (const summary of [closedSummary, state.summary]) {
      // A day that was not monitored has no summary, so that it is not drawn as zero.
      if (summary && summary !== previous.summary && summary.minutesMonitored > 0) {
        endpoint.saveSummary(summary);
      }
    }
  }

  function updateToday(readings: Reading[], newEvents: Stored<MonitorEvent>[]): void {
    const { buckets, events } = store.getState();
    const nextBuckets = readings.reduce(addReadingToBuckets, buckets);
    if (nextBuckets !== buckets) store.setState({ buckets: nextBuckets });
    if (newEvents.length > 0) store.setState({ events: [...events, ...newEvents] });
  }

  function isSendDue(previous: EngineState, { now, sensor }: EngineState): boolean {
    if (sensor === null) return previous.sensor !== null;
    return now.monotonicMs >= Math.max(lastSendMs, sensor.startMs) + CONTINUOUS_SEND_INTERVAL_MS;
  }

  return {
    recordResult(previous: EngineState, result: MonitorResult): void {
      const newEvents = endpoint.saveRecords(result.records);
      saveSummaries(previous, result);
      updateToday(result.records.readings, newEvents);

      if (!hasVisibleChange(previous, result) && !isSendDue(previous, result.state)) return;
      lastSendMs = result.state.now.monotonicMs;
      endpoint.sendRecords();
    },
  };
}
