import { z } from 'zod';
import { day, freeText, id, instant, storable } from '../common/fields';
import { LIMITS } from '../common/limits';
import { fitsIn } from '../common/text';

const EMAIL_ERROR = 'Enter an e-mail address, such as sam@example.com.';

export const email = z
  .string(EMAIL_ERROR)
  .trim()
  .normalize('NFKC')
  .toLowerCase()
  .max(LIMITS.email, { abort: true, error: 'That e-mail address is too long.' })
  .regex(/^[^\s@,;<>]+@[^\s@.,;<>]+(\.[^\s@.,;<>]+)+$/, EMAIL_ERROR)
  .refine(storable, EMAIL_ERROR);

/** Normalised, because keyboards differ in how they compose accents. */
const password = z
  .string('Enter your password.')
  .normalize('NFKC')
  .min(1, 'Enter your password.')
  .refine(
    (text) => fitsIn(text, LIMITS.passwordMax),
    `A password can have at most ${LIMITS.passwordMax} characters.`,
  );

export const newPassword = password.refine(
  (text) => !fitsIn(text, LIMITS.passwordMin - 1),
  `A password needs at least ${LIMITS.passwordMin} characters.`,
);

export const deviceName = freeText('The device name', 60).optional();

export const signInInput = z.object({ email, password, deviceName });
export const signedIn = z.object({ token: z.string(), accountId: id });

export const passwordChange = z.object({ password, newPassword });
export type PasswordChange = z.infer<typeof passwordChange>;

export const accountDeletion = z.object({
  password,
  withFamily: z
    .boolean()
    .default(false)
    .describe('A family’s only caregiver must send true, since the family is deleted too.'),
});
export type AccountDeletion = z.infer<typeof accountDeletion>;

export const device = z.object({
  id,
  deviceName: z.string().nullable(),
  createdAt: instant,
  lastSeenAt: instant,
  current: z.boolean().describe('It is the one that asks.'),
});
export type SignedInDevice = z.infer<typeof device>;

export const backupStatus = z.object({
  automatic: z.boolean().describe('The server backs itself up once a day.'),
  lastOn: day.nullable().describe('The date, in UTC, of the latest backup.'),
  failure: z.enum(['disk_full', 'other']).nullable().describe('Why the last try failed.'),
});
export type BackupStatus = z.infer<typeof backupStatus>;

export const exportPart = z.object({
  tables: z
    .record(z.string(), z.array(z.unknown()))
    .describe('Rows by table. The first table may continue the last one of the part before.'),
  next: z.string().nullable(),
});
export type ExportPart = z.infer<typeof exportPart>;
