import { z } from 'zod';
import { encodeValue } from '~/services/storage/valueCodec';
import { createValueStore } from '~/services/storage/valueStore';
import { createFakeLogger } from '../../../dev/platform-fake';
import { createFakeStorage } from '../../../dev/storage-fake';
import { observeFiles } from '../../support/sync/observeStorage';

function createTestStore(storage = createFakeStorage()) {
  const logger = createFakeLogger();
  return { storage, logger, valueStore: createValueStore(storage, logger) };
}

describe.each([
  { damage: 'a wrong checksum', text: encodeValue(90).replace(/90$/, '99') },
  { damage: 'an unknown version', text: encodeValue(90).replace(/^1/, '2') },
  { damage: 'the wrong type', text: encodeValue('ninety') },
])('a value with $damage', ({ text }) => {
  const createDamagedStore = () => createTestStore(createFakeStorage({ app: { limit: text } }));

  it('is reported instead of being returned', () => {
    const { valueStore } = createDamagedStore();

    expect(valueStore.readValue('app', 'limit', z.number())).toBeUndefined();
    expect(valueStore.getProblem()).toBe('unreadable');
  });

  it.each([false, true])('is never overwritten (writes failing at the read: %s)', (isFailing) => {
    const { valueStore, storage } = createDamagedStore();
    storage.setWritesFailing(isFailing);
    valueStore.readValue('app', 'limit', z.number());
    storage.setWritesFailing(false);

    valueStore.writeValue('app', 'limit', 85);

    expect(Object.values(storage.getContents().app ?? {})).toEqual([text, encodeValue(85)]);
  });
});

describe('a failed write', () => {
  function createFailedStore() {
    const testStore = createTestStore();
    testStore.storage.setWritesFailing(true);
    testStore.valueStore.writeValue('app', 'limit', 85);
    return testStore;
  }

  it('is logged once for a series of failures', () => {
    const { valueStore, logger } = createFailedStore();

    valueStore.writeValue('other', 'limit', 86);

    expect(logger.messages).toEqual(['Writing to store "app" failed']);
  });

  it('stays dismissed while the failures continue', () => {
    const { valueStore } = createFailedStore();
    valueStore.dismissProblem();

    valueStore.writeValue('app', 'limit', 86);

    expect(valueStore.getProblem()).toBeNull();
  });

  it.each([
    { storeId: 'app', writeCount: 1, expectedProblem: null },
    { storeId: 'other', writeCount: 9, expectedProblem: 'writeFailed' },
    { storeId: 'other', writeCount: 10, expectedProblem: null },
  ])(
    'leaves the problem $expectedProblem after $writeCount writes to $storeId',
    ({ storeId, writeCount, expectedProblem }) => {
      const { valueStore, storage } = createFailedStore();
      storage.setWritesFailing(false);

      for (let count = 0; count < writeCount; count++) valueStore.writeValue(storeId, 'key', count);

      expect(valueStore.getProblem()).toBe(expectedProblem);
    },
  );
});

describe.each([0, 1, 2, 3, 4, 5])('a rewrite that crashes after %i writes', (writeCount) => {
  function crashDuringRewrite() {
    const { valueStore, storage } = createTestStore();
    const readFiles = observeFiles(storage);
    valueStore.writeValue('week', 'monday', 'kept');
    valueStore.writeValue('week', 'tuesday', 'deleted');
    storage.failWritesAfter(writeCount);
    valueStore.rewriteStore('week', (key) => key === 'monday');
    storage.setWritesFailing(false);
    return { ...createTestStore(storage), readFiles };
  }

  it('keeps the other values', () => {
    const { valueStore } = crashDuringRewrite();

    expect(valueStore.readValue('week', 'monday', z.string())).toBe('kept');
  });

  it('keeps a value that is written before it is repeated', () => {
    const { valueStore } = crashDuringRewrite();
    valueStore.writeValue('week', 'monday', 'changed');

    valueStore.rewriteStore('week', (key) => key === 'monday');

    expect(valueStore.readValue('week', 'monday', z.string())).toBe('changed');
  });

  it('leaves the erased value in no file once it is repeated', () => {
    const { valueStore, readFiles } = crashDuringRewrite();

    valueStore.rewriteStore('week', (key) => key === 'monday');

    expect(readFiles()).not.toContain('deleted');
  });
});
