import { createTestLocalizer } from '../support/createTestLocalizer';

const localizer = createTestLocalizer();

describe('durations', () => {
  it.each([
    ['formatSeconds', 45, '45 s'],
    ['formatSeconds', 59.6, '1 min'],
    ['formatSeconds', 130, '2 min 10 s'],
    ['formatMinutes', 0, '0 min'],
    ['formatMinutes', 59.6, '1 h'],
    ['formatMinutes', 1120, '18 h 40 min'],
    ['formatCountdown', 551_001, '09:12'],
    ['formatCountdown', -5000, '00:00'],
    ['formatAge', 4999, 'just now'],
    ['formatAge', 59_999, '59 s ago'],
    ['formatAge', 3_599_999, '59 min ago'],
    ['formatAge', 3_600_000, '1 h ago'],
    ['formatAge', 86_400_000, '1 day ago'],
  ])('%s(%d) is "%s"', (formatName, value, expected) => {
    expect(localizer[formatName](value)).toBe(expected);
  });
});

describe('dates and times', () => {
  const time = { ts: Date.parse('2027-01-09T18:42:00Z'), utcOffsetMin: 60 };

  it.each([
    { uses24HourClock: true, expected: /^19:42$/ },
    { uses24HourClock: false, expected: /^7:42\sPM$/ },
  ])('follow uses24HourClock $uses24HourClock', ({ uses24HourClock, expected }) => {
    const { formatTime } = createTestLocalizer({ languageTag: 'en-US', uses24HourClock });

    expect(formatTime(time)).toMatch(expected);
  });

  it.each([
    { languageTag: 'en-GB', expected: '9 January' },
    { languageTag: 'en-US', expected: 'January 9' },
  ])('follow the locale $languageTag', ({ languageTag, expected }) => {
    expect(createTestLocalizer({ languageTag }).formatDate('2027-01-09', 'long')).toBe(expected);
  });
});
