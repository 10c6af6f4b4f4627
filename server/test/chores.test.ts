import { describe, expect, test } from 'vitest';
import { createFamily } from './support';
import { serverForFile } from './support/vitest';

const server = await serverForFile();
const [MON, TUE, WED, THU] = ['2027-01-04', '2027-01-05', '2027-01-06', '2027-01-07'];
const goTo = (day: string) => server.clock.set(`${day}T09:00:00Z`);

async function setUp(fields = {}, options = {}) {
  const family = await createFamily(server, options);
  const mia = await family.addChild();
  const task = await family.addTask(mia, fields);
  const markDone = (day: string) =>
    family.owner.call('tickInstance', { id: task.on(day), body: {} });
  const statuses = async () => (await family.snapshot()).instances.map(({ status }) => status);
  return { family, owner: family.owner, mia, task, id: task.on(MON), markDone, statuses };
}

describe('days', () => {
  test('a server that was down for three days catches up on the first request', async () => {
    const { statuses } = await setUp();
    await server.restart(() => goTo(THU));
    expect(await statuses()).toEqual(['missed', 'missed', 'missed', 'open']);
  });

  test.each([
    ['Europe/Berlin', '2027-03-29', '2027-03-28T22:00:00Z'],
    ['Europe/Berlin', '2027-11-01', '2027-10-31T23:00:00Z'],
    ['America/Havana', '2027-03-14', '2027-03-14T05:00:00Z'],
    ['Pacific/Kiritimati', '2027-01-06', '2027-01-05T10:00:00Z'],
    ['Pacific/Pago_Pago', '2027-01-06', '2027-01-06T11:00:00Z'],
    ['Asia/Kolkata', '2027-01-06', '2027-01-05T18:30:00Z'],
  ])('in %s, %s begins at %s', async (timeZone, day, start) => {
    server.clock.set(new Date(Date.parse(start) - 1).toISOString());
    const family = await createFamily(server, { timeZone });
    expect((await family.snapshot()).today < day).toBe(true);
    server.clock.set(start);
    expect((await family.snapshot()).today).toBe(day);
  });

  test('a move east excuses the day that it cuts short, and a move west never turns back', async () => {
    const { family, owner, statuses } = await setUp();
    server.clock.set(`${MON}T12:00:00Z`);
    await owner.call('updateFamily', { body: { timeZone: 'Pacific/Kiritimati' } });
    expect(await statuses()).toEqual(['excused', 'open']);
    await owner.call('updateFamily', { body: { timeZone: 'Pacific/Pago_Pago' } });
    expect((await family.snapshot()).today).toBe(TUE);
  });

  test('the end of the trial excuses open work and refuses writes until somebody subscribes', async () => {
    const { family, owner, task } = await setUp({}, { trial: true });
    goTo('2027-01-11');
    const id = task.on('2027-01-11');
    expect((await owner.send('tickInstance', { id })).status).toBe(402);
    expect(await family.instance(id)).toMatchObject({ status: 'excused' });
    await owner.call('verifySubscription', { body: { receipt: 'local:active' } });
    expect(await family.instance(id)).toMatchObject({ status: 'open' });
  });
});

describe('tasks', () => {
  test('an edit leaves ticked work at its price, and a clash on one field is refused', async () => {
    const { family, owner, mia, task, id } = await setUp();
    await mia.call('tickInstance', { id, body: {} });
    await owner.call('updateTask', { id: task.id, body: { points: 50, was: { points: 10 } } });
    const clash = await owner.send('updateTask', {
      id: task.id,
      body: { points: 7, was: { points: 10 } },
    });
    expect(clash).toMatchObject({ status: 409, error: { current: { points: 50 } } });
    await owner.call('deleteTask', { id: task.id });
    await owner.call('approveInstance', { id, body: {} });
    expect((await family.child(mia)).points).toBe(10);
  });

  test('a rescheduled one-time task pays once', async () => {
    const { family, owner, mia, task, markDone, statuses } = await setUp({ dueDate: MON });
    goTo(TUE);
    await owner.call('updateTask', { id: task.id, body: { dueDate: WED } });
    await markDone(WED);
    await expect(markDone(MON)).rejects.toMatchObject({ status: 409 });
    expect(await statuses()).toEqual(['missed', 'approved']);
    expect((await family.child(mia)).points).toBe(10);
  });

  test('turns skip a child who has the day off', async () => {
    const family = await createFamily(server);
    const [mia, leo] = [await family.addChild(), await family.addChild('Leo')];
    await family.addTask([mia, leo], { takeTurns: true });
    await family.owner.call('giveDaysOff', { id: leo.id, body: { from: TUE, to: TUE } });
    goTo(THU);
    const { instances } = await family.snapshot();
    expect(instances.map(({ childId }) => childId)).toEqual([mia.id, mia.id, leo.id, mia.id]);
  });

  test('a reminder goes out once, and only for open work', async () => {
    const { family, mia, id } = await setUp({ reminderTime: '17:00' });
    const ticked = await family.addTask(mia, { reminderTime: '17:00' });
    await mia.call('tickInstance', { id: ticked.on(MON), body: {} });
    server.clock.set(`${MON}T16:00:00Z`);
    await server.sweep();
    await server.sweep();
    expect(server.pushes.filter(({ kind }) => kind === 'reminder')).toMatchObject([{ refId: id }]);
  });
});

describe('decisions', () => {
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
});
