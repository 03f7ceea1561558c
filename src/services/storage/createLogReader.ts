import { createEmptyDayLog, type DayLog } from '~/domain/dayLog';
import type { Reading, Stored } from '~/domain/records';
import { addChunkToDay, listReadings, listStoredReadings, sliceChunk } from './chunk';
import type { ChunkStore } from './chunkStore';
import type { LogReader } from './logReader';
import type { OverviewStore } from './overviewStore';
import type { SegmentIndex } from './segmentIndex';

export function createLogReader(
  chunkStore: ChunkStore,
  overviewStore: OverviewStore,
  index: SegmentIndex,
): LogReader {
  /** `lastSeq` is null when no reading of `installId` follows the returned ones. */
  function loadInstallReadings(installId: string, afterSeq: number, maxCount: number) {
    const readings: Stored<Reading>[] = [];
    for (const { chunks } of index.listSegmentsAfter(installId, afterSeq)) {
      for (const chunk of chunks) {
        const remainder = sliceChunk(chunk, afterSeq);
        const added = listStoredReadings(remainder, installId).slice(0, maxCount - readings.length);
        readings.push(...added);
        if (readings.length === maxCount) {
          return { readings, lastSeq: remainder.firstSeq + added.length - 1 };
        }
      }
    }
    return { readings, lastSeq: null };
  }

  return {
    loadDay(date) {
      let day: DayLog = { ...createEmptyDayLog(date), summary: overviewStore.loadSummary(date) };
      for (const { chunk, installId } of chunkStore.iterateDay(date)) {
        day = addChunkToDay(day, chunk, installId);
      }
      return day;
    },
    loadOverviews: overviewStore.loadOverviews,
    isEmpty: () => index.getOpenSegment() === null && index.listSegments().length === 0,
    listDates: () => [...new Set(index.listSegments().map(({ date }) => date))].sort(),
    *iterateReadings(date) {
      for (const { chunk } of chunkStore.iterateDay(date)) {
        if (chunk.readings !== '') yield listReadings(chunk);
      }
    },
    *iterateRecords(date) {
      for (const { chunk } of chunkStore.iterateDay(date)) {
        yield [...listReadings(chunk), ...chunk.events];
      }
    },
    getEndCursor: index.getCursor,
    loadReadingsAfter(startCursor, maxCount) {
      const cursor = { ...startCursor };
      for (const [installId, endSeq] of Object.entries(index.getCursor())) {
        const afterSeq = cursor[installId] ?? 0;
        if (afterSeq >= endSeq) continue;
        const { readings, lastSeq } = loadInstallReadings(installId, afterSeq, maxCount);
        cursor[installId] = lastSeq ?? endSeq;
        if (readings.length > 0) return { readings, cursor };
      }
      return { readings: [], cursor };
    },
  };
}
