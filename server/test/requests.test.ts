import { endpoints } from '@chores/core';
import { expect, test } from 'vitest';
import { connectLive, createFamily } from './support';
import { serverForFile } from './support/vitest';

const server = await serverForFile();
const MONDAY = '2027-01-04';

test('a repeated key gets its first answer, and the snapshot says that it is included', async () => {
  const { owner, addChild, child } = await createFamily(server);
  const mia = await addChild();
  const adjust = (delta: number, key: string) =>
    owner.send(
      'adjustPoints',
      { id: mia.id, body: { delta, note: 'x' } },
      { 'idempotency-key': key },
    );

  expect((await adjust(-5, 'early')).status).toBe(422);
  const repeats = await Promise.all([adjust(5, 'gift'), adjust(5, 'gift'), adjust(5, 'gift')]);
  expect(new Set(repeats.map(({ body }) => JSON.stringify(body))).size).toBe(1);
  expect((await adjust(-5, 'early')).status).toBe(422);
  expect((await child(mia)).points).toBe(5);
  const { appliedKeys } = await owner.call('getSnapshot', { query: { keys: 'early,gift,unsent' } });
  expect(appliedKeys).toEqual(['gift']);
});

test('the snapshot answers 304 until a change, which the live connection announces', async () => {
  const family = await createFamily(server);
  const live = await connectLive(family.owner);
  const etag = (await family.owner.send('getSnapshot')).headers.get('etag') ?? '';
  const again = () => family.owner.send('getSnapshot', {}, { 'if-none-match': etag });
  expect((await again()).status).toBe(304);
  await family.addChild();
  expect((await again()).status).toBe(200);
  const { version } = await family.snapshot();
  await expect.poll(() => live.messages.at(-1)).toEqual({ type: 'changed', version });
  live.close();
});

test('neither a sibling nor another family reaches a child’s work', async () => {
  const [family, other] = [await createFamily(server), await createFamily(server)];
  const [mia, leo] = [await family.addChild(), await family.addChild('Leo')];
  const task = await family.addTask(mia);
  const id = task.on(MONDAY);
  for (const outsider of [leo, other.owner]) {
    expect((await outsider.send('tickInstance', { id })).status).toBe(404);
    expect((await outsider.send('listPoints', { id: mia.id })).status).toBe(404);
    expect(JSON.stringify(await outsider.call('getSnapshot'))).not.toContain(mia.id);
  }
  expect((await mia.send('approveInstance', { id })).status).toBe(403);
  await expect(other.addTask(mia)).rejects.toMatchObject({ status: 404 });
  await expect(other.addTask(await other.addChild(), { id: task.id })).rejects.toMatchObject({
    status: 409,
  });
});

test.each([
  ['title', { title: '   ' }],
  ['title', { title: 'a\u0000b' }],
  ['title', { title: 'x'.repeat(61) }],
  ['points', { points: 501 }],
  ['weekdays', { weekdays: [] }],
  ['dueDate', { dueDate: '2027-02-30' }],
  ['dueTime', { dueTime: '25:00' }],
])('a bad %s is named in a 400: %j', async (field, fields) => {
  const family = await createFamily(server);
  await expect(family.addTask(await family.addChild(), fields)).rejects.toMatchObject({
    status: 400,
    details: { fields: { [field]: expect.any(String) } },
  });
});

test('an emoji counts as one character and comes back whole', async () => {
  const family = await createFamily(server);
  const title = '👨‍👩‍👧'.repeat(60);
  await family.addTask(await family.addChild(), { title });
  expect((await family.snapshot()).instances).toMatchObject([{ title }]);
});

test('broken and oversized bodies are refused', async () => {
  const post = async (body: string) =>
    (
      await fetch(`${server.url}/auth/login`, {
        method: 'POST',
        body,
        headers: { 'content-type': 'application/json' },
      })
    ).status;
  expect(await post('{"email":')).toBe(400);
  expect(await post('['.repeat(30_000) + ']'.repeat(30_000))).toBe(400);
  expect(await post(`"${'x'.repeat(70_000)}"`)).toBe(413);
});

test('the OpenAPI document has every endpoint', async () => {
  const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();
  for (const { path, method, summary } of Object.values(endpoints)) {
    expect(paths[path.replace(':id', '{id}')][method.toLowerCase()].summary).toBe(summary);
  }
});
