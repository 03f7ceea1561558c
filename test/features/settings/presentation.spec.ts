import {
  describeAdaptiveLimit,
  describeSettingsSync,
  formatSettingValue,
  presentEscalation,
  presentSamplingMode,
} from '~/features/settings/presentation';
import { createTestLocalizer } from '../../support/createTestLocalizer';

const localizer = createTestLocalizer();

describe('formatSettingValue', () => {
  it.each([
    ['limitBpm', 100, '100 bpm'],
    ['adaptiveOffsetBpm', 15, '+15 bpm'],
    ['delaySec', 90, '90 s'],
    ['activityExtraDelaySec', 20, '+20 s'],
    ['nudgeIntervalSec', 90, '1 min 30 s'],
    ['nudgesBeforeAlarm', 3, '3'],
    ['dailyBudgetMin', 0, '0 min'],
    ['dailyBudgetMin', 600, '10 h'],
  ] as const)('formats %s of %d as "%s"', (name, value, expectedText) => {
    expect(formatSettingValue(name, value, localizer)).toBe(expectedText);
  });
});

describe('describeSettingsSync', () => {
  it.each([
    ['connected', false, 'Up to date on your watch'],
    ['connected', true, 'Sending to your watch…'],
    ['outOfRange', false, 'Watch not connected'],
    ['appMissing', false, 'Lento isn’t on your watch yet'],
  ] as const)(
    'describes status %s with pending settings %s',
    (connectionStatus, hasPendingSettings, expectedText) => {
      const text = describeSettingsSync({ connectionStatus, hasPendingSettings }, localizer);

      expect(text).toBe(expectedText);
    },
  );
});

describe('describeAdaptiveLimit', () => {
  it.each([
    [false, 66, 'Resting 66 + 15 would be 81 bpm'],
    [true, 66, 'Resting 66 + 15 is 81 bpm today'],
    [false, null, 'Uses your last 3 days. No resting rate for today yet.'],
    [true, null, 'No resting rate for today yet, so your limit of 95 bpm applies.'],
  ])('describes adaptiveLimit %s with restingBpm %s', (adaptiveLimit, restingBpm, expectedText) => {
    const settings = { adaptiveLimit, adaptiveOffsetBpm: 15, limitBpm: 95 };

    expect(describeAdaptiveLimit(settings, restingBpm, localizer)).toBe(expectedText);
  });
});

describe('describeAdaptiveLimit on a low day', () => {
  it.each([
    [62, 'Resting 62 + 15 is 77 bpm on a usual day'],
    [null, 'No resting rate for today yet, so your fixed limit applies.'],
  ])('claims no limit for today when restingBpm is %s', (restingBpm, expectedText) => {
    const settings = { adaptiveLimit: true, adaptiveOffsetBpm: 15, limitBpm: 100, isReduced: true };

    expect(describeAdaptiveLimit(settings, restingBpm, localizer)).toBe(expectedText);
  });
});

describe('presentEscalation', () => {
  const settings = {
    limitBpm: 100,
    delaySec: 10,
    nudgeIntervalSec: 60,
    nudgesBeforeAlarm: 3,
    isAlarmEnabled: true,
  };

  it('describes repeating nudges when the alarm is disabled', () => {
    expect(presentEscalation({ ...settings, isAlarmEnabled: false }, localizer)).toMatchObject({
      alarmTime: 'Off',
      summary: 'Above 100 for 10 s, you get a nudge every 1 min, and no alarm.',
    });
  });

  it('places the alarm one interval after the last nudge', () => {
    expect(presentEscalation(settings, localizer)).toMatchObject({
      firstNudgeTime: '10 s',
      alarmTime: '3 min 10 s',
    });
  });

  it.each([
    [1, 'Above 100 for 10 s, you get one nudge, then the alarm 1 min later.'],
    [10, 'Above 100 for 10 s, you get 10 nudges, 1 min apart, then the alarm.'],
  ])('summarizes a nudge count of %d', (nudgesBeforeAlarm, expectedSummary) => {
    const { summary } = presentEscalation({ ...settings, nudgesBeforeAlarm }, localizer);

    expect(summary).toBe(expectedSummary);
  });
});

describe('presentSamplingMode', () => {
  it.each([
    ['saver', 'Up to 4 min 45 s between checks.\nUses the least battery.'],
    ['balanced', 'Up to 1 min 45 s between checks.\nUses more battery.'],
    ['fastest', 'Up to 15 s between checks.\nUses the most battery.'],
  ] as const)('states the longest wait and battery use of %s', (mode, expectedSubtitle) => {
    expect(presentSamplingMode(mode, localizer).subtitle).toBe(expectedSubtitle);
  });
});
