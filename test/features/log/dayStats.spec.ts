import { createEmptyDayLog } from '~/domain/dayLog';
import { createSummary } from '~/domain/monitor/budget';
import { DEFAULT_SETTINGS } from '~/domain/settings';
import { isDayEmpty, presentDayStats } from '~/features/log/dayStats';
import { createTestLocalizer } from '../../support/createTestLocalizer';
import { createEvent } from './logFixtures';

const localizer = createTestLocalizer();
const emptySummary = createSummary('2027-01-08', DEFAULT_SETTINGS, null);

describe('presentDayStats', () => {
  it('shows the time above, the nudge count and the time monitored', () => {
    const summary = { ...emptySummary, minutesAbove: 24.2, minutesMonitored: 1380 };
    const events = [createEvent('nudge', '10:00:00'), createEvent('alarm', '10:01:00')];

    expect(presentDayStats({ summary, events }, localizer)).toEqual([
      { label: 'Above limit', value: '24 min' },
      { label: 'Nudges', value: '1' },
      { label: 'Monitored', value: '23 h' },
    ]);
  });

  it.each([
    [0, '0 min'],
    [0.2, '12 s'],
    [24.6, '24 min'],
    [30.2, '31 min'],
  ])('shows %d minutes of a 30 min budget as %s', (minutesAbove, expectedValue) => {
    const summary = { ...emptySummary, minutesAbove };

    expect(presentDayStats({ summary, events: [] }, localizer)[0]?.value).toBe(expectedValue);
  });
});

describe('isDayEmpty', () => {
  it.each([
    ['nothing', {}, true],
    ['a summary of no time', { summary: emptySummary }, true],
    ['monitored time', { summary: { ...emptySummary, minutesMonitored: 1 } }, false],
    ['an event', { events: [createEvent('start', '08:00:00')] }, false],
    ['a reading', { buckets: [{ minBpm: 70, maxBpm: 70, effectiveLimit: 100 }] }, false],
  ])('classifies a day with %s', (_, contents, expectedResult) => {
    expect(isDayEmpty({ ...createEmptyDayLog('2027-01-08'), ...contents })).toBe(expectedResult);
  });
});
