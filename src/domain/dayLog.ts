import type { DailySummary, MonitorEvent, Reading, RecoveryEpisode, Stored } from './records';
import { getTimeOfDayMs, MS_PER_DAY, type LocalDate, type ZonedTime } from './time';

export const BUCKET_COUNT = 96;
export const BUCKET_DURATION_MS = MS_PER_DAY / BUCKET_COUNT;

/** The readings of one quarter of an hour on the local clock. */
export interface Bucket {
  minBpm: number;
  maxBpm: number;
  /** The effective limit at the highest reading. */
  effectiveLimit: number;
}

/** `BUCKET_COUNT` entries from 00:00. An entry is null where there is no reading. */
export type DayBuckets = readonly (Bucket | null)[];

/** What a screen needs of one day. Its size does not depend on the number of readings. */
export interface DayLog {
  date: LocalDate;
  buckets: DayBuckets;
  /** Oldest first. */
  events: readonly Stored<MonitorEvent>[];
  /** Oldest first. */
  episodes: readonly Stored<RecoveryEpisode>[];
  /** Null for a day that was not monitored. */
  summary: DailySummary | null;
}

/** What Trends needs of one monitored day. */
export interface DayOverview {
  summary: DailySummary;
  episodes: readonly Stored<RecoveryEpisode>[];
  /** The median `peakRecoverySec` of the 30 days that end on this one; null without an episode. */
  rollingMedianSec: number | null;
}

export function createEmptyDayLog(date: LocalDate): DayLog {
  const buckets = new Array<null>(BUCKET_COUNT).fill(null);
  return { date, buckets, events: [], episodes: [], summary: null };
}

export function getBucketIndex(time: ZonedTime): number {
  return Math.floor(getTimeOfDayMs(time) / BUCKET_DURATION_MS);
}

function addToBucket(bucket: Bucket | null, { bpm, effectiveLimit }: Reading): Bucket {
  if (bucket === null) return { minBpm: bpm, maxBpm: bpm, effectiveLimit };
  if (bpm > bucket.maxBpm) return { ...bucket, maxBpm: bpm, effectiveLimit };
  if (bpm < bucket.minBpm) return { ...bucket, minBpm: bpm };
  return bucket;
}

/** Returns `buckets` itself when `reading` changes nothing, so that no graph renders again. */
export function addReadingToBuckets(buckets: DayBuckets, reading: Reading): DayBuckets {
  const index = getBucketIndex(reading);
  const bucket = addToBucket(buckets[index] ?? null, reading);
  if (bucket === buckets[index]) return buckets;

  const nextBuckets = [...buckets];
  nextBuckets[index] = bucket;
  return nextBuckets;
}
