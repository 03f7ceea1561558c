import { z } from 'zod';
import { getEarliestDeadline } from '~/domain/deadline';
import { createEmitter } from '../platform/emitter';
import type { PlatformServices } from '../platform/platformServices';
import { APP_STORE_ID, type ValueStore } from '../storage/valueStore';
import { createCommandSender } from './commandSender';
import { createDeletionQueue, type DeletionTarget } from './deletionQueue';
import {
  runningSchema,
  watchMessageSchema,
  type Batch,
  type PhoneMessage,
  type WatchMessage,
} from './messages';
import { createMessenger } from './messenger';
import { createReplica, createSettingsReplica } from './replica';
import { createStatusTracker } from './statusTracker';
import type { SyncContext } from './syncContext';

const LAST_SYNC_KEY = 'lastSyncAt';

/** The phone's log, as sync uses it. The methods that write return whether they succeeded. */
interface SyncedLog extends DeletionTarget {
  saveBatch: (batch: Batch) => boolean;
}

/** The phone's side of the protocol. */
export function createPhoneEndpoint(
  services: PlatformServices,
  valueStore: ValueStore,
  log: SyncedLog,
) {
  const { sendMessage, startListening } = createMessenger(services, watchMessageSchema);
  const context: SyncContext<PhoneMessage> = { ...services, valueStore, sendMessage };
  const remoteChanges = createEmitter();
  let lastSyncAt = valueStore.readValue(APP_STORE_ID, LAST_SYNC_KEY, z.number()) ?? null;

  const deletions = createDeletionQueue(context, log);
  const commands = createCommandSender(context);
  const settings = createSettingsReplica(context, 'phone');
  const state = createReplica(context, {
    device: 'phone',
    storageKey: 'state',
    schema: runningSchema,
    sendUpdate: (update) =>
      context.sendMessage({ topic: 'state:update', ...update, logId: deletions.getLogId() }),
  });
  const statusTracker = createStatusTracker(valueStore, state.requestSync);
  const retryTimers = [settings.timer, state.timer, deletions.timer];
  const timers = [...retryTimers, commands];

  /** A batch for another log, or one that would leave a gap, is answered without being stored. */
  function handleBatch(batch: Extract<WatchMessage, { topic: 'batch:events' }>): void {
    const logId = deletions.getLogId();
    if (logId === null) return;
    const getLastSeq = () => log.getCursor()[batch.installId] ?? 0;
    const isAcceptable = batch.logId === logId && batch.afterSeq <= getLastSeq();
    if (isAcceptable && !log.saveBatch(batch)) return;
    const position = { logId, lastSeq: getLastSeq() };
    context.sendMessage({ topic: 'batch:ack', id: batch.id, position });
  }

  function handleRequestAck(id: string): void {
    const previousLogId = deletions.getLogId();
    commands.handleAck(id);
    deletions.handleAck(id);
    if (deletions.getLogId() !== previousLogId) state.requestSync();
  }

  function handleMessage(message: WatchMessage): void {
    lastSyncAt = services.clock.getNow().ts;
    valueStore.writeValue(APP_STORE_ID, LAST_SYNC_KEY, lastSyncAt);
    switch (message.topic) {
      case 'settings:update':
        settings.handleUpdate(message);
        break;
      case 'state:update':
        statusTracker.handleReport(message.report, state.isCurrentReply(message));
        state.handleUpdate(message);
        break;
      case 'batch:events':
        handleBatch(message);
        break;
      case 'clock:stamp':
        commands.handleStamp(message.id, message.stamp);
        deletions.handleStamp(message.id, message.stamp);
        break;
      case 'request:ack':
        handleRequestAck(message.id);
    }
  }

  function syncAll(): void {
    settings.requestSync();
    state.requestSync();
    deletions.restartSending();
  }

  deletions.eraseScopes();
  const dispose = startListening({ handleMessage, syncAll, notifyChange: remoteChanges.emit });

  return {
    getState: () => ({
      settings: settings.getValues(),
      hasPendingSettings: settings.isPending(),
      running: state.getValues().running,
      isRunningPending: state.isPending(),
      watchStatus: statusTracker.getStatus(),
      connectionStatus: services.link.getConnectionStatus(),
      lastSyncAt,
      hasPendingDelete: deletions.getLogId() === null,
    }),
    updateSettings: settings.editValues,
    setRunning: (running: boolean) => state.editValues({ running }),
    sendCommand: commands.sendCommand,
    deleteLog: deletions.deleteLog,
    sendEarlyRetries: () => retryTimers.forEach((timer) => timer.sendEarlyRetry()),
    getNextDeadline: () => getEarliestDeadline(timers.map((timer) => timer.getDeadline())),
    handleDeadline: () => timers.forEach((timer) => timer.handleDeadline()),
    onRemoteChange: remoteChanges.subscribe,
    dispose,
  };
}
