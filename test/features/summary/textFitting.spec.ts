import { fitNotes, fitPemDays } from '~/features/summary/textFitting';
import { createTestLocalizer } from '../../support/createTestLocalizer';
import { createTestPeriod } from '../trends/createTestPeriod';

const localizer = createTestLocalizer();

describe('fitPemDays', () => {
  it.each([
    [30, '1 Jan to 3 Jan, 5 Jan to 6 Jan, 9 Jan'],
    [13, '5 earlier days, then 9 Jan'],
  ])('fills a line of %i em with %j', (lineWidthEm, expectedText) => {
    const entries = [1, 2, 3, 5, 6, 9].map((day) => [`2027-01-0${day}`, { hasPem: true }]);
    const period = createTestPeriod(new Array(9).fill(null), Object.fromEntries(entries));

    expect(fitPemDays(period, { lineCount: 1, lineWidthEm }, localizer)).toBe(expectedText);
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
  ])('gives %i lines to PEM days and then to the latest notes', (lineCount, expectedNotes) => {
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
