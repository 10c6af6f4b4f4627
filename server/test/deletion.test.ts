import { randomUUID } from 'node:crypto';
import { LIVE_NOT_A_MEMBER } from '@chores/core';
import { expect, test } from 'vitest';
import { connectLive, createFamily, START } from './support';
import { fromHome, HOME, homeZone, linkCareApp } from './support/careApp';
import { addReward, childWith } from './support/shop';
import { serverForFile } from './support/vitest';

const server = await serverForFile();
const [MONDAY, TUESDAY] = ['2027-01-04', '2027-01-05'];
const keyed = (key = randomUUID()) => ({ 'idempotency-key': key });

/** Every `table.column` of the database in which one of the texts occurs. */
async function placesOf(texts: string[]): Promise<string[]> {
  const tables = await server.sql(`select tablename from pg_tables where schemaname = 'public'`);
  const cells = tables.map(
    ({ tablename }) => `select '${tablename}.' || cell.key as place, cell.value
      from "${tablename}" t, jsonb_each_text(to_jsonb(t)) cell`,
  );
  const rows = await server.sql(
    `select distinct place from (${cells.join(' union all ')}) cells
      where value ilike any($1) order by place`,
    [texts.map((text) => `%${text}%`)],
  );
  return rows.map(({ place }) => place);
}

/** Sends a key with every request, as the apps do, so that its answer is stored. */
function withKeys(client) {
  const send = client.send.bind(client);
  client.send = (name, input, headers) => send(name, input, { ...keyed(), ...headers });
  return client;
}

/** Gives a child something of everything. Every text that is typed for them holds their name. */
async function liveALife(family, name: string) {
  const { owner } = family;
  const child = withKeys(await family.addChild(name));
  const { id } = child;
  const tasks = [];
  for (const title of ['Done', 'Waiting', 'Archived']) {
    const task = await family.addTask(child, { title: `${title} ${name}`, reminderTime: '18:00' });
    await child.call('tickInstance', { id: task.on(MONDAY), body: { note: name } });
    tasks.push(task);
  }
  await owner.call('approveInstance', { id: tasks[0].on(MONDAY), body: {} });
  await owner.call('deleteTask', { id: tasks[2].id });
  await owner.call('giveDaysOff', { id, body: { from: '2027-01-20', to: '2027-01-21' } });
  await owner.call('adjustPoints', { id, body: { delta: 50, note: name } });
  await owner.send('adjustPoints', { id, body: { delta: -9999, note: name } });
  await owner.send('updateChild', { id, body: { name: 'Other', was: { name: 'Wrong' } } });

  const reward = await owner.call('createReward', { body: { name: 'Film', cost: 5 } });
  await child.call('redeemReward', { body: { rewardId: reward.id } });
  await child.call('createProposal', { body: { text: name } });
  await owner.call('setGoal', { id, body: { goalName: name, target: 20 } });
  await child.call('depositPoints', { id, body: { points: 20 } });
  const lesson = { childId: id, weekday: 1, subject: name, start: '08:00', end: '08:45' };
  await owner.call('createLesson', { body: lesson });
  await owner.send('createLesson', { body: lesson });

  await owner.call('createZone', { body: { ...homeZone(child), name } });
  const phone = await linkCareApp(owner, child);
  await phone.report(HOME, '2027-01-04T08:00:00Z');
  await phone.report(fromHome(400), START);
  await child.call('sendSos', { body: {} });
  await owner.call('createPairingCode', { body: { kind: 'child', childId: id } });
  await owner.call('changeNotifications', { body: { mute: { childIds: [id] } } });
  const ids = tasks.flatMap((task) => [task.id, task.on(MONDAY)]);
  return Object.assign(child, { traces: [id, name, ...ids] });
}

test('every column that names a child or a family leads to it by a cascading key', async () => {
  const unguarded = await server.sql(`
    select table_name, column_name from information_schema.columns c
    where table_schema = 'public' and column_name in ('childId', 'familyId') and not exists (
      select from pg_constraint k
      where k.conrelid = quote_ident(c.table_name)::regclass and k.confdeltype = 'c' and (
        k.confrelid = 'families'::regclass and c.column_name = 'familyId'
        or k.confrelid = 'children'::regclass and (c.column_name = 'childId' or exists (
          select from pg_attribute a
          where a.attrelid = k.conrelid and a.attnum = k.conkey[1] and a.attnotnull))))`);
  expect(unguarded).toEqual([]);
});

test('a deleted child leaves only spent keys in any table, and the sibling loses nothing', async () => {
  const family = await createFamily(server);
  const owner = withKeys(family.owner);
  const [gone, sibling] = [await liveALife(family, 'Quirin'), await liveALife(family, 'Xaveria')];
  const shared = await family.addTask([gone, sibling], { title: 'Shared' });
  await owner.call('deleteTask', { id: (await family.addTask([gone, sibling])).id });
  await family.addTask([sibling, gone], { takeTurns: true });
  server.clock.set('2027-01-11T09:00:00.000Z');
  await gone.call('sendSos', { body: {} });
  const live = await connectLive(gone);
  const before = await sibling.call('getSnapshot');
  const siblingPlaces = await placesOf(sibling.traces);
  expect(await placesOf(gone.traces)).toEqual(
    expect.arrayContaining([
      'activities.childIds',
      'answers.body',
      'caregivers.notifications',
      'location_points.childId',
      'pushes.push',
      'tasks.childIds',
    ]),
  );

  await owner.call('deleteChild', { id: gone.id });
  // A record takes its id from the key that made it, and a key must stay known for ever.
  expect(await placesOf(gone.traces)).toEqual(['answers.id']);
  expect(await live.closed).toBe(LIVE_NOT_A_MEMBER);
  expect(await placesOf(sibling.traces)).toEqual(expect.arrayContaining(siblingPlaces));
  const after = await sibling.call('getSnapshot');
  expect(after.children).toEqual(before.children);
  expect(after.instances).toEqual(expect.arrayContaining(before.instances));
  expect(after.tasks.find(({ id }) => id === shared.id).childIds).toEqual([sibling.id]);
  const { items } = await owner.call('listActivity', { query: { childId: sibling.id } });
  expect(items.map(({ summary }) => summary)).toContain('added the task “Shared”');
});

test('a key whose answer was erased with a child is still never applied twice', async () => {
  const family = await createFamily(server);
  const { owner } = family;
  const add = [{ body: { name: 'Quirin', birthYear: 2018, color: '#1CB0F6' } }, keyed()] as const;
  const { id } = await owner.call('createChild', ...add);
  const remove = [{ id }, keyed()] as const;
  await owner.call('deleteChild', ...remove);

  expect((await owner.send('createChild', ...add)).error.code).toBe('answer_erased');
  expect((await owner.send('deleteChild', ...remove)).status).toBe(200);
  expect((await family.snapshot()).children).toEqual([]);
});

test('a deleted child’s open turn passes on, and a turn that was done is not repeated', async () => {
  const family = await createFamily(server);
  const children = [];
  for (const name of ['Mia', 'Leo', 'Noor']) children.push(await family.addChild(name));
  const [mia, leo, noor] = children;
  const turns = (title, fields?) => family.addTask(children, { title, takeTurns: true, ...fields });
  await turns('Open');
  const done = await turns('Done');
  const early = await turns('Early', { dueDate: TUESDAY });
  for (const id of [done.on(MONDAY), early.on(TUESDAY)]) {
    await family.owner.call('tickInstance', { id, body: {} });
  }

  await family.owner.call('deleteChild', { id: mia.id });
  server.clock.set('2027-01-05T09:00:00.000Z');
  const { instances } = await family.snapshot();
  expect(instances.map(({ date, title, childId }) => [date, title, childId]).toSorted()).toEqual([
    [MONDAY, 'Open', leo.id],
    [TUESDAY, 'Done', leo.id],
    [TUESDAY, 'Open', noor.id],
  ]);
});

test('the stock that a deleted child’s waiting requests held goes back to the store', async () => {
  const family = await createFamily(server);
  const [mia, leo] = [await childWith(family, 100), await childWith(family, 100, 'Leo')];
  const { id: rewardId } = await addReward(family, { stock: 5 });
  const redeem = (child) => child.call('redeemReward', { body: { rewardId } });
  await family.owner.call('handOverRedemption', { id: (await redeem(mia)).id });
  for (const child of [mia, mia, leo]) await redeem(child);

  await family.owner.call('deleteChild', { id: mia.id });
  expect((await family.snapshot()).rewards).toMatchObject([{ stock: 3 }]);
});

test('a deleted family is in no column of any table, even with its subscription over', async () => {
  const neighbours = await createFamily(server);
  const family = await createFamily(server, { name: 'Quarks', displayName: 'Ulf', trial: true });
  const owner = withKeys(family.owner);
  const child = await liveALife(family, 'Quirinus');
  const [alex, gran] = [await family.addCaregiver('Yorick'), await family.addCaregiver('Zelda')];
  await owner.call('removeCaregiver', { id: gran.id });
  await owner.call('createPairingCode', { body: { kind: 'caregiver' } });
  const live = await connectLive(alex);
  server.clock.set('2027-01-12T09:00:00.000Z');
  const traces = [family.id, 'Quarks', owner.id, alex.id, 'Yorick', gran.id, ...child.traces];
  expect((await placesOf(traces)).length).toBeGreaterThan(40);

  const request = [{ id: family.id }, keyed()] as const;
  await owner.call('deleteFamily', ...request);
  expect(await placesOf(traces)).toEqual([]);
  expect(await live.closed).toBe(LIVE_NOT_A_MEMBER);
  expect((await alex.send('getSnapshot')).error.code).toBe('no_family');
  expect((await child.send('getSnapshot')).status).toBe(401);
  expect((await neighbours.snapshot()).family.id).toBe(neighbours.id);

  await owner.call('createFamily', { body: { name: 'Next', displayName: 'Ulf', timeZone: 'UTC' } });
  expect((await owner.send('deleteFamily', ...request)).status).toBe(404);
  expect((await family.snapshot()).family.name).toBe('Next');
});
