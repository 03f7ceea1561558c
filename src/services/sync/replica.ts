import { z } from 'zod';
import { editFields, mergeFields, type Fields, type Timestamped } from '~/domain/fieldMerge';
import { settingsSchema, type Settings } from '~/domain/settings';
import { APP_STORE_ID } from '../storage/valueStore';
import { createTimestampedSchema } from './messages';
import type { Device } from './pushChannel';
import { createRetryTimer } from './retryTimer';
import type { SyncContext } from './syncContext';

interface Update<T> extends Timestamped<T> {
  requestId: string | null;
  replyTo: string | null;
}

interface ReplicaOptions<T> {
  device: Device;
  storageKey: string;
  /** Gives every field a default. */
  schema: z.ZodType<T>;
  sendUpdate: (update: Update<T>) => void;
}

/**
 * One device's copy of values that both devices edit. An update carries every field, so the latest
 * one repairs any that were lost, and it is repeated until the other device replies with its own.
 */
export function createReplica<T extends Fields>(
  context: SyncContext<never>,
  { device, storageKey, schema, sendUpdate }: ReplicaOptions<T>,
) {
  const { clock, idGenerator, logger, valueStore } = context;
  const storedSchema = z.object({
    fields: createTimestampedSchema(schema),
    isPending: z.boolean(),
  });
  const stored = valueStore.readValue(APP_STORE_ID, storageKey, storedSchema);
  let fields: Timestamped<T> = stored?.fields ?? { values: schema.parse({}), updatedAt: {} };
  let isPending = stored?.isPending ?? false;
  let isSaved = true;
  let requestId: string | null = null;
  const timer = createRetryTimer(context, () =>
    sendUpdate({ ...fields, requestId, replyTo: null }),
  );

  function saveFields(): void {
    isSaved = valueStore.writeValue(APP_STORE_ID, storageKey, { fields, isPending });
  }

  function requestSync(): void {
    requestId = idGenerator.createUuid();
    timer.startSending();
  }

  function editValues(changes: Partial<T>): void {
    const entries = Object.entries(changes).filter(([, value]) => value !== undefined);
    const result = schema.safeParse({ ...fields.values, ...Object.fromEntries(entries) });
    if (!result.success) {
      logger.logError(`Ignored an invalid edit of ${storageKey}: ${z.prettifyError(result.error)}`);
      return;
    }
    const names = entries.map(([name]) => name);
    fields = editFields(fields, result.data, names, clock.getNow().ts);
    isPending = true;
    saveFields();
    requestSync();
  }

  /** Returns whether `update` answers the latest request, and so was sent after that was made. */
  function isCurrentReply(update: Update<T>): boolean {
    return requestId !== null && update.replyTo === requestId;
  }

  /** Merges `update`. `beforeReply` lets the owner act on the result before it is confirmed. */
  function handleUpdate(update: Update<T>, beforeReply?: () => void): void {
    const previous = { fields, isPending };
    fields = mergeFields(fields, update, device === 'watch' ? 'local' : 'remote');
    if (isCurrentReply(update)) {
      requestId = null;
      isPending = false;
      timer.stopSending();
    }
    const hasChanged = fields !== previous.fields;
    if (hasChanged || isPending !== previous.isPending || !isSaved) saveFields();

    beforeReply?.();
    if (update.requestId !== null) {
      sendUpdate({ ...fields, requestId: null, replyTo: update.requestId });
    }
    // The sender may have restarted without storing its edit, so the result must reach it.
    if (hasChanged) requestSync();
  }

  valueStore.onProblemChange((problem) => {
    if (problem !== 'writeFailed' && !isSaved) saveFields();
  });

  return {
    timer,
    getValues: () => fields.values,
    /** Returns whether an edit made on this device is still unconfirmed. */
    isPending: () => isPending,
    editValues,
    requestSync,
    isCurrentReply,
    handleUpdate,
  };
}

export function createSettingsReplica(
  context: SyncContext<Update<Settings> & { topic: 'settings:update' }>,
  device: Device,
) {
  return createReplica(context, {
    device,
    storageKey: 'settings',
    schema: settingsSchema,
    sendUpdate: (update) => context.sendMessage({ topic: 'settings:update', ...update }),
  });
}
