import { editFields, mergeFields } from '~/domain/fieldMerge';

describe('editFields', () => {
  const current = { values: { limit: 90, snooze: 10 }, updatedAt: { limit: 5000 } };

  it.each([
    { nowTs: 7000, expectedTs: 7000 },
    { nowTs: 5000, expectedTs: 5001 },
    { nowTs: 1000, expectedTs: 5001 },
  ])('stamps an edit at $nowTs with $expectedTs', ({ nowTs, expectedTs }) => {
    const edited = editFields(current, { limit: 90, snooze: 15 }, ['snooze'], nowTs);

    expect(edited.updatedAt).toEqual({ limit: 5000, snooze: expectedTs });
  });
});

describe('mergeFields', () => {
  it('keeps the later edit of each field', () => {
    const local = { values: { limit: 85, snooze: 10 }, updatedAt: { limit: 3, snooze: 1 } };
    const remote = { values: { limit: 95, snooze: 20 }, updatedAt: { limit: 2, snooze: 4 } };

    expect(mergeFields(local, remote, 'local').values).toEqual({ limit: 85, snooze: 20 });
  });

  it.each([
    { tieWinner: 'local', expectedLimit: 85 },
    { tieWinner: 'remote', expectedLimit: 95 },
  ] as const)('gives a tie to the $tieWinner side', ({ tieWinner, expectedLimit }) => {
    const local = { values: { limit: 85 }, updatedAt: { limit: 3 } };
    const remote = { values: { limit: 95 }, updatedAt: { limit: 3 } };

    expect(mergeFields(local, remote, tieWinner).values.limit).toBe(expectedLimit);
  });

  it('returns the same object when a field that is an object has the same content', () => {
    const local = { values: { hours: { from: 22 } }, updatedAt: { hours: 3 } };
    const remote = { values: { hours: { from: 22 } }, updatedAt: { hours: 3 } };

    expect(mergeFields(local, remote, 'remote')).toBe(local);
  });

  it('ignores the timestamp of a field that only a newer release has', () => {
    const local = { values: { limit: 85 }, updatedAt: {} };
    const remote = { values: { limit: 85 }, updatedAt: { newField: 3 } };

    expect(mergeFields(local, remote, 'remote').updatedAt).toEqual({});
  });
});
