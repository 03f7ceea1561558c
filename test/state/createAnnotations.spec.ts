import { listDatesBetween } from '~/domain/time';
import { createTestPair } from '../support/createTestPair';

const DATE = '2027-01-05';
const DAY_SCOPE = { type: 'day', date: DATE } as const;

/** Creates a phone with annotations on `DATE`, which was not monitored, and on the day after. */
function createAnnotatedPhone() {
  const { phone } = createTestPair();
  const { annotations } = phone.runtime;
  const { storage } = phone.services;
  annotations.setHasPem(DATE, true);
  annotations.setNote(DATE, 'Migraine');
  annotations.toggleTag(DATE, 'episode', 'shower');
  annotations.setNote('2027-01-06', 'Better');
  return {
    phone,
    annotations,
    storage,
    loadNote: (date = DATE) => phone.runtime.annotations.reader.loadAnnotation(date).note,
    getStoredText: () => JSON.stringify(storage.getContents()),
  };
}

describe('annotations', () => {
  it('survive a restart', () => {
    const { phone } = createAnnotatedPhone();

    phone.restartApp();

    expect(phone.runtime.annotations.reader.loadAnnotation(DATE)).toEqual({
      hasPem: true,
      note: 'Migraine',
      tags: { episode: 'shower' },
    });
  });

  it('no longer list a date whose only note was cleared', () => {
    const { annotations } = createAnnotatedPhone();

    annotations.setNote('2027-01-06', '');

    expect(annotations.reader.listDates()).toEqual([DATE]);
  });

  it('open no more bytes for one day after a year of notes', () => {
    const { annotations, storage, loadNote } = createAnnotatedPhone();
    function measureOpenedBytes(): number {
      storage.resetOpenedStores();
      loadNote();
      return storage.getOpenedBytes();
    }
    const initialByteCount = measureOpenedBytes();

    listDatesBetween('2026-01-01', '2026-12-31').forEach((date) => annotations.setNote(date, 'Ok'));

    expect(measureOpenedBytes()).toBe(initialByteCount);
  });
});

describe('a note that storage refused', () => {
  function createPhoneWithUnsavedNote() {
    const context = createAnnotatedPhone();
    context.storage.setWritesFailing(true);
    context.annotations.setNote(DATE, 'Migraine all day');
    context.storage.setWritesFailing(false);
    return context;
  }

  it('is saved with the other pending work', async () => {
    const { phone, loadNote } = createPhoneWithUnsavedNote();

    await phone.runtime.flushPendingWork();

    expect(loadNote()).toBe('Migraine all day');
  });

  it('does not return after its day is deleted', async () => {
    const { phone, loadNote } = createPhoneWithUnsavedNote();

    phone.runtime.deleteLog(DAY_SCOPE);
    await phone.runtime.flushPendingWork();

    expect(loadNote()).toBe('');
  });
});

describe.each([
  [DAY_SCOPE, 'Better'],
  [{ type: 'all' }, ''],
] as const)('deleting %j', (scope, expectedNextNote) => {
  it('leaves no trace of the note or tag', () => {
    const { phone, getStoredText } = createAnnotatedPhone();

    phone.runtime.deleteLog(scope);

    expect(getStoredText()).not.toMatch(/Migraine|shower/);
  });

  it('erases the file of the store', () => {
    const { phone, storage } = createAnnotatedPhone();
    const eraseStore = jest.spyOn(storage, 'eraseStore');

    phone.runtime.deleteLog(scope);

    expect(eraseStore).toHaveBeenCalledWith('annotations-2027-01');
  });

  it('erases an unreadable note', () => {
    const { phone, storage, loadNote, getStoredText } = createAnnotatedPhone();
    storage.openStore('annotations-2027-01').setString(DATE, 'Migraine, corrupted');
    loadNote();

    phone.runtime.deleteLog(scope);

    expect(getStoredText()).not.toContain('Migraine');
  });

  it.each([0, 1, 2, 3])('reports a failure after %i writes', (writeCount) => {
    const { phone, storage } = createAnnotatedPhone();
    storage.failWritesAfter(writeCount);

    expect(phone.runtime.deleteLog(scope)).toBe(false);
  });

  it.each([1, 2, 3, 4, 5, 6])('is finished by a restart after %i writes', (writeCount) => {
    const { phone, storage, loadNote, getStoredText } = createAnnotatedPhone();
    storage.failWritesAfter(writeCount);
    phone.runtime.deleteLog(scope);
    storage.setWritesFailing(false);

    phone.restartApp();

    expect(getStoredText()).not.toContain('Migraine');
    expect(loadNote('2027-01-06')).toBe(expectedNextNote);
  });

  it('keeps a note that was written after it failed', () => {
    const { phone, annotations, storage, loadNote } = createAnnotatedPhone();
    storage.failWritesAfter(1);
    phone.runtime.deleteLog(scope);
    storage.setWritesFailing(false);

    annotations.setNote(DATE, 'Written later');
    phone.restartApp();

    expect(loadNote()).toBe('Written later');
  });
});
