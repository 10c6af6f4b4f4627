import { expect, test } from 'vitest';
import {
  applyPatch,
  code,
  emptyTally,
  FIRST_STANDING,
  instantAt,
  patchBetween,
  plural,
  standingAfter,
  weekStartOf,
} from '../src';

const BERLIN = [
  { from: '2027-01-01T00:00:00.000Z', minutes: 60 },
  { from: '2027-03-28T01:00:00.000Z', minutes: 120 },
  { from: '2027-10-31T01:00:00.000Z', minutes: 60 },
];

test('a skipped time gives the next valid minute, and a repeated one the first of the two', () => {
  expect(instantAt(BERLIN, '2027-03-28', '02:30')).toBe('2027-03-28T01:00:00.000Z');
  expect(instantAt(BERLIN, '2027-10-31', '02:30')).toBe('2027-10-31T00:30:00.000Z');
});

test('a week starts on Monday, across New Year too', () => {
  expect(weekStartOf('2027-01-03')).toBe('2026-12-28');
});

test.each([
  [{ done: 2, excused: 1 }, 5],
  [{ done: 1, waiting: 1 }, 4],
  [{ excused: 2 }, 4],
  [{ done: 3, missed: 1 }, 0],
])('a day of %j takes a streak of 4 to %i', (counts, streakDays) => {
  const before = { ...FIRST_STANDING, streakDays: 4 };
  expect(standingAfter(before, '2027-01-04', { ...emptyTally(), ...counts })).toMatchObject({
    streakDays,
  });
});

test('edits to different fields merge, and edits to one field clash', () => {
  const task = { title: 'Bed', points: 5 };
  const mine = patchBetween(task, { ...task, points: 9 }) ?? {};
  expect(applyPatch({ ...task, title: 'Make bed' }, mine)).toEqual({
    title: 'Make bed',
    points: 9,
  });
  expect(() => applyPatch({ ...task, points: 7 }, mine)).toThrow('Somebody else changed this');
});

test.each([
  [' abc-234 ', 'ABC234'],
  ['١٢٣ ٤٥٦', '123456'],
  ['１２３–４５６', '123456'],
])('the code %j reads as %s', (typed, meant) => {
  expect(code.parse(typed)).toBe(meant);
});

test('counts are worded with their thousands grouped', () => {
  const points = [1, -1, 999, 1820].map((count) => plural(count, 'point'));
  expect(points).toEqual(['1 point', '-1 point', '999 points', '1,820 points']);
});
