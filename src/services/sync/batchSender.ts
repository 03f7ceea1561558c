import type { RecordLog } from '../storage/recordLog';
import { APP_STORE_ID } from '../storage/valueStore';
import { buildBatch } from './batch';
import { logPositionSchema, type LogPosition, type WatchMessage } from './messages';
import { createRetryTimer } from './retryTimer';
import type { SyncContext } from './syncContext';

const POSITION_KEY = 'phonePosition';
const START_POSITION: LogPosition = { logId: null, lastSeq: 0 };

/** Sends the watch's log from the phone's last acknowledged position, one batch at a time. */
export function createBatchSender(
  context: SyncContext<WatchMessage>,
  log: RecordLog,
  installId: string,
) {
  const { idGenerator, valueStore, sendMessage } = context;
  let position =
    valueStore.readValue(APP_STORE_ID, POSITION_KEY, logPositionSchema) ?? START_POSITION;
  /** `needsSuccessor` means that another batch must follow, even if this one is accepted. */
  let inFlight: { id: string; lastSeq: number; needsSuccessor: boolean } | null = null;
  let hasUnsentSummary = log.getEndSeq(installId) > 0;
  const timer = createRetryTimer(context, sendBatch);

  function sendBatch(): void {
    if (inFlight === null) return;
    const batch = buildBatch(log, installId, position.lastSeq);
    inFlight.lastSeq = batch.lastSeq;
    inFlight.needsSuccessor ||= batch.lastSeq < log.getEndSeq(installId);
    sendMessage({ topic: 'batch:events', id: inFlight.id, logId: position.logId, ...batch });
  }

  /** Replaces the batch in flight, whose acknowledgement is then ignored. */
  function startBatch(): void {
    inFlight = { id: idGenerator.createUuid(), lastSeq: 0, needsSuccessor: false };
    hasUnsentSummary = false;
    timer.startSending();
  }

  function sendRecords(): void {
    const sentSeq = inFlight?.lastSeq ?? position.lastSeq;
    if (!hasUnsentSummary && log.getEndSeq(installId) <= sentSeq) return;
    if (inFlight) inFlight.needsSuccessor = true;
    else startBatch();
  }

  function savePosition(nextPosition: LogPosition): void {
    position = nextPosition;
    valueStore.writeValue(APP_STORE_ID, POSITION_KEY, position);
  }

  /** The phone also answers a batch that it refuses, so `phonePosition` can move backwards. */
  function handleAck(id: string, phonePosition: LogPosition): void {
    if (inFlight?.id !== id) return;
    const isComplete =
      phonePosition.logId === position.logId &&
      phonePosition.lastSeq >= inFlight.lastSeq &&
      !inFlight.needsSuccessor;
    savePosition(phonePosition);
    inFlight = null;
    timer.stopSending();
    if (!isComplete) startBatch();
  }

  /** A new `logId` can mean a reinstalled phone. The answer to a batch tells what it holds. */
  function handleLogId(logId: string | null): void {
    if (logId === null || logId === position.logId) return;
    position = { ...position, logId };
    if (log.getEndSeq(installId) > 0) startBatch();
  }

  return {
    timer,
    sendRecords,
    /** Sends at once, without waiting for the retry of a batch in flight. */
    restartSending: () => (inFlight ? startBatch() : sendRecords()),
    markSummaryChanged: () => {
      hasUnsentSummary = true;
    },
    getAcknowledgedSeq: () => position.lastSeq,
    handleAck,
    handleLogId,
  };
}
