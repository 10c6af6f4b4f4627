import { DAY_MS, LIMITS, MINUTE_MS, plusMs } from '@chores/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { forgetOldPoints } from '../src/jobs/forgetOldPoints';
import { createFamily, START } from './support';
import { fromHome, HOME, homeZone, linkCareApp } from './support/careApp';
import { serverForFile } from './support/vitest';

const server = await serverForFile();
const AWAY = fromHome(400);
const ago = (minutes: number) => plusMs(START, -minutes * MINUTE_MS);

async function trackedChild(options?: { trial: boolean }) {
  const family = await createFamily(server, options);
  const { owner } = family;
  const mia = await family.addChild();
  return {
    ...family,
    mia,
    phone: await linkCareApp(owner, mia),
    addZone: (fields = {}) => owner.call('createZone', { body: { ...homeZone(mia), ...fields } }),
    inside: async () => (await family.snapshot()).zones.map((zone) => zone.inside),
    crossings: async () =>
      (await family.snapshot()).alerts
        .filter(({ type }) => type.startsWith('zone'))
        .map(({ title }) => title)
        .reverse(),
    route: async (query = {}) => (await owner.call('getRoute', { id: mia.id, query })).points,
    position: async () => (await owner.call('getPosition', { id: mia.id })).position,
  };
}

test('the first good point sets a zone quietly, and each later crossing alerts if wanted', async () => {
  const { phone, addZone, inside, crossings, snapshot } = await trackedChild();
  await addZone();
  await addZone({ name: 'School', ...AWAY, notifyExit: false });
  expect(await inside()).toEqual([null, null]);

  await phone.report(HOME, ago(50));
  expect([await inside(), await crossings()]).toEqual([[true, false], []]);
  const { version } = await snapshot();
  await phone.report(fromHome(99), ago(45));
  expect((await snapshot()).version).toBe(version);

  await phone.report(AWAY, ago(40));
  await phone.report(HOME, ago(30));
  const titles = ['Mia left Home', 'Mia arrived at School', 'Mia arrived at Home'];
  expect(await crossings()).toEqual(titles);
  await server.sweep();
  expect(server.pushes.map(({ title }) => title).sort()).toEqual(titles.sort());
  expect(server.pushes.find(({ kind }) => kind === 'zone_exit')?.body).toBe(
    'Seen by the care app at 09:20.',
  );
});

test('rough, late, repeated and future points move no zone', async () => {
  const { phone, addZone, inside, crossings, route, position, snapshot } = await trackedChild();
  await phone.report(HOME, ago(30));
  expect((await addZone()).inside).toBe(true);
  const { version } = await snapshot();

  await phone.report(AWAY, ago(40));
  await phone.report(AWAY, ago(30));
  await phone.report(AWAY, ago(20), { accuracy: 101 });
  await phone.report(AWAY, ago(19), { accuracy: '' });
  await phone.report(AWAY, ago(18), { accuracy: 201 });
  await phone.report(AWAY, ago(-11));
  expect([await inside(), (await snapshot()).version]).toEqual([[true], version]);
  expect((await route()).map(({ at }) => at)).toEqual([40, 30, 20, 19].map(ago));
  expect(await position()).toMatchObject({ at: ago(18), accuracyM: 201 });

  await phone.report(AWAY, ago(-10), { accuracy: 100 });
  expect(await crossings()).toEqual(['Mia left Home']);
  expect((await snapshot()).alerts[0].body).toBe('');
});

test('points that arrive at once, twice and out of order leave a zone as the newest says', async () => {
  const walks = fc.array(fc.boolean(), { minLength: 6, maxLength: 12 });
  for (const [run, atHome] of fc.sample(walks, { seed: 7, numRuns: 5 }).entries()) {
    const { phone, addZone, inside, crossings, route } = await trackedChild();
    await phone.report(HOME, ago(60));
    await addZone();
    const posts = atHome.map(
      (home, step) => () => phone.report(home ? HOME : AWAY, ago(50 - step)),
    );
    const all = fc.shuffledSubarray([...posts, ...posts], { minLength: 2 * posts.length });
    const [shuffled] = fc.sample(all, { seed: run, numRuns: 1 });

    expect(new Set(await Promise.all(shuffled.map((post) => post())))).toEqual(new Set([200]));
    expect(await inside()).toEqual([atHome.at(-1)]);
    expect(await route()).toHaveLength(atHome.length + 1);
    const titles = await crossings();
    expect(titles).toEqual(titles.map((_, n) => `Mia ${n % 2 ? 'arrived at' : 'left'} Home`));
  }
});

test('a moved zone is placed anew without an alert, and an eleventh is refused', async () => {
  const { owner, mia, phone, addZone, crossings } = await trackedChild();
  await phone.report(HOME, ago(5));
  const { id } = await addZone();
  const update = (body: object) => owner.call('updateZone', { id, body });
  expect(await update(AWAY)).toMatchObject({ inside: false });
  expect(await update({ radiusM: 500, name: ' Park ' })).toMatchObject({
    inside: true,
    name: 'Park',
  });
  expect(await crossings()).toEqual([]);
  await expect(update({ name: 'Pool', was: { name: 'Home' } })).rejects.toMatchObject({
    status: 409,
  });
  await expect(update({ radiusM: 49 })).rejects.toThrow('from 50 to 1000');
  await expect(update({ lat: 91 })).rejects.toThrow('A latitude');

  const add = () => owner.send('createZone', { body: homeZone(mia) });
  const answers = await Promise.all(Array.from({ length: LIMITS.zonesPerChild }, add));
  expect(answers.filter(({ status }) => status !== 200).map(({ status }) => status)).toEqual([422]);
  await owner.call('deleteZone', { id });
  expect((await add()).status).toBe(200);
});

test('locations and zones are hidden from children and from other families', async () => {
  const { mia, addZone } = await trackedChild();
  const zone = await addZone();
  const { owner: stranger } = await createFamily(server);
  const ofChild = [
    'getPosition',
    'getRoute',
    'getCareLink',
    'createCareLink',
    'revokeCareLink',
  ] as const;
  for (const name of [...ofChild, 'clearLocationHistory', 'updateZone', 'deleteZone'] as const) {
    const id = name.endsWith('Zone') ? zone.id : mia.id;
    expect((await mia.send(name, { id })).status).toBe(403);
    expect((await stranger.send(name, { id })).status).toBe(404);
  }
  expect((await stranger.send('createZone', { body: homeZone(mia) })).status).toBe(404);
});

test('a route covers the family’s day, and a long one is simplified with its ends and corners', async () => {
  const { mia, phone, route } = await trackedChild();
  await phone.report(HOME, '2027-01-03T22:59:59Z');
  await phone.report(HOME, '2027-01-03T23:00:00Z');
  expect((await route({ date: '2027-01-03' })).map(({ at }) => at)).toEqual([
    '2027-01-03T22:59:59.000Z',
  ]);

  await server.sql(
    `insert into location_points ("childId", at, lat, lng, "accuracyM")
      select $1, '2027-01-03T23:00:00Z'::timestamptz + n * interval '1 second',
        52.52 + least(n, 10500) * 1e-5 + n % 2 * 1e-4, 13.405 + greatest(n - 10500, 0) * 1e-5, 5
      from generate_series(1, 19999) n`,
    [mia.id],
  );
  const full = await route();
  const drawn = await route({ detail: 'simplified' });
  expect(full).toHaveLength(20_000);
  expect(drawn.length).toBeLessThanOrEqual(LIMITS.simplifiedRoutePoints);
  expect([drawn[0], drawn.at(-1)]).toEqual([full[0], full.at(-1)]);
  expect(drawn.some(({ lat, lng }) => lat > 52.6248 && lng < 13.4053)).toBe(true);
});

test('clearing deletes one child’s points and zone alerts, and old points go by themselves', async () => {
  const { owner, mia, phone, addChild, addZone, inside, crossings, position } =
    await trackedChild();
  const leo = await addChild('Leo');
  const leosPhone = await linkCareApp(owner, leo);
  const oldest = plusMs(START, -LIMITS.locationDays * DAY_MS);
  for (const at of [plusMs(oldest, -1000), oldest]) await leosPhone.report(HOME, at);
  await addZone();
  await phone.report(HOME, ago(9));
  await phone.report(AWAY, ago(8));

  await owner.call('clearLocationHistory', { id: mia.id });
  expect([await position(), await inside(), await crossings()]).toEqual([null, [null], []]);
  server.clock.set(ago(60));
  server.run(60 * 60_000);
  await forgetOldPoints(server.services, new AbortController().signal);
  const kept = await server.sql('select at from location_points where "childId" = $1', [leo.id]);
  expect(kept.map(({ at }) => new Date(at).toISOString())).toEqual([oldest]);
});

test('Traccar’s alarm raises one SOS however often it is posted, even with a dropped point', async () => {
  const { phone, snapshot } = await trackedChild();
  const press = (place: typeof HOME, at: string) => phone.report(place, at, { alarm: 'sos' });
  await Promise.all([press(HOME, ago(2)), press(HOME, ago(2))]);
  await press(AWAY, ago(-60));
  await phone.report(HOME, ago(1), { alarm: 'lowBattery' });
  expect((await snapshot()).sosEvents).toMatchObject([
    { ...HOME, at: START, positionAt: ago(2) },
    { ...HOME, at: ago(2), positionAt: ago(2) },
  ]);
});

test('once the trial has ended, posts get 200 and are not stored, and reads get 402', async () => {
  const { owner, mia, phone, position, snapshot } = await trackedChild({ trial: true });
  const later = plusMs(START, LIMITS.trialDays * DAY_MS);
  server.clock.set(later);
  expect(await phone.report(HOME, later)).toBe(200);
  expect(await phone.report(AWAY, later, { alarm: 'sos' })).toBe(200);
  for (const name of ['getPosition', 'getRoute'] as const) {
    expect((await owner.send(name, { id: mia.id })).status).toBe(402);
  }
  await owner.call('verifySubscription', { body: { receipt: 'local:active' } });
  expect([await position(), (await snapshot()).sosEvents]).toEqual([null, []]);
});

test('while locked, the history can still be cleared and the care app disconnected', async () => {
  const { owner, mia, phone, position, child } = await trackedChild({ trial: true });
  await phone.report(HOME, START);
  const later = plusMs(START, LIMITS.trialDays * DAY_MS);
  server.clock.set(later);
  await owner.call('clearLocationHistory', { id: mia.id });
  await owner.call('revokeCareLink', { id: mia.id });
  expect((await owner.send('createCareLink', { id: mia.id })).status).toBe(402);

  await owner.call('verifySubscription', { body: { receipt: 'local:active' } });
  expect([await phone.report(HOME, later), await position()]).toEqual([401, null]);
  expect((await child(mia)).locationClearedAt).toBe(later);
});

test('a crossing or an SOS from an earlier day names that day', async () => {
  const { phone, addZone, snapshot } = await trackedChild();
  await phone.report(HOME, ago(25 * 60));
  await addZone();
  await phone.report(AWAY, ago(24 * 60), { alarm: 'sos' });
  expect((await snapshot()).alerts.map(({ body }) => body)).toEqual([
    'The SOS button was pressed at 10:00 on 3 January. It arrived late.',
    'Seen by the care app at 10:00 on 3 January.',
  ]);
});
