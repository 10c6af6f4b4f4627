import { z } from 'zod';
import { push } from '../alerts/schemas';
import { difference } from './snapshot';

/** The first and only message that a device sends on `GET /live`. */
export const liveHello = z.object({ token: z.string() });

export const liveMessage = z.discriminatedUnion('type', [
  z.object({ type: z.literal('changed'), version: z.int(), difference: difference.optional() }),
  push.extend({ type: z.literal('push'), alarm: z.boolean() }),
]);
export type LiveMessage = z.infer<typeof liveMessage>;

/** The close code for a token that is not, or is no longer, a member's. */
export const LIVE_NOT_A_MEMBER = 4401;

/** The server repeats the version this often, so that a device can tell a quiet socket from a dead one. */
export const LIVE_BEAT_MS = 7000;
