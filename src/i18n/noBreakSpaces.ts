const QUANTITY_PATTERN = /\d (bpm|s|min|h|hours?|days?|am|pm|AM|PM)\b( ago)?/g;
const NO_BREAK_SPACE = '\u00A0';

/** Keeps each quantity in `text`, such as `108 bpm` or `5 min ago`, on one line. */
export function insertNoBreakSpaces(text: string): string {
  return text.replace(QUANTITY_PATTERN, (quantity) => quantity.replaceAll(' ', NO_BREAK_SPACE));
}
