import { EVERY_NOTIFICATION, LIMITS, localReceipt } from '@chores/core';
import { expect, test } from 'vitest';
import { addAlerts, createFamily, createAccount } from './support';
import { serverForFile } from './support/vitest';

const server = await serverForFile();
const MONDAY = '2027-01-04';

async function household() {
  const family = await createFamily(server);
  const [alex, mia, leo] = [
    await family.addCaregiver(),
    await family.addChild('Mia'),
    await family.addChild('Leo'),
  ];
  /** Who is pushed what happens in `act`, by the kind of push. */
  async function pushedBy(act) {
    await server.sweep();
    server.pushes.length = 0;
    await act();
    await server.sweep();
    const names = { [family.owner.id]: 'Sam', [alex.id]: 'Alex' };
    return server.pushes
      .filter(({ familyId }) => familyId === family.id)
      .flatMap(({ kind, recipientIds }) =>
        recipientIds.filter((id) => names[id]).map((id) => `${kind}: ${names[id]}`),
      )
      .sort();
  }
  async function tick(child) {
    const task = await family.addTask(child);
    return child.call('tickInstance', { id: task.on(MONDAY), body: {} });
  }
  return { family, sam: family.owner, alex, mia, leo, pushedBy, tick };
}

const unread = async (person) =>
  (await person.call('getSnapshot')).alerts.filter(({ read }) => !read).map(({ type }) => type);
const change = (person, body) => person.call('changeNotifications', { body });

test('each caregiver has their own read state, and it changes their snapshot’s tag', async () => {
  const { sam, alex, mia, tick } = await household();
  await tick(mia);
  const [{ id }] = (await sam.call('listAlerts')).items;
  const etag = (await alex.send('getSnapshot')).headers.get('etag');
  await alex.call('markAlertsRead', { body: { id } });

  expect((await alex.send('getSnapshot', {}, { 'if-none-match': etag })).status).toBe(200);
  expect(await unread(alex)).toEqual([]);
  expect(await unread(sam)).toEqual(['approval', 'caregiver_joined']);
});

test('marking all as read spares what arrived after the tap, and other families', async () => {
  const { sam, mia, tick } = await household();
  const other = await household();
  const [{ seq }] = (await sam.call('listAlerts')).items;
  await tick(mia);
  await sam.call('markAlertsRead', { body: { upTo: seq } });
  expect(await unread(sam)).toEqual(['approval']);

  const [{ id }] = (await other.sam.call('listAlerts')).items;
  await sam.call('markAlertsRead', { body: { id } });
  await sam.call('markAlertsRead', { body: {} });
  expect(await unread(sam)).toEqual([]);
  expect(await server.sql('select "readBy" from alerts where id = $1', [id])).toEqual([
    { readBy: [other.alex.id] },
  ]);
});

test('alerts are paged newest first, and can be read after the subscription has expired', async () => {
  const { family, sam, mia, tick } = await household();
  await tick(mia);
  await addAlerts(server, family.id, 120);
  server.clock.set('2027-01-12T09:00:00Z');
  await sam.call('verifySubscription', { body: { receipt: localReceipt('expired') } });
  expect((await sam.send('changeNotifications', { body: {} })).status).toBe(402);
  await sam.call('markAlertsRead', { body: {} });

  const pages = [await sam.call('listAlerts')];
  while (pages.at(-1).next) {
    pages.push(await sam.call('listAlerts', { query: { cursor: pages.at(-1).next } }));
  }
  const stored = await server.sql('select id from alerts where "familyId" = $1 order by seq desc', [
    family.id,
  ]);
  expect(pages[0].items).toHaveLength(LIMITS.pageSize);
  expect(pages.flatMap(({ items }) => items)).toMatchObject(
    stored.map(({ id }) => ({ id, read: true })),
  );
});

test('a new caregiver gets everything, but only what still waits is unread for them', async () => {
  const { family, mia, tick, pushedBy } = await household();
  await tick(mia);
  server.clock.set('2027-01-04T10:00:00Z');
  let gran;
  const told = await pushedBy(async () => (gran = await family.addCaregiver('Gran')));

  expect(told).toEqual(['caregiver_joined: Alex', 'caregiver_joined: Sam']);
  expect(server.pushes.flatMap(({ recipientIds }) => recipientIds)).not.toContain(gran.id);
  expect((await gran.call('getSnapshot')).me.notifications).toEqual(EVERY_NOTIFICATION);
  expect(await unread(gran)).toEqual(['approval']);
  expect((await gran.call('listAlerts')).items.filter(({ read }) => !read)).toHaveLength(1);
});

test('a muted kind or child is listed without a push or a badge, for that caregiver only', async () => {
  const { alex, mia, leo, tick, pushedBy } = await household();
  await change(alex, { mute: { childIds: [mia.id] } });
  expect(await pushedBy(() => tick(mia))).toEqual(['approval: Sam']);
  expect(await unread(alex)).toEqual([]);
  expect(await pushedBy(() => tick(leo))).toEqual(['approval: Alex', 'approval: Sam']);

  await change(alex, { mute: { types: ['approval'] } });
  expect(await pushedBy(() => tick(leo))).toEqual(['approval: Sam']);
  expect(await change(alex, { unmute: { types: ['approval'] } })).toEqual({
    ...EVERY_NOTIFICATION,
    mutedChildIds: [mia.id],
  });
  expect((await alex.call('listAlerts')).items).toHaveLength(4);
});

test('quiet hours run past midnight, on the caregiver’s own clock', async () => {
  const { sam, alex, mia, tick, pushedBy } = await household();
  const night = { from: '22:00', to: '07:00' };
  await change(sam, { quietHours: { ...night, timeZone: 'Europe/Berlin' } });
  await change(alex, { quietHours: { ...night, timeZone: 'america/new_york' } });

  for (const [now, told] of [
    ['2027-01-04T11:59:00Z', ['approval: Sam']],
    ['2027-01-04T12:00:00Z', ['approval: Alex', 'approval: Sam']],
    ['2027-01-04T21:00:00Z', ['approval: Alex']],
  ]) {
    server.clock.set(now);
    expect(await pushedBy(() => tick(mia)), now).toEqual(told);
  }
  expect(await unread(alex)).toHaveLength(3);
});

test('nothing mutes an SOS, or the news of who is answering it', async () => {
  const { sam, alex, mia, pushedBy } = await household();
  await change(alex, {
    mute: { childIds: [mia.id] },
    quietHours: { from: '09:00', to: '11:00', timeZone: 'Europe/Berlin' },
  });
  const muting = await alex.send('changeNotifications', { body: { mute: { types: ['sos'] } } });
  expect(muting.error?.message).toBe('An SOS, or a disconnected care app, cannot be muted.');

  let sos;
  const told = await pushedBy(async () => (sos = await mia.call('sendSos', { body: {} })));
  expect(told).toEqual(['sos: Alex', 'sos: Sam']);
  expect(await unread(alex)).toEqual(['sos']);
  expect(await pushedBy(() => sam.call('acknowledgeSos', { id: sos.id }))).toEqual([
    'sos_acknowledged: Alex',
  ]);
});

test('settings that could not work are refused', async () => {
  const { sam } = await household();
  const hours = { from: '22:00', to: '07:00', timeZone: 'Europe/Berlin' };
  const { accountId } = await createAccount(server);
  for (const [body, status] of [
    [{ quietHours: { ...hours, timeZone: 'Mars/Olympus' } }, 400],
    [{ quietHours: { ...hours, to: '22:00' } }, 400],
    [{ mute: { childIds: [accountId] } }, 404],
  ]) {
    expect((await sam.send('changeNotifications', { body })).status).toBe(status);
  }
  expect((await sam.call('getSnapshot')).me.notifications).toEqual(EVERY_NOTIFICATION);
});
