import { z } from 'zod';
import type { LocalDate } from '~/domain/time';
import type { ChunkStore } from './chunkStore';
import type { LogCursor } from './logReader';
import { dateSchema, seqSchema } from './recordSchemas';
import { APP_STORE_ID, type ValueStore } from './valueStore';

const INDEX_STORE_ID = 'segments';
const HEAD_KEY = 'logHead';

/** An install id is part of storage keys, so it cannot contain their separator. */
export const installIdSchema = z.string().regex(/^[\w-]+$/);

/**
 * A run of one install's sequence numbers that belong to one date. It takes `firstSeq` for itself
 * and lasts until the next segment. A date that is revisited has several.
 */
export const segmentSchema = z.object({
  date: dateSchema,
  installId: installIdSchema,
  firstSeq: seqSchema,
});
export type Segment = z.infer<typeof segmentSchema>;

/** `cursor` omits the records of `openSegment`, so that an append does not rewrite the head. */
const headSchema = z.object({
  cursor: z.record(z.string(), seqSchema),
  openSegment: segmentSchema.nullable(),
});
type Head = z.infer<typeof headSchema>;

const formatKey = ({ date, installId, firstSeq }: Segment) => `${date}/${installId}/${firstSeq}`;

function parseKey(key: string): Segment {
  const [date = '', installId = '', firstSeq] = key.split('/');
  return { date, installId, firstSeq: Number(firstSeq) };
}

function advanceCursor(cursor: LogCursor, installId: string, seq: number): LogCursor {
  return { ...cursor, [installId]: Math.max(cursor[installId] ?? 0, seq) };
}

/**
 * Maps sequence numbers to dates. The index grows with history, so the head repeats its last
 * segment: start-up, appends and reads near the end of the log never open the index.
 */
export function createSegmentIndex(valueStore: ValueStore, chunkStore: ChunkStore) {
  let head = valueStore.readValue(APP_STORE_ID, HEAD_KEY, headSchema) ?? recoverHead();
  if (head.openSegment) {
    extendOpenSegment(head.openSegment.installId, chunkStore.findLastSeq(head.openSegment));
  }

  function listSegments(): Segment[] {
    return valueStore
      .listKeys(INDEX_STORE_ID)
      .map(parseKey)
      .sort((first, second) => first.firstSeq - second.firstSeq);
  }

  function recoverHead(): Head {
    const segments = listSegments();
    return {
      cursor: Object.fromEntries(segments.map(({ installId, firstSeq }) => [installId, firstSeq])),
      openSegment: segments.at(-1) ?? null,
    };
  }

  function saveHead(nextHead: Head): boolean {
    if (!valueStore.writeValue(APP_STORE_ID, HEAD_KEY, nextHead)) return false;
    head = nextHead;
    return true;
  }

  function extendOpenSegment(installId: string, lastSeq: number): void {
    head = { ...head, cursor: advanceCursor(head.cursor, installId, lastSeq) };
  }

  function addSegment(segment: Segment): boolean {
    return valueStore.writeValue(INDEX_STORE_ID, formatKey(segment), true);
  }

  /** Closes the previous segment first, so that it cannot grow past an entry that a crash left. */
  function openSegment(segment: Segment): boolean {
    const cursor = advanceCursor(head.cursor, segment.installId, segment.firstSeq);
    return (
      saveHead({ cursor, openSegment: null }) &&
      addSegment(segment) &&
      saveHead({ cursor, openSegment: segment })
    );
  }

  function listSegmentsFrom(installId: string, seq: number): Segment[] {
    if (head.openSegment?.installId === installId && head.openSegment.firstSeq <= seq) {
      return [head.openSegment];
    }
    return listSegments()
      .filter((segment) => segment.installId === installId)
      .filter((_, index, segments) => (segments[index + 1]?.firstSeq ?? Infinity) > seq);
  }

  /** Returns the segment that contains `afterSeq` and each later one. Their chunks load lazily. */
  function listSegmentsAfter(installId: string, afterSeq: number) {
    return listSegmentsFrom(installId, afterSeq).map((segment, index, segments) => ({
      segment,
      chunks: chunkStore.iterateChunks(
        segment,
        Math.max(afterSeq, segment.firstSeq),
        segments[index + 1]?.firstSeq,
      ),
    }));
  }

  return {
    listSegments,
    listSegmentsAfter,
    addSegment,
    openSegment,
    extendOpenSegment,
    getCursor: (): LogCursor => head.cursor,
    getOpenSegment: () => head.openSegment,
    closeSegment: () => saveHead({ ...head, openSegment: null }),
    saveLastSeq: (installId: string, lastSeq: number) =>
      saveHead({ ...head, cursor: advanceCursor(head.cursor, installId, lastSeq) }),
    removeDates: (dates: ReadonlySet<LocalDate>) =>
      valueStore.rewriteStore(INDEX_STORE_ID, (key) => !dates.has(parseKey(key).date)),
  };
}

export type SegmentIndex = ReturnType<typeof createSegmentIndex>;
