import type { z } from 'zod';
import type { Subscribe } from '../platform/emitter';
import type { Logger } from '../platform/logger';
import type { Storage, StorageProblem } from './keyValueStore';
import { createProblemTracker } from './problemTracker';
import { createRewritableStorage, type StoreEntry } from './rewritableStorage';
import { decodeValue, encodeValue, getChecksum } from './valueCodec';

/** The store for small values that are read at start-up. Nothing in it may grow with history. */
export const APP_STORE_ID = 'app';

const UNREADABLE_KEY_PREFIX = 'unreadable/';

const formatPath = (storeId: string, key: string) => `${storeId}/${key}`;

/**
 * Versioned, checksummed JSON values. No method throws: a failure is logged and becomes the
 * problem, and each method that writes returns whether it succeeded.
 */
export interface ValueStore {
  /** Returns undefined for a missing value, and for an unreadable one, which moves to another key. */
  readValue: <T>(storeId: string, key: string, schema: z.ZodType<T>) => T | undefined;
  writeValue: (storeId: string, key: string, value: unknown) => boolean;
  /** Omits the keys under which unreadable values are kept. */
  listKeys: (storeId: string) => string[];
  /**
   * Atomically erases from the store's file every value whose key fails `shouldKeep`, and adds
   * `newValues`. The key of an unreadable value ends with its original key.
   */
  rewriteStore: (
    storeId: string,
    shouldKeep: (key: string) => boolean,
    newValues?: Record<string, unknown>,
  ) => boolean;
  eraseStore: (storeId: string) => boolean;
  /** `writeFailed` lasts until writes succeed again, `unreadable` until it is dismissed. */
  getProblem: () => StorageProblem | null;
  onProblemChange: Subscribe<StorageProblem | null>;
  dismissProblem: () => void;
}

export function createValueStore(deviceStorage: Storage, logger: Logger): ValueStore {
  const storage = createRewritableStorage(deviceStorage);
  const tracker = createProblemTracker(logger);
  /** The path of each unreadable value that a failed write has left under its own key. */
  const unreadablePaths = new Set<string>();

  function attemptWrite(storeId: string, write: () => void): boolean {
    try {
      write();
    } catch (error) {
      tracker.reportWriteFailure(storeId, error);
      return false;
    }
    tracker.reportWriteSuccess(storeId);
    return true;
  }

  function attemptRead<T>(storeId: string, key: string, read: () => T): T | undefined {
    try {
      return read();
    } catch {
      tracker.reportUnreadable(storeId, key);
      return undefined;
    }
  }

  function quarantineIfUnreadable(storeId: string, key: string): void {
    if (unreadablePaths.size === 0 || !unreadablePaths.has(formatPath(storeId, key))) return;
    const store = storage.openStore(storeId);
    const text = store.getString(key);
    if (text !== undefined) {
      store.setString(`${UNREADABLE_KEY_PREFIX}${getChecksum(text)}/${key}`, text);
      store.removeKey(key);
    }
    unreadablePaths.delete(formatPath(storeId, key));
  }

  return {
    readValue(storeId, key, schema) {
      const text = attemptRead(storeId, key, () => storage.findStore(storeId)?.getString(key));
      if (text === undefined) return undefined;
      const value = decodeValue(text, schema);
      if (value === undefined && !unreadablePaths.has(formatPath(storeId, key))) {
        unreadablePaths.add(formatPath(storeId, key));
        attemptWrite(storeId, () => quarantineIfUnreadable(storeId, key));
        tracker.reportUnreadable(storeId, key);
      }
      return value;
    },
    writeValue: (storeId, key, value) =>
      attemptWrite(storeId, () => {
        quarantineIfUnreadable(storeId, key);
        storage.openStore(storeId).setString(key, encodeValue(value));
      }),
    listKeys(storeId) {
      const keys = attemptRead(storeId, '*', () => storage.listKeys(storeId)) ?? [];
      return keys.filter((key) => !key.startsWith(UNREADABLE_KEY_PREFIX));
    },
    rewriteStore: (storeId, shouldKeep, newValues = {}) =>
      attemptWrite(storeId, () => {
        const keptEntries = storage.listEntries(storeId).filter(([key]) => shouldKeep(key));
        const newEntries = Object.entries(newValues).map(([key, value]): StoreEntry => [
          key,
          encodeValue(value),
        ]);
        storage.rewriteStore(storeId, [...keptEntries, ...newEntries]);
      }),
    eraseStore: (storeId) => attemptWrite(storeId, () => storage.rewriteStore(storeId, [])),
    getProblem: tracker.getProblem,
    onProblemChange: tracker.onProblemChange,
    dismissProblem: tracker.dismissProblem,
  };
}
