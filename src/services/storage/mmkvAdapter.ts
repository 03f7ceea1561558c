import type { Configuration, MMKV } from 'react-native-mmkv';
import type { Storage } from './keyValueStore';

type MmkvInstance = Pick<MMKV, 'getString' | 'set' | 'remove' | 'getAllKeys' | 'clearAll' | 'trim'>;

/** The part of `react-native-mmkv` that the adapter uses. */
interface MmkvModule {
  createMMKV: (configuration: Configuration) => MmkvInstance;
  existsMMKV: (id: string) => boolean;
  deleteMMKV: (id: string) => boolean;
}

/** An export opens every day, and each store maps its whole file until it is trimmed. */
const MAX_MAPPED_STORE_COUNT = 32;

/** `clearAll` leaves the first page of the file as it is. A page is at most 16 KB. */
const PAGE_FILLER = '0'.repeat(16 * 1024);

export function createMmkvStorage(mmkv: MmkvModule): Storage {
  /** An instance cannot be closed and each one leaks listeners, so none is created twice. */
  const instances = new Map<string, MmkvInstance>();
  /** Least recently used first. */
  const mappedInstances = new Set<MmkvInstance>();

  function markInstanceUsed(instance: MmkvInstance): void {
    mappedInstances.delete(instance);
    mappedInstances.add(instance);
    for (const oldest of mappedInstances) {
      if (mappedInstances.size <= MAX_MAPPED_STORE_COUNT) return;
      mappedInstances.delete(oldest);
      oldest.trim();
    }
  }

  function getInstance(id: string): MmkvInstance {
    // By default one damaged byte can empty a store. Each value has a checksum of its own instead.
    const instance =
      instances.get(id) ?? mmkv.createMMKV({ id, recoveryStrategy: 'recover-on-error' });
    instances.set(id, instance);
    markInstanceUsed(instance);
    return instance;
  }

  return {
    openStore(storeId) {
      const instance = getInstance(storeId);
      return {
        getString: (key) => instance.getString(key),
        setString: (key, value) => instance.set(key, value),
        removeKey: (key) => instance.remove(key),
        listKeys: () => instance.getAllKeys(),
      };
    },
    hasStore: (storeId) => instances.has(storeId) || mmkv.existsMMKV(storeId),
    eraseStore(storeId) {
      const instance = instances.get(storeId);
      if (instance) {
        // `deleteMMKV` would free the instance, and the app would crash when it next resumes.
        instance.clearAll();
        instance.set('filler', PAGE_FILLER);
        instance.clearAll();
      } else if (!mmkv.deleteMMKV(storeId)) {
        throw new Error(`deleteMMKV failed for storeId "${storeId}"`);
      }
    },
  };
}
