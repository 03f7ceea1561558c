import { z } from 'zod';
import type { MonitorState } from '~/domain/status';
import type { ValueStore } from '~/services/storage/valueStore';

const STORE_ID = 'monitor';
const KEY = 'checkpoint';

const checkpointSchema = z.object({ isMonitoring: z.boolean(), snoozeUntil: z.int().nullable() });

/** Keeps the part of the monitor's state that outlives the process. */
export function createMonitorCheckpoint(valueStore: ValueStore) {
  let saved = valueStore.readValue(STORE_ID, KEY, checkpointSchema) ?? {
    isMonitoring: false,
    snoozeUntil: null,
  };

  return {
    getSavedState: () => saved,
    saveState({ phase, snoozeUntil }: MonitorState): void {
      const isMonitoring = phase !== 'off';
      if (isMonitoring === saved.isMonitoring && snoozeUntil === saved.snoozeUntil) return;
      const checkpoint = { isMonitoring, snoozeUntil };
      if (valueStore.writeValue(STORE_ID, KEY, checkpoint)) saved = checkpoint;
    },
  };
}
