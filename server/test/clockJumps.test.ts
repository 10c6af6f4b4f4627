import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS, plusMs } from '@chores/core';
import { beforeEach, expect, test, vi } from 'vitest';
import { createFamily, START } from './support';
import { linkCareApp } from './support/careApp';
import { serverForFile } from './support/vitest';

const NEXT_YEAR = '2028-01-04T09:00:00.000Z';
const HOUR_MS = 60 * MINUTE_MS;

const server = await serverForFile({ env: { LOG_LEVEL: 'silent' } });
server.services.config.backupDir = undefined;
beforeEach(() => server.sql('delete from families; delete from accounts'));

async function jumpTo(at) {
  server.clock.set(at);
  await server.tidy();
}

async function familyWithThingsThatAge() {
  const family = await createFamily(server);
  const mia = await family.addChild();
  await (await linkCareApp(family.owner, mia)).report({ lat: 52.5, lng: 13.4 }, server.clock.now());
  await family.owner.call('createPairingCode', { body: { kind: 'caregiver' } });
  await mia.call('sendSos', { body: { id: randomUUID() } });
  await server.sweep();
  return family;
}

const counts = async () =>
  Object.values(
    (
      await server.sql(`select
        (select count(*)::int from location_points) as points,
        (select count(*)::int from pairing_codes) as codes,
        (select count(*)::int from pushes where alarm) as alarms`)
    )[0],
  );

test('nothing is deleted for its age until the clock has run steadily for an hour', async () => {
  await familyWithThingsThatAge();
  server.run(0);
  const warn = vi.spyOn(server.services.log, 'warn');
  await jumpTo(NEXT_YEAR);
  await server.sweep();
  expect(warn).toHaveBeenCalledWith(expect.stringContaining(`from ${START} to ${NEXT_YEAR}`));
  warn.mockRestore();

  server.run(HOUR_MS - 1);
  await server.tidy();
  await jumpTo(plusMs(NEXT_YEAR, DAY_MS));
  server.run(HOUR_MS - 1);
  await server.tidy();
  expect(await counts()).toEqual([1, 1, 5]);

  server.run(1);
  await server.tidy();
  expect(await counts()).toEqual([0, 0, 0]);
});

test('a start counts as a jump, since the clock may have been wrong from the first', async () => {
  await familyWithThingsThatAge();
  server.run(HOUR_MS);
  await server.restart(() => server.clock.set(NEXT_YEAR));
  server.services.config.backupDir = undefined;
  await server.tidy();
  expect(await counts()).toEqual([1, 1, 5]);
});

test('a clock at 1970 changes no code, device or push', async () => {
  await familyWithThingsThatAge();
  const stored = () =>
    Promise.all(
      ['pairing_codes', 'sessions', 'pushes'].map((name) =>
        server.sql(`table ${name} order by id`),
      ),
    );
  const before = await stored();
  await jumpTo('1970-01-01T00:00:00Z');
  server.run(2 * HOUR_MS);
  await server.tidy();
  expect(await stored()).toEqual(before);
});

test('what was stamped a year ahead carries on from now once the clock is right', async () => {
  await jumpTo(NEXT_YEAR);
  await familyWithThingsThatAge();
  await server.sql('insert into reset_codes select id::text, id, $1 from accounts', [
    plusMs(NEXT_YEAR, 30 * MINUTE_MS),
  ]);
  await jumpTo(START);

  const stamps = async (text) =>
    (await server.sql(text)).map(({ at }) => new Date(at).toISOString());
  expect(await stamps('select distinct "lastSeenAt" as at from sessions')).toEqual([START]);
  expect(await stamps('select "expiresAt" as at from pairing_codes')).toEqual([
    plusMs(START, DAY_MS),
  ]);
  expect(await stamps('select "expiresAt" as at from reset_codes')).toEqual([
    plusMs(START, 30 * MINUTE_MS),
  ]);

  server.pushes.length = 0;
  for (let repeat = 0; repeat < 6; repeat++) {
    await server.sweep();
    server.run(20_000);
  }
  const alarms = server.pushes.filter(({ alarm }) => alarm).map(({ at }) => at);
  expect(alarms).toEqual([0, 20, 40, 60, 80].map((seconds) => plusMs(START, seconds * 1000)));
});
