export interface LocaleSource {
  /** Returns the device's BCP 47 language tag, such as `en-GB`. */
  getLanguageTag: () => string;
  uses24HourClock: () => boolean;
}
