import { estimateLineCount } from '~/features/summary/lineCount';
import { fitCrashDays, fitNotes, presentLongestEpisodes } from '~/features/summary/lists';
import { createTestLocalizer } from '../../support/createTestLocalizer';
import { createTestPeriod } from '../trends/createTestPeriod';

const localizer = createTestLocalizer();

describe('estimateLineCount', () => {
  it.each([
    ['a short line', 1],
    ['one\ntwo', 2],
    ['breathless exhausted headaches', 3],
    ['W'.repeat(20), 3],
    ['疲'.repeat(20), 3],
  ])('gives %j %i lines of 9 em', (text, expectedCount) => {
    expect(estimateLineCount(text, 9)).toBe(expectedCount);
  });
});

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

describe('fitCrashDays', () => {
  it.each([
    [30, '1 Jan to 3 Jan, 5 Jan to 6 Jan, 9 Jan'],
    [13, '5 earlier days, then 9 Jan'],
  ])('fills a line of %i em with %j', (lineWidthEm, expectedText) => {
    const entries = [1, 2, 3, 5, 6, 9].map((day) => [`2027-01-0${day}`, { hasPem: true }]);
    const period = createTestPeriod(new Array(9).fill(null), Object.fromEntries(entries));

    expect(fitCrashDays(period, { lineCount: 1, lineWidthEm }, localizer)).toBe(expectedText);
  });
});

describe('fitNotes', () => {
  const period = createTestPeriod([null, null, null], {
    '2027-01-07': { note: 'In bed', hasPem: true },
    '2027-01-08': { note: 'Tired' },
    '2027-01-09': { note: 'Better' },
  });

  it.each([
    [3, ['Better', 'Tired', 'In bed']],
    [2, ['Better', 'In bed']],
    [1, ['In bed']],
  ])('gives %i lines to crash days and then to the latest notes', (lineCount, expectedNotes) => {
    const { rows } = fitNotes(period, { lineCount, lineWidthEm: 50 }, localizer);

    expect(rows.map((row) => row.note)).toEqual(expectedNotes);
  });

  it.each([
    [3, null],
    [2, '2 of 3: crash days, then the latest. Lento’s zip export has them all.'],
  ])('captions %i lines with %j', (lineCount, expectedCaption) => {
    const { caption } = fitNotes(period, { lineCount, lineWidthEm: 50 }, localizer);

    expect(caption).toBe(expectedCaption);
  });
});
