import { rebuildSummary } from '~/domain/summaries';
import type { LocalDate } from '~/domain/time';
import { getLastSeq, listReadings, listStoredEpisodes, sliceChunk, type Chunk } from './chunk';
import { createChunkStore, type Partition } from './chunkStore';
import { createLogReader } from './createLogReader';
import { createOverviewStore } from './overviewStore';
import type { VersionedSummary } from './recordSchemas';
import { createSegmentIndex, type Segment } from './segmentIndex';
import type { ValueStore } from './valueStore';

/**
 * The log of either device. Each method that writes returns whether it succeeded, and can be
 * repeated after a failure or a crash at any of its writes.
 */
export function createRecordLog(valueStore: ValueStore) {
  const chunkStore = createChunkStore(valueStore);
  const overviewStore = createOverviewStore(valueStore);
  const index = createSegmentIndex(valueStore, chunkStore);

  const getEndSeq = (installId: string) => index.getCursor()[installId] ?? 0;

  function isSegmentOpen({ installId, firstSeq }: Segment): boolean {
    const segment = index.getOpenSegment();
    return segment?.firstSeq === firstSeq && segment.installId === installId;
  }

  function openSegment(segment: Segment): boolean {
    return (
      isSegmentOpen(segment) ||
      (overviewStore.writeMedian(segment.date) && index.openSegment(segment))
    );
  }

  /** Stores the records of `chunk` that follow the end of the log. It must have at least one. */
  function saveChunk(segment: Segment, chunk: Chunk): boolean {
    const { date, installId } = segment;
    // A longer version of the last chunk replaces it, so that appends do not add keys.
    const newChunk = chunkStore.isLastChunk(segment, chunk)
      ? chunk
      : sliceChunk(chunk, getEndSeq(installId));
    const episodes = listStoredEpisodes(newChunk, installId);
    const isSaved =
      openSegment(segment) &&
      (episodes.length === 0 || overviewStore.addEpisodes(date, episodes)) &&
      chunkStore.writeChunk(segment, newChunk);
    if (isSaved) index.extendOpenSegment(installId, getLastSeq(newChunk));
    return isSaved;
  }

  function saveSummary(segment: Segment, summary: VersionedSummary): boolean {
    const isClosed = !isSegmentOpen(segment) && segment.firstSeq < getEndSeq(segment.installId);
    return (
      (isClosed ? index.addSegment(segment) : openSegment(segment)) &&
      overviewStore.writeSummary(segment, summary)
    );
  }

  /** The index is updated last, so that a repeated attempt still finds the dates. */
  function eraseDates(dates: readonly LocalDate[]): boolean {
    const isOpenDateErased = dates.some((date) => date === index.getOpenSegment()?.date);
    return (
      (!isOpenDateErased || index.closeSegment()) &&
      dates.every(chunkStore.eraseDate) &&
      overviewStore.eraseDates(dates) &&
      index.removeDates(new Set(dates))
    );
  }

  /** Erases the records up to `throughSeq`, and rebuilds the summary from the later ones. */
  function trimPartition(partition: Partition, throughSeq: number): boolean {
    const chunks = [...chunkStore.iterateChunks(partition, throughSeq)].map((chunk) =>
      sliceChunk(chunk, throughSeq),
    );
    const summary = overviewStore.readSummary(partition);
    const rebuiltSummary = summary && {
      revision: summary.revision + 1,
      value: rebuildSummary(summary.value, chunks.flatMap(listReadings)),
    };
    const episodes = chunks.flatMap((chunk) => listStoredEpisodes(chunk, partition.installId));
    return (
      overviewStore.replaceDay(partition, rebuiltSummary, episodes) &&
      chunkStore.eraseThrough(partition, throughSeq)
    );
  }

  /** Erases the records of `dates` up to `throughSeq`, in a log that has only one install. */
  function eraseThrough(installId: string, dates: LocalDate[], throughSeq: number): boolean {
    const keptDates = dates.filter(
      (date) => chunkStore.findLastSeq({ date, installId }) > throughSeq,
    );
    return (
      eraseDates(dates.filter((date) => !keptDates.includes(date))) &&
      keptDates.every((date) => trimPartition({ date, installId }, throughSeq))
    );
  }

  return {
    reader: createLogReader(chunkStore, overviewStore, index),
    getEndSeq,
    getOpenSegment: index.getOpenSegment,
    listSegments: index.listSegments,
    listSegmentsAfter: index.listSegmentsAfter,
    readSummary: overviewStore.readSummary,
    loadSummary: overviewStore.loadSummary,
    saveChunk,
    saveSummary,
    /** Moves the end of the log past sequence numbers that have no record. */
    advanceEndSeq: (installId: string, endSeq: number) =>
      endSeq <= getEndSeq(installId) || index.saveLastSeq(installId, endSeq),
    eraseDates,
    eraseThrough,
  };
}

export type RecordLog = ReturnType<typeof createRecordLog>;
