import { localReceipt } from '@chores/core';
import { expect, test } from 'vitest';
import { ROWS_PER_PART } from '../src/api/accounts/export';
import { LEFT_OUT } from '../src/api/accounts/exportTables';
import { createFamily } from './support';
import { serverForFile } from './support/vitest';

const server = await serverForFile();

async function exportBy(person) {
  const parts = [await person.call('exportFamily')];
  while (parts.at(-1).next) {
    parts.push(await person.call('exportFamily', { query: { cursor: parts.at(-1).next } }));
  }
  const tables = {};
  for (const [name, rows] of parts.flatMap((part) => Object.entries(part.tables))) {
    tables[name] = [...(tables[name] ?? []), ...rows];
  }
  return { parts, tables };
}

async function livedInFamily() {
  const family = await createFamily(server);
  const { owner } = family;
  const [alex, mia] = [await family.addCaregiver(), await family.addChild()];
  const id = (await family.addTask(mia)).on('2027-01-04');
  await mia.call('tickInstance', { id, body: { note: 'Done "properly" 🛏' } });
  await owner.call('approveInstance', { id, body: {} });
  await owner.call('createReward', { body: { name: 'Cinema', cost: 30, stock: null } });
  await owner.call('registerPushToken', { body: { pushToken: 'a-push-token' } });
  const { code } = await owner.call('createPairingCode', { body: { kind: 'caregiver' } });
  const { secret } = await owner.call('createCareLink', { id: mia.id });
  return { family, alex, mia, secrets: [owner.token, mia.token, code, secret, 'a-push-token'] };
}

test('every table is either exported or deliberately left out', async () => {
  const { tables } = await exportBy((await createFamily(server)).owner);
  const stored = await server.sql(`select tablename from pg_tables where schemaname = 'public'`);
  expect([...Object.keys(tables), ...Object.keys(LEFT_OUT)].sort()).toEqual(
    stored.map(({ tablename }) => tablename).sort(),
  );
});

test('an export holds the family’s records, no secret and nothing of another family', async () => {
  const [ours, theirs] = [await livedInFamily(), await livedInFamily()];
  server.clock.set('2027-01-12T09:00:00Z');
  await ours.family.owner.call('verifySubscription', {
    body: { receipt: localReceipt('expired') },
  });
  const { tables } = await exportBy(ours.alex);

  expect(tables).toMatchObject({
    families: [{ name: 'The Parkers', subStatus: 'expired' }],
    caregivers: [{ displayName: 'Sam' }, { displayName: 'Alex' }],
    children: [{ name: 'Mia', points: 10 }],
    point_entries: [{ delta: 10, at: '2027-01-04T09:00:00.000Z', date: '2027-01-04' }],
    rewards: [{ name: 'Cinema' }],
    care_links: [{ childId: ours.mia.id }],
  });
  const text = JSON.stringify(tables);
  expect(text).toContain(JSON.stringify('Done "properly" 🛏'));
  const hashes = await server.sql(
    `select "secretHash" as hash from care_links union select "tokenHash" from sessions
     union select "passwordHash" from accounts`,
  );
  const hidden = [...ours.secrets, ...hashes.map(({ hash }) => hash), ours.family.owner.email];
  for (const one of [...hidden, theirs.family.id, theirs.mia.id]) expect(text).not.toContain(one);
  expect((await ours.mia.send('exportFamily')).status).toBe(403);
});

test('a long history comes in bounded parts, with every row once', async () => {
  const family = await createFamily(server);
  const childIds = [(await family.addChild()).id, (await family.addChild('Leo')).id];
  await server.sql(
    `insert into location_points ("childId", at, lat, lng)
     select child, timestamptz '2027-01-04' - n * interval '10 hours 1 ms', 52, 13
     from unnest($1::uuid[]) child, generate_series(1, 2500) n`,
    [childIds],
  );
  await server.sql(
    `insert into activities ("familyId", id, at, "childIds", kind, summary)
     select $1, gen_random_uuid(), now(), '{}', 'task', 'edited' from generate_series(1, 2500)`,
    [family.id],
  );
  const { parts, tables } = await exportBy(family.owner);

  const sizes = parts.map((part) => Object.values(part.tables).flat().length);
  expect(Math.max(...sizes)).toBe(ROWS_PER_PART);
  expect(tables.location_points).toHaveLength(5000);
  expect(new Set(tables.location_points.map((row) => row.childId + row.at)).size).toBe(5000);
  expect(tables.activities.filter(({ summary }) => summary === 'edited')).toHaveLength(2500);
});

test('a cursor that no part gave is refused', async () => {
  const { owner } = await createFamily(server);
  for (const cursor of ['', 'accounts,1', 'tasks', 'tasks,x', 'tasks,\0', 'location_points,a,b']) {
    const { error } = await owner.send('exportFamily', { query: { cursor } });
    expect(error?.message, cursor).toBe('The cursor must be the `next` of an earlier part.');
  }
});
