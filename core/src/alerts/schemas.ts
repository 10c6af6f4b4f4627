import { z } from 'zod';
import { happening, id, instant, time } from '../common/fields';
import { LIMITS } from '../common/limits';
import { timeZone } from '../family/schemas';

/**
 * The topics, by which alerts are muted. Released apps refuse a snapshot with any other, so further
 * news joins the nearest topic, and its `what.kind` tells it apart.
 */
export const alertType = z.enum([
  'sos',
  'zone_enter',
  'zone_exit',
  'care_link_ended',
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
  seq: z.int().describe('Higher for an alert that was raised later.'),
  familyId: id,
  type: alertType,
  childId: id.nullable(),
  refId: z.string().describe('The id of its subject or, for a report, the Monday of its week.'),
  title: z.string(),
  body: z.string(),
  what: happening,
  at: instant,
  undecided: z.boolean().describe('Its subject still waits for a caregiver.'),
  read: z.boolean().describe('By the caller.'),
});
export type Alert = z.infer<typeof alert>;

export type StoredAlert = Omit<Alert, 'read'> & { readBy: string[] };

/** Which alerts to mark as read. With neither field, all of them. */
export const readMark = z.object({
  id: id.optional(),
  upTo: z.int().optional().describe('The highest `seq` seen, so that later alerts stay unread.'),
});
export type ReadMark = z.infer<typeof readMark>;

const mutableType = alertType.exclude(
  ['sos', 'care_link_ended'],
  'An SOS, or a disconnected care app, cannot be muted.',
);

const types = z.array(mutableType).max(LIMITS.batchItems);
const childIds = z.array(id).max(LIMITS.batchItems);

export const quietHours = z
  .object({ from: time, to: time, timeZone })
  .refine(({ from, to }) => from !== to, {
    path: ['to'],
    error: 'Choose an end that differs from the start.',
  });
export type QuietHours = z.infer<typeof quietHours>;

export const notificationSettings = z.object({
  mutedTypes: types,
  mutedChildIds: childIds,
  quietHours: quietHours.nullable(),
});
export type NotificationSettings = z.infer<typeof notificationSettings>;

const topics = z.object({ types, childIds }).partial();
export type Topics = z.infer<typeof topics>;

/** Names only what changes, so that one caregiver's devices never undo each other. */
export const notificationChange = z
  .object({ mute: topics, unmute: topics, quietHours: quietHours.nullable() })
  .partial();
export type NotificationChange = z.infer<typeof notificationChange>;

export const push = z.object({
  id: id.describe('The same for every delivery of one alert, so a device can show it once.'),
  kind: z.enum([...alertType.options, 'reminder', 'decision', 'sos_acknowledged']),
  title: z.string(),
  body: z.string(),
  childId: id.nullable(),
  refId: z.string(),
  what: happening.optional(),
});
export type Push = z.infer<typeof push>;
