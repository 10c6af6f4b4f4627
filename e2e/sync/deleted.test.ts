import { DAY_MS, MINUTE_MS, plusMs } from '@chores/core';
import { expect, test } from 'vitest';
import { queryKeyOf } from '../../app/src/offline/queries';
import { createFamily } from '../../server/test/support';
import { fromHome, HOME, homeZone, linkCareApp } from '../../server/test/support/careApp';
import { serverForFile } from '../../server/test/support/vitest';
import { caregiverDevice, down, eventually, working } from './devices';

const server = await serverForFile();
const POSITION = `"lat":${HOME.lat}`;

/** Every key and value on the device, and every answer that a screen could show. */
const allOn = ({ disk, client }) =>
  [
    ...[...disk.rows].flat(),
    ...client.queries.getQueriesData({}).map(([, data]) => JSON.stringify(data)),
  ].join();

/** Opens every screen that keeps an answer. */
async function browse({ client }, children) {
  const read = (name, input) =>
    client.queries.fetchQuery({
      queryKey: queryKeyOf(name, input, false),
      queryFn: () => client.call(name, input),
    });
  const list = (name, input = {}) =>
    client.queries.fetchInfiniteQuery({
      queryKey: queryKeyOf(name, input, true),
      queryFn: () => client.call(name, input),
      initialPageParam: null,
    });
  for (const name of ['listActivity', 'listAlerts', 'listProposals']) await list(name);
  await read('listCaregivers', {});
  for (const { id } of children) {
    for (const name of ['getReport', 'getRoute', 'getPosition', 'getCareLink']) {
      await read(name, { id });
    }
    await list('listPoints', { id });
    await list('listActivity', { query: { childId: id } });
  }
}

/** Mia has a history of every kind and Leo a bonus. Alex's device has shown it all. */
async function browsedFamily() {
  const family = await createFamily(server);
  const { owner } = family;
  const [mia, leo] = [await family.addChild('Mia'), await family.addChild('Leo')];
  const id = (await family.addTask(mia, { title: 'Tidy the attic' })).on(
    (await family.snapshot()).today,
  );
  await mia.call('tickInstance', { id, body: { note: 'Found a spider' } });
  await mia.call('createProposal', { body: { text: 'A pony' } });
  await owner.call('adjustPoints', {
    id: mia.id,
    body: { delta: 5, note: 'Brave at the dentist' },
  });
  await owner.call('adjustPoints', { id: leo.id, body: { delta: 5, note: 'Shared his cake' } });
  await owner.call('createZone', { body: homeZone(mia) });
  const phone = await linkCareApp(owner, mia);
  await phone.report(fromHome(400), plusMs(server.clock.now(), -9 * MINUTE_MS));
  await phone.report(HOME, plusMs(server.clock.now(), -MINUTE_MS));

  const alex = await family.addCaregiver();
  const device = await caregiverDevice(server, alex);
  await browse(device, [mia, leo]);
  for (const text of ['spider', 'pony', 'dentist', 'Mia arrived', POSITION]) {
    expect([...device.disk.rows.values()].join()).toContain(text);
  }
  return { ...family, mia, leo, alex, device };
}

const holdsNothingOf = (device, pattern) =>
  eventually(() => expect(allOn(device)).not.toMatch(pattern));

test.each(['open', 'closed'])(
  'a deleted child leaves a device whose app is %s, and a sibling stays',
  async (app) => {
    const { owner, mia, leo, device } = await browsedFamily();
    const ofMia = new RegExp(`Mia|spider|pony|dentist|attic|"lat"|${mia.id}`);
    device.client.selectChild(mia.id);
    if (app === 'closed') device.client.stop();
    await owner.call('deleteChild', { id: mia.id });
    if (app === 'closed') await device.restart();
    await holdsNothingOf(device, ofMia);

    device.network = down;
    await device.restart();
    for (const key of [
      ['listActivity', {}],
      ['listPoints', { id: leo.id }],
    ]) {
      const shown = () => device.client.queries.getQueryData(queryKeyOf(...key, true));
      await eventually(() => expect(JSON.stringify(shown())).toContain('Shared his cake'));
    }
    expect(allOn(device)).not.toMatch(ofMia);
  },
);

test('pages that were stored about a child who is already gone leave at launch', async () => {
  const { owner, mia, device } = await browsedFamily();
  const pages = [...device.disk.rows].filter(([key]) => key.includes('/query/recent/'));
  await owner.call('deleteChild', { id: mia.id });
  await holdsNothingOf(device, 'Mia');
  for (const [key, text] of pages) device.disk.rows.set(key, text);
  device.network = down;
  await device.restart();
  await holdsNothingOf(device, new RegExp(`Mia|dentist|${mia.id}`));
});

test('a cleared location history takes its routes and zone alerts along', async () => {
  const { owner, mia, device } = await browsedFamily();
  await owner.call('clearLocationHistory', { id: mia.id });
  await holdsNothingOf(device, /Mia arrived|"accuracyM"/);
  expect(allOn(device)).toContain('dentist');
});

test('positions leave after 30 days, even offline', async () => {
  const { device } = await browsedFamily();
  device.network = down;
  device.clockErrorMs = 29 * DAY_MS;
  await device.restart();
  await eventually(() => expect(device.client.queries.getQueriesData({})).not.toEqual([]));
  expect(allOn(device)).toContain('"accuracyM"');
  device.clockErrorMs = 31 * DAY_MS;
  await holdsNothingOf(device, '"accuracyM"');
});

test.each(['before', 'after'])(
  'nothing of a family stays with a removed caregiver who hears of it %s starting another',
  async (when) => {
    const { owner, mia, alex, device } = await browsedFamily();
    const { id: familyId } = device.view().family;
    const ofFamily = new RegExp(`Mia|Leo|Sam|Unsent|${mia.id}|${familyId}`);
    device.network = down;
    await device.edit('adjustPoints', { id: mia.id, body: { delta: 1, note: 'Unsent' } });
    await owner.call('removeCaregiver', { id: alex.id });
    if (when === 'before') {
      device.network = working;
      await holdsNothingOf(device, ofFamily);
      expect(device.session().notice).toMatch('waiting to be sent are gone');
    }
    const elsewhere = await caregiverDevice(server, alex);
    await elsewhere.client.createFamily({ name: 'Next', displayName: 'Alex', timeZone: 'UTC' });
    await device.sync();
    expect(device.state()).toMatchObject({ refused: [], view: { family: { name: 'Next' } } });
    await holdsNothingOf(device, ofFamily);
  },
);
