import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { getEarliestDeadline } from '~/domain/deadline';
import type { LogScope } from '~/domain/records';
import { getLocalDate, getMsUntilMidnight } from '~/domain/time';
import { createEmitter } from '~/services/platform/emitter';
import type { PlatformServices } from '~/services/platform/platformServices';
import { APP_STORE_ID, createValueStore } from '~/services/storage/valueStore';
import { createPhoneEndpoint } from '~/services/sync/createPhoneEndpoint';
import { createPhoneLog } from './createPhoneLog';
import type { PhoneCore, PhoneState } from './phoneCore';

const FIRST_RUN_KEY = 'isFirstRunComplete';

export function createPhoneCore(services: PlatformServices): PhoneCore {
  const { clock, scheduler } = services;
  const valueStore = createValueStore(services.storage, services.logger);
  const log = createPhoneLog(valueStore, getLocalDate(clock.getNow()));
  const endpoint = createPhoneEndpoint(services, valueStore, log);
  const deletions = createEmitter<LogScope>();
  const store = createStore<PhoneState>(() => ({
    ...endpoint.getState(),
    ...log.getState(),
    isFirstRunComplete: valueStore.readValue(APP_STORE_ID, FIRST_RUN_KEY, z.boolean()) ?? false,
    storageProblem: valueStore.getProblem(),
  }));

  /** Copies the state to the store in one update, and schedules the next retry or midnight. */
  function publishState(): void {
    const now = clock.getNow();
    log.setDate(getLocalDate(now));
    const midnightMs = now.monotonicMs + getMsUntilMidnight(now);
    scheduler.setDeadline(getEarliestDeadline([endpoint.getNextDeadline(), midnightMs]));

    const state = { ...store.getState(), ...endpoint.getState(), ...log.getState() };
    if (!shallow(state, store.getState())) store.setState(state);
  }

  /** Returns a function that runs `action` and then `publishState`. */
  function wrapAction<Args extends unknown[], Result>(action: (...args: Args) => Result) {
    return (...args: Args): Result => {
      const result = action(...args);
      publishState();
      return result;
    };
  }

  function deleteLog(scope: LogScope): boolean {
    const { historyRevision } = log.getState();
    const isDeleted = endpoint.deleteLog(scope);
    // A deletion that failed halfway is finished later, so its listeners must run too.
    const hasStarted = log.getState().historyRevision !== historyRevision;
    publishState();
    if (hasStarted) deletions.emit(scope);
    return isDeleted;
  }

  const publishProblem = () => store.setState({ storageProblem: valueStore.getProblem() });

  const subscriptions = [
    endpoint.onRemoteChange(publishState),
    scheduler.onDeadline(wrapAction(endpoint.handleDeadline)),
    valueStore.onProblemChange((problem) => {
      // Screens read the log while they render, and React forbids an update during a render.
      if (problem === 'unreadable') void Promise.resolve().then(publishProblem);
      else publishProblem();
    }),
  ];
  publishState();

  return {
    store,
    log: log.reader,
    valueStore,
    updateSettings: wrapAction(endpoint.updateSettings),
    setRunning: wrapAction(endpoint.setRunning),
    sendCommand: wrapAction(endpoint.sendCommand),
    deleteLog,
    completeFirstRun() {
      valueStore.writeValue(APP_STORE_ID, FIRST_RUN_KEY, true);
      store.setState({ isFirstRunComplete: true });
    },
    dismissStorageProblem: valueStore.dismissProblem,
    refreshSync: wrapAction(endpoint.sendEarlyRetries),
    onLogDelete: deletions.subscribe,
    dispose() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      endpoint.dispose();
      scheduler.setDeadline(null);
    },
  };
}
