import type {
  DailySummary,
  LogRecords,
  MonitorEvent,
  Reading,
  RecoveryEpisode,
  Stored,
} from '~/domain/records';
import { getLocalDate, type LocalDate } from '~/domain/time';
import type { PlatformServices } from '../platform/platformServices';
import { countRecords, createChunk, createRecordId, getLastSeq, type Chunk } from './chunk';
import { canPackReading, packReading } from './readingCodec';
import type { RecordLog } from './recordLog';
import type { VersionedSummary } from './recordSchemas';
import type { Segment } from './segmentIndex';

/** An append rewrites its whole chunk, and a corrupt chunk is lost as a whole. */
const MAX_CHUNK_RECORD_COUNT = 64;

/** Power loss can undo writes that the phone has seen, so a launch skips this many numbers. */
const LAUNCH_SEQ_GAP = 100_000;

/** A chunk numbers its readings first, then its events, then its episodes. */
function canAppendReading(chunk: Chunk, reading: Reading): boolean {
  return chunk.events.length === 0 && chunk.episodes.length === 0 && canPackReading(reading, chunk);
}

/** Numbers the records that the watch makes, and appends them to `log`. */
export function createLogWriter(
  log: RecordLog,
  { clock, idGenerator }: Pick<PlatformServices, 'clock' | 'idGenerator'>,
) {
  // The id is stored with the first record, so that no failed write can separate the two.
  const installId = Object.keys(log.reader.getEndCursor())[0] ?? idGenerator.createUuid();
  // Starting from the time puts the records of a new install after those of an earlier one.
  let lastSeq = Math.max(log.getEndSeq(installId) + LAUNCH_SEQ_GAP, clock.getNow().ts);
  /** It keeps a record whose write failed, so that the next append stores that one too. */
  let openChunk: Chunk | null = null;
  let lastSummary: VersionedSummary | undefined;

  /** Returns the open segment if it has `date`, and otherwise starts a new one. */
  function selectSegment(date: LocalDate): Segment {
    const segment = log.getOpenSegment();
    if (segment?.date === date) return segment;
    openChunk = null;
    lastSeq += 1;
    return { date, installId, firstSeq: lastSeq };
  }

  function saveChunk(segment: Segment, chunk: Chunk): void {
    lastSeq = getLastSeq(chunk);
    log.saveChunk(segment, chunk);
    // A failed write can leave another segment open, to which this chunk does not belong.
    const isSegmentOpen = log.getOpenSegment() === segment;
    openChunk = isSegmentOpen && countRecords(chunk) < MAX_CHUNK_RECORD_COUNT ? chunk : null;
  }

  function saveReading(reading: Reading): void {
    const segment = selectSegment(getLocalDate(reading));
    const chunk =
      openChunk && canAppendReading(openChunk, reading)
        ? openChunk
        : createChunk(lastSeq + 1, reading);
    saveChunk(segment, { ...chunk, readings: chunk.readings + packReading(reading, chunk) });
  }

  function saveEvent(event: MonitorEvent): Stored<MonitorEvent> {
    const segment = selectSegment(getLocalDate(event));
    const chunk = openChunk?.episodes.length === 0 ? openChunk : createChunk(lastSeq + 1, event);
    saveChunk(segment, { ...chunk, events: [...chunk.events, event] });
    return { ...event, id: createRecordId(installId, lastSeq) };
  }

  function saveEpisode(episode: RecoveryEpisode): void {
    const time = { ts: episode.backUnder, utcOffsetMin: episode.utcOffsetMin };
    const segment = selectSegment(getLocalDate(time));
    const chunk = openChunk ?? createChunk(lastSeq + 1, time);
    saveChunk(segment, { ...chunk, episodes: [...chunk.episodes, episode] });
  }

  function saveRecords({ readings, events, episodes }: LogRecords): Stored<MonitorEvent>[] {
    readings.forEach(saveReading);
    const storedEvents = events.map(saveEvent);
    episodes.forEach(saveEpisode);
    return storedEvents;
  }

  function saveSummary(value: DailySummary): void {
    const segment = selectSegment(value.date);
    const previous =
      lastSummary?.value.date === value.date ? lastSummary : log.readSummary(segment);
    lastSummary = { revision: Math.max(previous?.revision ?? 0, lastSeq) + 1, value };
    log.saveSummary(segment, lastSummary);
  }

  return {
    installId,
    saveRecords,
    saveSummary,
    getLastSeq: () => lastSeq,
    /** Precedes a deletion, which can rewrite the stored chunk and summary behind these copies. */
    discardBuffers: () => {
      openChunk = null;
      lastSummary = undefined;
    },
  };
}

export type LogWriter = ReturnType<typeof createLogWriter>;
