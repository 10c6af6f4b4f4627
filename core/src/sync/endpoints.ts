import { z } from 'zod';
import { defineEndpoints } from '../common/endpoint';
import { storable } from '../common/fields';
import { LIMITS } from '../common/limits';
import { errorDetails } from '../common/refusal';
import { capabilities, difference, snapshot } from './snapshot';

/** What `GET /snapshot?since=` answers where it can. */
export const changesSince = z.object({ difference, capabilities });

export const idempotencyKey = z
  .string()
  .refine(storable, 'An Idempotency-Key has a character that cannot be stored.')
  .max(
    LIMITS.idempotencyKeyLength,
    `An Idempotency-Key can have at most ${LIMITS.idempotencyKeyLength} characters.`,
  );

/** Any time will do, since a device's clock may be years off. */
export const madeAt = z.iso
  .datetime({ offset: true, error: 'Made-At must be a timestamp in ISO 8601 form.' })
  .transform((value) => new Date(Math.max(0, Date.parse(value))).toISOString())
  .pipe(z.iso.datetime('Made-At must be before the year 10000.'));

const queuedEdit = z.object({
  key: idempotencyKey.min(1).describe('Its Idempotency-Key.'),
  name: z.string().max(100).describe('The operationId of its route.'),
  input: z.object({ id: z.unknown(), body: z.unknown(), query: z.unknown() }).partial(),
  at: z.string().max(100).optional().describe('Its Made-At.'),
});

const editResult = z.object({
  status: z.int(),
  answer: z.unknown().optional(),
  error: errorDetails.optional(),
});
export type EditResult = z.infer<typeof editResult>;

export const syncEndpoints = defineEndpoints({
  getSnapshot: {
    method: 'GET',
    path: '/snapshot',
    summary: 'The family as the caller sees it. Without `keys`, answers If-None-Match with 304',
    needs: 'look',
    query: z.object({
      keys: z
        .string()
        .refine(
          (keys) => storable(keys) && keys.split(',').length <= LIMITS.batchItems,
          `Ask about at most ${LIMITS.batchItems} idempotency keys, separated by commas.`,
        )
        .optional(),
      since: z
        .string()
        .regex(/^\d{1,16}$/, '`since` must be the version of an earlier snapshot.')
        .optional()
        .describe(
          'Answer `{ difference, capabilities }` from this version, where that is possible.',
        ),
    }),
    response: snapshot,
  },
  sendEdits: {
    method: 'POST',
    path: '/edits',
    summary: 'Make several writes in order, each as its own route would',
    needs: 'look',
    whenExpired: true,
    body: z.object({
      edits: z
        .array(queuedEdit)
        .min(1, 'Send at least one edit.')
        .max(LIMITS.batchItems, `Send at most ${LIMITS.batchItems} edits at a time.`),
    }),
    response: z.object({
      results: z
        .array(editResult)
        .describe('Ends early at a clash, and at any answer that could be another later.'),
    }),
  },
});
