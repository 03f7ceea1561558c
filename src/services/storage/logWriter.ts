import type {
  DailySummary,
  LogRecords,
  MonitorEvent,
  Reading,
  RecoveryEpisode,
  Stored,
} from '~/domain/records';
import { getLocalDate, type LocalDate, type ZonedTime } from '~/domain/time';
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

  function getSegment(date: LocalDate): Segment {
    const segment = log.getOpenSegment();
    if (segment?.date === date) return segment;
    openChunk = null;
    lastSeq += 1;
    return { date, installId, firstSeq: lastSeq };
  }

  function appendRecord(
    time: ZonedTime,
    canAppend: (chunk: Chunk) => boolean,
    append: (chunk: Chunk) => Chunk,
  ): void {
    const segment = getSegment(getLocalDate(time));
    openChunk = append(
      openChunk && countRecords(openChunk) < MAX_CHUNK_RECORD_COUNT && canAppend(openChunk)
        ? openChunk
        : createChunk(lastSeq + 1, time),
    );
    lastSeq = getLastSeq(openChunk);
    log.saveChunk(segment, openChunk);
    if (log.getOpenSegment() !== segment) openChunk = null;
  }

  function saveReading(reading: Reading): void {
    appendRecord(
      reading,
      (chunk) =>
        chunk.events.length + chunk.episodes.length === 0 && canPackReading(reading, chunk),
      (chunk) => ({ ...chunk, readings: chunk.readings + packReading(reading, chunk) }),
    );
  }

  function saveEvent(event: MonitorEvent): Stored<MonitorEvent> {
    appendRecord(
      event,
      (chunk) => chunk.episodes.length === 0,
      (chunk) => ({ ...chunk, events: [...chunk.events, event] }),
    );
    return { ...event, id: createRecordId(installId, lastSeq) };
  }

  function saveEpisode(episode: RecoveryEpisode): void {
    appendRecord(
      { ts: episode.backUnder, utcOffsetMin: episode.utcOffsetMin },
      () => true,
      (chunk) => ({ ...chunk, episodes: [...chunk.episodes, episode] }),
    );
  }

  function saveRecords({ readings, events, episodes }: LogRecords): Stored<MonitorEvent>[] {
    readings.forEach(saveReading);
    const storedEvents = events.map(saveEvent);
    episodes.forEach(saveEpisode);
    return storedEvents;
  }

  function saveSummary(value: DailySummary): void {
    const segment = getSegment(value.date);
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
