export interface LocaleSource {
  /** Returns the device's BCP 47 language tag, such as `en-GB`. */
  getLanguageTag: () => string;
  uses24HourClock: () => boolean;
  /** Returns the first day of the week: 0 for Sunday, 1 for Monday. */
  getFirstWeekday: () => number;
}
