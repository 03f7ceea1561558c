import { formatIsoTime, getLocalDate, getMsUntilMidnight, listDatesBetween } from '~/domain/time';

const ts = Date.parse('2027-01-09T23:30:00Z');

describe('getLocalDate', () => {
  it.each([
    [0, '2027-01-09'],
    [30, '2027-01-10'],
    [-480, '2027-01-09'],
  ])('at 23:30 UTC with an offset of %d min is %s', (utcOffsetMin, expected) => {
    expect(getLocalDate({ ts, utcOffsetMin })).toBe(expected);
  });
});

describe('getMsUntilMidnight', () => {
  it.each([
    [0, 1_800_000],
    [30, 86_400_000],
  ])('at 23:30 UTC with an offset of %d min is %d', (utcOffsetMin, expected) => {
    expect(getMsUntilMidnight({ ts, utcOffsetMin })).toBe(expected);
  });
});

describe('formatIsoTime', () => {
  it.each([
    [0, '2027-01-09T23:30:00+00:00'],
    [345, '2027-01-10T05:15:00+05:45'],
    [-210, '2027-01-09T20:00:00-03:30'],
  ])('with an offset of %d min is %s', (utcOffsetMin, expected) => {
    expect(formatIsoTime({ ts, utcOffsetMin })).toBe(expected);
  });
});

describe('listDatesBetween', () => {
  it('includes both ends and a leap day', () => {
    expect(listDatesBetween('2028-02-28', '2028-03-01')).toEqual([
      '2028-02-28',
      '2028-02-29',
      '2028-03-01',
    ]);
  });
});
