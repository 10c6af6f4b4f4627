// What each release stored on a device is kept in releases/, and is never rewritten. To add the
// present release's: KEEP_DEVICES=1 npm run test:unit -- e2e/sync/releases.test.ts
import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { changeId, COMMAND_NAMES, snapshot } from '@chores/core';
import { expect, test } from 'vitest';
import { fromFirstRelease } from '../../app/src/offline/firstRelease';
import { memoryDisk } from '../../app/test/memoryDevice';
import { version } from '../../package.json';
import { serverForFile } from '../../server/test/support/vitest';
import { down, openDevice } from './devices';
import { keptFamily, makeEveryEdit } from './everyEdit';

const server = await serverForFile();
const FOLDER = new URL('releases/', import.meta.url);
const releases = readdirSync(FOLDER);
const textOf = (file) => readFileSync(new URL(file, FOLDER), 'utf8');

const editsIn = ({ rows }) =>
  Object.entries(rows)
    .filter(([key]) => key.includes('/edit/'))
    .map(([, text]) => JSON.parse(text).value)
    .sort((a, b) => a.order - b.order);

/** A release's devices, moved to a new copy of their family, whose ids differ. */
function movedTo(ids, file) {
  const old = JSON.parse(textOf(file));
  const renamed = Object.keys(old.ids).map((name) => [old.ids[name], ids[name]]);
  for (const { key, name, input } of editsIn(old.parent)) {
    if (name.startsWith('create')) renamed.push([input.body.id, randomUUID()]);
    renamed.push([changeId(old.ids.sam, key), changeId(ids.sam, key)]);
  }
  return JSON.parse(renamed.reduce((text, [from, to]) => text.replaceAll(from, to), textOf(file)));
}

async function openOffline(app, { session, rows }) {
  const disk = memoryDisk();
  await disk.vault.write(session);
  for (const [key, text] of Object.entries(rows)) disk.rows.set(key, text);
  return openDevice(server, { app, disk, network: down });
}

async function expectAllSent(family, devices) {
  for (const device of devices) {
    await device.sync();
    expect(device.state().refused).toEqual([]);
  }
  const { children, sosEvents } = await family.snapshot();
  expect(children.map(({ name, points }) => [name, points]).sort()).toEqual([
    ['Leo', 0],
    ['Mia', 103],
  ]);
  expect(sosEvents).toHaveLength(2);
}

test.runIf(process.env.KEEP_DEVICES)('this release’s devices are written down', async () => {
  const { ids } = await keptFamily(server);
  const [sam, mia] = [await openDevice(server), await openDevice(server, { app: 'child' })];
  await sam.client.signInWith({ token: ids.samsToken, ownerId: ids.account, email: null });
  await mia.client.signInWith({ token: ids.miasToken, ownerId: ids.mia, email: null });
  sam.network = mia.network = down;
  await makeEveryEdit(ids, sam, mia);
  const stored = async ({ disk }) => ({
    session: await disk.vault.read(),
    rows: Object.fromEntries(disk.rows),
  });
  const kept = { ids, parent: await stored(sam), child: await stored(mia) };
  writeFileSync(new URL(`${version}.json`, FOLDER), `${JSON.stringify(kept, null, 2)}\n`);
});

test('the kept devices hold every kind of edit', () => {
  const edits = releases
    .map((file) => JSON.parse(textOf(file)))
    .flatMap(({ parent, child }) => [...editsIn(parent), ...editsIn(child)]);
  expect(new Set(edits.map(({ name }) => name))).toEqual(new Set(COMMAND_NAMES));
});

test.each(releases)('devices of %s open offline, and then send all they hold', async (file) => {
  const { family, ids } = await keptFamily(server);
  const kept = movedTo(ids, file);
  const devices = [];
  for (const app of ['parent', 'child']) {
    const device = await openOffline(app, kept[app]);
    expect(device.session().stage).toBe('family');
    expect(device.state().queued).toMatchObject(
      editsIn(kept[app]).map(({ key, name, input }) => ({ key, name, input })),
    );
    devices.push(device);
  }
  expect(devices[0].view().family.name).toBe('The Lees');
  await expectAllSent(family, devices);
});

test('a cache that lacks a field of a later release is fetched again, and no edit is lost', async () => {
  const { family, ids } = await keptFamily(server);
  const { parent, child } = movedTo(ids, releases[0]);
  const key = `${ids.account}/family/snapshot`;
  parent.rows[key] = parent.rows[key].replace(/"seq":\d+,/g, '');
  const sam = await openOffline('parent', parent);
  // Those that the queued edits will raise have no number yet.
  expect(sam.view().alerts.filter(({ seq }) => seq > 0)).toEqual([]);
  await expectAllSent(family, [sam, await openOffline('child', child)]);
  expect(sam.view().alerts).toEqual((await family.snapshot()).alerts);
});

test('the caches of 0.1.0 are read with nothing left out', () => {
  const kept = JSON.parse(textOf('0.1.0.json'));
  for (const { rows } of [kept.parent, kept.child]) {
    const key = Object.keys(rows).find((one) => one.endsWith('/snapshot'));
    const { snapshot: stored } = JSON.parse(rows[key]).value;
    expect(snapshot.safeParse(fromFirstRelease(stored)).error).toBeUndefined();
  }
});
