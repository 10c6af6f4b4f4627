import { applyDifference, changeId, type Snapshot } from '@chores/core';
import { expect, test, vi } from 'vitest';
import { dice, randomEdit } from '../../core/test/randomEdits';
import { createFamily } from './support';
import { fromHome, HOME, homeZone, linkCareApp } from './support/careApp';
import { choresOn, copyTask, MON, TUE } from './support/chores';
import { connectLive } from './support/live';
import { serverForFile } from './support/vitest';

const server = await serverForFile();
const { setUp, goTo } = choresOn(server);
const SEEDS = Array.from({ length: Number(process.env.SYNC_SEEDS ?? 2) }, (_, index) => index + 1);

const since = async (client, { version }) =>
  (await client.send('getSnapshot', { query: { since: String(version) } })).body;

test('a write counts from its Made-At, and a tick stands against a later deletion', async () => {
  const { family, owner, mia, task, id } = await setUp();
  server.clock.set(`${MON}T17:00:00Z`);
  await owner.call('deleteTask', { id: task.id });
  goTo(TUE);
  const evening = (hour) => ({ 'made-at': `${MON}T${hour}:00:00+01:00` });
  await mia.call('tickInstance', { id, body: {} }, evening(17));
  await owner.call('approveInstance', { id, body: {} }, evening(21));
  expect(await family.child(mia)).toMatchObject({ points: 10, streakDays: 1 });
  expect((await owner.call('listActivity')).items[0]).toMatchObject({
    at: `${MON}T20:00:00.000Z`,
    summary: 'approved “Make bed”',
    what: { kind: 'approved', title: 'Make bed' },
  });
  expect(
    (await owner.send('undoInstance', { id }, { 'made-at': 'last night' })).error.fields,
  ).toHaveProperty('Made-At');
});

test('a late edit brings back nothing of a child who has been deleted since', async () => {
  const { family, owner, mia, task, edit } = await setUp();
  const leo = await family.addChild('Leo');
  await edit({ childIds: [mia.id, leo.id] });
  goTo(TUE);
  await edit({ childIds: [mia.id] });
  await owner.call('deleteChild', { id: leo.id });
  await owner.call(
    'updateTask',
    { id: task.id, body: { title: 'Bed' } },
    { 'made-at': `${MON}T18:00:00Z` },
  );
  expect(
    JSON.stringify(await server.sql('select * from tasks where id = $1', [task.id])),
  ).not.toContain(leo.id);
});

test('an SOS gets through whatever year its device is in', async () => {
  const { mia } = await setUp();
  for (const year of ['0000', '1970', '9999']) {
    expect((await mia.send('sendSos', {}, { 'made-at': `${year}-06-01T00:00:00Z` })).status).toBe(
      200,
    );
  }
});

test('a field that a route does not know is refused by name, wherever it stands', async () => {
  const { owner, task, id } = await setUp();
  for (const [name, input, field] of [
    ['updateTask', { id: task.id, body: { points: 3, everyWeeks: 2 } }, 'everyWeeks'],
    ['approveInstances', { body: { items: [{ id, sticker: 'star' }] } }, 'items.0.sticker'],
    ['excuseInstance', { id, body: { reason: 'Ill' } }, 'reason'],
    ['listAlerts', { query: { limit: '5' } }, 'limit'],
  ]) {
    const { status, error } = await owner.send(name, input);
    expect([status, Object.keys(error.fields)]).toEqual([400, [field]]);
  }
});

test('a backlog is applied in order, shares its keys with the routes, and stops at a clash', async () => {
  const { family, owner, mia, task, id } = await setUp();
  const bonus = { id: mia.id, body: { delta: 5, note: 'Kind' } };
  await owner.call('adjustPoints', bonus, { 'idempotency-key': 'a' });
  await owner.call('excuseInstance', { id, body: {} }, { 'idempotency-key': 'b' });
  const edits = [
    ['adjustPoints', bonus],
    ['excuseInstance', { id }],
    ['adjustPoints', { ...bonus, body: { delta: -50, note: 'Rude' } }],
    ['deleteFamily', { id: family.id }],
    ['sendSos', {}],
    ['adjustPoints', bonus],
    ['updateTask', { id: task.id, body: { points: 1, was: { points: 2 } } }],
    ['adjustPoints', bonus],
  ].map(([name, input], index) => ({ key: 'abcdefgh'[index], name, input }));

  for (let sent = 0; sent < 2; sent++) {
    const { results } = await owner.call('sendEdits', { body: { edits } });
    expect(results.map(({ status }) => status)).toEqual([200, 200, 422, 400, 403, 200, 409]);
    expect(await family.child(mia)).toMatchObject({ points: 10 });
  }
});

test('an approval reaches each device as a small difference, whatever the family holds', async () => {
  const { family, owner, mia, task, tick } = await setUp();
  const leo = await family.addChild('Leo');
  await copyTask(server, task.id, 60);
  for (let day = 10; day < 30; day++) await family.addTask(mia, { dueDate: `2027-01-${day}` });
  goTo(TUE);
  const { id } = await tick(TUE);
  const before = await family.snapshot();
  const [sam, sibling] = [await connectLive(owner), await connectLive(leo)];
  await owner.call('approveInstance', { id, body: {} }, { 'idempotency-key': 'k' });

  await vi.waitFor(() => expect([sam.messages.length, sibling.messages.length]).toEqual([2, 2]));
  const { difference } = sam.messages[1];
  expect(JSON.stringify(sam.messages[1]).length).toBeLessThan(4096);
  expect(difference.changeIds).toEqual([changeId(owner.id, 'k')]);
  expect(applyDifference(before, difference)).toEqual(await family.snapshot());
  expect(sibling.messages[1].difference).toMatchObject({ put: {}, remove: {} });
  expect(JSON.stringify(sibling.messages)).not.toContain(mia.id);
  for (const live of [sam, sibling]) live.close();
});

test('a version that is too old, unknown or from before a deletion gets the whole snapshot', async () => {
  const { family, owner, mia } = await setUp();
  const before = await family.snapshot();
  expect(await since(owner, before)).toMatchObject({ difference: { put: {} } });
  for (const version of [1, before.version + 1])
    expect(await since(owner, { version })).toHaveProperty('family');
  await owner.call('deleteChild', { id: mia.id });
  expect(await since(owner, before)).toMatchObject({ children: [] });
  expect(await server.sql('select from differences where "familyId" = $1', [family.id])).toEqual(
    [],
  );
});

test.each(SEEDS)(
  'history %i: differences add up to the whole snapshot, for every viewer',
  async (seed) => {
    const roll = dice(seed);
    const family = await createFamily(server, { trial: seed % 2 === 0 });
    const { owner } = family;
    const [mia, leo] = [await family.addChild(), await family.addChild('Leo')];
    await family.addTask([mia, leo], { takeTurns: true });
    await family.addTask([mia, leo], { title: 'Read' });
    await owner.call('createZone', { body: homeZone(mia) });
    const phone = await linkCareApp(owner, mia);
    const viewers = [owner, await family.addCaregiver(), mia, leo];
    const views: Snapshot[] = await Promise.all(viewers.map((one) => one.call('getSnapshot')));
    const later = (hours: number) =>
      new Date(Date.parse(server.clock.now()) + hours * 3_600_000).toISOString();

    // The writes that are no commands.
    const OTHERS = [
      () => phone.report(roll.chance(50) ? HOME : fromHome(900), server.clock.now()),
      () => phone.report(HOME, server.clock.now(), { alarm: 'sos' }),
      () => owner.send('clearLocationHistory', { id: mia.id }),
      () =>
        owner.send('verifySubscription', {
          body: { receipt: `local:${roll.pick(['active', 'active', 'expired'])}` },
        }),
      () =>
        family
          .addChild('Noor')
          .then(({ id }) => owner.send(roll.pick(['unpairChild', 'deleteChild']), { id })),
      () =>
        family
          .addCaregiver('Robin')
          .then(({ id }) => roll.chance(70) && owner.send('removeCaregiver', { id })),
      () =>
        owner
          .call('handOverOwnership', { id: viewers[1].id })
          .then(() => viewers[1].call('handOverOwnership', { id: owner.id })),
    ];

    let differences = 0;
    for (let step = 0; step < 130; step++) {
      server.clock.set(later(roll.chance(8) ? 20 : 0.1));
      const sender = roll.below(viewers.length);
      const edit = randomEdit(views[sender], roll, { zones: ['Asia/Tokyo', 'America/Denver'] });
      const madeAt = later(roll.chance(25) ? -roll.below(60) : 0);
      if (roll.chance(10))
        await roll
          .pick(OTHERS)()
          .catch((error) => expect(error.status).toBe(402));
      else if (edit)
        expect((await viewers[sender].send(...edit, { 'made-at': madeAt })).status).toBeLessThan(
          500,
        );

      for (const [index, viewer] of viewers.entries()) {
        if (roll.chance(60)) continue;
        const answer = await since(viewer, views[index]);
        const whole = await viewer.call('getSnapshot');
        if (answer.difference) {
          differences += 1;
          expect(applyDifference(views[index], answer.difference), `step ${step}`).toEqual(whole);
        }
        views[index] = whole;
      }
    }
    expect(differences).toBeGreaterThan(80);
  },
  300_000,
);

test('lists that a snapshot cuts to a page stay right through differences', async () => {
  const { family, owner, mia } = await setUp();
  let view = await family.snapshot();
  const first = await mia.call('sendSos', { body: {} });
  for (let count = 0; count <= 52; count++) {
    const { id } = count < 52 ? await mia.call('sendSos', { body: {} }) : first;
    await owner.call('acknowledgeSos', { id });
    if (count % 13 === 0) view = applyDifference(view, (await since(owner, view)).difference);
  }
  expect(view).toEqual(await family.snapshot());
  expect(view.sosEvents).toHaveLength(50);
});
