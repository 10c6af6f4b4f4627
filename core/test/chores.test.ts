import { beforeEach, describe, expect, test } from 'vitest';
import { instanceId, LIMITS, netPoints, plusDays } from '../src';
import { ALEX, at, FRI, household, LEO, MIA, MON, THU, TUE, WED } from './household';

let home: ReturnType<typeof household>;
beforeEach(() => void (home = household()));

const REASON = { reason: 'Again' };
const closingOf = (date) =>
  home.data.days
    .filter((day) => day.childId === MIA && day.date <= date)
    .reduce((sum, day) => sum + netPoints(day), 0);

describe('an edit that arrives the next morning', () => {
  const evening = { madeAt: at(MON, '19:00') };

  test('ends the night as it would have ended online', () => {
    const [bed, piano] = [home.addTask(), home.addTask({ title: 'Piano' })];
    home.goTo(TUE, '08:00');
    const daily = home.addTask({ points: 20 }, evening);
    const once = home.addTask({ points: 70, dueDate: MON }, evening);
    piano.edit({ active: false }, evening);
    for (const task of [bed, daily, once]) task.decide('tickInstance', MON, {}, evening);

    expect(home.child()).toMatchObject({ points: 100, streakDays: 1 });
    expect(piano.statuses()).toEqual({});
    expect(daily.statuses()).toEqual({ [MON]: 'approved', [TUE]: 'open' });
    expect(closingOf(MON)).toBe(100);
  });

  test('makes a task whose ended days are excused', () => {
    home.goTo(WED);
    expect(home.addTask({}, evening).statuses()).toEqual({
      [MON]: 'excused',
      [TUE]: 'excused',
      [WED]: 'open',
    });
  });

  test('leaves days alone on which somebody has changed the task since', () => {
    const bed = home.addTask();
    home.goTo(WED);
    bed.edit({ active: false, points: 3 }, { by: ALEX });
    bed.edit({ title: 'Bed' }, evening);
    expect(bed.statuses()).toEqual({ [MON]: 'missed', [TUE]: 'missed' });
    expect(bed.row(TUE)).toMatchObject({ title: 'Bed', points: 10 });
  });

  test('passes on the turn of a child whose day off it brings', () => {
    const dishes = home.addTask({ childIds: [LEO, MIA], takeTurns: true });
    home.goTo(TUE);
    home.daysOff(TUE, TUE, evening);
    home.goTo(WED);
    expect(dishes.holders()).toEqual([LEO, LEO, MIA]);
  });

  test('counts from at most seven days back, and never from the future', () => {
    home.goTo('2027-01-20');
    const give = (madeAt) =>
      home.run('adjustPoints', { id: MIA, body: { delta: 1, note: 'Kind' } }, { madeAt });
    expect(give(at(MON)).date).toBe('2027-01-13');
    expect(give(at('2028-01-01'))).toMatchObject({ date: '2027-01-20', at: home.clock });
  });

  test('is not dated where its day would close below zero', () => {
    home.goTo(TUE);
    home.run('adjustPoints', { id: MIA, body: { delta: 5, note: 'Kind' } });
    expect(
      home.run('adjustPoints', { id: MIA, body: { delta: -5, note: 'Rude' } }, evening).date,
    ).toBe(TUE);
  });
});

describe('a child’s tick', () => {
  const SINCE = {
    pause: (task) => task.edit({ active: false }),
    delete: (task) => task.delete(),
    move: (task) => task.edit({ weekdays: [5] }),
    'change of child': (task) => task.edit({ childIds: [LEO] }),
    'new price': (task) => task.edit({ points: 2, title: 'Bed' }),
    excuse: (task) => task.decide('excuseInstance', MON),
    'day off': () => home.daysOff(MON),
  };

  test.each(Object.keys(SINCE).flatMap((what) => [MON, WED].map((day) => [what, day])))(
    'stands against a later %s, arriving on %s',
    (what, day) => {
      const task = home.addTask({ needsApproval: false });
      home.goTo(MON, '18:00');
      SINCE[what](task);
      home.goTo(day, '20:00');
      expect(task.tick(MON, at(MON, '17:00'))).toMatchObject({
        status: 'done_pending',
        title: 'Make bed',
        points: 10,
      });
      task.decide('approveInstance', MON);
      expect(home.child()).toMatchObject({ points: 10, approvedCount: 1 });
    },
  );

  test.each(['pause', 'delete', 'excuse', 'day off'])('loses to an earlier %s', (what) => {
    const task = home.addTask();
    SINCE[what](task);
    home.goTo(MON, '20:00');
    expect(() => task.tick(MON, at(MON, '17:00'))).toThrow(/no longer there|excused by Sam/);
  });

  test('on a one-time task that has moved since takes the place of the new date', () => {
    const task = home.addTask({ dueDate: MON });
    home.goTo(MON, '18:00');
    task.edit({ dueDate: FRI });
    task.tick(MON, at(MON, '17:00'));
    expect(task.statuses()).toEqual({ [MON]: 'done_pending' });
  });

  test('for a day that has not come counts for today, and needs approval', () => {
    const [daily, tuesdays] = [
      home.addTask({ needsApproval: false }),
      home.addTask({ weekdays: [2] }),
    ];
    for (const task of [daily, tuesdays]) {
      expect(task.tick(TUE, at(TUE))).toMatchObject({
        date: MON,
        status: 'done_pending',
        doneAt: home.clock,
      });
    }
    expect(() => daily.tick(TUE, at(TUE))).toThrow('already ticked');
  });

  test('cannot be dated back to an older price, past a day off, or onto a sibling’s turn', () => {
    const task = home.addTask({ points: 100 });
    const dishes = home.addTask({ childIds: [LEO, MIA], takeTurns: true });
    home.goTo(MON, '12:00');
    task.edit({ points: 2 });
    dishes.edit({ title: 'Dishes' });
    home.daysOff(WED);
    expect(() => dishes.tick(MON, at(MON, '11:00'))).toThrow('no longer there');
    home.goTo(WED);
    expect(() => task.tick(WED, at(TUE))).toThrow('excused');
    home.goTo(FRI);
    expect(task.tick(FRI, at(MON, '11:00'))).toMatchObject({ points: 2, doneAt: at(FRI, '00:00') });

    const added = home.addTask();
    added.edit({ title: 'New' });
    expect(() => added.tick(THU, at(THU))).toThrow('no longer there');
  });

  test('cannot make up work, or reach a sibling’s', () => {
    const task = home.addTask({ weekdays: [1], childIds: [LEO] });
    const tick = (id, madeAt) => () => home.run('tickInstance', { id }, { by: MIA, madeAt });
    expect(tick(task.on(TUE), at(TUE))).toThrow('no longer there');
    expect(tick(instanceId(task.id, LEO, '2027-01-11'), at('2027-01-11'))).toThrow(
      'no longer there',
    );
  });
});

describe('work that was sent back', () => {
  const CHANGES = {
    paused: (task) => task.edit({ active: false }),
    deleted: (task) => task.delete(),
    moved: (task) => task.edit({ weekdays: [5] }),
  };

  test.each(Object.keys(CHANGES))(
    'can be redone though its task was %s, and is excused if not',
    (what) => {
      const [redone, left] = [home.addTask(), home.addTask()];
      for (const task of [redone, left]) {
        task.tick(MON);
        CHANGES[what](task);
        expect(task.decide('rejectInstance', MON, REASON).status).toBe('open');
      }
      expect(redone.tick(MON).attempts).toHaveLength(2);
      home.goTo(TUE);
      expect(left.row(MON)).toMatchObject({
        status: 'excused',
        attempts: [{ outcome: 'rejected' }],
      });
    },
  );

  test('keeps its attempts through a pause, and is missed if it is still due', () => {
    const task = home.addTask();
    task.tick(MON);
    task.decide('rejectInstance', MON, REASON);
    task.edit({ active: false });
    task.edit({ active: true, points: 1 });
    home.goTo(TUE);
    expect(task.row(MON)).toMatchObject({
      status: 'missed',
      points: 10,
      attempts: [{ number: 1 }],
    });
  });

  test.each([MON, TUE])('is excused when %s is a day off', (sick) => {
    const task = home.addTask();
    task.tick(MON);
    home.daysOff(sick);
    home.goTo(TUE);
    task.decide('rejectInstance', MON, REASON);
    home.goTo(WED);
    expect(task.row(MON).status).toBe('excused');
  });

  test('is the one open row of a one-time task that is rescheduled', () => {
    const task = home.addTask({ dueDate: MON });
    task.tick(MON);
    task.decide('rejectInstance', MON, REASON);
    task.edit({ dueDate: THU });
    expect(task.statuses()).toEqual({ [MON]: 'open' });
    home.goTo(TUE);
    expect(task.statuses()).toEqual({ [MON]: 'excused', [THU]: 'open' });
    task.decide('tickInstance', THU);
    home.goTo(FRI);
    expect(home.child()).toMatchObject({ points: 10, streakDays: 1 });
  });
});

describe('points', () => {
  test('of work approved early are dated the day of approval, and so is their undo', () => {
    const task = home.addTask({ dueDate: '2027-01-12', points: 100 });
    task.decide('tickInstance', '2027-01-12');
    expect(closingOf(MON)).toBe(100);
    home.goTo(WED);
    task.decide('undoInstance', '2027-01-12');
    expect(home.data.entries.map(({ date }) => date)).toEqual([MON, MON]);
  });

  test('that are undone after being spent close no day below zero', () => {
    const task = home.addTask();
    task.decide('tickInstance', MON);
    home.run('adjustPoints', { id: MIA, body: { delta: -10, note: 'Sweets' } });
    home.goTo(TUE);
    task.decide('tickInstance', TUE);
    task.decide('undoInstance', MON);
    expect([closingOf(MON), closingOf(TUE)]).toEqual([0, 0]);
  });

  test.each([{ active: false }, { weekdays: [5] }, { type: 'once', dueDate: FRI }])(
    'are taken back by an undo whose work goes after %j',
    (patch) => {
      const task = home.addTask();
      task.decide('tickInstance', MON);
      task.edit(patch);
      task.decide('undoInstance', MON);
      expect([task.row(MON), home.child().points]).toEqual([undefined, 0]);
    },
  );

  test('follow an edit once a mark-done is undone', () => {
    const task = home.addTask();
    task.decide('tickInstance', MON);
    task.decide('undoInstance', MON);
    task.edit({ title: 'Bed', points: 4 });
    expect(task.row(MON)).toMatchObject({ title: 'Bed', points: 4 });
  });
});

describe('the streak', () => {
  test('earns no badge from a pause until the day has ended', () => {
    const [bed, piano] = [home.addTask(), home.addTask({ weekdays: [3] })];
    for (const day of [MON, TUE, WED]) {
      home.goTo(day);
      bed.decide('tickInstance', day);
    }
    piano.edit({ active: false });
    home.run('adjustPoints', { id: MIA, body: { delta: 1, note: 'Kind' } });
    piano.edit({ active: true });
    expect([home.child().streakDays, home.badges()]).toEqual([2, ['first_task']]);
    piano.edit({ active: false });
    home.goTo(THU);
    expect(home.badges()).toContain('streak_3');
  });

  test('earns no badge from an approval during a pause, and one at once when all is done', () => {
    const [bed, piano] = [home.addTask(), home.addTask({ weekdays: [3] })];
    for (const day of [MON, TUE, WED]) {
      home.goTo(day);
      if (day === WED) piano.edit({ active: false });
      bed.decide('tickInstance', day);
    }
    piano.edit({ active: true });
    expect(home.badges()).toEqual(['first_task']);
    piano.decide('tickInstance', WED);
    expect(home.badges()).toContain('streak_3');
  });

  test('survives an outage, after which only the last 14 days have work', () => {
    const [daily, once] = [home.addTask(), home.addTask({ dueDate: FRI })];
    daily.decide('tickInstance', MON);
    home.goTo('2028-01-04');
    const dates = Object.keys(daily.statuses()).sort();
    expect(dates).toHaveLength(1 + LIMITS.daysCaughtUp);
    expect(dates[1]).toBe(plusDays('2028-01-04', 1 - LIMITS.daysCaughtUp));
    expect(once.statuses()).toEqual({ [FRI]: 'excused' });
  });
});

describe('two caregivers’ edits', () => {
  const once = { type: 'once', dueDate: FRI, was: { type: 'recurring', dueDate: null } };
  const turns = { takeTurns: true, was: { takeTurns: false } };

  test('never merge into a one-time task with turns', () => {
    const [first, second] = [0, 1].map(() => home.addTask({ childIds: [MIA, LEO] }));
    first.edit(turns);
    expect(first.edit(once)).toMatchObject({ type: 'once', takeTurns: false });
    second.edit(once);
    expect(() => second.edit(turns)).toThrow('no turns to take');
  });
});

describe('what was on screen', () => {
  test('is the only goal that can be cleared, paid into or changed', () => {
    home.run('adjustPoints', { id: MIA, body: { delta: 50, note: 'Gift' } });
    home.run('setGoal', { id: MIA, body: { goalName: 'Bike', target: 40 } });
    const shownAs = 'Kite';
    for (const [name, input] of [
      ['clearGoal', { query: { shownAs } }],
      ['depositPoints', { body: { points: 5, shownAs } }],
      ['setGoal', { body: { target: 1, was: { goalName: shownAs, target: 40 } } }],
    ]) {
      expect(() => home.run(name, { id: MIA, ...input })).toThrow('It is now “Bike”');
    }
  });

  test('is the only name under which a reward is bought', () => {
    const { id: rewardId } = home.run('createReward', { body: { name: 'Broccoli', cost: 1 } });
    const body = { rewardId, shownAs: 'Cake' };
    expect(() => home.run('redeemReward', { body }, { by: MIA })).toThrow('changed to “Broccoli”');
  });
});

test('a family has at most 600 assignments, and one that is past the limit can still edit', () => {
  const tasks = Array.from({ length: LIMITS.assignments / 2 }, () =>
    home.addTask({ childIds: [MIA, LEO], weekdays: [7] }),
  );
  expect(() => home.addTask()).toThrow('600 assignments');
  expect(tasks[0].edit({ points: 1 }).points).toBe(1);
  tasks[0].edit({ childIds: [MIA] });
  expect(home.addTask().row(MON).status).toBe('open');
  expect(() => tasks[0].edit({ childIds: [MIA, LEO] })).toThrow('600 assignments');
});
