import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { writePendingReadings } from '~/services/health/healthCycle';
import {
  createProgress,
  healthProblemSchema,
  healthProgressSchema,
  startNextCycle,
  type HealthProblem,
  type HealthProgress,
} from '~/services/health/healthProgress';
import { APP_STORE_ID } from '~/services/storage/valueStore';
import type { PhoneCore } from './phoneCore';
import type { PhoneServices } from './phoneServices';

const STORAGE_KEY = 'healthSync';

const storedStateSchema = z.object({
  /** Null while the toggle is off. */
  progress: healthProgressSchema.nullable(),
  /** Stored, because a background cycle can find it long before the user opens Settings. */
  problem: healthProblemSchema.nullable(),
});
type StoredState = z.infer<typeof storedStateSchema>;

/** Copies readings from the phone's log to the health store while `settings.healthSync` is on. */
export function createHealthSync(
  core: PhoneCore,
  { healthStore, clock, logger }: Pick<PhoneServices, 'healthStore' | 'clock' | 'logger'>,
) {
  const { log, valueStore } = core;
  const store = createStore<StoredState & { isRequesting: boolean }>(() => ({
    progress: null,
    problem: null,
    isRequesting: false,
    ...valueStore.readValue(APP_STORE_ID, STORAGE_KEY, storedStateSchema),
  }));
  let activeCycle: Promise<void> | null = null;
  /** Lets a cycle detect that the toggle changed while it was waiting for the health store. */
  let toggleCount = 0;

  function saveState(changes: Partial<StoredState>): boolean {
    const { progress, problem } = store.getState();
    return valueStore.writeValue(APP_STORE_ID, STORAGE_KEY, { progress, problem, ...changes });
  }

  function updateState(changes: Partial<StoredState>): void {
    saveState(changes);
    store.setState(changes);
  }

  /** The setting also changes without the toggle, when it syncs in after a reinstall. */
  function applySetting(): void {
    const isEnabled = core.store.getState().settings.healthSync;
    if (isEnabled === (store.getState().progress !== null)) return;
    toggleCount += 1;
    updateState({
      progress: isEnabled ? createProgress(log.getEndCursor(), clock.getNow()) : null,
    });
    void checkPermission();
  }

  function setEnabled(isEnabled: boolean, problem: HealthProblem | null): void {
    updateState({ problem });
    core.updateSettings({ healthSync: isEnabled });
  }

  /** Turns the toggle off if the permission is gone. Android reports no revocation to the app. */
  async function checkPermission(): Promise<void> {
    if (!core.store.getState().settings.healthSync) return;
    if ((await healthStore.getPermission()) === 'refused') setEnabled(false, 'revoked');
  }

  async function enableSync(): Promise<void> {
    if (store.getState().isRequesting) return;
    store.setState({ isRequesting: true });
    const permission = await healthStore.requestPermission();
    store.setState({ isRequesting: false });
    if (permission === 'granted') setEnabled(true, null);
    else updateState({ problem: permission === 'failed' ? 'requestFailed' : permission });
  }

  async function runCycle(initialProgress: HealthProgress): Promise<void> {
    const initialToggleCount = toggleCount;

    // A cursor that moved only in memory would, after a restart, split the same readings into
    // records with other ids.
    function commitProgress(progress: HealthProgress): boolean {
      if (toggleCount !== initialToggleCount || !saveState({ progress })) return false;
      store.setState({ progress });
      return true;
    }

    updateState({ progress: initialProgress });
    const dependencies = { log, healthStore, clock, logger, commitProgress };
    const failure = await writePendingReadings(initialProgress, dependencies);
    if (toggleCount !== initialToggleCount) return;
    if (failure === 'refused') setEnabled(false, 'revoked');
    else updateState({ problem: failure === 'failed' ? 'writeFailed' : failure });
  }

  /** Runs a write cycle if one is due. A concurrent call waits for the same cycle. */
  async function flushReadings(): Promise<void> {
    const { progress } = store.getState();
    const nextProgress = progress && startNextCycle(progress, clock.getNow());
    if (nextProgress !== null && activeCycle === null) {
      activeCycle = runCycle(nextProgress).finally(() => {
        activeCycle = null;
      });
    }
    await activeCycle;
  }

  applySetting();
  core.store.subscribe((state, previousState) => {
    if (state.settings !== previousState.settings) applySetting();
    if (state.settings.healthSync && state.latestReading !== previousState.latestReading) {
      void flushReadings();
    }
  });

  return {
    store,
    enableSync,
    disableSync: () => setEnabled(false, null),
    dismissProblem: () => updateState({ problem: null }),
    checkPermission,
    flushReadings,
  };
}
