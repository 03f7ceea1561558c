import type * as Localization from 'expo-localization';
import type { LocaleSource } from './localeSource';

const MONDAY = 2;

type LocalizationLibrary = Pick<typeof Localization, 'getLocales' | 'getCalendars'>;

export function createLocaleSource(localization: LocalizationLibrary): LocaleSource {
  return {
    getLanguageTag: () => localization.getLocales()[0].languageTag,
    uses24HourClock: () => localization.getCalendars()[0].uses24hourClock === true,
    // expo-localization numbers the weekdays from 1 (Sunday).
    getFirstWeekday: () => (localization.getCalendars()[0].firstWeekday ?? MONDAY) - 1,
  };
}
