import { LIMITS } from '@chores/core';
import { expect, test, vi } from 'vitest';
import { createAccount, createFamily, START } from './support';
import { HOME, linkCareApp } from './support/careApp';
import { copyTask, MON, THU, TUE, WED } from './support/chores';
import { serverForFile } from './support/vitest';

const server = await serverForFile();
const goTo = (day: string) => server.clock.set(`${day}T09:00:00Z`);

/** On Tuesday, with a streak of one, turns, a one-time task and a day off ahead. */
async function household(options?) {
  const family = await createFamily(server, options);
  const { owner } = family;
  const [mia, leo] = [await family.addChild(), await family.addChild('Leo')];
  const bed = await family.addTask(mia, { reminderTime: '18:00' });
  await family.addTask([leo, mia], { title: 'Dishes', takeTurns: true });
  await family.addTask(leo, { title: 'Car', dueDate: THU });
  await owner.call('giveDaysOff', { id: leo.id, body: { from: WED, to: WED } });
  await owner.call('tickInstance', { id: bed.on(MON), body: {} });
  goTo(TUE);
  const state = async () => ({ ...(await family.snapshot()), version: 0 });
  return { family, owner, mia, bed, state };
}

function warnings() {
  const warn = vi.spyOn(server.services.log, 'warn').mockImplementation(() => {});
  warn.mockClear();
  return () => warn.mock.calls.map(([, message]) => message).join('\n');
}

test.each([
  ['a day', WED, false],
  ['a week, past the trial', '2027-01-12', true],
  ['a year', '2028-01-05', false],
  ['a year, past the trial', '2028-01-05', true],
])('a clock that was %s ahead leaves nothing behind', async (_name, wrongDay, trial) => {
  const { family, owner, mia, state } = await household({ trial });
  await (await linkCareApp(owner, mia)).report(HOME, server.clock.now());
  const [before, logged] = [await state(), warnings()];

  goTo(wrongDay);
  expect((await state()).today).toBe(wrongDay);
  goTo(TUE);
  expect(await state()).toEqual(before);
  expect(logged()).toContain('The clock had been ahead');
  expect((await owner.call('getPosition', { id: mia.id })).position).toMatchObject(HOME);

  server.clock.set(`${TUE}T17:00:00Z`);
  await server.sweep();
  expect(server.pushes.filter(({ familyId }) => familyId === family.id)).toMatchObject([
    { kind: 'reminder' },
  ]);
});

test('the sweep takes the days back without any request', async () => {
  const { family, state } = await household();
  goTo(THU);
  await state();
  goTo(TUE);
  await server.sweep();
  expect(await server.sql('select today::text from families where id = $1', [family.id])).toEqual([
    { today: TUE },
  ]);
});

test('what people did while the clock was ahead stays, with its points', async () => {
  const { family, owner, mia, bed } = await household();
  goTo('2028-01-05');
  await owner.call('tickInstance', { id: bed.on('2028-01-05'), body: {} });
  await mia.call('tickInstance', {
    id: bed.on('2028-01-04'),
    body: { doneAt: '2028-01-04T12:00:00Z' },
  });
  await owner.call('adjustPoints', { id: mia.id, body: { delta: -3, note: 'Rude' } });
  const piano = await family.addTask(mia, { title: 'Piano' });

  goTo(TUE);
  await owner.call('approveInstance', { id: bed.on('2028-01-04'), body: {} });
  expect(await family.child(mia)).toMatchObject({ points: 27, streakDays: 1, approvedCount: 3 });
  expect(await family.instance(piano.on(TUE))).toMatchObject({ status: 'open' });
  expect((await owner.call('getReport', { id: mia.id })).points).toMatchObject({
    earned: 30,
    adjusted: -3,
    closing: 27,
  });
});

test('edits that arrive during a short jump neither keep the family ahead nor stay refused', async () => {
  const { family, owner, mia, bed } = await household();
  const bonus = { id: mia.id, body: { delta: 1, note: 'Kind' } };
  const made = { 'made-at': server.clock.now() };
  const tick = () =>
    mia.send('tickInstance', { id: bed.on(TUE) }, { ...made, 'idempotency-key': 'k' });
  goTo('2027-01-15');
  await owner.call('adjustPoints', bonus, made);
  await owner.call('adjustPoints', bonus);
  expect((await tick()).error.code).toBe('too_old');
  goTo(TUE);
  expect((await family.snapshot()).today).toBe(TUE);
  expect((await tick()).status).toBe(200);
});

test.each(['1970-01-01', '2026-01-05', MON])(
  'a clock that falls back to %s changes nothing',
  async (day) => {
    const { family, owner, mia, bed, state } = await household();
    for (const lived of [TUE, WED, THU]) {
      goTo(lived);
      if (lived !== WED) await owner.call('tickInstance', { id: bed.on(lived), body: {} });
    }
    const [before, logged] = [await family.snapshot(), warnings()];
    goTo(day);
    expect(await family.snapshot()).toEqual(before);
    expect(logged()).toContain('The clock is behind');

    const entry = await owner.call('adjustPoints', {
      id: mia.id,
      body: { delta: 1, note: 'Kind' },
    });
    expect(entry.date).toBe(THU);
    goTo('2027-01-08');
    expect(await state()).toMatchObject({ today: '2027-01-08', children: [{ points: 31 }, {}] });
  },
);

test('no family is created while the clock has lost the time, and one can be once it is right', async () => {
  vi.spyOn(server.services.log, 'error').mockImplementationOnce(() => {});
  server.clock.set('1970-01-01T00:01:00Z');
  const account = await createAccount(server);
  const body = { name: 'The Parkers', displayName: 'Sam', timeZone: 'Europe/Berlin' };
  expect(await account.send('createFamily', { body })).toMatchObject({
    status: 503,
    error: { code: 'clock_wrong' },
  });
  server.clock.set(START);
  expect(await account.call('createFamily', { body })).toMatchObject({ firstDay: MON });
});

test('a family that catches up on a year lets another’s requests in between its days', async () => {
  const { family, bed } = await household();
  await copyTask(server, bed.id, 20);
  goTo('2028-01-05');
  const other = await createFamily(server);
  let caughtUp = false;
  const catchingUp = family.snapshot().finally(() => (caughtUp = true));
  const seen = new Set();
  while (!caughtUp) {
    await other.snapshot();
    seen.add(
      (await server.sql('select today::text from families where id = $1', [family.id]))[0].today,
    );
  }
  expect(seen.size).toBeGreaterThan(2);
  expect((await catchingUp).today).toBe('2028-01-05');
  const [{ days }] = await server.sql(
    `select count(distinct date)::int as days from instances where "taskId" = $1 and date > $2`,
    [bed.id, TUE],
  );
  expect(days).toBe(LIMITS.daysCaughtUp);
});

test('positions past their 30 days are hidden before they are deleted', async () => {
  const { owner, mia } = await household();
  await (await linkCareApp(owner, mia)).report(HOME, server.clock.now());
  goTo('2027-02-05');
  expect(await owner.call('getPosition', { id: mia.id })).toEqual({ position: null });
  expect(await owner.call('getRoute', { id: mia.id, query: { date: TUE } })).toEqual({
    points: [],
  });
});
