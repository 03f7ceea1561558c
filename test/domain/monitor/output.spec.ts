import { getOutputChannels } from '~/domain/monitor/output';
import { DEFAULT_SETTINGS } from '~/domain/settings';

describe('getOutputChannels', () => {
  it.each([
    ['nudge', 'vibrate', false, { hasVibration: true, hasSound: false }],
    ['nudge', 'sound', false, { hasVibration: false, hasSound: true }],
    ['nudge', 'both', false, { hasVibration: true, hasSound: true }],
    ['nudge', 'sound', true, { hasVibration: true, hasSound: false }],
    ['nudge', 'both', true, { hasVibration: true, hasSound: false }],
    ['alarm', 'sound', false, { hasVibration: false, hasSound: true }],
    ['alarm', 'sound', true, { hasVibration: true, hasSound: true }],
    ['alarm', 'vibrate', true, { hasVibration: true, hasSound: false }],
  ])('for a %s set to %s with isMuted %s is %j', (kind, mode, isMuted, expected) => {
    const settings = { ...DEFAULT_SETTINGS, [`${kind}Output`]: mode };

    expect(getOutputChannels(kind, settings, isMuted)).toEqual(expected);
  });
});
