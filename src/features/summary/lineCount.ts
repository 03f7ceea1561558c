import { sum } from 'd3-array';

/** Upper bounds of character widths in Roboto and Arial. The first match applies. */
const WIDTH_CLASSES = [
  { pattern: /[ ijlI.,:;!'’]/, widthEm: 0.28 },
  { pattern: /[frt()-]/, widthEm: 0.35 },
  { pattern: /[mwMW@%]/, widthEm: 1.02 },
  { pattern: /[a-z\d]/, widthEm: 0.57 },
  { pattern: /[!-~]/, widthEm: 0.78 },
  // Accented Latin, Greek, Cyrillic, Hebrew, and Chinese, Japanese and Korean.
  { pattern: /[\u00a0-\u02ff\u0370-\u05ff\u3000-\ud7a3]/, widthEm: 1.05 },
];
const OTHER_WIDTH_EM = 1.5;

function estimateWidthEm(text: string): number {
  return sum(
    text,
    (character) =>
      WIDTH_CLASSES.find(({ pattern }) => pattern.test(character))?.widthEm ?? OTHER_WIDTH_EM,
  );
}

function estimateParagraphLineCount(paragraph: string, lineWidthEm: number): number {
  let lineCount = 1;
  let usedEm = 0;
  function wrapBefore(text: string): void {
    if (usedEm === 0 || usedEm + estimateWidthEm(text) <= lineWidthEm) return;
    lineCount += 1;
    usedEm = 0;
  }

  for (const word of paragraph.split(' ')) {
    wrapBefore(word);
    // A word that is longer than a line breaks between its characters.
    for (const character of word) {
      wrapBefore(character);
      usedEm += estimateWidthEm(character);
    }
    usedEm += estimateWidthEm(' ');
  }
  return lineCount;
}

/**
 * Returns how many lines `text` may need. It errs toward more, because the printer runs no script
 * that could measure the text.
 */
export function estimateLineCount(text: string, lineWidthEm: number): number {
  return sum(text.split('\n'), (paragraph) => estimateParagraphLineCount(paragraph, lineWidthEm));
}
