import type { LocalDate } from '~/domain/time';
import { getLastSeq, sliceChunk, type Chunk } from '../storage/chunk';
import type { RecordLog } from '../storage/recordLog';
import type { Batch, BatchSegment } from './messages';
import { MAX_PAYLOAD_BYTES } from './messenger';

/** Reserved for the fields of a batch message other than `segments`. */
const ENVELOPE_BYTES = 500;

/** A part of a batch that the log did not hold before. */
export type LogChange =
  | { type: 'summary'; date: LocalDate }
  | { type: 'records'; date: LocalDate; installId: string; chunk: Chunk };

/**
 * Returns as much of the log after `afterSeq` as fits in one message. It starts with the segment
 * that contains `afterSeq`, whose summary may have changed without a new record.
 */
export function buildBatch(log: RecordLog, installId: string, afterSeq: number): Batch {
  const segments: BatchSegment[] = [];
  let freeBytes = MAX_PAYLOAD_BYTES - ENVELOPE_BYTES;

  function reserveBytes(item: BatchSegment | Chunk): boolean {
    freeBytes -= JSON.stringify(item).length + ','.length;
    return freeBytes >= 0;
  }

  const finishBatch = (lastSeq: number) => ({ installId, afterSeq, lastSeq, segments });

  for (const { segment, chunks } of log.listSegmentsAfter(installId, afterSeq)) {
    const { date, firstSeq } = segment;
    const summary = log.readSummary(segment) ?? null;
    const batchSegment: BatchSegment = { date, firstSeq, summary, chunks: [] };
    if (!reserveBytes(batchSegment)) return finishBatch(firstSeq - 1);
    segments.push(batchSegment);

    for (const chunk of chunks) {
      if (!reserveBytes(chunk)) return finishBatch(chunk.firstSeq - 1);
      batchSegment.chunks.push(chunk);
    }
  }
  return finishBatch(log.getEndSeq(installId));
}

/**
 * Stores what is new in `batch`, and returns false at the first failed write. A summary is stored
 * before the records, because a segment is not sent again once the end of the log has passed it.
 */
export function storeBatch(
  log: RecordLog,
  { installId, lastSeq, segments }: Batch,
  onChange: (change: LogChange) => void,
): boolean {
  for (const { date, firstSeq, summary, chunks } of segments) {
    const segment = { date, installId, firstSeq };
    if (summary && summary.revision > (log.readSummary(segment)?.revision ?? 0)) {
      if (!log.saveSummary(segment, summary)) return false;
      onChange({ type: 'summary', date });
    }

    for (const chunk of chunks) {
      const endSeq = log.getEndSeq(installId);
      if (getLastSeq(chunk) <= endSeq) continue;
      if (!log.saveChunk(segment, chunk)) return false;
      onChange({ type: 'records', date, installId, chunk: sliceChunk(chunk, endSeq) });
    }
  }
  return log.advanceEndSeq(installId, lastSeq);
}
