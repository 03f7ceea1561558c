import { z } from 'zod';
import {
  EVENT_TYPES,
  type DailySummary,
  type LogScope,
  type MonitorEvent,
  type Reading,
  type RecoveryEpisode,
} from '~/domain/records';

/** A packed reading stores the index, so the order is part of the storage format. */
export const ACCURACIES = ['low', 'medium', 'high'] as const;

export const dateSchema = z.iso.date();
export const seqSchema = z.int().nonnegative();
export const zonedTimeSchema = z.object({ ts: z.number(), utcOffsetMin: z.number() });

export const readingSchema = zonedTimeSchema.extend({
  bpm: z.number(),
  accuracy: z.enum(ACCURACIES),
  continuous: z.boolean(),
  activityActive: z.boolean(),
  effectiveLimit: z.number(),
}) satisfies z.ZodType<Reading>;

export const eventSchema = zonedTimeSchema.extend({
  type: z.enum(EVENT_TYPES),
  bpm: z.number().nullable(),
  effectiveLimit: z.number(),
}) satisfies z.ZodType<MonitorEvent>;

export const episodeSchema = z.object({
  startAbove: z.number(),
  peakBpm: z.number(),
  backUnder: z.number(),
  utcOffsetMin: z.number(),
  recoverySec: z.number(),
  peakRecoverySec: z.number(),
  aboveSec: z.number(),
}) satisfies z.ZodType<RecoveryEpisode>;

const summarySchema = z.object({
  date: dateSchema,
  minutesAbove: z.number().nonnegative(),
  minutesMonitored: z.number().nonnegative(),
  budgetMin: z.number().nonnegative(),
  limitBpm: z.number(),
  restingBpm: z.number().nullable(),
}) satisfies z.ZodType<DailySummary>;

/** One watch's summary of one date. A higher `revision` replaces a lower one. */
export const versionedSummarySchema = z.object({ revision: seqSchema, value: summarySchema });
export type VersionedSummary = z.infer<typeof versionedSummarySchema>;

export const scopeSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('day'), date: dateSchema }),
  z.object({ type: z.literal('all') }),
]) satisfies z.ZodType<LogScope>;
