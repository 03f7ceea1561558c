import { MS_PER_MIN, MS_PER_SEC } from '~/domain/time';
import type { PlatformServices } from '../platform/platformServices';

const MIN_RETRY_DELAY_MS = 3 * MS_PER_SEC;
const MAX_RETRY_DELAY_MS = 5 * MS_PER_MIN;

/**
 * Repeats `send` with a doubling delay until it is stopped. While the link is down it sends nothing
 * and has no deadline; its owner starts it again on reconnect.
 */
export function createRetryTimer(
  { clock, link }: Pick<PlatformServices, 'clock' | 'link'>,
  send: () => void,
) {
  let attempt: { sentMs: number; delayMs: number } | null = null;

  const isConnected = () => link.getConnectionStatus() === 'connected';

  function sendAttempt(delayMs: number): void {
    attempt = isConnected() ? { sentMs: clock.getNow().monotonicMs, delayMs } : null;
    if (attempt) send();
  }

  function sendRetryAfter(waitMs: number): void {
    if (attempt === null || clock.getNow().monotonicMs < attempt.sentMs + waitMs) return;
    sendAttempt(Math.min(2 * attempt.delayMs, MAX_RETRY_DELAY_MS));
  }

  return {
    startSending: () => sendAttempt(MIN_RETRY_DELAY_MS),
    stopSending: () => {
      attempt = null;
    },
    getDeadline: () => (attempt && isConnected() ? attempt.sentMs + attempt.delayMs : null),
    handleDeadline: () => sendRetryAfter(attempt?.delayMs ?? 0),
    /** Retries ahead of the deadline, unless the reply to the last attempt may be in flight. */
    sendEarlyRetry: () => sendRetryAfter(MIN_RETRY_DELAY_MS),
  };
}
