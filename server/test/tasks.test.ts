import { LIMITS, upcomingDates } from '@chores/core';
import { expect, test } from 'vitest';
import { createFamily } from './support';
import { choresOn, copyTask, MON, THU, TUE, WED } from './support/chores';
import { serverForFile } from './support/vitest';

const server = await serverForFile();
const { setUp, goTo } = choresOn(server);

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

async function siblings(fields = {}) {
  const family = await createFamily(server);
  const [mia, leo, ada] = [
    await family.addChild(),
    await family.addChild('Leo'),
    await family.addChild('Ada'),
  ];
  const task = await family.addTask([mia, leo, ada], fields);
  const edit = (body) => family.owner.call('updateTask', { id: task.id, body });
  const holders = async () => (await family.snapshot()).instances.map(({ childId }) => childId);
  return { family, mia, leo, ada, task, edit, holders };
}

test('each child of a task gets their own instance, today and at once', async () => {
  const { family, mia, leo, ada, task, edit, holders } = await siblings();
  expect((await holders()).sort()).toEqual([mia.id, leo.id, ada.id].sort());
  await mia.call('tickInstance', { id: task.on(MON, mia), body: {} });
  await edit({ childIds: [leo.id] });
  expect((await holders()).sort()).toEqual([mia.id, leo.id].sort());
  expect(await family.instance(task.on(MON, leo))).toMatchObject({ status: 'open' });
});

test('the turn survives an edit and a pause, and passes on from a child who is taken off', async () => {
  const { mia, leo, ada, edit, holders } = await siblings({ takeTurns: true });
  goTo(TUE);
  await edit({ title: 'Dishes', childIds: [mia.id, leo.id, ada.id], points: 3 });
  await edit({ active: false });
  goTo(WED);
  await edit({ active: true });
  await edit({ childIds: [mia.id, leo.id] });
  goTo(THU);
  expect(await holders()).toEqual([mia.id, leo.id, mia.id]);
});

test('the preview of dates and turns is what then happens', async () => {
  const { family, mia, leo } = await siblings({ takeTurns: true, weekdays: [1, 2, 4, 6] });
  await family.owner.call('giveDaysOff', { id: mia.id, body: { from: MON, to: MON } });
  await family.owner.call('giveDaysOff', { id: leo.id, body: { from: TUE, to: THU } });
  const before = await family.snapshot();
  const preview = upcomingDates(before.tasks[0], before.tasks[0], before, 4);

  goTo('2027-01-09');
  expect(preview).toEqual(
    (await family.snapshot()).instances.map(({ date, childId, status }) => ({
      date,
      childIds: status === 'excused' ? [] : [childId],
    })),
  );
});

test('a past due date is refused, though a task that has one can still be renamed', async () => {
  const { family, mia, edit } = await setUp({ dueDate: MON });
  goTo(WED);
  const refusal = {
    status: 422,
    details: { fields: { dueDate: expect.stringMatching(/passed/) } },
  };
  await expect(family.addTask(mia, { dueDate: TUE })).rejects.toMatchObject(refusal);
  await expect(edit({ dueDate: TUE })).rejects.toMatchObject(refusal);
  expect(await edit({ title: 'Pack' })).toMatchObject({ title: 'Pack', dueDate: MON });
});

test('a due time only marks a tick as late, and a task that needs no approval pays at once', async () => {
  const { family, mia, tick } = await setUp({ dueTime: '09:30', needsApproval: false });
  expect(await tick(MON)).toMatchObject({ status: 'approved', attempts: [{ late: true }] });
  expect((await family.child(mia)).points).toBe(10);
});

test('an edit reaches open work from today on, and not a day that ended or a redo', async () => {
  const { family, owner, task, tick, edit } = await setUp();
  const prices = async () =>
    (await family.snapshot()).instances.map(({ title, points }) => `${title} ${points}`);
  goTo(TUE);
  await edit({ title: 'Tidy bed', points: 20 });
  expect(await prices()).toEqual(['Make bed 10', 'Tidy bed 20']);
  await tick(TUE);
  await owner.call('rejectInstance', { id: task.on(TUE), body: { reason: 'Pillow' } });
  await edit({ points: 30 });
  goTo(WED);
  expect(await prices()).toEqual(['Make bed 10', 'Tidy bed 20', 'Tidy bed 30']);
});

test('deleting removes open work, and keeps waiting work and history', async () => {
  const { family, owner, task, tick, edit, statuses } = await setUp();
  goTo(TUE);
  await tick(TUE);
  goTo(WED);
  await owner.call('deleteTask', { id: task.id });
  goTo(THU);
  expect(await statuses()).toEqual(['missed', 'done_pending']);
  expect((await family.snapshot()).tasks).toEqual([]);
  await expect(edit({ active: true })).rejects.toMatchObject({ status: 404 });
});

test("another family's task id is not taken over", async () => {
  const [first, second] = [await setUp(), await setUp()];
  const stolen = second.family.addTask(second.mia, { id: first.task.id, title: 'Mine' });
  await expect(stolen).rejects.toMatchObject({ status: 409 });
  expect((await first.family.snapshot()).tasks).toMatchObject([{ title: 'Make bed' }]);
});

test('at 500 active tasks a finished one makes room, and cannot be brought back', async () => {
  const { family, mia, markDone, edit } = await setUp({ dueDate: MON });
  const weekly = await family.addTask(mia, { weekdays: [7] });
  await copyTask(server, weekly.id, LIMITS.activeTasks - 2);
  const full = { status: 422, message: expect.stringContaining('500') };
  await expect(family.addTask(mia)).rejects.toMatchObject(full);
  await markDone(MON);
  await family.addTask(mia);
  await expect(edit({ type: 'recurring', weekdays: [1] })).rejects.toMatchObject(full);
  expect(await edit({ title: 'Renamed' })).toMatchObject({ title: 'Renamed' });
  await server.sql('delete from tasks where "familyId" = $1', [family.id]);
});

test("a child's past tasks come in pages, the last due first, with how each ended", async () => {
  const { family, owner, mia, task: latest } = await setUp({ dueDate: WED });
  const earliest = await family.addTask(mia, { dueDate: MON });
  await copyTask(server, earliest.id, LIMITS.pageSize - 1);
  await family.addTask(await family.addChild('Leo'), { dueDate: MON });
  await family.addTask(mia, { dueDate: '2027-02-01' });
  goTo('2027-01-20');
  const first = await owner.call('listPastTasks', { query: { childId: mia.id } });
  expect(first.items).toHaveLength(LIMITS.pageSize);
  expect(first.items[0].id).toBe(latest.id);
  expect((await family.snapshot()).tasks.map(({ id }) => id)).toContain(latest.id);
  const query = { childId: mia.id, cursor: first.next };
  expect(await owner.call('listPastTasks', { query })).toMatchObject({
    items: [{ id: earliest.id, instances: [{ status: 'missed' }] }],
    next: null,
  });
});
