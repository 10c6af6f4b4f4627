import { z } from 'zod';
import { westernDigits } from '../common/text';
import { deviceName, email, newPassword } from './schemas';

/**
 * Too long to guess from any number of addresses. So a wrong try need not use a code up, and a
 * stranger cannot spoil somebody's reset.
 */
export const RESET_CODE_LENGTH = 12;

const resetCode = z
  .string('Enter the code.')
  .normalize('NFKC')
  .overwrite((text) => westernDigits(text).replace(/[^\p{L}\p{N}]/gu, ''))
  .toUpperCase()
  .length(RESET_CODE_LENGTH, `A reset code has ${RESET_CODE_LENGTH} letters or digits.`);

export const resetRequest = z.object({ email });

export const passwordReset = z.object({
  email,
  code: resetCode,
  password: newPassword,
  deviceName,
});
export type PasswordReset = z.infer<typeof passwordReset>;
