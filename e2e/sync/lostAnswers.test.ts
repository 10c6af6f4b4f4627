import { expect, test } from 'vitest';
import { createAccount, createFamily, PASSWORD } from '../../server/test/support';
import { serverForFile } from '../../server/test/support/vitest';
import { caregiverDevice, down, eventually, isWrite, type Network, working } from './devices';

const server = await serverForFile();

/** The next write arrives, and its answer does not. */
function losingOneAnswer(): Network {
  let lost = false;
  return async (request, send) => {
    const answer = await send();
    if (lost || !isWrite(request)) return answer;
    lost = true;
    throw new Error('Connection reset');
  };
}

test('changing the password, joining, leaving and deleting succeed though the answer is lost', async () => {
  const family = await createFamily(server);
  const { code } = await family.owner.call('createPairingCode', { body: { kind: 'caregiver' } });
  const account = await createAccount(server);
  const device = await caregiverDevice(server, account);
  const { client } = device;
  const password = 'a whole new password';
  const signIn = async () =>
    (await server.nobody.send('signIn', { body: { email: account.email, password } })).status;

  device.network = losingOneAnswer();
  await client.call('changePassword', { body: { password: PASSWORD, newPassword: password } });
  expect(await signIn()).toBe(200);

  device.network = losingOneAnswer();
  await client.joinFamily({ code, displayName: 'Alex' });
  expect(device.view().family.id).toBe(family.id);

  device.network = losingOneAnswer();
  await client.call('removeCaregiver', { id: device.view().me.id });
  await client.refresh();
  expect(device.session().stage).toBe('noFamily');

  device.network = losingOneAnswer();
  await client.call('deleteAccount', { body: { password } });
  expect(await signIn()).toBe(401);
});

test('with no answer at all the app does not say that it failed, and a second try works', async () => {
  const device = await caregiverDevice(server, await createAccount(server));
  const change = (password) =>
    device.client.call('changePassword', { body: { password, newPassword: 'a new password' } });
  await expect(change('not the password')).rejects.toThrow('That password is wrong.');
  device.network = (_request, send) => send().then(() => Promise.reject(new Error('Reset')));
  await expect(change(PASSWORD)).rejects.toThrow('may or may not have worked');
  device.network = working;
  await expect(change(PASSWORD)).resolves.toEqual({});
});

test('signing out offline ends the session once there is a connection, also after a restart', async () => {
  const account = await createAccount(server);
  const device = await caregiverDevice(server, account);
  const sessions = async () => (await account.call('listDevices')).items.length;
  device.network = down;
  await device.client.signOut();
  await device.restart();
  expect([device.session().stage, await sessions()]).toEqual(['signedOut', 2]);

  device.network = working;
  await eventually(async () => expect(await sessions()).toBe(1));
  await eventually(() => expect([...device.disk.rows.keys()]).toEqual([]));
});
