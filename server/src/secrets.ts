import { createHash, randomBytes, randomInt } from 'node:crypto';
import { CODE_LENGTH } from '@chores/core';

export const newToken = (): string => randomBytes(32).toString('base64url');

/** Tokens are long and random, so a fast hash is enough to keep them out of the database. */
export const digest = (text: string): string =>
  createHash('sha256').update(text).digest('base64url');

export const newCode = (alphabet: string, length = CODE_LENGTH): string =>
  Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
