import { bisectRight } from 'd3-array';
import type { LocalDate } from '~/domain/time';
import { chunkSchema, getLastSeq, sliceChunk, type Chunk } from './chunk';
import type { ValueStore } from './valueStore';

/** Identifies the records that one watch install made on one date. */
export interface Partition {
  date: LocalDate;
  installId: string;
}

const getStoreId = (date: LocalDate) => `day-${date}`;
const formatKey = (installId: string, firstSeq: number) => `${installId}/${firstSeq}`;

/** Also parses the key of an unreadable chunk, which has a prefix. */
function parseKey(key: string) {
  const [installId = '', firstSeq] = key.split('/').slice(-2);
  return { installId, firstSeq: Number(firstSeq) };
}

/** Keeps chunks in one store per date. */
export function createChunkStore(valueStore: ValueStore) {
  /** The chunks of the partition that is being written, so that an append lists no keys. */
  let cache: (Partition & { firstSeqs: number[] }) | null = null;

  function listKeys(date: LocalDate) {
    return valueStore
      .listKeys(getStoreId(date))
      .map(parseKey)
      .sort((first, second) => first.firstSeq - second.firstSeq);
  }

  function listFirstSeqs({ date, installId }: Partition): number[] {
    if (cache?.date === date && cache.installId === installId) return cache.firstSeqs;
    return listKeys(date)
      .filter((key) => key.installId === installId)
      .map((key) => key.firstSeq);
  }

  function readChunk({ date, installId }: Partition, firstSeq: number): Chunk | undefined {
    return valueStore.readValue(getStoreId(date), formatKey(installId, firstSeq), chunkSchema);
  }

  /** Replaces the last chunk of `partition` with a longer one, or adds a chunk after it. */
  function writeChunk(partition: Partition, chunk: Chunk): boolean {
    const { date, installId } = partition;
    const firstSeqs = listFirstSeqs(partition);
    cache = { date, installId, firstSeqs };
    const key = formatKey(installId, chunk.firstSeq);
    if (!valueStore.writeValue(getStoreId(date), key, chunk)) return false;
    if (firstSeqs.at(-1) !== chunk.firstSeq) firstSeqs.push(chunk.firstSeq);
    return true;
  }

  /** Yields each chunk that has a record after `afterSeq` and starts before `endSeq`. */
  function* iterateChunks(partition: Partition, afterSeq: number, endSeq = Infinity) {
    const firstSeqs = listFirstSeqs(partition);
    const startIndex = Math.max(0, bisectRight(firstSeqs, afterSeq + 1) - 1);
    for (const firstSeq of firstSeqs.slice(startIndex, bisectRight(firstSeqs, endSeq))) {
      const chunk = readChunk(partition, firstSeq);
      if (chunk && getLastSeq(chunk) > afterSeq) yield chunk;
    }
  }

  function* iterateDay(date: LocalDate) {
    for (const { installId, firstSeq } of listKeys(date)) {
      const chunk = readChunk({ date, installId }, firstSeq);
      if (chunk) yield { installId, chunk };
    }
  }

  /** Returns the sequence number of the last readable record, or 0 without one. */
  function findLastSeq(partition: Partition): number {
    for (const firstSeq of [...listFirstSeqs(partition)].reverse()) {
      const chunk = readChunk(partition, firstSeq);
      if (chunk) return getLastSeq(chunk);
    }
    return 0;
  }

  function eraseThrough(partition: Partition, throughSeq: number): boolean {
    const [firstChunk] = iterateChunks(partition, throughSeq);
    const remainder = firstChunk && sliceChunk(firstChunk, throughSeq);
    cache = null;
    return valueStore.rewriteStore(
      getStoreId(partition.date),
      (key) => parseKey(key).firstSeq > throughSeq,
      remainder && { [formatKey(partition.installId, remainder.firstSeq)]: remainder },
    );
  }

  function eraseDate(date: LocalDate): boolean {
    cache = null;
    return valueStore.eraseStore(getStoreId(date));
  }

  return {
    writeChunk,
    iterateChunks,
    iterateDay,
    findLastSeq,
    eraseThrough,
    eraseDate,
    isLastChunk: (partition: Partition, { firstSeq }: Chunk) =>
      listFirstSeqs(partition).at(-1) === firstSeq,
  };
}

export type ChunkStore = ReturnType<typeof createChunkStore>;
