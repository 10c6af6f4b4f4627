import { z } from 'zod';
import { defineEndpoints } from '../common/endpoint';
import { storable } from '../common/fields';
import { LIMITS } from '../common/limits';
import { snapshot } from './snapshot';

export const syncEndpoints = defineEndpoints({
  getSnapshot: {
    method: 'GET',
    path: '/snapshot',
    summary: 'The family as the caller sees it. Without `keys`, answers If-None-Match with 304',
    access: 'member',
    query: z.object({
      keys: z
        .string()
        .refine(
          (keys) => storable(keys) && keys.split(',').length <= LIMITS.batchItems,
          `Ask about at most ${LIMITS.batchItems} idempotency keys, separated by commas.`,
        )
        .optional(),
    }),
    response: snapshot,
  },
});
