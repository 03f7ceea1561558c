/** A synchronous string store without transactions. Writes throw when they fail. */
export interface KeyValueStore {
  getString: (key: string) => string | undefined;
  setString: (key: string, value: string) => void;
  removeKey: (key: string) => void;
  listKeys: () => string[];
}

/** The named stores of one device. */
export interface Storage {
  /** Creates the store if it does not exist. */
  openStore: (storeId: string) => KeyValueStore;
  hasStore: (storeId: string) => boolean;
  /** Removes every value so that none remains in the store's file. */
  eraseStore: (storeId: string) => void;
}

/** A storage failure that the user is told about. */
export type StorageProblem = 'unreadable' | 'writeFailed';
