import { z } from 'zod';
import { PERMISSION_NAMES } from '~/domain/status';
import { MS_PER_SEC } from '~/domain/time';

/** After this time the phone reports a failure, and the watch no longer runs the command. */
export const COMMAND_TIMEOUT_MS = 10 * MS_PER_SEC;

export const watchCommandSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('snooze') }),
  z.object({ type: z.literal('testAlert'), kind: z.enum(['nudge', 'alarm']) }),
  z.object({ type: z.literal('requestPermission'), name: z.enum(PERMISSION_NAMES) }),
]);

/** A one-off request from the phone. It is never queued: it succeeds now or fails. */
export type WatchCommand = z.infer<typeof watchCommandSchema>;
