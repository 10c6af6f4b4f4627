import { z } from 'zod';
import { alert, notificationSettings } from '../alerts/schemas';
import { dayOff, task, taskInstance } from '../chores/schemas';
import { day, id } from '../common/fields';
import { role } from '../common/rights';
import { calendar, caregiver, child, family } from '../family/schemas';
import { lesson } from '../lessons/schemas';
import { zone } from '../location/schemas';
import { badge, childDay, pointEntry, streakSeed } from '../points/schemas';
import { piggyBank, proposal, redemption, reward } from '../rewards/schemas';
import { sosEvent } from '../sos/schemas';
import { offset } from '../time/wallClock';

const me = z.object({
  id,
  role,
  displayName: z.string(),
  email: z.string().nullable(),
  notifications: notificationSettings.nullable(),
});

/** What this server can do, so that the apps never promise more. */
export const capabilities = z.object({
  billing: z.enum(['local', 'none']),
  reachesClosedApps: z.boolean(),
  publicUrl: z.string().optional().describe('The origin for links that are sent to others.'),
});
export type Capabilities = z.infer<typeof capabilities>;

export const formerCaregiver = caregiver.pick({ id: true, displayName: true });

/** The lists that commands change, and so those that a difference can hold. */
const lists = z.object({
  caregivers: z.array(caregiver),
  children: z.array(child),
  tasks: z.array(task),
  instances: z.array(taskInstance),
  daysOff: z.array(dayOff),
  days: z.array(childDay).describe('From the first day of any of `instances`, or `workFrom`.'),
  entries: z.array(pointEntry).describe('Points since `workFrom` that did not come from tasks.'),
  badges: z.array(badge),
  rewards: z.array(reward),
  redemptions: z.array(redemption),
  proposals: z.array(proposal),
  piggyBanks: z.array(piggyBank),
  lessons: z.array(lesson),
  zones: z.array(zone),
  sosEvents: z.array(sosEvent),
  alerts: z.array(alert),
});

/** Everything that the screens show, at one version of the family. */
export const snapshot = z.object({
  version: z.int(),
  today: day,
  workFrom: day.describe('`instances` holds all work from this day on, and what is undecided.'),
  offsets: z.array(offset),
  appliedKeys: z.array(z.string()).describe('Those of `?keys=` that this snapshot includes.'),
  capabilities,
  family,
  calendar,
  me,
  formerCaregivers: z.array(formerCaregiver),
  streakSeeds: z.array(streakSeed),
  turnSkips: z.array(dayOff).describe('For a child, the days off of those they take turns with.'),
  ...lists.shape,
});
export type Snapshot = z.infer<typeof snapshot>;

export const difference = z.object({
  from: z.int().describe('The version that it applies to.'),
  version: z.int(),
  changeIds: z.array(id).describe('Names the edits that it includes.'),
  details: snapshot.pick({ today: true, family: true, calendar: true }).optional(),
  me: me.omit({ email: true }).optional(),
  put: lists.partial().describe('Records that are new or have changed.'),
  remove: z.record(z.string(), z.array(z.string())).describe('Keys, by list.'),
});
export type Difference = z.infer<typeof difference>;

export interface Names {
  caregivers: readonly { id: string; displayName: string }[];
  formerCaregivers: readonly { id: string; displayName: string }[];
  children: readonly { id: string; name: string }[];
}

/** The name of a caregiver or child, present or past. */
export function memberName(members: Names, memberId: string | null): string {
  const matches = (member: { id: string }) => member.id === memberId;
  const adult = members.caregivers.find(matches) ?? members.formerCaregivers.find(matches);
  return adult?.displayName ?? members.children.find(matches)?.name ?? 'Somebody';
}
