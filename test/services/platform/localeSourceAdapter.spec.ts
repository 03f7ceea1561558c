import type { Calendar } from 'expo-localization';
import { createLocaleSource } from '~/services/platform/localeSourceAdapter';

function createTestLocaleSource(calendar: Partial<Calendar> = {}) {
  return createLocaleSource({
    getLocales: jest.fn().mockReturnValue([{ languageTag: 'de-CH' }, { languageTag: 'en-US' }]),
    getCalendars: jest.fn().mockReturnValue([calendar]),
  });
}

it('returns the most preferred language', () => {
  expect(createTestLocaleSource().getLanguageTag()).toBe('de-CH');
});

it.each([
  [true, true],
  [false, false],
  [null, false],
])('maps the 24-hour setting %s to %s', (uses24hourClock, expected) => {
  expect(createTestLocaleSource({ uses24hourClock }).uses24HourClock()).toBe(expected);
});

it.each([
  [1, 0],
  [2, 1],
  [7, 6],
  [null, 1],
])('maps the first weekday %s to index %s', (firstWeekday, expectedIndex) => {
  expect(createTestLocaleSource({ firstWeekday }).getFirstWeekday()).toBe(expectedIndex);
});
