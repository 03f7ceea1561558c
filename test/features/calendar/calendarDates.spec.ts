import {
  getMonthRange,
  getMonthStart,
  getPageRange,
  listGridWeeks,
  listMonthStarts,
} from '~/features/calendar/calendarDates';

describe('getPageRange', () => {
  it.each([
    ['2027-01-09', '2027-01-03', '2027-01-09'],
    ['2027-01-03', '2027-01-03', '2027-01-09'],
    ['2027-01-02', '2026-12-27', '2027-01-02'],
  ])('puts %s in the page of 7 days from %s to %s', (date, firstDate, lastDate) => {
    expect(getPageRange(date, '2027-01-09', 7)).toEqual({ firstDate, lastDate });
  });
});

describe('getMonthStart', () => {
  it.each([
    ['2027-01-31', 0, '2027-01-01'],
    ['2027-01-31', 1, '2027-02-01'],
    ['2027-01-09', -1, '2026-12-01'],
  ])('moves %s by %d months to %s', (date, monthOffset, expectedDate) => {
    expect(getMonthStart(date, monthOffset)).toBe(expectedDate);
  });
});

describe('getMonthRange', () => {
  it('includes a leap day', () => {
    expect(getMonthRange('2028-02-10')).toEqual({
      firstDate: '2028-02-01',
      lastDate: '2028-02-29',
    });
  });
});

describe('listMonthStarts', () => {
  it('runs from January to December', () => {
    const dates = listMonthStarts('2026-05-20');

    expect([dates.at(0), dates.at(-1)]).toEqual(['2026-01-01', '2026-12-01']);
  });
});

describe('listGridWeeks', () => {
  it.each([
    [0, '2026-12-27'],
    [1, '2026-12-28'],
    [5, '2027-01-01'],
    [6, '2026-12-26'],
  ])('with firstWeekday %d, starts January 2027 on %s', (firstWeekday, expectedDate) => {
    expect(listGridWeeks('2027-01-09', firstWeekday)[0]?.[0]).toBe(expectedDate);
  });

  it('holds a month that touches six weeks', () => {
    expect(listGridWeeks('2027-05-01', 1).at(-1)?.[0]).toBe('2027-05-31');
  });
});
