import { getSpokenEventLabel, presentEvent } from '~/features/log/eventPresentation';
import { createTestLocalizer } from '../../support/createTestLocalizer';
import { createEvent } from './logFixtures';

const localizer = createTestLocalizer();

describe('presentEvent', () => {
  it.each([
    ['nudge', 'Nudge', 'Nudge'],
    ['resume', 'Snooze ended', 'Resumed'],
    ['below', 'Back under your limit', 'Under'],
  ] as const)('labels %s for the phone and the watch', (type, label, shortLabel) => {
    const view = presentEvent(createEvent(type, '16:21:00'), localizer);

    expect(view).toMatchObject({ label, shortLabel });
  });

  it('shows the time in the offset of the event', () => {
    const event = { ...createEvent('nudge', '16:21:00'), utcOffsetMin: -300 };

    expect(presentEvent(event, localizer).time).toBe('11:21');
  });
});

describe('getSpokenEventLabel', () => {
  it.each([
    [createEvent('nudge', '16:21:00', 115), 'Nudge, 115 bpm, 16:21'],
    [createEvent('start', '08:00:00', null), 'Monitoring started, 08:00'],
  ])('speaks the parts that exist (%#)', (event, expectedLabel) => {
    expect(getSpokenEventLabel(presentEvent(event, localizer))).toBe(expectedLabel);
  });
});
