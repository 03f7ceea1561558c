import { presentTagTotals } from '~/features/trends/tagTotals';
import { createTestLocalizer } from '../../support/createTestLocalizer';
import { createTestPeriod } from './createTestPeriod';

const localizer = createTestLocalizer();

describe('presentTagTotals', () => {
  const days = [{ recoveriesSec: [60, 45] }, { recoveriesSec: [60, 480] }];
  const period = createTestPeriod(days, {
    '2027-01-08': { tags: { '2027-01-08-0': 'shower' } },
    '2027-01-09': { tags: { '2027-01-09-0': 'shower', '2027-01-09-1': 'stairs' } },
  });

  it('lists the tags in use, longest time first', () => {
    expect(presentTagTotals(period, localizer)?.rows).toMatchObject([
      { label: 'Stairs', duration: '8 min', episodeCount: 1, fraction: 1 },
      { label: 'Shower', duration: '2 min', episodeCount: 2, fraction: 0.25 },
    ]);
  });

  it('adds up the episodes without a tag', () => {
    expect(presentTagTotals(period, localizer)?.untagged).toMatchObject({
      duration: '45 s',
      episodeCount: 1,
    });
  });

  it('returns null without a tagged episode', () => {
    expect(presentTagTotals(createTestPeriod(days), localizer)).toBeNull();
  });
});
