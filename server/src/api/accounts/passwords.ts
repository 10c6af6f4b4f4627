import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';

/** Files and compression share Node's four worker threads with hashing, and must keep two. */
const hashing = pLimit(2);

/** Argon2id with 19 MiB and two passes. */
export const hashPassword = (password: string): Promise<string> =>
  hashing(() => hash(password, { memoryCost: 19_456, timeCost: 2, parallelism: 1 }));

export const isPassword = (passwordHash: string, password: string): Promise<boolean> =>
  hashing(() => verify(passwordHash, password));
