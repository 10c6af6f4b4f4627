import { expect, test } from 'vitest';
import {
  COUNTED_AS,
  emptyTally,
  insightsOf,
  plusDays,
  rateOf,
  standInSource,
  weeklyReport,
  withView,
} from '../src';

const FIRST_MONDAY = '2027-01-04';
const STATUSES = { D: 'approved', W: 'done_pending', M: 'missed', O: 'open', E: 'excused' };

/** Each task's days from the first Monday, a letter a day. Reports on the last week. */
function insights(tasks: Record<string, string>, { over = true, deleted = false } = {}) {
  const instances = Object.entries(tasks).flatMap(([title, days]) =>
    [...days.replaceAll(' ', '')].flatMap((letter, index) => {
      const work = { taskId: title, title, category: 'chore', points: 10, approvedBy: null };
      const status = STATUSES[letter];
      return status ? [{ ...work, status, date: plusDays(FIRST_MONDAY, index) }] : [];
    }),
  );
  const length = Object.values(tasks)[0].replaceAll(' ', '').length;
  const today = plusDays(FIRST_MONDAY, over ? length : length - 1);
  const days = Array.from({ length }, (_, index) => {
    const day = { ...emptyTally(), date: plusDays(FIRST_MONDAY, index) };
    for (const { date, status } of instances) if (date === day.date) day[COUNTED_AS[status]] += 1;
    return { ...day, earned: 10 * day.done };
  });
  const view = {
    childId: 'mia',
    today,
    partialUntil: null,
    instances,
    days,
    entries: [],
    daysOff: [],
    badges: [],
  };
  const weekStart = plusDays(FIRST_MONDAY, 7 * Math.floor((length - 1) / 7));
  const report = weeklyReport(withView(standInSource(view, weekStart, undefined), view), []);
  return insightsOf(report, { name: 'Mia', taskIds: deleted ? [] : Object.keys(tasks) });
}
const kinds = (...args) => insights(...args).map(({ kind }) => kind);
const sentence = (kind, ...args) => insights(...args).find((one) => one.kind === kind)?.text;

test('too little data says nothing', () => {
  expect(kinds({ Bed: 'MMMM---' })).toEqual([]);
  expect(kinds({ Bed: 'MMO', Cat: 'MMO', Dog: 'MMO' }, { over: false })).toEqual([]);
  expect(kinds({ Bed: 'EEEEEEE', Cat: 'EEEEEEE' })).toEqual([]);
});

test('a task missed on most of its days leads to its editor, unless it is gone', () => {
  expect(insights({ Bed: 'MDMDMDM' })).toMatchObject([
    {
      text: expect.stringContaining('“Bed” was missed on 4 of 7 days'),
      action: { to: 'task', taskId: 'Bed' },
    },
  ]);
  expect(kinds({ Bed: 'MDMDMDE' })).toEqual([]);
  expect(kinds({ Bed: 'MDMDMDM' }, { deleted: true })).toEqual([]);
});

test('a task that is always done is praised, whatever is excused or still open', () => {
  expect(sentence('alwaysDone', { Bed: 'DDEDDDO' }, { over: false })).toBe(
    'Mia did “Bed” every time, on 5 days.',
  );
  expect(sentence('alwaysDone', { Bed: 'DDDDD--', Cat: 'DDDDDDD' })).toBe(
    'Mia did “Cat” and 1 other task every time.',
  );
  expect(kinds({ Bed: 'DDDDDDM' })).toEqual([]);
  expect(kinds({ Bed: 'DDDDDDW' })).toEqual([]);
});

test('a best week must be over, and beat at least two others whatever they still wait for', () => {
  const best = (days, options?) => sentence('bestWeek', { Bed: days }, options);
  expect(best('DDMMMDD DDDMMDD DDDDMDD')).toBe('This was Mia’s best week yet, with 86% done.');
  expect(best(`${'DDDDDDD '}${'DDMMMDD '.repeat(7)}DDDDMDD`)).toContain('best in 8 weeks');
  expect(best('DDMMMDD DDDDMDD')).toBeUndefined();
  expect(best('DDMMMDD DMDDDDD DDDDMDD')).toBeUndefined();
  expect(best('DDMMMDD DDDWWDD DDDDMDD')).toBeUndefined();
  expect(best('DDMMMDD DDDMMDD DDDDDD', { over: false })).toBeUndefined();
});

test('three strong weeks suggest a new task, and four without spending suggest a reward', () => {
  const weeks = (count) => kinds({ Bed: 'DDDDDDD'.repeat(count) });
  expect(weeks(2)).toEqual(['alwaysDone']);
  expect(weeks(3)).toEqual(['alwaysDone', 'readyForMore']);
  expect(weeks(4)).toEqual(['alwaysDone', 'readyForMore', 'nothingSpent']);
});

test('misses that gather on one day point to that day', () => {
  expect(insights({ Bed: 'DDMDDDD', Cat: 'DDMDDDD', Dog: 'DDMDDMD' })).toMatchObject([
    { text: expect.stringContaining('3 of the 4 misses'), action: { date: '2027-01-06' } },
  ]);
});

test('work left waiting overnight is pointed out, and today’s is not', () => {
  expect(kinds({ Bed: 'DDDWWW' }, { over: false })).toEqual(['keptWaiting']);
  expect(kinds({ Bed: 'DDDDWW' }, { over: false })).toEqual([]);
});

test('there are at most three, with praise first', () => {
  const tasks = { Bed: 'DDDDDDD', Cat: 'MMMMDDD', Dog: 'DDMDWWD', Fish: 'DDMDDDD', Ant: 'DDMDDDD' };
  expect(kinds(tasks)).toEqual(['alwaysDone', 'oftenMissed', 'hardDay']);
});

test('a rate is never rounded to all or to nothing', () => {
  const rates = [0, 1, 999, 1000].map((done) => rateOf({ done, assigned: 1000 }));
  expect(rates).toEqual([0, 1, 99, 100]);
  expect(rateOf({ done: 0, assigned: 0 })).toBeNull();
});
