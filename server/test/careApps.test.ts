import { expect, test } from 'vitest';
import { ApiClient } from '../src/client/apiClient';
import { createFamily, START } from './support';
import { careApp, HOME, linkCareApp } from './support/careApp';
import { serverForFile } from './support/vitest';

const PUBLIC_URL = 'https://chores.example.com';
const server = await serverForFile({ env: { PUBLIC_URL } });
const { owner, addChild, snapshot } = await createFamily(server);
const mia = await addChild();

const AT = '2027-01-04T08:30:00.000Z';
const SECONDS = Date.parse(AT) / 1000;
const POINT = { ...HOME, accuracyM: 12, at: AT };
const WHERE = 'lat=52.52&lon=13.405';
const FORM = 'application/x-www-form-urlencoded';

/** Sends a request with a new secret in place of SECRET, and gives the answer and what was stored. */
async function post(path: string, { method = 'POST', body = '', type = 'application/json' } = {}) {
  await owner.call('clearLocationHistory', { id: mia.id });
  const { secret } = await linkCareApp(owner, mia);
  const response = await fetch(server.url + path.replace('SECRET', secret), {
    method,
    body: body.replace('SECRET', secret) || undefined,
    headers: { 'content-type': type, authorization: `Basic ${btoa(`anyone:${secret}`)}` },
  });
  const { position } = await owner.call('getPosition', { id: mia.id });
  return [response.status, await response.text(), position];
}

test.each([
  [`${WHERE}&accuracy=12&timestamp=${SECONDS}`, POINT],
  [`${WHERE}&accuracy=12&timestamp=${SECONDS}000`, POINT],
  [`${WHERE}&accuracy=12&timestamp=2027-01-04T09:30:00%2B01:00`, POINT],
  ['location=52.52,13.405&accuracy=12&timestamp=2027-01-04+08:30:00', POINT],
  [`${WHERE}&hdop=3`, { ...HOME, accuracyM: null, at: START }],
  [`${WHERE}&accuracy=-1&timestamp=${SECONDS}`, { ...POINT, accuracyM: null }],
  [`timestamp=${SECONDS}&batt=40`, null],
  ['lat=&lon=', null],
  ['lat=91&lon=0', null],
  ['lat=NaN&lon=Infinity', null],
  [`${WHERE}&timestamp=soon`, null],
  [`${WHERE}&timestamp=1e300`, null],
])('Traccar Client sends %s in a query or a form', async (fields, stored) => {
  const answer = [200, '', stored];
  expect(await post(`/care/traccar?deviceid=SECRET&${fields}`, { method: 'GET' })).toEqual(answer);
  expect(await post('/care/traccar', { body: `id=SECRET&${fields}`, type: FORM })).toEqual(answer);
});

test('Traccar Client sends JSON, with its alarm in either place', async () => {
  const coords = { latitude: HOME.lat, longitude: HOME.lng, accuracy: 12 };
  const send = (location: object) =>
    post('/care/traccar', { body: JSON.stringify({ device_id: 'SECRET', location }) });
  expect(await send({ timestamp: AT, coords, extras: { alarm: 'sos' } })).toEqual([200, '', POINT]);
  expect(await send({ timestamp: 'soon', coords: null, alarm: 'sos' })).toEqual([200, '', null]);
  expect((await snapshot()).sosEvents).toMatchObject([{ lat: null }, { lat: HOME.lat }]);
  expect(await post('/care/traccar?id=SECRET', { body: '{"cut' })).toEqual([200, '', null]);
});

const ownTracks = (fields: object) =>
  JSON.stringify({ _type: 'location', lat: 52.52, lon: 13.405, acc: 12, tst: SECONDS, ...fields });

test.each([
  [ownTracks({}), POINT],
  [ownTracks({ acc: 0 }), { ...POINT, accuracyM: null }],
  [ownTracks({ tst: 0 }), null],
  [ownTracks({ lat: null }), null],
  [ownTracks({ _type: 'waypoint' }), null],
  ['null', null],
  ['', null],
])('OwnTracks sends %s', async (body, stored) => {
  expect(await post('/care/owntracks', { body })).toEqual([200, '[]', stored]);
});

test('the set-up links carry the public address and the secret', async () => {
  const { secret, traccarUrl, ownTracksUrl } = await owner.call('createCareLink', { id: mia.id });
  expect(Object.fromEntries(new URL(traccarUrl).searchParams)).toMatchObject({
    url: `${PUBLIC_URL}/care/traccar`,
    id: secret,
  });
  expect(JSON.parse(atob(new URL(ownTracksUrl).searchParams.get('inline') ?? ''))).toMatchObject({
    url: `${PUBLIC_URL}/care/owntracks`,
    password: secret,
  });
});

test('a secret only posts, is stored nowhere, and ends when replaced or revoked', async () => {
  const state = async () => (await owner.call('getCareLink', { id: mia.id })).state;
  const replaced = await linkCareApp(owner, mia);
  const { secret } = await owner.call('createCareLink', { id: mia.id }, { 'idempotency-key': 'k' });
  const phone = careApp(server.url, secret);
  expect([await replaced.report(HOME, AT), await state()]).toEqual([401, 'waiting']);
  expect([await phone.report(HOME, AT), await state()]).toEqual([200, 'connected']);

  const reader = new ApiClient(server.url, secret);
  expect((await reader.send('getPosition', { id: mia.id })).status).toBe(401);
  for (const table of ['care_links', 'answers']) {
    expect(JSON.stringify(await server.sql(`select * from ${table}`))).not.toContain(secret);
  }

  await owner.call('revokeCareLink', { id: mia.id });
  expect([await phone.report(HOME, AT), await state()]).toEqual([401, 'none']);
  expect((await fetch(`${server.url}/care/owntracks`, { method: 'POST' })).status).toBe(401);
});

test('the care routes are in the OpenAPI document', async () => {
  const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();
  expect(Object.keys(paths['/care/traccar'])).toEqual(['get', 'post']);
  expect(paths['/care/owntracks'].post.security).toEqual([{ careSecret: [] }]);
});

test('a link is replaced or revoked only while it is the one that was shown', async () => {
  const { id } = await addChild('Leo');
  const shown = async () => (await owner.call('getCareLink', { id })).linkId;
  const none = await shown();
  const { linkId } = await owner.call('createCareLink', { id, query: { shownAs: none } });
  for (const name of ['createCareLink', 'revokeCareLink']) {
    const { status, body } = await owner.send(name, { id, query: { shownAs: none } });
    expect([status, body.error.code, await shown()]).toEqual([409, 'care_link_changed', linkId]);
  }
  await owner.call('revokeCareLink', { id, query: { shownAs: linkId } });
  expect(await shown()).toBe(none);
});
