import { z } from 'zod';
import { settingsSchema } from '~/domain/settings';
import {
  PERMISSION_NAMES,
  PERMISSION_STATUSES,
  PHASES,
  SENSOR_STATUSES,
  type WatchStatus,
} from '~/domain/status';
import { chunkSchema } from '../storage/chunk';
import { scopeSchema, seqSchema, versionedSummarySchema } from '../storage/recordSchemas';
import { installIdSchema, segmentSchema } from '../storage/segmentIndex';
import { watchCommandSchema } from './watchCommand';

export const runningSchema = z.object({ running: z.boolean().default(false) });

export function createTimestampedSchema<T>(valuesSchema: z.ZodType<T>) {
  return z.object({ values: valuesSchema, updatedAt: z.record(z.string(), z.int().nonnegative()) });
}

/** An update with a `requestId` is answered by one that has it as `replyTo`. */
function createUpdateSchema<T, Topic extends string>(topic: Topic, valuesSchema: z.ZodType<T>) {
  return createTimestampedSchema(valuesSchema).extend({
    topic: z.literal(topic),
    requestId: z.string().nullable(),
    replyTo: z.string().nullable(),
  });
}

const settingsUpdateSchema = createUpdateSchema('settings:update', settingsSchema);
const stateUpdateSchema = createUpdateSchema('state:update', runningSchema);

const watchStatusSchema = z.object({
  monitor: z.object({
    phase: z.enum(PHASES),
    aboveSince: z.number().nullable(),
    nudgeCount: z.int().nonnegative(),
    snoozeUntil: z.number().nullable(),
    quietUntil: z.number().nullable(),
    sensorStatus: z.enum(SENSOR_STATUSES),
    effectiveLimit: z.number(),
    restingBpm: z.number().nullable(),
  }),
  permissions: z.record(z.enum(PERMISSION_NAMES), z.enum(PERMISSION_STATUSES)),
  hasHeartRateSensor: z.boolean(),
  isStartBlocked: z.boolean(),
}) satisfies z.ZodType<WatchStatus>;

/** A session is one run of the watch's process. `revision` orders the reports within it. */
export const statusReportSchema = z.object({
  sessionId: z.string(),
  revision: seqSchema,
  status: watchStatusSchema,
});
export type StatusReport = z.infer<typeof statusReportSchema>;

const batchSegmentSchema = segmentSchema.omit({ installId: true }).extend({
  summary: versionedSummarySchema.nullable(),
  chunks: z.array(chunkSchema),
});
export type BatchSegment = z.infer<typeof batchSegmentSchema>;

/** Everything that the watch holds after `afterSeq`, up to and including `lastSeq`. */
const batchSchema = z.object({
  installId: installIdSchema,
  afterSeq: seqSchema,
  lastSeq: seqSchema,
  segments: z.array(batchSegmentSchema),
});
export type Batch = z.infer<typeof batchSchema>;

/** The end of the phone's copy of a watch's log. `logId` changes with each install and deletion. */
export const logPositionSchema = z.object({ logId: z.string().nullable(), lastSeq: seqSchema });
export type LogPosition = z.infer<typeof logPositionSchema>;

const clockStampSchema = z.object({ sessionId: z.string(), monotonicMs: z.number() });
export type ClockStamp = z.infer<typeof clockStampSchema>;

/**
 * The phone fetches `stamp` from the watch before it measures `ageMs`. So whatever the clocks and
 * delays, the request was made no earlier than `stamp.monotonicMs - ageMs` on the watch's clock.
 */
const timedRequestSchema = z.object({
  id: z.string(),
  ageMs: z.number().nonnegative(),
  stamp: clockStampSchema,
});
export type TimedRequest = z.infer<typeof timedRequestSchema>;

const deleteRequestSchema = timedRequestSchema.extend({
  topic: z.literal('log:delete'),
  scope: scopeSchema,
  cursor: z.record(z.string(), seqSchema),
});
export type DeleteRequest = z.infer<typeof deleteRequestSchema>;

/** The messages that the watch sends. */
export const watchMessageSchema = z.discriminatedUnion('topic', [
  settingsUpdateSchema,
  stateUpdateSchema.extend({ report: statusReportSchema }),
  batchSchema.extend({
    topic: z.literal('batch:events'),
    id: z.string(),
    logId: z.string().nullable(),
  }),
  z.object({ topic: z.literal('clock:stamp'), id: z.string(), stamp: clockStampSchema }),
  z.object({ topic: z.literal('request:ack'), id: z.string() }),
]);
export type WatchMessage = z.infer<typeof watchMessageSchema>;

/** The messages that the phone sends. */
export const phoneMessageSchema = z.discriminatedUnion('topic', [
  settingsUpdateSchema,
  stateUpdateSchema.extend({ logId: z.string().nullable() }),
  z.object({ topic: z.literal('batch:ack'), id: z.string(), position: logPositionSchema }),
  z.object({ topic: z.literal('clock:request'), id: z.string() }),
  deleteRequestSchema,
  timedRequestSchema.extend({ topic: z.literal('command:run'), command: watchCommandSchema }),
]);
export type PhoneMessage = z.infer<typeof phoneMessageSchema>;
