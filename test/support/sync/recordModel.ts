import { isDateInScope } from '~/domain/logScope';
import type { LogScope } from '~/domain/records';
import type { LocalDate } from '~/domain/time';
import { chunkSchema, createRecordId, listRecordTimes } from '~/services/storage/chunk';
import { decodeValue } from '~/services/storage/valueCodec';
import type { Simulation } from '../../../dev/simulation';
import { observeWrites } from './observeStorage';
import { MAX_LATENCY_MS } from './syncActions';

interface ModelRecord {
  date: LocalDate;
  /** On the timeline, which no device's clock affects. */
  createdTs: number;
  isStored: boolean;
}

interface ModelDeletion {
  scope: LogScope;
  requestedTs: number;
  phoneIds: ReadonlySet<string>;
}

/** Derives, from the watch's writes and the deletions, which records the phone must hold. */
export function createRecordModel({ timeline, watch }: Simulation) {
  const records = new Map<string, ModelRecord>();
  const deletions: ModelDeletion[] = [];

  observeWrites(watch.services.storage, ({ storeId, key, value, isStored }) => {
    const chunk = storeId.startsWith('day-') ? decodeValue(value, chunkSchema) : undefined;
    if (chunk === undefined) return;
    const date = storeId.slice('day-'.length);
    const skewMs = watch.services.clock.getNow().ts - timeline.getTs();
    listRecordTimes(chunk).forEach((ts, index) => {
      const id = createRecordId(key.slice(0, key.indexOf('/')), chunk.firstSeq + index);
      const record = records.get(id) ?? { date, createdTs: ts - skewMs, isStored };
      record.isStored ||= isStored;
      records.set(id, record);
    });
  });

  /**
   * A record that the phone never held may fall on either side of a deletion when it was made
   * within the link's latency before the request, or within `clockErrorMs` of that interval.
   */
  function getExpectedIds(clockErrorMs: number) {
    const keptIds: string[] = [];
    const deletedIds: string[] = [];
    records.forEach(({ date, createdTs, isStored }, id) => {
      const inScope = deletions.filter(({ scope }) => isDateInScope(date, scope));
      const ageMs = Math.max(...inScope.map(({ requestedTs }) => requestedTs)) - createdTs;
      const wasOnPhone = inScope.some(({ phoneIds }) => phoneIds.has(id));
      if (wasOnPhone || ageMs > MAX_LATENCY_MS + clockErrorMs) deletedIds.push(id);
      else if (isStored && ageMs < -clockErrorMs) keptIds.push(id);
    });
    return { keptIds, deletedIds };
  }

  return {
    addDeletion: (scope: LogScope, phoneIds: string[]) =>
      deletions.push({ scope, requestedTs: timeline.getTs(), phoneIds: new Set(phoneIds) }),
    getExpectedIds,
  };
}
