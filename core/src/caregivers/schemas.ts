import { z } from 'zod';
import { id, instant, pageQuery } from '../common/fields';
import { patchOf } from '../common/patch';
import { caregiver, displayName } from '../family/schemas';

export const caregiverFields = z.object({ displayName });
export const caregiverPatch = patchOf(caregiverFields.shape);

export const activeCaregiver = caregiver.extend({
  lastActiveAt: instant.describe('When they last changed something or had the app open.'),
});

export const invitation = z.object({
  id,
  code: z
    .string()
    .nullable()
    .describe('Only for its maker, so that nobody knows a code that outlives their removal.'),
  createdBy: id,
  expiresAt: instant,
});
export type Invitation = z.infer<typeof invitation>;

export const activityQuery = pageQuery.extend({
  caregiverId: id.optional().describe('Only what this caregiver did.'),
  childId: id.optional().describe('Only what concerns this child.'),
});
export type ActivityQuery = z.infer<typeof activityQuery>;
