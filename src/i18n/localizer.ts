import { createInstance } from 'i18next';
import type { LocaleSource } from '~/services/platform/localeSource';
import { createDateFormatter } from './dateFormatter';
import { createDurationFormatter } from './durationFormatter';
import { en } from './en';

/** Creates the strings and formatters of one runtime. They also work without a screen. */
export function createLocalizer(localeSource: LocaleSource) {
  const i18n = createInstance();
  // With bundled resources and `initAsync` off, initialization completes within this call.
  void i18n.init({
    lng: 'en',
    resources: { en: { translation: en } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  const { t } = i18n;
  return { i18n, t, ...createDateFormatter(localeSource), ...createDurationFormatter(t) };
}

export type Localizer = ReturnType<typeof createLocalizer>;
