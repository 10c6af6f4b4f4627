import { randomUUID } from 'node:crypto';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { beforeEach, expect, test } from 'vitest';
import { ApiClient } from '../src/client/apiClient';
import { createFamily, PASSWORD } from './support';
import { serverForFile } from './support/vitest';

const server = await serverForFile({ env: { REGISTRATION: 'invite', TRUST_PROXY: '127.0.0.1' } });
beforeEach(() => server.sql('delete from families; delete from accounts'));

const register = (fields = {}, address = '192.0.2.1') =>
  server.nobody.send(
    'register',
    { body: { email: `${randomUUID()}@example.com`, password: PASSWORD, ...fields } },
    { 'x-forwarded-for': address },
  );
const statuses = async (count, send) =>
  (await Promise.all(Array.from({ length: count }, () => send()))).map(({ status }) => status);
const invite = async (family) =>
  (await family.owner.call('createPairingCode', { body: { kind: 'caregiver' } })).code;

test('by invitation, only the first account needs none, and the rest are told why', async () => {
  expect((await statuses(3, register)).sort()).toEqual([200, 403, 403]);
  expect((await register()).error).toMatchObject({
    code: 'invitation_needed',
    message: expect.stringContaining('only by invitation'),
  });
});

test('an invitation makes one account, which then joins with it', async () => {
  const family = await createFamily(server);
  const code = await invite(family);
  expect((await register({ code, email: family.owner.email })).status).toBe(409);

  const { body } = await register({ code: ` ${code.toLowerCase()} ` });
  expect((await register({ code })).error?.code).toBe('invitation_expired');
  await new ApiClient(server.url, body.token).call('redeemPairingCode', {
    body: { code, displayName: 'Alex' },
  });
  expect((await family.snapshot()).caregivers).toHaveLength(2);
});

test('a child’s code and an expired one let nobody in, and wrong codes count as guesses', async () => {
  const family = await createFamily(server);
  const { id: childId } = await family.addChild();
  const forChild = await family.owner.call('createPairingCode', {
    body: { kind: 'child', childId },
  });
  expect((await register({ code: forChild.code })).status).toBe(403);

  const code = await invite(family);
  server.clock.set('2027-01-05T09:00:00Z');
  const answers = await statuses(21, () => register({ code }));
  expect(answers.sort()).toEqual([...Array(20).fill(403), 429]);
});

test('an address gets a hundred tries at registering, and others keep theirs', async () => {
  await register({}, '198.51.100.1');
  const answers = await statuses(103, register);
  expect(answers.filter((status) => status === 429)).toHaveLength(3);
  expect((await register({}, '198.51.100.1')).status).toBe(403);
});

test.each(['content-length', 'transfer-encoding'])(
  'a caller who sends 20 MB with a %s before reading gets 413',
  async (header) => {
    const body = Buffer.alloc(20 * 2 ** 20, ' ');
    const sending = request(`${server.url}/auth/register`, {
      method: 'POST',
      agent: false,
      headers: {
        'content-type': 'application/json',
        [header]: header === 'content-length' ? body.length : 'chunked',
      },
    });
    const answer = new Promise((resolve) => sending.on('response', resolve));
    await new Promise((resolve, reject) => sending.on('error', reject).end(body, resolve));
    expect((await answer).statusCode).toBe(413);
    expect(await json(await answer)).toMatchObject({ error: { code: 'too_large' } });
  },
);
