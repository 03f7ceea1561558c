import { estimateLineCount } from '~/features/summary/lineCount';

describe('estimateLineCount', () => {
  it.each([
    ['a short line', 1],
    ['one\ntwo', 2],
    ['breathless exhausted headaches', 3],
    ['W'.repeat(20), 3],
    ['疲'.repeat(20), 3],
  ])('gives %j %i lines of 9 em', (text, expectedCount) => {
    expect(estimateLineCount(text, 9)).toBe(expectedCount);
  });
});
