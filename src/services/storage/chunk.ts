import { z } from 'zod';
import { addReadingToBuckets, type DayLog } from '~/domain/dayLog';
import type { MonitorEvent, Reading, RecoveryEpisode, Stored } from '~/domain/records';
import type { ZonedTime } from '~/domain/time';
import { PACKED_READING_LENGTH, packedReadingsSchema, unpackReadings } from './readingCodec';
import { episodeSchema, eventSchema, seqSchema, zonedTimeSchema } from './recordSchemas';

/**
 * The unit of storage and of sync. Its records have consecutive sequence numbers from `firstSeq`:
 * first the readings, then the events, then the episodes. Reading times are relative to `ts`.
 */
export const chunkSchema = zonedTimeSchema.extend({
  firstSeq: seqSchema,
  readings: packedReadingsSchema,
  events: z.array(eventSchema),
  episodes: z.array(episodeSchema),
});
export type Chunk = z.infer<typeof chunkSchema>;

export function createChunk(firstSeq: number, { ts, utcOffsetMin }: ZonedTime): Chunk {
  return { ts, utcOffsetMin, firstSeq, readings: '', events: [], episodes: [] };
}

function countReadings(chunk: Chunk): number {
  return chunk.readings.length / PACKED_READING_LENGTH;
}

export function countRecords(chunk: Chunk): number {
  return countReadings(chunk) + chunk.events.length + chunk.episodes.length;
}

export function getLastSeq(chunk: Chunk): number {
  return chunk.firstSeq + countRecords(chunk) - 1;
}

/** Returns the part of `chunk` that follows `afterSeq`. */
export function sliceChunk(chunk: Chunk, afterSeq: number): Chunk {
  const readingStart = Math.max(0, afterSeq + 1 - chunk.firstSeq);
  const eventStart = Math.max(0, readingStart - countReadings(chunk));
  const episodeStart = Math.max(0, eventStart - chunk.events.length);
  return {
    ...chunk,
    firstSeq: chunk.firstSeq + readingStart,
    readings: chunk.readings.slice(readingStart * PACKED_READING_LENGTH),
    events: chunk.events.slice(eventStart),
    episodes: chunk.episodes.slice(episodeStart),
  };
}

export function createRecordId(installId: string, seq: number): string {
  return `${installId}:${seq}`;
}

function assignIds<T>(records: T[], installId: string, firstSeq: number): Stored<T>[] {
  return records.map((record, index) => ({
    ...record,
    id: createRecordId(installId, firstSeq + index),
  }));
}

export function listReadings(chunk: Chunk): Reading[] {
  return unpackReadings(chunk.readings, chunk);
}

export function listStoredReadings(chunk: Chunk, installId: string): Stored<Reading>[] {
  return assignIds(listReadings(chunk), installId, chunk.firstSeq);
}

function listStoredEvents(chunk: Chunk, installId: string): Stored<MonitorEvent>[] {
  return assignIds(chunk.events, installId, chunk.firstSeq + countReadings(chunk));
}

export function listStoredEpisodes(chunk: Chunk, installId: string): Stored<RecoveryEpisode>[] {
  return assignIds(chunk.episodes, installId, getLastSeq(chunk) + 1 - chunk.episodes.length);
}

/** Returns when each record was made, in sequence order. */
export function listRecordTimes(chunk: Chunk): number[] {
  return [
    ...listReadings(chunk).map(({ ts }) => ts),
    ...chunk.events.map(({ ts }) => ts),
    ...chunk.episodes.map(({ backUnder }) => backUnder),
  ];
}

function appendItems<T>(items: readonly T[], newItems: T[]): readonly T[] {
  return newItems.length === 0 ? items : items.concat(newItems);
}

/** Each field of `day` that `chunk` does not change keeps its identity. */
export function addChunkToDay(day: DayLog, chunk: Chunk, installId: string): DayLog {
  return {
    ...day,
    buckets: listReadings(chunk).reduce(addReadingToBuckets, day.buckets),
    events: appendItems(day.events, listStoredEvents(chunk, installId)),
    episodes: appendItems(day.episodes, listStoredEpisodes(chunk, installId)),
  };
}
