import { z } from 'zod';
import { id, instant, time } from '../common/fields';
import { LIMITS } from '../common/limits';
import { timeZone } from '../family/schemas';

export const alertType = z.enum([
  'sos',
  'zone_enter',
  'zone_exit',
  'approval',
  'proposal',
  'redemption',
  'caregiver_joined',
  'report_ready',
  'trial_ending',
]);
export type AlertType = z.infer<typeof alertType>;

export const alert = z.object({
  id,
  familyId: id,
  type: alertType,
  childId: id.nullable(),
  refId: z.string().describe('The id of its subject or, for a report, the Monday of its week.'),
  title: z.string(),
  body: z.string(),
  at: instant,
  undecided: z.boolean().describe('Its subject still waits for a caregiver.'),
  read: z.boolean().describe('By the caller.'),
});
export type Alert = z.infer<typeof alert>;

export const notificationSettings = z.object({
  mutedTypes: z.array(alertType.exclude(['sos'], 'An SOS cannot be muted.')).max(LIMITS.batchItems),
  mutedChildIds: z.array(id).max(LIMITS.batchItems),
  quietHours: z.object({ from: time, to: time, timeZone }).nullable(),
});
export type NotificationSettings = z.infer<typeof notificationSettings>;

export const push = z.object({
  id: id.describe('The same for every delivery of one alert, so a device can show it once.'),
  kind: z.enum([...alertType.options, 'reminder', 'decision', 'sos_acknowledged']),
  title: z.string(),
  body: z.string(),
  childId: id.nullable(),
  refId: z.string(),
});
export type Push = z.infer<typeof push>;
