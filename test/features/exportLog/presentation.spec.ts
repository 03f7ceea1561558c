import { formatFileSize, isLargeCsv } from '~/features/exportLog/presentation';
import { createTestLocalizer } from '../../support/createTestLocalizer';

describe('formatFileSize', () => {
  it.each([
    [28, '1 kB'],
    [999_000, '999 kB'],
    [999_001, '1.0 MB'],
    [12_340_000, '12.3 MB'],
  ])('formats %d bytes as %s', (byteCount, expectedText) => {
    expect(formatFileSize(byteCount, createTestLocalizer())).toBe(expectedText);
  });
});

describe('isLargeCsv', () => {
  it.each([
    [{ type: 'all' }, 'csv', 31, true],
    [{ type: 'all' }, 'csv', 30, false],
    [{ type: 'all' }, 'zip', 31, false],
    [{ type: 'day', date: '2027-01-08' }, 'csv', 31, false],
  ] as const)(
    'classifies %j as %s in a log of %d days',
    (scope, format, dayCount, expectedResult) => {
      expect(isLargeCsv(scope, format, dayCount)).toBe(expectedResult);
    },
  );
});
