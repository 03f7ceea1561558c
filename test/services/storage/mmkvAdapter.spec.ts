import { createMmkvStorage } from '~/services/storage/mmkvAdapter';

/** Creates the adapter on a module that lists the calls which change a file. */
function createTestStorage() {
  const calls: string[] = [];
  const mmkv = {
    createMMKV: jest.fn(({ id }: { id: string }) => ({
      getString: () => undefined,
      getAllKeys: () => [],
      remove: () => true,
      set: (_key: string, value: unknown) => calls.push(`${id}: set ${String(value).length}`),
      clearAll: () => calls.push(`${id}: clearAll`),
      trim: () => calls.push(`${id}: trim`),
    })),
    existsMMKV: () => true,
    deleteMMKV: jest.fn((id: string) => calls.push(`${id}: deleteMMKV`) > 0),
  };
  return { calls, mmkv, storage: createMmkvStorage(mmkv) };
}

describe('createMmkvStorage', () => {
  it('creates one instance per store, which recovers from a damaged file', () => {
    const { storage, mmkv } = createTestStorage();

    storage.openStore('app');
    storage.openStore('app');

    expect(mmkv.createMMKV.mock.calls).toEqual([
      [{ id: 'app', recoveryStrategy: 'recover-on-error' }],
    ]);
  });

  it('erases an open store by overwriting its first page', () => {
    const { storage, calls } = createTestStorage();
    storage.openStore('day');

    storage.eraseStore('day');

    expect(calls).toEqual(['day: clearAll', 'day: set 16384', 'day: clearAll']);
  });

  it('erases a store that is not open by deleting its file', () => {
    const { storage, calls } = createTestStorage();

    storage.eraseStore('day');

    expect(calls).toEqual(['day: deleteMMKV']);
  });

  it('throws when the file cannot be deleted', () => {
    const { storage, mmkv } = createTestStorage();
    mmkv.deleteMMKV.mockReturnValue(false);

    expect(() => storage.eraseStore('day')).toThrow('deleteMMKV failed for storeId "day"');
  });

  it('unmaps the least recently used store when a 33rd is opened', () => {
    const { storage, calls } = createTestStorage();
    for (let index = 0; index < 32; index++) storage.openStore(`day${index}`);
    storage.openStore('day0');

    storage.openStore('day32');

    expect(calls).toEqual(['day1: trim']);
  });
});
