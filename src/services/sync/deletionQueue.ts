import { z } from 'zod';
import { containsScope } from '~/domain/logScope';
import type { LogScope } from '~/domain/records';
import type { Instant } from '~/domain/time';
import type { LogCursor } from '../storage/logReader';
import { scopeSchema } from '../storage/recordSchemas';
import { APP_STORE_ID } from '../storage/valueStore';
import type { ClockStamp, PhoneMessage } from './messages';
import { createRetryTimer } from './retryTimer';
import type { SyncContext } from './syncContext';

const QUEUE_KEY = 'deletions';

const deletionSchema = z.object({
  id: z.string(),
  scope: scopeSchema,
  requestedAt: z.object({ ts: z.number(), monotonicMs: z.number() }),
});
type Deletion = z.infer<typeof deletionSchema>;

const queueSchema = z.object({
  logId: z.string(),
  /** The deletions that the watch has not confirmed, oldest first. */
  pending: z.array(deletionSchema),
  /** The scopes that the phone has yet to erase from its own log. */
  unerasedScopes: z.array(scopeSchema),
});
type Queue = z.infer<typeof queueSchema>;

export interface DeletionTarget {
  getCursor: () => LogCursor;
  eraseScope: (scope: LogScope) => boolean;
}

/**
 * Returns the age at `launch` of a deletion from an earlier run. A reboot distorts one clock and a
 * manual change the other, so it takes the larger age, which keeps later records.
 */
function estimateAgeMs({ requestedAt }: Deletion, launch: Instant): number {
  const hasRebooted = launch.monotonicMs < requestedAt.monotonicMs;
  const monotonicAgeMs = launch.monotonicMs - (hasRebooted ? 0 : requestedAt.monotonicMs);
  return Math.max(monotonicAgeMs, launch.ts - requestedAt.ts);
}

/** Stores each deletion before acting on it, so that both devices finish it after any failure. */
export function createDeletionQueue(context: SyncContext<PhoneMessage>, target: DeletionTarget) {
  const { clock, idGenerator, valueStore, sendMessage } = context;
  const launch = clock.getNow();
  const restoredQueue = valueStore.readValue(APP_STORE_ID, QUEUE_KEY, queueSchema);
  let queue = restoredQueue ?? { logId: idGenerator.createUuid(), pending: [], unerasedScopes: [] };
  const timer = createRetryTimer(context, () => {
    const [next] = queue.pending;
    if (next) sendMessage({ topic: 'clock:request', id: next.id });
  });

  function saveQueue(nextQueue: Queue): boolean {
    if (!valueStore.writeValue(APP_STORE_ID, QUEUE_KEY, nextQueue)) return false;
    queue = nextQueue;
    return true;
  }

  function eraseScopes(): boolean {
    return (
      queue.unerasedScopes.length === 0 ||
      (queue.unerasedScopes.every(target.eraseScope) && saveQueue({ ...queue, unerasedScopes: [] }))
    );
  }

  function restartSending(): void {
    if (queue.pending.length > 0) timer.startSending();
    else timer.stopSending();
  }

  function getAgeMs(deletion: Deletion): number {
    const requestedMs = restoredQueue?.pending.includes(deletion)
      ? launch.monotonicMs - estimateAgeMs(deletion, launch)
      : deletion.requestedAt.monotonicMs;
    return clock.getNow().monotonicMs - requestedMs;
  }

  function deleteLog(scope: LogScope): boolean {
    const deletion = { id: idGenerator.createUuid(), scope, requestedAt: clock.getNow() };
    // Without a watch the queue never drains, so a deletion replaces those that it contains.
    const others = queue.pending.filter((other) => !containsScope(scope, other.scope));
    const isQueued = saveQueue({
      logId: deletion.id,
      pending: [...others, deletion],
      unerasedScopes: [...queue.unerasedScopes, scope],
    });
    if (!isQueued) return false;
    restartSending();
    return eraseScopes();
  }

  function handleStamp(id: string, stamp: ClockStamp): void {
    const [next] = queue.pending;
    if (next?.id !== id) return;
    const cursor = target.getCursor();
    sendMessage({
      topic: 'log:delete',
      id,
      scope: next.scope,
      ageMs: getAgeMs(next),
      stamp,
      cursor,
    });
  }

  function handleAck(id: string): void {
    const [next, ...pending] = queue.pending;
    if (next?.id === id && eraseScopes() && saveQueue({ ...queue, pending })) restartSending();
  }

  if (restoredQueue === undefined) saveQueue(queue);

  return {
    timer,
    deleteLog,
    eraseScopes,
    restartSending,
    handleStamp,
    handleAck,
    /**
     * Returns null while a deletion is pending. The watch thus learns a new id only after it has
     * applied the deletion, and a batch that carries the id holds no deleted record.
     */
    getLogId: () => (queue.pending.length > 0 ? null : queue.logId),
  };
}
