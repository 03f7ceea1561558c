import type { KeyValueStore } from '~/services/storage/keyValueStore';

/** The values of each store, by store id and key. */
export type StorageContents = Record<string, Record<string, string>>;

/** A `Storage` in memory. It outlives the runtimes that use it, as a device's files do. */
export function createFakeStorage(initialContents: StorageContents = {}) {
  const stores = new Map(
    Object.entries(initialContents).map(([id, values]) => [id, new Map(Object.entries(values))]),
  );
  const openedStoreIds = new Set<string>();
  let remainingWriteCount = Infinity;

  function countWrite(storeId: string): void {
    if (remainingWriteCount === 0) throw new Error(`No space left to write store "${storeId}"`);
    remainingWriteCount -= 1;
  }

  function getValues(storeId: string): Map<string, string> {
    const values = stores.get(storeId) ?? new Map<string, string>();
    stores.set(storeId, values);
    return values;
  }

  function countBytes(storeIds: Iterable<string>): number {
    return [...storeIds]
      .flatMap((storeId) => [...(stores.get(storeId) ?? [])])
      .reduce((byteCount, [key, value]) => byteCount + key.length + value.length, 0);
  }

  return {
    openStore: (storeId: string): KeyValueStore => {
      openedStoreIds.add(storeId);
      return {
        getString: (key) => getValues(storeId).get(key),
        setString: (key, value) => {
          countWrite(storeId);
          getValues(storeId).set(key, value);
        },
        removeKey: (key) => {
          countWrite(storeId);
          getValues(storeId).delete(key);
        },
        listKeys: () => [...getValues(storeId).keys()],
      };
    },
    hasStore: (storeId: string) => stores.has(storeId),
    eraseStore: (storeId: string) => {
      countWrite(storeId);
      stores.delete(storeId);
    },
    setWritesFailing: (isFailing: boolean) => {
      remainingWriteCount = isFailing ? 0 : Infinity;
    },
    /** Lets `writeCount` more writes succeed. Followed by a restart, it simulates a crash there. */
    failWritesAfter: (writeCount: number) => {
      remainingWriteCount = writeCount;
    },
    /** Removes every store, as uninstalling the app does. */
    clearStores: () => stores.clear(),
    getContents: (): StorageContents =>
      Object.fromEntries([...stores].map(([id, values]) => [id, Object.fromEntries(values)])),
    getTotalBytes: () => countBytes(stores.keys()),
    /** Returns the size of the stores that were opened since `resetOpenedStores`. */
    getOpenedBytes: () => countBytes(openedStoreIds),
    resetOpenedStores: () => openedStoreIds.clear(),
  };
}

export type FakeStorage = ReturnType<typeof createFakeStorage>;
