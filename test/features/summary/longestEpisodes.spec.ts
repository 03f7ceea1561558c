import { presentLongestEpisodes } from '~/features/summary/longestEpisodes';
import { createTestLocalizer } from '../../support/createTestLocalizer';
import { createTestPeriod } from '../trends/createTestPeriod';

const localizer = createTestLocalizer();

describe('presentLongestEpisodes', () => {
  const period = createTestPeriod([{ recoveriesSec: [10, 300, 20, 30, 40, 50, 60, 70, 80] }], {
    '2027-01-09': { tags: { '2027-01-09-1': 'meal' } },
  });

  it('starts with the longest', () => {
    expect(presentLongestEpisodes(period, localizer).rows[0]).toEqual({
      start: '9 Jan, 10:00',
      duration: '5 min',
      peak: '120 bpm',
      tag: 'Meal',
    });
  });

  it('counts the episodes that it leaves out', () => {
    expect(presentLongestEpisodes(period, localizer).caption).toBe('8 of 9');
  });
});
