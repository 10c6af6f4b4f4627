import { expect, test } from 'vitest';
import { confirmsName } from '../src';

test.each([
  [' zoe ', 'Zoë', true],
  ['anne marie', 'Anne-Marie', true],
  ['theoneills', 'The O’Neills 🏡', true],
  ['lukasz', 'Łukasz', true],
  ['SOREN', 'Søren', true],
  ['МИША', 'Миша', true],
  ['❤', '❤️', true],
  ['', '🦄', false],
  ['🐱', '🦄', false],
  ['Mi', 'Mia', false],
  ['Leo', 'Mia', false],
])('typing “%s” for “%s” confirms a deletion: %s', (typed, name, confirms) => {
  expect(confirmsName(typed, name)).toBe(confirms);
});
