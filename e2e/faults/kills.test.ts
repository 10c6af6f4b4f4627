import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { instanceId, Refusal } from '@chores/core';
import getPort from 'get-port';
import { expect, onTestFinished, test } from 'vitest';
import { startPostgres } from '../../scripts/lib/postgres';
import { createFamily, freshDatabase } from '../../server/test/support';
import { BUILT_COMMAND, launchServer } from '../support/command';

const KILLS = Number(process.env.KILLS ?? 50);
const CHILDREN = ['Mia', 'Leo', 'Ada', 'Tom'];

/** The server runs on the real clock, so the family lives where midnight is far away. */
function zoneAtNoon() {
  const hoursBehind = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehind < 0 ? '' : '+'}${hoursBehind}`;
}

async function ledgerOf(family, child) {
  const entries = [];
  for (let cursor; cursor !== null;) {
    const page = await family.owner.call('listPoints', {
      id: child.id,
      query: cursor && { cursor },
    });
    entries.push(...page.items);
    cursor = page.next;
  }
  return entries;
}

async function writeThroughKills(database) {
  const settings = { ...database, PORT: String(await getPort({ host: '127.0.0.1' })) };
  let server = await launchServer(BUILT_COMMAND, settings);
  const family = await createFamily(server, { timeZone: zoneAtNoon() });
  const { today } = await family.snapshot();
  const children = [];
  for (const name of CHILDREN) children.push(await family.addChild(name));
  let acknowledged = 0;
  let finished = false;
  const interrupted = new Set();

  /** As an app does: the same key until it is answered, and never again after that. */
  async function send(client, name, input) {
    const key = randomUUID();
    for (;;) {
      try {
        const answer = await client.call(name, input, { 'idempotency-key': key });
        acknowledged++;
        return answer;
      } catch (error) {
        if (error instanceof Refusal) throw error;
        interrupted.add(key);
        await sleep(25);
      }
    }
  }

  async function earnPoints(child) {
    let rounds = 0;
    for (; !finished; rounds++) {
      const body = { title: 'Sweep', category: 'chore', points: 10, type: 'once', dueDate: today };
      const task = await send(family.owner, 'createTask', {
        body: { ...body, childIds: [child.id] },
      });
      const id = instanceId(task.id, child.id, today);
      await send(child, 'tickInstance', { id, body: {} });
      await send(family.owner, 'approveInstance', { id, body: {} });
      await send(family.owner, 'adjustPoints', { id: child.id, body: { delta: 1, note: 'Tip' } });
      await send(family.owner, 'deleteTask', { id: task.id });
    }
    return rounds;
  }

  async function killRepeatedly() {
    for (let kill = 0; kill < KILLS; kill++) {
      const before = acknowledged;
      await expect
        .poll(() => acknowledged, { timeout: 60_000, interval: 5 })
        .toBeGreaterThan(before + 10);
      await sleep((kill * 37) % 100);
      await server.process.killGroup();
      server = await launchServer(BUILT_COMMAND, settings);
    }
    finished = true;
  }

  const [, ...rounds] = await Promise.all([killRepeatedly(), ...children.map(earnPoints)]);
  expect(interrupted.size).toBeGreaterThanOrEqual(KILLS);
  for (const [index, child] of children.entries()) {
    const deltas = (await ledgerOf(family, child)).map(({ delta }) => delta).reverse();
    expect(deltas).toEqual(Array(rounds[index]).fill([10, 1]).flat());
    expect((await family.child(child)).points).toBe(rounds[index] * 11);
  }
  expect((await family.snapshot()).tasks).toEqual([]);
  console.log(`${KILLS} kills, ${acknowledged} writes, ${interrupted.size} of them interrupted`);
}

test('killing the server on the embedded database loses nothing and repeats nothing', async () => {
  const database = await freshDatabase('');
  onTestFinished(database.drop);
  await writeThroughKills(database.env);
});

test('killing the server on PostgreSQL loses nothing and repeats nothing', async () => {
  const postgres = await startPostgres();
  onTestFinished(postgres.remove);
  await writeThroughKills({ DATABASE_URL: postgres.url });
});
