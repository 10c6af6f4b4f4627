import { expect, test } from 'vitest';
import { liveHistories, type World } from './support/history';
import { dayAfter } from './support/history/calendar';
import { serverForFile } from './support/vitest';

const server = await serverForFile();

type Row = { id: string; status: string; points: number };
const byId = (rows: Row[]) =>
  Object.fromEntries(rows.map(({ id, status, points }) => [id, `${status} ${points}`]));

const expectedWork = ({ model, workId }: World, since = '') =>
  byId(
    model.work
      .filter(({ date }) => date >= since)
      .map((work) => ({ id: workId(work), status: work.status, points: work.price })),
  );

async function expectSameSnapshot(world: World) {
  const { model, spending, family } = world;
  const { today, children, instances, rewards, piggyBanks } = await family.snapshot();
  const since = dayAfter(model.today, -7);
  expect(today).toBe(model.today);
  expect(byId(instances.filter(({ date }) => date >= since))).toEqual(expectedWork(world, since));
  expect(children).toMatchObject(
    model.balances.map((points, child) => ({ points, streakDays: model.streak(child) })),
  );
  expect(rewards).toMatchObject(spending.rewards);
  expect(
    children.map(({ id }) => piggyBanks.find((bank) => bank.childId === id)?.saved ?? 0),
  ).toEqual(spending.banks.map(({ saved }) => saved));
}

async function expectSameRows(world: World) {
  const { model, family, children } = world;
  const instances = await server.sql('select * from instances where "familyId" = $1', [family.id]);
  expect(byId(instances)).toEqual(expectedWork(world));

  const ledger = await server.sql('select * from point_entries where "childId" = any($1)', [
    children.map(({ id }) => id),
  ]);
  const net = (column: string, id: string) =>
    ledger.filter((row) => row[column] === id).reduce((sum, { delta }) => sum + delta, 0);
  expect(children.map(({ id }) => net('childId', id))).toEqual(model.balances);
  // An instance that has since been removed must have netted nothing.
  for (const { refId } of ledger.filter(({ reason }) => ['task', 'undo'].includes(reason))) {
    const paid = instances.find(({ id, status }) => id === refId && status === 'approved');
    expect(net('refId', refId)).toBe(paid?.points ?? 0);
  }
}

test(
  'balance, statuses and streak agree with an independent model on random histories',
  () =>
    liveHistories(server, {
      seed: 2027,
      runs: 2,
      steps: 120,
      afterEachStep: expectSameSnapshot,
      atTheEnd: expectSameRows,
    }),
  600_000,
);
