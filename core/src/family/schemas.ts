import { z } from 'zod';
import { deviceName } from '../accounts/schemas';
import { day, happening, id, instant, line } from '../common/fields';
import { LIMITS } from '../common/limits';
import { patchOf } from '../common/patch';
import type { ErrorDetails } from '../common/refusal';
import { role } from '../common/rights';
import { westernDigits } from '../common/text';
import { receiptStatus, subStatus } from '../subscription/schemas';

export const displayName = line('Your name', LIMITS.displayName);

/** Whether the zone exists is for the server to say, since phones carry no zone data. */
export const TIME_ZONE_ERROR = 'Choose a time zone, such as Europe/Berlin.';
export const timeZone = z
  .string(TIME_ZONE_ERROR)
  .trim()
  .regex(/^[A-Za-z][\w+/-]{0,63}$/, TIME_ZONE_ERROR);

export const timeZoneChoice = z.object({
  name: z.string(),
  country: z.string(),
  minutes: z.number().describe('Ahead of UTC, now.'),
  keywords: z.string().describe('Its cities and other names, for searching.'),
});
export type TimeZoneChoice = z.infer<typeof timeZoneChoice>;

export const family = z.object({
  id,
  name: z.string(),
  ownerId: id,
  timeZone: z.string(),
  firstDay: day,
  createdAt: instant,
  trialEndsAt: instant,
  subStatus,
});
export type Family = z.infer<typeof family>;

/** How far the things that happen with time have got. */
export const calendar = z.object({
  cutShortUntil: day.nullable().describe('Days up to this one were cut short by a change of zone.'),
  zoneChangedOn: day.nullable().describe('The family’s day at its last change of zone.'),
  reportAnnouncedOn: day.nullable().describe('The last Monday whose report was dealt with.'),
  trialWarned: z.boolean(),
});
export type FamilyState = Family & z.infer<typeof calendar> & { today: string };

const familyFields = { name: line('The family name', LIMITS.familyName), timeZone };
export const familyInput = z.object({ id: id.optional(), ...familyFields, displayName });
export const familyPatch = patchOf(familyFields);
export type FamilyInput = z.infer<typeof familyInput>;

export const caregiver = z.object({
  id,
  familyId: id,
  displayName: z.string(),
  role: role.exclude(['child']),
  joinedAt: instant,
  receiptStatus: receiptStatus.nullable().default(null).describe('Of their latest purchase.'),
});
export type Caregiver = z.infer<typeof caregiver>;

export const child = z.object({
  id,
  familyId: id,
  name: z.string(),
  birthYear: z.int(),
  color: z.string(),
  pairedDeviceId: id.nullable(),
  points: z.int(),
  streakDays: z.int(),
  lastFullDay: day.nullable(),
  approvedCount: z.int(),
  locationClearedAt: instant.nullable().describe('Devices drop the routes they kept before it.'),
  createdAt: instant,
});
export type Child = z.infer<typeof child>;

const childFields = {
  name: line('The name', LIMITS.childName),
  birthYear: z
    .int('Enter the year of birth, such as 2018.')
    .min(LIMITS.earliestBirthYear, `Enter a year from ${LIMITS.earliestBirthYear} on.`),
  color: z.string('Choose a colour.').regex(/^#[\da-fA-F]{6}$/, 'Write the colour as #RRGGBB.'),
};
export const childInput = z.object({ id: id.optional(), ...childFields });
export const childPatch = patchOf(childFields);
export type ChildInput = z.infer<typeof childInput>;

export const CODE_LENGTH = 6;

/** A caregiver's code lasts a day and opens children's locations, so it is harder to guess. */
export const CODE_ALPHABETS = {
  child: '0123456789',
  caregiver: 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789',
};

export const code = z
  .string('Enter the code.')
  .normalize('NFKC')
  .overwrite((text) => westernDigits(text).replace(/[\s\p{Pd}\p{Cf}]/gu, ''))
  .toUpperCase()
  .regex(new RegExp(`^[A-Z\\d]{${CODE_LENGTH}}$`), `A code has ${CODE_LENGTH} letters or digits.`);

export const pairingCodeInput = z
  .object({
    kind: z.enum(['child', 'caregiver'], 'The kind must be child or caregiver.'),
    childId: id.nullish(),
  })
  .refine(({ kind, childId }) => kind === 'caregiver' || childId, {
    path: ['childId'],
    error: 'Choose the child to pair.',
  });
export type PairingCodeInput = z.infer<typeof pairingCodeInput>;

export const pairingCode = z.object({ id, code: z.string(), expiresAt: instant });

export const redeemInput = z.object({ code, displayName: displayName.optional(), deviceName });
export type RedeemInput = z.infer<typeof redeemInput>;
export const joinInput = z.object({ code, displayName });
export const pairedChild = z.object({ token: z.string(), childId: id });

const activityKind = z.enum([
  'ticked',
  'approved',
  'rejected',
  'undone',
  'excused',
  'points',
  'task',
  'child',
  'family',
  'reward',
  'piggy_bank',
  'lesson',
  'zone',
  'sos',
  'subscription',
]);

/** One line of who did what. `summary` follows the actor's name: "Sam" + "approved “Make bed”". */
export const activity = z.object({
  id,
  at: instant,
  actorId: id.nullable(),
  childIds: z.array(id),
  kind: activityKind,
  summary: z.string(),
  what: happening,
});
export type Activity = z.infer<typeof activity>;

export const ageOf = ({ birthYear }: Pick<Child, 'birthYear'>, today: string): number =>
  Number(today.slice(0, 4)) - birthYear;

/** Takes the place of a stored answer that held a deleted child's data. */
export const ANSWER_ERASED: ErrorDetails = {
  code: 'answer_erased',
  message: 'This was already dealt with, and the child that it was about has since been deleted.',
};
