import { expect, test } from 'vitest';
import { deletePushes } from '../src/api/alerts/pushQueries';
import { createFamily } from './support';
import { serverForFile } from './support/vitest';

const server = await serverForFile();
const MONDAY = '2027-01-04';

async function waiting(fields = {}) {
  const family = await createFamily(server);
  const mia = await family.addChild();
  const task = await family.addTask(mia, fields);
  const id = task.on(MONDAY);
  await mia.call('tickInstance', { id, body: { note: 'All tidy' } });
  return { family, owner: family.owner, mia, task, id };
}

test('an approval pays once, in both apps, and clears its alert', async () => {
  const { family, owner, mia, id } = await waiting();
  expect((await family.snapshot()).alerts).toMatchObject([
    { type: 'approval', refId: id, body: 'All tidy', read: false },
  ]);

  const approved = await owner.call('approveInstance', { id, body: { note: 'Lovely' } });

  expect(approved).toMatchObject({ status: 'approved', approvedBy: owner.id });
  const seenByMia = await mia.call('getSnapshot');
  expect(seenByMia.children).toMatchObject([{ points: 10, streakDays: 1, lastFullDay: MONDAY }]);
  expect(seenByMia.badges).toMatchObject([{ type: 'first_task' }]);
  expect((await family.snapshot()).alerts).toEqual([]);
  await server.sweep();
  expect(server.pushes.at(-1)).toMatchObject({
    kind: 'decision',
    body: 'Lovely',
    recipientIds: [mia.id],
  });
});

test('twenty simultaneous approvals give one 200, nineteen 409s and one ledger entry', async () => {
  const { family, owner, mia, id } = await waiting();
  const alex = await family.addCaregiver();

  const answers = await Promise.all(
    Array.from({ length: 20 }, (_, n) => (n % 2 ? owner : alex).send('approveInstance', { id })),
  );

  expect(answers.map(({ status }) => status).sort()).toEqual([200, ...Array(19).fill(409)]);
  expect(answers.find(({ error }) => error)?.error).toMatchObject({
    code: 'already_approved',
    message: expect.stringMatching(/^Already approved by (Sam|Alex) today at 10:00\.$/),
  });
  expect((await owner.call('listPoints', { id: mia.id })).items).toMatchObject([
    { delta: 10, balance: 10 },
  ]);
});

test('a batch approves the rest, and names what somebody else decided first', async () => {
  const { family, owner, mia, id } = await waiting();
  const other = (await family.addTask(mia, { title: 'Feed the cat', points: 5 })).on(MONDAY);
  await mia.call('tickInstance', { id: other, body: {} });
  const alex = await family.addCaregiver();
  await alex.call('approveInstance', { id, body: {} });

  const items = [{ id }, { id: other }, { id: other }];
  const answer = await owner.call('approveInstances', { body: { items } });

  expect(answer).toMatchObject({
    approved: [{ id: other, approvedBy: owner.id }],
    lost: [{ id, error: { code: 'already_approved', decidedBy: alex.id } }],
  });
  expect((await family.child(mia)).points).toBe(15);
});

test('days off leave ticked work be, and cancelling them keeps an excuse of its own', async () => {
  const { family, owner, mia, id } = await waiting();
  const open = (await family.addTask(mia, { title: 'Feed the cat' })).on(MONDAY);
  const excused = (await family.addTask(mia, { title: 'Homework' })).on(MONDAY);
  await owner.call('excuseInstance', { id: excused });
  const statuses = () =>
    Promise.all([id, open, excused].map(async (one) => (await family.instance(one))?.status));
  const days = { id: mia.id, body: { from: MONDAY, to: '2027-01-06' } };

  await owner.call('giveDaysOff', days);
  expect(await statuses()).toEqual(['done_pending', 'excused', 'excused']);
  await owner.call('cancelDaysOff', days);
  expect(await statuses()).toEqual(['done_pending', 'open', 'excused']);
});

test.runIf(server.databaseEnv.DATABASE_URL)(
  'the push job never waits for an approval that is withdrawing a push, which would deadlock',
  async () => {
    await createFamily(server);
    await createFamily(server);
    const held = await server.sql(`insert into pushes
        (id, "familyId", audience, push, alarm, "sendAt", "expiresAt", tries)
      select gen_random_uuid(), id, 'caregivers', '{}', false, '2100-01-01', '2100-01-01', 0
      from families limit 2 returning id`);
    const { database } = server.services;

    await database.transaction(async (db) => {
      await db.$client.query('select from pushes where id = $1 for update', [held[0].id]);
      await deletePushes(database.db, { ids: held.map(({ id }) => id) });
    });

    expect(await server.sql('select id from pushes')).toEqual([held[0]]);
  },
);
