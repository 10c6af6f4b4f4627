import type { z } from 'zod';
import { code } from '../family/schemas';
import { newPassword, signInInput } from './schemas';

export const registerInput = signInInput.extend({
  password: newPassword,
  code: code.optional().describe('An invitation code, for a server that asks for one.'),
});
export type Registration = z.infer<typeof registerInput>;
