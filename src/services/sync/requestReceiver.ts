import { z } from 'zod';
import { APP_STORE_ID } from '../storage/valueStore';
import type { TimedRequest, WatchMessage } from './messages';
import type { SyncContext } from './syncContext';

const APPLIED_IDS_KEY = 'appliedRequestIds';
const MAX_APPLIED_ID_COUNT = 32;

/** Applies each deletion and command from the phone once, and computes its age. */
export function createRequestReceiver(
  { clock, valueStore, sendMessage }: SyncContext<WatchMessage>,
  sessionId: string,
) {
  let appliedIds = valueStore.readValue(APP_STORE_ID, APPLIED_IDS_KEY, z.array(z.string())) ?? [];

  function sendStamp(id: string): void {
    const stamp = { sessionId, monotonicMs: clock.getNow().monotonicMs };
    sendMessage({ topic: 'clock:stamp', id, stamp });
  }

  /** `applyRequest` receives the request's maximum age, and returns whether it ran. */
  function handleRequest(
    { id, ageMs, stamp }: TimedRequest,
    applyRequest: (maxAgeMs: number) => boolean,
  ): void {
    if (!appliedIds.includes(id)) {
      // The monotonic clock may have restarted since an earlier session.
      if (stamp.sessionId !== sessionId) return;
      const maxAgeMs = clock.getNow().monotonicMs - stamp.monotonicMs + ageMs;
      if (!applyRequest(maxAgeMs)) return;
      appliedIds = [...appliedIds, id].slice(-MAX_APPLIED_ID_COUNT);
      valueStore.writeValue(APP_STORE_ID, APPLIED_IDS_KEY, appliedIds);
    }
    sendMessage({ topic: 'request:ack', id });
  }

  return { sendStamp, handleRequest };
}
