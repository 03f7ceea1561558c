import { createLocalizer } from '~/i18n/localizer';

export function createTestLocalizer({ languageTag = 'en-GB', uses24HourClock = true } = {}) {
  return createLocalizer({
    getLanguageTag: () => languageTag,
    uses24HourClock: () => uses24HourClock,
    getFirstWeekday: () => 1,
  });
}
