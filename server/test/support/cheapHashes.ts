// Nearly every test makes accounts. The journeys and the built server hash at the full cost.
import { vi } from 'vitest';

vi.mock(import('@node-rs/argon2'), async (importOriginal) => {
  const argon2 = await importOriginal();
  const cheap = { memoryCost: 8, timeCost: 1 };
  return { ...argon2, hash: (text, options) => argon2.hash(text, { ...options, ...cheap }) };
});
