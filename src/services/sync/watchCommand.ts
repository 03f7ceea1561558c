import { z } from 'zod';
import { PERMISSION_NAMES } from '~/domain/status';

export const watchCommandSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('snooze') }),
  z.object({ type: z.literal('testAlert'), kind: z.enum(['nudge', 'alarm']) }),
  z.object({ type: z.literal('requestPermission'), name: z.enum(PERMISSION_NAMES) }),
]);

/** A one-off request from the phone. It is never queued: it succeeds now or fails. */
export type WatchCommand = z.infer<typeof watchCommandSchema>;
