import { LIVE_NOT_A_MEMBER, localReceipt } from '@chores/core';
import { describe, expect, test } from 'vitest';
import { connectLive, createFamily, PASSWORD, START } from './support';
import { HOME, linkCareApp } from './support/careApp';
import { invite, join, lines, statusOf } from './support/caregivers';
import { serverForFile } from './support/vitest';

const server = await serverForFile();

describe('removal', () => {
  test('ends requests, the live connection, pushes and codes, and history keeps the name', async () => {
    const family = await createFamily(server);
    const alex = await family.addCaregiver();
    const mia = await family.addChild();
    const task = await family.addTask(mia);
    const invitation = await invite(alex);
    const pairing = await alex.call('createPairingCode', {
      body: { kind: 'child', childId: mia.id },
    });
    const live = await connectLive(alex);

    await family.owner.call('removeCaregiver', { id: alex.id });
    expect(await live.closed).toBe(LIVE_NOT_A_MEMBER);
    expect((await alex.send('getSnapshot')).error.code).toBe('no_family');
    expect(await statusOf(alex.send('tickInstance', { id: task.on('2027-01-04') }))).toBe(403);
    expect(await statusOf(join(alex, invitation.code))).toBe(410);
    const body = { code: pairing.code };
    expect(await statusOf(server.nobody.send('redeemPairingCode', { body }))).toBe(410);

    await mia.call('tickInstance', { id: task.on('2027-01-04'), body: {} });
    await server.sweep();
    const push = server.pushes.find(({ kind }) => kind === 'approval');
    expect(push.recipientIds).toEqual([family.owner.id]);
    expect((await family.snapshot()).formerCaregivers).toEqual([
      { id: alex.id, displayName: 'Alex' },
    ]);
    expect(await lines(family.owner, { caregiverId: alex.id })).toContain('joined the family');
  });

  test('a subscription leaves with the caregiver who paid, who can be invited again', async () => {
    const family = await createFamily(server, { trial: true });
    const alex = await family.addCaregiver();
    await alex.call('verifySubscription', { body: { receipt: localReceipt('active') } });
    await alex.call('removeCaregiver', { id: alex.id });
    expect((await family.snapshot()).family.subStatus).toBe('trial');
    expect(await statusOf(join(alex, (await invite(family.owner)).code))).toBe(200);
  });

  test('the lock that follows the payer’s removal is news to everybody who stays', async () => {
    const family = await createFamily(server, { trial: true });
    const alex = await family.addCaregiver();
    await alex.call('verifySubscription', { body: { receipt: localReceipt('active') } });
    server.clock.set('2027-02-01T09:00:00.000Z');
    await family.owner.call('removeCaregiver', { id: alex.id });
    expect((await family.snapshot()).alerts[0]).toMatchObject({
      title: 'The subscription has ended',
      body: expect.stringContaining('Location and SOS are off'),
      read: false,
    });
  });

  test.each([
    ['removal', (owner, { id }) => owner.call('removeCaregiver', { id })],
    ['leaving', (_, alex) => alex.call('removeCaregiver', { id: alex.id })],
    [
      'deleting the account',
      (_, alex) => alex.call('deleteAccount', { body: { password: PASSWORD } }),
    ],
  ])(
    '%s ends the care links that they made, and says so until there is a new one',
    async (_, end) => {
      const family = await createFamily(server);
      const { owner } = family;
      const alex = await family.addCaregiver();
      const [mia, leo] = [await family.addChild(), await family.addChild('Leo')];
      const [theirs, kept] = [await linkCareApp(alex, mia), await linkCareApp(owner, leo)];
      await owner.call('changeNotifications', { body: { mute: { childIds: [mia.id] } } });
      const warnings = async () =>
        (await family.snapshot()).alerts.filter(({ type }) => type === 'care_link_ended');

      await end(owner, alex);
      expect(await theirs.report(HOME, START, { alarm: 'sos' })).toBe(401);
      expect(await kept.report(HOME, START)).toBe(200);
      expect(await warnings()).toMatchObject([
        { childId: mia.id, title: 'Set up Mia’s care app again', read: false },
      ]);
      await server.sweep();
      expect(server.pushes.filter(({ kind }) => kind === 'care_link_ended')).toMatchObject([
        { recipientIds: [owner.id] },
      ]);

      await linkCareApp(owner, mia);
      expect(await warnings()).toEqual([]);
    },
  );
});

describe('a child’s device', () => {
  const codeFor = async ({ owner }, { id }) =>
    (await owner.call('createPairingCode', { body: { kind: 'child', childId: id } })).code;
  const use = (code) => statusOf(server.nobody.send('redeemPairingCode', { body: { code } }));

  test('a new code cancels the last, and re-pairing signs the old device out', async () => {
    const family = await createFamily(server);
    const mia = await family.addChild();
    const [first, second] = [await codeFor(family, mia), await codeFor(family, mia)];
    expect([await use(first), await use(second)]).toEqual([410, 200]);
    expect(await statusOf(mia.send('getSnapshot'))).toBe(401);
  });

  test('unpairing signs it out and cancels an open code', async () => {
    const family = await createFamily(server);
    const mia = await family.addChild();
    const code = await codeFor(family, mia);
    const live = await connectLive(mia);
    expect((await family.owner.call('unpairChild', { id: mia.id })).pairedDeviceId).toBeNull();
    expect(await live.closed).toBe(LIVE_NOT_A_MEMBER);
    expect([await statusOf(mia.send('getSnapshot')), await use(code)]).toEqual([401, 410]);
  });
});
