import { z } from 'zod';
import { alert, notificationSettings } from '../alerts/schemas';
import { dayOff, task, taskInstance } from '../chores/schemas';
import { day, id } from '../common/fields';
import { derivedId } from '../common/ids';
import { caregiver, child, family } from '../family/schemas';
import { lesson } from '../lessons/schemas';
import { zone } from '../location/schemas';
import { badge } from '../points/schemas';
import { piggyBank, proposal, redemption, reward } from '../rewards/schemas';
import { sosEvent } from '../sos/schemas';
import { offset } from '../time/wallClock';

const me = z.object({
  id,
  role: z.enum(['owner', 'caregiver', 'child']),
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

const streakSeed = z
  .object({ childId: id, until: day, streakDays: z.int(), lastFullDay: day.nullable() })
  .describe('The streak up to `until`. The instances after it give the rest. Absent means 0.');

/** Everything that the screens show, at one version of the family. */
export const snapshot = z.object({
  version: z.int(),
  today: day,
  offsets: z.array(offset),
  appliedKeys: z.array(z.string()).describe('Those of `?keys=` that this snapshot includes.'),
  capabilities,
  family,
  me,
  caregivers: z.array(caregiver),
  formerCaregivers: z.array(formerCaregiver),
  children: z.array(child),
  tasks: z.array(task),
  instances: z.array(taskInstance),
  daysOff: z.array(dayOff),
  streakSeeds: z.array(streakSeed),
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
export type Snapshot = z.infer<typeof snapshot>;

/** The `Moment.id` of the change that a sender makes under an idempotency key. */
export const changeId = (senderId: string, key: string): string =>
  derivedId('change', senderId, key);

/** The name of a caregiver or child, present or past. */
export function memberName(
  members: Pick<Snapshot, 'caregivers' | 'formerCaregivers' | 'children'>,
  memberId: string | null,
): string {
  const matches = (member: { id: string }) => member.id === memberId;
  const adult = members.caregivers.find(matches) ?? members.formerCaregivers.find(matches);
  return adult?.displayName ?? members.children.find(matches)?.name ?? 'Somebody';
}
