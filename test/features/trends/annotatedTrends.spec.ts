import { presentTagTotals } from '~/features/trends/tagTotals';
import { presentTimeAbove, presentTimeAboveReadout } from '~/features/trends/timeAbove';
import { createTestLocalizer } from '../../support/createTestLocalizer';
import { createTestPeriod } from './createTestPeriod';

const localizer = createTestLocalizer();

describe('crash days on the daily bars', () => {
  const period = createTestPeriod([{}, {}, null, {}], {
    '2027-01-06': { hasPem: true },
    '2027-01-08': { hasPem: true },
    '2027-01-09': { hasPem: true },
  });

  it('are marked whether or not they were monitored', () => {
    expect(presentTimeAbove(period, localizer)?.crashDayIndexes).toEqual([0, 2, 3]);
  });

  it('have a shape in the legend', () => {
    expect(presentTimeAbove(period, localizer)?.legend.at(-1)).toMatchObject({
      label: 'Crash day',
      symbol: 'diamond',
    });
  });

  it('are listed in the spoken summary', () => {
    expect(presentTimeAbove(period, localizer)?.spokenSummary).toContain(
      '3 crash days: 6 Jan, 8 Jan to 9 Jan.',
    );
  });

  it('are named in the readout', () => {
    expect(presentTimeAboveReadout(period, 2.5, localizer).details).toEqual([
      'Friday 8 January',
      'Crash day',
    ]);
  });
});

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
