import { daysFrom } from '@chores/core';
import { expect, test } from 'vitest';
import { choresOn, MON, THU, TUE, WED } from './support/chores';
import { serverForFile } from './support/vitest';

const server = await serverForFile();
const { setUp, goTo } = choresOn(server);

test('a stale approval never hits a redo', async () => {
  const { owner, mia, id } = await setUp();
  await mia.call('tickInstance', { id, body: {} });
  await owner.call('rejectInstance', { id, body: { reason: 'Pillow' } });
  await mia.call('tickInstance', { id, body: {} });
  const { error } = await owner.send('approveInstance', { id, body: { attempt: 1 } });
  expect(error).toMatchObject({ code: 'already_decided', decidedBy: owner.id });
});

test('a tick made in time and sent late waits, even where no approval is needed', async () => {
  const { mia, id } = await setUp({ needsApproval: false });
  goTo(WED);
  expect((await mia.send('tickInstance', { id })).status).toBe(422);
  const ticked = await mia.call('tickInstance', { id, body: { doneAt: `${MON}T20:00:00Z` } });
  expect(ticked).toMatchObject({ status: 'done_pending', attempts: [{ sentLate: true }] });
});

test('an undo says how many points are missing', async () => {
  const { owner, mia, id, markDone } = await setUp();
  await markDone(MON);
  await owner.call('adjustPoints', { id: mia.id, body: { delta: -4, note: 'Sweets' } });
  const { error } = await owner.send('undoInstance', { id });
  expect(error?.message).toBe('Mia has 6 points, which is 4 too few for this.');
});

test('a late approval repairs the streak and earns its badge', async () => {
  const { family, mia, markDone } = await setUp();
  await markDone(MON);
  goTo(WED);
  await markDone(WED);
  expect((await family.child(mia)).streakDays).toBe(1);
  await markDone(TUE);
  expect((await family.child(mia)).streakDays).toBe(3);
  expect((await family.snapshot()).badges.map(({ type }) => type)).toContain('streak_3');
});

test('work approved early does not make a full day while other work is open', async () => {
  const { family, owner, mia, markDone } = await setUp();
  const early = await family.addTask(mia, { dueDate: WED });
  await owner.call('tickInstance', { id: early.on(WED), body: {} });
  await markDone(MON);
  goTo(TUE);
  await markDone(TUE);
  goTo(WED);
  const { children, badges } = await family.snapshot();
  expect(children).toMatchObject([{ streakDays: 2 }]);
  expect(badges).toMatchObject([{ type: 'first_task' }]);
});

const NEXT_MON = '2027-01-11';
const NEXT_TUE = '2027-01-12';
const refusal = (code: string) => ({ details: { code } });

test('every attempt is kept, and a redo needs approval even where a first tick does not', async () => {
  const { owner, id, tick } = await setUp({ needsApproval: false });
  await tick(MON, { note: 'Done' });
  await owner.call('undoInstance', { id, body: {} });
  const sentBack = await owner.call('rejectInstance', { id, body: { reason: 'Pillow' } });
  expect(sentBack).toMatchObject({ status: 'open', rejectReason: 'Pillow' });
  expect(await tick(MON)).toMatchObject({
    status: 'done_pending',
    attempts: [
      { number: 1, note: 'Done', outcome: 'rejected', decidedBy: owner.id, comment: 'Pillow' },
      { number: 2, outcome: 'waiting' },
    ],
  });
});

test('waiting work never expires, hides no later day, and counts for its own date', async () => {
  const { family, owner, mia, task, id, tick } = await setUp();
  await tick(MON);
  goTo('2027-02-04');
  expect(await family.instance(id)).toMatchObject({ status: 'done_pending' });
  expect(await family.instance(task.on('2027-02-04'))).toMatchObject({ status: 'open' });
  await owner.call('approveInstance', { id, body: {} });
  await owner.call('undoInstance', { id, body: {} });
  expect((await owner.call('listPoints', { id: mia.id })).items).toMatchObject([
    { reason: 'undo', delta: -10, balance: 0, date: MON, authorId: owner.id },
    { reason: 'task', delta: 10, balance: 10, date: MON, authorId: owner.id },
  ]);
  expect(await family.instance(id)).toMatchObject({ status: 'done_pending' });
});

test('work sent back after its date stays open until that day ends', async () => {
  const { family, owner, id, tick } = await setUp();
  await tick(MON);
  goTo(WED);
  await owner.call('rejectInstance', { id, body: { reason: 'Pillow' } });
  server.clock.set(`${WED}T22:59:00Z`);
  expect(await family.instance(id)).toMatchObject({ status: 'open' });
  goTo(THU);
  expect(await family.instance(id)).toMatchObject({ status: 'missed' });
});

test('a retry of one’s own approval gets the first answer, and pays once', async () => {
  const { family, owner, mia, id, tick } = await setUp();
  await tick(MON);
  const approve = () => owner.call('approveInstance', { id, body: {} }, { 'idempotency-key': id });
  expect(await approve()).toEqual(await approve());
  expect((await family.child(mia)).points).toBe(10);
});

test('a one-time task can be ticked early, and then always needs approval', async () => {
  const { tick } = await setUp({ dueDate: THU, needsApproval: false });
  expect(await tick(THU)).toMatchObject({ status: 'done_pending', attempts: [{ early: true }] });
});

test('late ticks, marking done and undoing all reach 7 days back and no further', async () => {
  const { owner, task, tick, markDone } = await setUp();
  goTo(TUE);
  await markDone(TUE);
  goTo(NEXT_TUE);
  await expect(markDone(MON)).rejects.toMatchObject(refusal('too_old'));
  await expect(tick(MON, { doneAt: `${MON}T12:00:00Z` })).rejects.toMatchObject(refusal('too_old'));
  const undo = (day: string) => owner.call('undoInstance', { id: task.on(day), body: {} });
  expect(await undo(TUE)).toMatchObject({ status: 'missed' });
  expect(await markDone(TUE)).toMatchObject({ status: 'approved' });
  server.clock.set('2027-01-19T09:00:01Z');
  await expect(undo(TUE)).rejects.toMatchObject(refusal('too_old'));
});

test('an undo never hits somebody else’s later approval', async () => {
  const { family, owner, mia, id, markDone } = await setUp();
  const { decisionId } = await markDone(MON);
  const alex = await family.addCaregiver();
  expect(await alex.call('undoInstance', { id, body: {} })).toMatchObject({ status: 'open' });
  await alex.call('tickInstance', { id, body: {} });
  expect((await owner.send('undoInstance', { id, body: { decisionId } })).status).toBe(409);
  expect((await family.child(mia)).points).toBe(10);
});

test('an adjustment is 1 to 10,000 points with a note, and the database refuses a debt', async () => {
  const { owner, mia } = await setUp();
  const adjust = async (delta: number, note = 'Gift') =>
    (await owner.send('adjustPoints', { id: mia.id, body: { delta, note } })).status;
  expect([await adjust(0), await adjust(10_001), await adjust(5, ' ')]).toEqual([400, 400, 400]);
  expect([await adjust(10_000), await adjust(-10_000), await adjust(-1)]).toEqual([200, 200, 422]);
  const debt = server.sql('update children set points = -1 where id = $1', [mia.id]);
  await expect(debt).rejects.toThrow(/check constraint/);
});

test('empty, excused and waiting days leave a streak be, and a miss ends it but not its badge', async () => {
  const { family, owner, mia, task, tick, markDone } = await setUp({ weekdays: [1, 2, 3, 4] });
  const streak = async () => (await family.child(mia)).streakDays;
  await markDone(MON);
  goTo(TUE);
  await tick(TUE);
  goTo(NEXT_MON);
  await markDone(THU);
  await markDone(NEXT_MON);
  expect(await streak()).toBe(2);
  await owner.call('excuseInstance', { id: task.on(WED) });
  expect(await family.child(mia)).toMatchObject({ streakDays: 3, points: 30 });
  goTo('2027-01-13');
  expect(await streak()).toBe(0);
  const { badges } = await family.snapshot();
  expect(badges.map(({ type }) => type).sort()).toEqual(['first_task', 'streak_3']);
});

test('the longer badges come with the 7th day, the 50th approval and the 30th day', async () => {
  const { family, owner, mia, task, markDone } = await setUp();
  const second = await family.addTask(mia);
  for (const day of daysFrom(MON, '2027-02-02')) {
    goTo(day);
    await markDone(day);
    await owner.call('tickInstance', { id: second.on(day), body: {} });
  }
  await owner.call('undoInstance', { id: task.on('2027-02-02'), body: {} });
  const { badges } = await family.snapshot();
  expect(Object.fromEntries(badges.map((one) => [one.type, one.earnedAt.slice(5, 10)]))).toEqual({
    first_task: '01-04',
    streak_3: '01-06',
    streak_7: '01-10',
    tasks_50: '01-28',
    streak_30: '02-02',
  });
});
