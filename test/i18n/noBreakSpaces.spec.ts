import { insertNoBreakSpaces } from '~/i18n/noBreakSpaces';

describe('insertNoBreakSpaces', () => {
  it.each([
    ['18 h 40 min', '18\u00A0h 40\u00A0min'],
    ['Last: 77 bpm, 20 s ago', 'Last: 77\u00A0bpm, 20\u00A0s\u00A0ago'],
    ['Until 7:00 am', 'Until 7:00\u00A0am'],
    ['Quiet for 2 hours', 'Quiet for 2\u00A0hours'],
  ])('joins each number to its unit in "%s"', (text, expectedText) => {
    expect(insertNoBreakSpaces(text)).toBe(expectedText);
  });

  it('ignores a word that only starts like a unit', () => {
    expect(insertNoBreakSpaces('2 snoozes')).toBe('2 snoozes');
  });
});
