import { z } from 'zod';
import type { Unsubscribe } from '../platform/emitter';
import type { PlatformServices } from '../platform/platformServices';
import type { PhoneMessage, WatchMessage } from './messages';

const PROTOCOL_VERSION = 1;

/** Payloads are ASCII, so the length of one is its size. */
export const MAX_PAYLOAD_BYTES = 50_000;

const envelopeSchema = z.looseObject({ version: z.literal(PROTOCOL_VERSION) });

interface Listener<Incoming> {
  handleMessage: (message: Incoming) => void;
  /** Runs at once, and on each reconnect. */
  syncAll: () => void;
  /** Runs after each valid message and each change of the connection. */
  notifyChange: () => void;
}

/** Encodes and validates the messages of one device. It logs what it drops and never throws. */
export function createMessenger<Incoming>(
  { link, logger }: Pick<PlatformServices, 'link' | 'logger'>,
  incomingSchema: z.ZodType<Incoming>,
) {
  /** A reason is logged once, until a valid message shows that the link works again. */
  const loggedReasons = new Set<string>();

  function logDrop(topic: string, reason: string, cause?: unknown): void {
    if (loggedReasons.has(reason)) return;
    loggedReasons.add(reason);
    logger.logWarning(`Dropped message "${topic}": ${reason}`, cause);
  }

  async function sendPayload(topic: string, payload: string): Promise<void> {
    try {
      await link.send(topic, payload);
    } catch (error) {
      logDrop(topic, 'the link refused it', error);
    }
  }

  /** A parser's own error is left out, since it can quote health data. */
  function parsePayload(topic: string, payload: string): { message: Incoming } | { error: string } {
    if (payload.length > MAX_PAYLOAD_BYTES) {
      return { error: `payload exceeds ${MAX_PAYLOAD_BYTES} bytes` };
    }
    let json: unknown;
    try {
      json = JSON.parse(payload);
    } catch {
      return { error: 'payload is not JSON' };
    }
    const envelope = envelopeSchema.safeParse(json);
    if (!envelope.success) return { error: `version is not ${PROTOCOL_VERSION}` };
    const result = incomingSchema.safeParse({ ...envelope.data, topic });
    return result.success ? { message: result.data } : { error: 'topic or payload is invalid' };
  }

  function startListening({
    handleMessage,
    syncAll,
    notifyChange,
  }: Listener<Incoming>): Unsubscribe {
    const subscriptions = [
      link.onMessage((topic, payload) => {
        const result = parsePayload(topic, payload);
        if ('error' in result) {
          logDrop(topic, result.error);
          return;
        }
        loggedReasons.clear();
        handleMessage(result.message);
        notifyChange();
      }),
      link.onConnectionChange((status) => {
        if (status === 'connected') syncAll();
        notifyChange();
      }),
    ];
    syncAll();
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  function sendMessage({ topic, ...body }: PhoneMessage | WatchMessage): void {
    void sendPayload(topic, JSON.stringify({ version: PROTOCOL_VERSION, ...body }));
  }

  return { sendMessage, startListening };
}
