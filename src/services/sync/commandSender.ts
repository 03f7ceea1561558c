import { getEarliestDeadline } from '~/domain/deadline';
import type { ClockStamp, PhoneMessage } from './messages';
import type { SyncContext } from './syncContext';
import { COMMAND_TIMEOUT_MS, type WatchCommand } from './watchCommand';

interface PendingCommand {
  command: WatchCommand;
  requestedMs: number;
  resolve: (isConfirmed: boolean) => void;
}

/** Sends each command without retries, and reports whether the watch confirmed it in time. */
export function createCommandSender({
  clock,
  idGenerator,
  link,
  sendMessage,
}: SyncContext<PhoneMessage>) {
  const pendingById = new Map<string, PendingCommand>();

  const getAgeMs = ({ requestedMs }: PendingCommand) => clock.getNow().monotonicMs - requestedMs;

  function settleCommand(id: string, isConfirmed: boolean): void {
    pendingById.get(id)?.resolve(isConfirmed);
    pendingById.delete(id);
  }

  function sendCommand(command: WatchCommand): Promise<boolean> {
    const status = link.getConnectionStatus();
    if (status !== 'connected' && status !== 'checking') return Promise.resolve(false);
    return new Promise((resolve) => {
      const id = idGenerator.createUuid();
      const requestedMs = clock.getNow().monotonicMs;
      pendingById.set(id, { command, requestedMs, resolve });
      sendMessage({ topic: 'clock:request', id });
    });
  }

  function handleStamp(id: string, stamp: ClockStamp): void {
    const pending = pendingById.get(id);
    if (pending === undefined) return;
    const { command } = pending;
    sendMessage({ topic: 'command:run', id, command, ageMs: getAgeMs(pending), stamp });
  }

  function handleDeadline(): void {
    pendingById.forEach((pending, id) => {
      if (getAgeMs(pending) >= COMMAND_TIMEOUT_MS) settleCommand(id, false);
    });
  }

  return {
    sendCommand,
    handleStamp,
    handleAck: (id: string) => settleCommand(id, true),
    getDeadline: () =>
      getEarliestDeadline(
        [...pendingById.values()].map(({ requestedMs }) => requestedMs + COMMAND_TIMEOUT_MS),
      ),
    handleDeadline,
  };
}
