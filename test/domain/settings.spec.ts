import { DEFAULT_SETTINGS, settingsSchema } from '~/domain/settings';

const NUMERIC_CASES = [
  ['limitBpm', 100, 40, 200],
  ['delaySec', 10, 3, 120],
  ['nudgeIntervalSec', 60, 15, 600],
  ['nudgesBeforeAlarm', 3, 1, 10],
  ['snoozeMin', 10, 1, 60],
  ['dailyBudgetMin', 30, 0, 600],
  ['adaptiveOffsetBpm', 15, 5, 60],
  ['activityMarginBpm', 10, 0, 30],
  ['activityExtraDelaySec', 20, 0, 120],
];

describe.each(NUMERIC_CASES)('%s', (name, defaultValue, min, max) => {
  const isAccepted = (value) => settingsSchema.safeParse({ [name]: value }).success;

  it(`defaults to ${defaultValue}`, () => {
    expect(DEFAULT_SETTINGS[name]).toBe(defaultValue);
  });

  it(`accepts the integers from ${min} to ${max} only`, () => {
    expect([min - 1, min, min + 0.5, max, max + 1].filter(isAccepted)).toEqual([min, max]);
  });
});

describe('quietHours', () => {
  it('accepts the times from 00:00 to 23:59 only', () => {
    const isAccepted = (endMin) =>
      settingsSchema.safeParse({ quietHours: { startMin: 600, endMin } }).success;

    expect([-1, 0, 1439, 1440].filter(isAccepted)).toEqual([0, 1439]);
  });
});

describe('the other settings', () => {
  it('default to Balanced and vibration, with every toggle off', () => {
    expect(DEFAULT_SETTINGS).toMatchObject({
      samplingMode: 'balanced',
      nudgeOutput: 'vibrate',
      alarmOutput: 'vibrate',
      adaptiveLimit: false,
      activityAware: false,
      healthSync: false,
      disclaimerAcceptedAt: null,
    });
  });
});
