import type { FakeStorage } from '../../../dev/storage-fake';

export interface WriteAttempt {
  storeId: string;
  key: string;
  value: string;
  isStored: boolean;
}

/** Calls `onWrite` after each attempt to set a value in `storage`. */
export function observeWrites(storage: FakeStorage, onWrite: (write: WriteAttempt) => void): void {
  const { openStore } = storage;
  storage.openStore = (storeId) => {
    const store = openStore(storeId);
    return {
      ...store,
      setString(key, value) {
        let isStored = false;
        try {
          store.setString(key, value);
          isStored = true;
        } finally {
          onWrite({ storeId, key, value, isStored });
        }
      },
    };
  };
}

/** Returns a reader of every file. As in MMKV, a value stays until its store is erased. */
export function observeFiles(storage: FakeStorage): () => string {
  const files = new Map<string, string>();
  observeWrites(storage, ({ storeId, value, isStored }) => {
    if (isStored) files.set(storeId, (files.get(storeId) ?? '') + value);
  });
  const { eraseStore } = storage;
  storage.eraseStore = (storeId) => {
    eraseStore(storeId);
    files.delete(storeId);
  };
  return () => [...files.values()].join('\n');
}

/** Changes one character of a stored value, as a damaged file does. Returns the damaged text. */
export function corruptValue(storage: FakeStorage, storeId: string, key: string): string {
  const store = storage.openStore(storeId);
  const damagedText = `${store.getString(key)?.slice(0, -1)}#`;
  store.setString(key, damagedText);
  return damagedText;
}
