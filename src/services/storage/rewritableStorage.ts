import type { KeyValueStore, Storage } from './keyValueStore';

export type StoreEntry = [key: string, value: string];

const JOURNAL_STORE_ID = 'journal';
/** Its value names the store that the journal replaces. Writing it commits the rewrite. */
const TARGET_KEY = 'journal-target';

/**
 * Adds an atomic rewrite to `storage`. Only erasing a whole store takes a value out of its file, so
 * the values that stay are first copied to a journal. From the commit until they have been copied
 * back, reads and writes of the store go to the journal, so a crash or failed write loses none.
 */
export function createRewritableStorage(storage: Storage) {
  let targetId = storage.hasStore(JOURNAL_STORE_ID)
    ? storage.openStore(JOURNAL_STORE_ID).getString(TARGET_KEY)
    : undefined;

  const resolveId = (storeId: string) => (storeId === targetId ? JOURNAL_STORE_ID : storeId);
  const openStore = (storeId: string) => storage.openStore(resolveId(storeId));

  /** Opens a store without creating it. */
  function findStore(storeId: string): KeyValueStore | undefined {
    return storage.hasStore(resolveId(storeId)) ? openStore(storeId) : undefined;
  }

  function listKeys(storeId: string): string[] {
    return (findStore(storeId)?.listKeys() ?? []).filter((key) => key !== TARGET_KEY);
  }

  function listEntries(storeId: string): StoreEntry[] {
    return listKeys(storeId).map((key) => [key, openStore(storeId).getString(key) ?? '']);
  }

  function replaceEntries(storeId: string, entries: StoreEntry[]): void {
    if (storage.hasStore(storeId)) storage.eraseStore(storeId);
    entries.forEach(([key, value]) => storage.openStore(storeId).setString(key, value));
  }

  /** Copies a committed journal back, and discards one that was never committed. */
  function flushJournal(): void {
    if (targetId !== undefined) replaceEntries(targetId, listEntries(targetId));
    if (findStore(JOURNAL_STORE_ID)?.listKeys().length) storage.eraseStore(JOURNAL_STORE_ID);
    targetId = undefined;
  }

  /** Erases the store's file and writes `entries` to it. Throws when a write fails. */
  function rewriteStore(storeId: string, entries: StoreEntry[]): void {
    flushJournal();
    if (entries.length === 0) {
      replaceEntries(storeId, []);
      return;
    }
    replaceEntries(JOURNAL_STORE_ID, [...entries, [TARGET_KEY, storeId]]);
    targetId = storeId;
    flushJournal();
  }

  return { openStore, findStore, listKeys, listEntries, rewriteStore };
}
