import { createSummary } from '~/domain/monitor/budget';
import { DEFAULT_SETTINGS } from '~/domain/settings';
import { formatDayTitle, getDayStatus } from '~/features/calendar/presentation';
import { createTestLocalizer } from '../../support/createTestLocalizer';

describe('getDayStatus', () => {
  const summary = { ...createSummary('2027-01-08', DEFAULT_SETTINGS, null), minutesMonitored: 600 };

  it.each([
    ['unmonitored', 'no summary', null],
    ['unmonitored', 'no monitored time', { ...summary, minutesMonitored: 0 }],
    ['within', 'exactly the budget', { ...summary, minutesAbove: 30 }],
    ['over', 'more than the budget', { ...summary, minutesAbove: 30.1 }],
  ])('returns %s for %s', (expectedStatus, _, daySummary) => {
    expect(getDayStatus(daySummary)).toBe(expectedStatus);
  });
});

describe('formatDayTitle', () => {
  it.each([
    ['2026-12-31', 'Thursday 31 December'],
    ['2026-01-08', '8 January 2026'],
  ])('formats %s as %s', (date, expectedTitle) => {
    expect(formatDayTitle(date, '2027-01-09', createTestLocalizer())).toBe(expectedTitle);
  });
});
