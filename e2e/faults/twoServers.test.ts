import { plusMs } from '@chores/core';
import { execaNode } from 'execa';
import pg from 'pg';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { startPostgres } from '../../scripts/lib/postgres';
import { ApiClient } from '../../server/src/client/apiClient';
import { connectLive, createFamily, freshDatabase, START } from '../../server/test/support';

const postgres = await startPostgres();
afterAll(postgres.remove);

const eventually = (check) => vi.waitFor(check, { timeout: 30_000 });

async function startProcess(env) {
  const child = execaNode('e2e/faults/serverWithClock.ts', [START], {
    nodeOptions: ['--import', 'tsx'],
    env: { ...env, PORT: '0', HOST: '127.0.0.1', BILLING: 'local' },
    reject: false,
  });
  const kill = async () => void (child.kill('SIGKILL'), await child);
  onTestFinished(kill);
  const url = await child.getOneMessage();
  return {
    url,
    kill,
    as: ({ token }) => new ApiClient(url, token),
    moveClock: (now) => Promise.all([child.getOneMessage(), child.sendMessage(now)]),
  };
}

/** Both start at once on an empty database, so they also race to migrate it. */
async function twoServers() {
  const { env } = await freshDatabase(postgres.url);
  const servers = await Promise.all([startProcess(env), startProcess(env)]);
  const family = await createFamily(servers[0]);
  const mia = await family.addChild();
  const moveClocks = (now) => Promise.all(servers.map((server) => server.moveClock(now)));
  return { env, servers, family, mia, moveClocks };
}

/** A write through `writer` reaches `live`, after everything that `writer` published before it. */
async function expectChangeToCross(writer, child, live) {
  await writer.call('adjustPoints', { id: child.id, body: { delta: 1, note: 'Helped' } });
  const { version } = await writer.call('getSnapshot');
  await eventually(() => expect(live.messages).toContainEqual({ type: 'changed', version }));
}

const pushesOf = (live, kind) => live.messages.filter((message) => message.kind === kind);

async function storedPushes(env) {
  const client = new pg.Client(env.DATABASE_URL);
  await client.connect();
  return (await client.query('select from pushes').finally(() => client.end())).rowCount;
}

test('a change through either server reaches a device on the other', async () => {
  const { servers, family, mia } = await twoServers();
  for (const [here, there] of [servers, servers.toReversed()]) {
    await expectChangeToCross(here.as(family.owner), mia, await connectLive(there.as(mia)));
  }
});

test('each day turns once and each reminder is sent once', async () => {
  const { servers, family, mia, moveClocks } = await twoServers();
  for (let task = 0; task < 10; task++) await family.addTask(mia, { reminderTime: '17:00' });
  const devices = await Promise.all(servers.map((server) => connectLive(server.as(mia))));
  const days = ['2027-01-04', '2027-01-05', '2027-01-06'];

  for (const [index, day] of days.entries()) {
    await moveClocks(`${day}T16:00:00Z`);
    for (const live of devices) {
      await eventually(() => expect(pushesOf(live, 'reminder')).toHaveLength(10 * (index + 1)));
    }
  }
  await moveClocks('2027-01-07T08:00:00Z');
  await expectChangeToCross(servers[0].as(family.owner), mia, devices[1]);
  await expectChangeToCross(servers[1].as(family.owner), mia, devices[0]);

  for (const live of devices) expect(pushesOf(live, 'reminder')).toHaveLength(30);
  const { instances } = await family.snapshot();
  expect(instances.map(({ date, status }) => `${date} ${status}`).sort()).toEqual(
    [...days.map((day) => `${day} missed`), '2027-01-07 open'].flatMap((one) =>
      Array(10).fill(one),
    ),
  );
});

test('each repeat of an SOS is sent once, also when the server that took it dies', async () => {
  const { env, servers, family, mia, moveClocks } = await twoServers();
  const [first, survivor] = servers;
  const live = await connectLive(survivor.as(family.owner));
  const alarms = (count) => eventually(() => expect(pushesOf(live, 'sos')).toHaveLength(count));
  const after = (seconds) => plusMs(START, seconds * 1000);

  await first.as(mia).call('sendSos', { body: {} });
  await alarms(1);
  for (const repeat of [1, 2, 3]) {
    await moveClocks(after(repeat * 20));
    await alarms(repeat + 1);
  }
  // A push is delivered before it is struck off, so a kill between the two would send it again.
  await eventually(async () => expect(await storedPushes(env)).toBe(2));
  await first.kill();
  for (const repeat of [4, 5]) {
    await survivor.moveClock(after(repeat * 20));
    await alarms(repeat + 1);
  }
  await eventually(async () => expect(await storedPushes(env)).toBe(0));

  await expectChangeToCross(survivor.as(family.owner), mia, live);
  expect(pushesOf(live, 'sos').map(({ alarm }) => alarm)).toEqual(Array(6).fill(true));
});

test.each([0, 1])('when server %i dies, the other carries on, and it can return', async (index) => {
  const { env, servers, family, mia } = await twoServers();
  await family.addTask(mia, { reminderTime: '17:00' });
  const survivor = servers[1 - index];
  const live = await connectLive(survivor.as(mia));

  await servers[index].kill();
  await survivor.moveClock('2027-01-04T16:00:00Z');
  await eventually(() => expect(pushesOf(live, 'reminder')).toHaveLength(1));
  await expectChangeToCross(survivor.as(family.owner), mia, live);
  await expectChangeToCross((await startProcess(env)).as(family.owner), mia, live);
});

test('both servers answer 503 while the database is down, and recover with it', async () => {
  const { servers, family, mia } = await twoServers();
  const devices = await Promise.all(servers.map((server) => connectLive(server.as(mia))));
  await expectChangeToCross(family.owner, mia, devices[1]);

  await postgres.crash();
  const whileDown = await Promise.all(servers.map((server) => server.as(mia).send('getSnapshot')));
  await postgres.start();

  expect(whileDown.map(({ status }) => status)).toEqual([503, 503]);
  await expectChangeToCross(servers[0].as(family.owner), mia, devices[1]);
  await expectChangeToCross(servers[1].as(family.owner), mia, devices[0]);
  expect((await family.child(mia)).points).toBe(3);
});
