import { z } from 'zod';
import { freeText, id, storable } from '../common/fields';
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
export const password = z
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
export const registerInput = signInInput.extend({ password: newPassword });
export const signedIn = z.object({ token: z.string(), accountId: id });
