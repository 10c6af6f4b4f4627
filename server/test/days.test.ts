import { expect, test } from 'vitest';
import { createFamily } from './support';
import { choresOn, MON, THU, TUE, WED } from './support/chores';
import { serverForFile } from './support/vitest';

const server = await serverForFile();
const { setUp, goTo } = choresOn(server);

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

test('the sweep turns the day over with no request, and makes each instance once', async () => {
  const { family, task } = await setUp();
  goTo(TUE);
  await Promise.all([server.sweep(), server.sweep()]);
  const stored = () =>
    server.sql('select id, status from instances where "familyId" = $1 order by date', [family.id]);
  const expected = [
    { id: task.on(MON), status: 'missed' },
    { id: task.on(TUE), status: 'open' },
  ];
  expect(await stored()).toEqual(expected);
  await Promise.all([family.snapshot(), family.snapshot()]);
  expect(await stored()).toEqual(expected);
});

test.each([
  ['Europe/Berlin', '2027-03-27', '2027-03-28', '2027-03-29'],
  ['Europe/Berlin', '2027-10-30', '2027-10-31', '2027-11-01'],
  ['America/Havana', '2027-03-13', '2027-03-14', '2027-03-15'],
  ['America/Havana', '2027-11-06', '2027-11-07', '2027-11-08'],
  ['America/Santiago', '2027-04-02', '2027-04-03', '2027-04-04'],
])('in %s a streak runs from %s through the clock change', async (timeZone, ...days) => {
  server.clock.set(`${days[0]}T16:00:00Z`);
  const { family, mia, markDone } = await setUp({}, { timeZone });
  for (const day of days) {
    server.clock.set(`${day}T16:00:00Z`);
    await markDone(day);
  }
  expect((await family.snapshot()).instances.map(({ date }) => date)).toEqual(days);
  expect(await family.child(mia)).toMatchObject({ streakDays: 3, points: 30 });
});

test('an hour that repeats just before midnight still belongs to its day', async () => {
  server.clock.set('2027-04-03T16:00:00Z');
  const { statuses } = await setUp({}, { timeZone: 'America/Santiago' });
  server.clock.set('2027-04-04T03:59:00Z');
  expect(await statuses()).toEqual(['open']);
  server.clock.set('2027-04-04T04:00:00Z');
  expect(await statuses()).toEqual(['missed', 'open']);
});

test('only the owner changes the time zone, and only to a real one', async () => {
  const { family, owner } = await setUp();
  const alex = await family.addCaregiver();
  const move = (person, timeZone) => person.send('updateFamily', { body: { timeZone } });
  expect((await move(alex, 'Asia/Tokyo')).status).toBe(403);
  expect((await move(owner, 'Europe/Atlantis')).status).toBe(400);
  expect((await family.snapshot()).family.timeZone).toBe('Europe/Berlin');
});

test('days off reach from 7 days back to 90 ahead, and can be taken back', async () => {
  const { owner, mia, statuses } = await setUp();
  goTo(TUE);
  const send = async (name, from, to) =>
    (await owner.send(name, { id: mia.id, body: { from, to } })).status;
  expect(await send('giveDaysOff', '2026-12-28', TUE)).toBe(422);
  expect(await send('giveDaysOff', TUE, '2027-04-06')).toBe(422);
  expect(await send('giveDaysOff', '2026-12-29', '2027-04-05')).toBe(200);
  goTo(WED);
  expect(await statuses()).toEqual(['excused', 'excused', 'excused']);
  expect(await send('cancelDaysOff', TUE, WED)).toBe(200);
  expect(await statuses()).toEqual(['excused', 'missed', 'open']);
});
