import type { DayLog } from '~/domain/dayLog';
import { presentLogSections } from '~/features/log/logSections';
import { createTestLocalizer } from '../../support/createTestLocalizer';
import { createEpisode, createEvent } from './logFixtures';

const localizer = createTestLocalizer();

/** Returns each section as its title followed by the labels of its entries. */
function getOutline(events: DayLog['events'], episodes: DayLog['episodes'] = []) {
  return presentLogSections({ events, episodes }, localizer).map(({ title, entries }) => [
    title,
    ...entries.map(({ label }) => label),
  ]);
}

describe('a recorded episode', () => {
  const episode = createEpisode('16:20:50', '16:26:59');
  const nudge = createEvent('nudge', '16:21:00');
  const below = createEvent('below', '16:27:00', 97);

  it('lists its events newest first under its time range and peak', () => {
    const outline = getOutline([nudge, createEvent('alarm', '16:22:00'), below], [episode]);

    expect(outline).toEqual([
      ['16:20 to 16:27 · peak 133', 'Back under your limit', 'Alarm', 'Nudge'],
    ]);
  });

  it('stays in the view model of its section', () => {
    const sections = presentLogSections({ events: [nudge, below], episodes: [episode] }, localizer);

    expect(sections.map((section) => section.episode)).toEqual([episode]);
  });

  it('separates the events before and after it', () => {
    const events = [
      createEvent('start', '08:00:00'),
      nudge,
      below,
      createEvent('stop', '22:00:00'),
    ];

    expect(getOutline(events, [episode])).toEqual([
      [null, 'Monitoring stopped'],
      ['16:20 to 16:27 · peak 133', 'Back under your limit', 'Nudge'],
      [null, 'Monitoring started'],
    ]);
  });

  it('ends at its last reading above the limit when a snooze hid the drop', () => {
    const outline = getOutline([nudge, createEvent('snooze', '16:21:05')], [episode]);

    expect(outline).toEqual([['16:20 to 16:26 · peak 133', 'Snoozed', 'Nudge']]);
  });

  it('calls a drop that followed no nudge a brief crossing', () => {
    const outline = getOutline([createEvent('below', '16:20:52'), nudge, below], [episode]);

    expect(outline).toEqual([
      ['16:20 to 16:27 · peak 133', 'Back under your limit', 'Nudge', 'Brief crossing'],
    ]);
  });
});

describe('an episode without a nudge', () => {
  it('is one brief entry with its duration and peak', () => {
    const episode = createEpisode('09:00:00', '09:00:05', 104);
    const events = [createEvent('below', '09:00:02'), createEvent('below', '09:00:06')];

    const [section] = presentLogSections({ events, episodes: [episode] }, localizer);

    expect(section?.entries).toMatchObject([
      { label: 'Brief crossing', detail: '6 s · peak 104', time: '09:00', isBrief: true, episode },
    ]);
  });

  it('is listed although a snooze or quiet time left it without events', () => {
    const outline = getOutline([], [createEpisode('09:00:00', '09:04:00')]);

    expect(outline).toEqual([[null, 'Above, alerts paused']]);
  });

  it.each([
    ['under the limit', [createEvent('resume', '09:04:30')]],
    ['just before the drop', [createEvent('resume', '09:03:58'), createEvent('below', '09:04:01')]],
  ])('is listed when its snooze ended %s', (_, events) => {
    const outline = getOutline(events, [createEpisode('09:00:00', '09:04:00')]);

    expect(outline).toEqual([[null, 'Snooze ended', 'Above, alerts paused']]);
  });

  it.each([
    [[createEvent('below', '00:02:01')], 'Back under your limit'],
    [[], 'Above your limit'],
  ])(
    'is not called brief or snoozed when it began on the previous day (%#)',
    (events, expectedLabel) => {
      const episode = createEpisode('2027-01-07T23:50:00', '00:02:00');

      expect(getOutline(events, [episode])).toEqual([['23:50 to 00:02 · peak 133', expectedLabel]]);
    },
  );
});

describe('an episode that was cut short', () => {
  const nudge = createEvent('nudge', '10:00:00');
  const alarm = createEvent('alarm', '10:01:00');

  it('has a time range but no peak', () => {
    expect(getOutline([nudge, alarm, createEvent('stop', '10:02:00')])).toEqual([
      [null, 'Monitoring stopped'],
      ['10:00 to 10:01', 'Alarm', 'Nudge'],
    ]);
  });

  it('ends when the next nudge is later than the longest interval', () => {
    expect(getOutline([nudge, createEvent('nudge', '10:30:00')])).toEqual([
      ['10:30', 'Nudge'],
      ['10:00', 'Nudge'],
    ]);
  });

  it('ends when a nudge follows its alarm', () => {
    expect(getOutline([nudge, alarm, createEvent('nudge', '10:05:00')])).toEqual([
      ['10:05', 'Nudge'],
      ['10:00 to 10:01', 'Alarm', 'Nudge'],
    ]);
  });

  it('continues through a long alarm and a long snooze', () => {
    const events = [alarm, createEvent('snooze', '10:20:00'), createEvent('resume', '11:20:00')];

    expect(getOutline(events)).toEqual([['10:01 to 11:20', 'Snooze ended', 'Snoozed', 'Alarm']]);
  });
});
