import { z } from 'zod';
import { MS_PER_DAY, MS_PER_MIN } from './time';

/** The default and range of each numeric setting. Every value is an integer and steps by 1. */
export const NUMERIC_SETTINGS = {
  limitBpm: { defaultValue: 100, min: 40, max: 200 },
  delaySec: { defaultValue: 10, min: 3, max: 120 },
  nudgeIntervalSec: { defaultValue: 60, min: 15, max: 600 },
  nudgesBeforeAlarm: { defaultValue: 3, min: 1, max: 10 },
  snoozeMin: { defaultValue: 10, min: 1, max: 60 },
  dailyBudgetMin: { defaultValue: 30, min: 0, max: 600 },
  adaptiveOffsetBpm: { defaultValue: 15, min: 5, max: 60 },
  activityMarginBpm: { defaultValue: 10, min: 0, max: 30 },
  activityExtraDelaySec: { defaultValue: 20, min: 0, max: 120 },
};
export type NumericSettingName = keyof typeof NUMERIC_SETTINGS;

export const OUTPUT_MODES = ['vibrate', 'sound', 'both'] as const;

export const SAMPLING_MODES = ['saver', 'balanced', 'fastest'] as const;
export type SamplingMode = (typeof SAMPLING_MODES)[number];

function createNumericSchema(name: NumericSettingName) {
  const { defaultValue, min, max } = NUMERIC_SETTINGS[name];
  return z.int().min(min).max(max).default(defaultValue);
}

/** Minutes after 00:00 on the local clock. */
const timeOfDaySchema = z
  .int()
  .nonnegative()
  .lt(MS_PER_DAY / MS_PER_MIN);
const optionalDateSchema = z.iso.date().nullable().default(null);
const optionalTimestampSchema = z.int().nonnegative().nullable().default(null);

/** Validates settings and fills each missing field with its default. */
export const settingsSchema = z.object({
  limitBpm: createNumericSchema('limitBpm'),
  delaySec: createNumericSchema('delaySec'),
  nudgeIntervalSec: createNumericSchema('nudgeIntervalSec'),
  nudgesBeforeAlarm: createNumericSchema('nudgesBeforeAlarm'),
  snoozeMin: createNumericSchema('snoozeMin'),
  nudgeOutput: z.enum(OUTPUT_MODES).default('vibrate'),
  alarmOutput: z.enum(OUTPUT_MODES).default('vibrate'),
  samplingMode: z.enum(SAMPLING_MODES).default('balanced'),
  isTriggeredSamplingEnabled: z.boolean().default(false),
  adaptiveLimit: z.boolean().default(false),
  adaptiveOffsetBpm: createNumericSchema('adaptiveOffsetBpm'),
  activityAware: z.boolean().default(false),
  activityMarginBpm: createNumericSchema('activityMarginBpm'),
  activityExtraDelaySec: createNumericSchema('activityExtraDelaySec'),
  dailyBudgetMin: createNumericSchema('dailyBudgetMin'),
  quietHours: z
    .object({ startMin: timeOfDaySchema, endMin: timeOfDaySchema })
    .nullable()
    .default(null),
  /** The date on which the quiet hours that the user ended early would have ended. */
  skippedQuietHoursDate: optionalDateSchema,
  alertsMutedUntil: optionalTimestampSchema,
  isAlarmEnabled: z.boolean().default(true),
  isHysteresisEnabled: z.boolean().default(false),
  statusVibrations: z
    .object({ recovery: z.boolean(), budget: z.boolean() })
    .default({ recovery: false, budget: false }),
  reducedLimitDate: optionalDateSchema,
  healthSync: z.boolean().default(false),
  disclaimerAcceptedAt: optionalTimestampSchema,
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
