import { getEarliestDeadline } from '~/domain/deadline';
import type { LogScope } from '~/domain/records';
import { createEmitter } from '../platform/emitter';
import type { PlatformServices } from '../platform/platformServices';
import { createLogWriter } from '../storage/logWriter';
import { createRecordLog } from '../storage/recordLog';
import type { ValueStore } from '../storage/valueStore';
import { createBatchSender } from './batchSender';
import { createClockShifts } from './clockShifts';
import {
  phoneMessageSchema,
  runningSchema,
  type PhoneMessage,
  type StatusReport,
  type WatchMessage,
} from './messages';
import { createMessenger } from './messenger';
import { createReplica, createSettingsReplica } from './replica';
import { createRequestReceiver } from './requestReceiver';
import type { SyncContext } from './syncContext';
import { COMMAND_TIMEOUT_MS, type WatchCommand } from './watchCommand';
import type { WatchEndpoint } from './watchEndpoint';
import { createWatchLogEraser } from './watchLogEraser';

export function createWatchEndpoint(
  services: PlatformServices,
  valueStore: ValueStore,
): WatchEndpoint {
  const { sendMessage, startListening } = createMessenger(services, phoneMessageSchema);
  const context: SyncContext<WatchMessage> = { ...services, valueStore, sendMessage };
  const sessionId = services.idGenerator.createUuid();
  const remoteChanges = createEmitter();
  const commands = createEmitter<WatchCommand>();
  const deletions = createEmitter<LogScope>();
  let report: StatusReport | undefined;

  const log = createRecordLog(valueStore);
  const writer = createLogWriter(log, services);
  const clockShifts = createClockShifts(context, writer.getLastSeq);
  const eraser = createWatchLogEraser(services.clock, log, writer, clockShifts);
  const batchSender = createBatchSender(context, log, writer.installId);
  const requestReceiver = createRequestReceiver(context, sessionId);
  const settings = createSettingsReplica(context, 'watch');
  const state = createReplica(context, {
    device: 'watch',
    storageKey: 'state',
    schema: runningSchema,
    sendUpdate(update) {
      if (report) context.sendMessage({ topic: 'state:update', ...update, report });
    },
  });
  const timers = [settings.timer, state.timer, batchSender.timer];

  function handleMessage(message: PhoneMessage): void {
    switch (message.topic) {
      case 'settings:update':
        settings.handleUpdate(message, remoteChanges.emit);
        break;
      case 'state:update':
        state.handleUpdate(message, remoteChanges.emit);
        batchSender.handleLogId(message.logId);
        break;
      case 'batch:ack':
        batchSender.handleAck(message.id, message.position);
        break;
      case 'clock:request':
        requestReceiver.sendStamp(message.id);
        break;
      case 'log:delete':
        requestReceiver.handleRequest(message, (maxAgeMs) => {
          const isApplied = eraser.applyDeletion(message, maxAgeMs);
          if (isApplied) deletions.emit(message.scope);
          return isApplied;
        });
        break;
      case 'command:run':
        requestReceiver.handleRequest(message, (maxAgeMs) => {
          if (maxAgeMs >= COMMAND_TIMEOUT_MS) return false;
          commands.emit(message.command);
          return true;
        });
    }
  }

  function syncAll(): void {
    settings.requestSync();
    state.requestSync();
    batchSender.restartSending();
  }

  const dispose = startListening({ handleMessage, syncAll, notifyChange: remoteChanges.emit });

  return {
    log: log.reader,
    getSettings: settings.getValues,
    updateSettings: settings.editValues,
    isRunning: () => state.getValues().running,
    setRunning: (running) => state.editValues({ running }),
    publishStatus(status) {
      if (status === report?.status) return;
      report = { sessionId, revision: (report?.revision ?? 0) + 1, status };
      state.requestSync();
    },
    saveRecords(records) {
      clockShifts.detectShift();
      return writer.saveRecords(records);
    },
    saveSummary(summary) {
      writer.saveSummary(summary);
      batchSender.markSummaryChanged();
    },
    sendRecords: batchSender.sendRecords,
    applyRetention: () => eraser.applyRetention(batchSender.getAcknowledgedSeq()),
    getNextDeadline: () => getEarliestDeadline(timers.map((timer) => timer.getDeadline())),
    handleDeadline: () => timers.forEach((timer) => timer.handleDeadline()),
    onRemoteChange: remoteChanges.subscribe,
    onCommand: commands.subscribe,
    onLogDelete: deletions.subscribe,
    dispose,
  };
}
