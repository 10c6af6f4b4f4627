import { plusDays, weeklyReport } from '@chores/core';
import { describe, expect, test } from 'vitest';
import { createFamily, START } from './support';
import { serverForFile } from './support/vitest';

const server = await serverForFile();
const MONDAY = START.slice(0, 10);
const day = (count: number) => plusDays(MONDAY, count);
const morningOf = (date) => server.clock.set(`${date}T09:00:00Z`);

/** Mia, with one daily task of 10 points. */
async function miasFamily(options = {}) {
  const family = await createFamily(server, options);
  const { owner } = family;
  const mia = await family.addChild();
  const bed = await family.addTask(mia);
  return {
    family,
    owner,
    mia,
    bed,
    report: (week?: string) => owner.call('getReport', { id: mia.id, query: week ? { week } : {} }),
    markDone: (date: string) => owner.call('tickInstance', { id: bed.on(date), body: {} }),
  };
}

describe('a week’s figures', () => {
  test('a week across New Year is one week, whichever of its dates is asked for', async () => {
    morningOf('2026-12-28');
    const { report, markDone } = await miasFamily();
    for (const date of ['2026-12-31', '2027-01-01']) {
      morningOf(date);
      await markDone(date);
    }
    morningOf(MONDAY);

    const week = await report('2027-01-03');
    expect(week).toEqual(await report('2026-12-28'));
    expect(week).toMatchObject({ weekStart: '2026-12-28', assigned: 7, done: 2, missed: 5 });
    expect(week).toMatchObject({ rate: 29, final: true, points: { opening: 0, closing: 20 } });
    expect(week.days.map(({ earned }) => earned)).toEqual([0, 0, 0, 10, 10, 0, 0]);
    expect(await report()).toMatchObject({ weekStart: MONDAY, points: { opening: 20 } });
  });

  test.each([
    ['forward', '2027-03-22', '2027-03-28T21:59:00Z', '2027-03-28T22:00:00Z'],
    ['back', '2027-10-25', '2027-10-31T22:59:00Z', '2027-10-31T23:00:00Z'],
  ])('a week in which the clocks go %s ends at the family’s midnight', async (...args) => {
    const [, monday, lastMinute, midnight] = args;
    morningOf(monday);
    const { report, markDone, owner, mia } = await miasFamily();
    const give = (delta) =>
      owner.call('adjustPoints', { id: mia.id, body: { delta, note: 'Tip' } });
    server.clock.set(lastMinute);
    await markDone(plusDays(monday, 6));
    await give(3);
    server.clock.set(midnight);
    await give(4);

    const week = await report(monday);
    expect(week).toMatchObject({ assigned: 7, done: 1, points: { adjusted: 3, closing: 13 } });
    expect(week.newBadges.map(({ type }) => type)).toEqual(['first_task']);
    expect(await report()).toMatchObject({ newBadges: [], points: { opening: 13, adjusted: 4 } });
  });

  test('Sunday’s work approved on Monday counts for Sunday, and an undo takes it out', async () => {
    morningOf(day(6));
    const { report, owner, mia, bed } = await miasFamily();
    const id = bed.on(day(6));
    await mia.call('tickInstance', { id, body: {} });
    morningOf(day(7));
    const waiting = { done: 0, waiting: 1, final: false, streakDays: 0, points: { earned: 0 } };
    expect(await report(MONDAY)).toMatchObject(waiting);

    await owner.call('approveInstance', { id, body: {} });
    expect(await report(MONDAY)).toMatchObject({ done: 1, final: true, streakDays: 1 });
    expect((await report(MONDAY)).days[6]).toMatchObject({ done: 1, earned: 10 });
    expect((await report()).points).toMatchObject({ opening: 10, earned: 0, closing: 10 });

    await owner.call('undoInstance', { id, body: {} });
    expect(await report(MONDAY)).toMatchObject(waiting);
    expect((await report()).points).toMatchObject({ opening: 0, earned: 0, closing: 0 });
  });

  test('editing and then deleting a task leaves its past week as it was', async () => {
    const { report, markDone, owner, bed } = await miasFamily();
    await markDone(MONDAY);
    morningOf(day(8));
    const before = await report(MONDAY);
    expect(before.source.work).toHaveLength(7);

    const body = { title: 'Tidy room', points: 99, category: 'routine' as const, weekdays: [3] };
    await owner.call('updateTask', { id: bed.id, body });
    expect(await report(MONDAY)).toEqual(before);
    await owner.call('deleteTask', { id: bed.id });
    expect(await report(MONDAY)).toEqual(before);
  });

  test('work approved early pays on the day of its approval, and is assigned when that comes', async () => {
    const { report, owner, family, mia } = await miasFamily();
    for (const dueDate of [day(4), day(8)]) {
      const task = await family.addTask(mia, { dueDate, points: 7 });
      await owner.call('tickInstance', { id: task.on(dueDate), body: {} });
    }
    const week = await report();
    expect(week).toMatchObject({ assigned: 1, done: 0, points: { earned: 14, closing: 14 } });
    expect(week.days[0]).toMatchObject({ earned: 14 });
    expect(week.days[4]).toMatchObject({ assigned: 0, earned: 0 });
    expect(await report(day(8))).toMatchObject({
      rate: null,
      points: { opening: 14, closing: 14 },
    });
    expect(await report('2199-01-01')).toMatchObject({ streakDays: 0, points: { opening: 14 } });
  });

  test('a week of days off and a week before the family began have no rate', async () => {
    const { report, owner, mia } = await miasFamily();
    await owner.call('giveDaysOff', { id: mia.id, body: { from: MONDAY, to: day(6) } });
    morningOf(day(7));
    const off = await report(MONDAY);
    expect(off).toMatchObject({ assigned: 0, excused: 7, rate: null });
    expect(off.source.daysOff).toHaveLength(7);
    expect(await report('2000-01-01')).toMatchObject({ assigned: 0, excused: 0, rate: null });
  });

  test('a week in progress is compared with the same days of the week before', async () => {
    const { report, markDone, family } = await miasFamily();
    for (const date of [day(0), day(1), day(4), day(8)]) {
      morningOf(date);
      await markDone(date);
    }
    const { offsets } = await family.snapshot();
    const { previous } = weeklyReport((await report()).source, offsets);
    expect(previous).toMatchObject({ assigned: 2, done: 2, streakDays: 2, points: { earned: 20 } });
    expect(weeklyReport((await report(MONDAY)).source, offsets).previous).toBeNull();
  });

  test('only the family’s caregivers can read it, and a bad date is named', async () => {
    const { owner, mia } = await miasFamily();
    const strangers = await createFamily(server);
    expect((await strangers.owner.send('getReport', { id: mia.id })).status).toBe(404);
    expect((await mia.send('getReport', { id: mia.id })).status).toBe(403);
    await expect(
      owner.call('getReport', { id: mia.id, query: { week: '2027-02-30' } }),
    ).rejects.toThrow('Choose a real date');
  });
});

describe('the Monday alert', () => {
  async function announced(family, at: string) {
    server.clock.set(at);
    await server.sweep();
    const { alerts } = await family.snapshot();
    return {
      alerts: alerts.filter(({ type }) => type === 'report_ready'),
      pushes: server.pushes.filter(
        (one) => one.kind === 'report_ready' && one.familyId === family.id,
      ),
    };
  }

  test('comes once, at eight in the family’s zone', async () => {
    await server.sql('delete from families');
    const { family, markDone } = await miasFamily({ timeZone: 'America/New_York' });
    await markDone(MONDAY);
    expect((await announced(family, `${day(7)}T12:59:00Z`)).alerts).toEqual([]);
    await announced(family, `${day(7)}T13:00:00Z`);
    expect(await announced(family, `${day(9)}T13:00:00Z`)).toMatchObject({
      alerts: [{ refId: MONDAY, body: '1 of 7 tasks done.', read: false }],
      pushes: [{ refId: MONDAY }],
    });
  });

  test('a server that was down for weeks announces only the latest', async () => {
    const { family } = await miasFamily();
    expect(await announced(family, `${day(28)}T09:00:00Z`)).toMatchObject({
      alerts: [{ refId: day(21) }],
      pushes: [{ refId: day(21) }],
    });
  });

  test('a week in which nothing was due is not announced', async () => {
    const family = await createFamily(server);
    await family.addChild();
    expect(await announced(family, `${day(7)}T09:00:00Z`)).toEqual({ alerts: [], pushes: [] });
  });
});
