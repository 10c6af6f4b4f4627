import { LIMITS } from '@chores/core';
import { describe, expect, test } from 'vitest';
import { createAccount, createFamily } from './support';
import { invite, join, lines, statusOf } from './support/caregivers';
import { serverForFile } from './support/vitest';

const server = await serverForFile();

describe('joining', () => {
  test('any caregiver invites, the code is typed any way, and everybody else is told', async () => {
    const family = await createFamily(server, { trial: true });
    const alex = await family.addCaregiver();
    const { trialEndsAt } = (await family.snapshot()).family;
    const { code, expiresAt } = await invite(alex);
    expect(code).toMatch(/^[A-HJ-NP-Z2-9]{6}$/);
    expect(expiresAt).toBe('2027-01-05T09:00:00.000Z');

    server.clock.set('2027-01-05T08:59:00.000Z');
    const gran = await createAccount(server);
    const typed = ` ${code.slice(0, 3)} - ${code.slice(3)}`.toLowerCase();
    expect((await join(gran, typed)).body).toMatchObject({ role: 'caregiver' });
    expect((await gran.call('getSnapshot')).family).toMatchObject({ id: family.id, trialEndsAt });
    await server.sweep();
    const told = server.pushes.find(({ title }) => title === 'Gran joined the family');
    expect(told.recipientIds.toSorted()).toEqual([family.owner.id, alex.id].toSorted());
  });

  test('a code used by two people at once admits one', async () => {
    const family = await createFamily(server);
    const { code } = await invite(family.owner);
    const people = await Promise.all([createAccount(server), createAccount(server)]);
    const statuses = await Promise.all(people.map((person) => statusOf(join(person, code))));
    expect(statuses.toSorted()).toEqual([200, 410]);
    expect((await family.snapshot()).caregivers).toHaveLength(2);
  });

  test('unknown, used, cancelled and expired codes get the same answer', async () => {
    const { owner } = await createFamily(server);
    const [used, cancelled, old] = [await invite(owner), await invite(owner), await invite(owner)];
    await join(await createAccount(server), used.code);
    await owner.call('cancelInvitation', { id: cancelled.id });
    const late = await createAccount(server);
    const answers = [];
    for (const code of ['ZZZZZZ', used.code, cancelled.code]) answers.push(await join(late, code));
    server.clock.set(old.expiresAt);
    answers.push(await join(late, old.code));
    for (const { status, error } of answers) {
      expect([status, error]).toEqual([410, { code: 'code_expired', message: 'Code expired' }]);
    }
    expect((await owner.call('listInvitations')).items).toEqual([]);
  });

  test('everybody sees and can cancel an invitation, and only its maker sees the code', async () => {
    const family = await createFamily(server);
    const alex = await family.addCaregiver();
    const { id, code } = await invite(family.owner);
    expect((await family.owner.call('listInvitations')).items).toMatchObject([{ id, code }]);
    expect((await alex.call('listInvitations')).items).toMatchObject([{ id, code: null }]);
    const stranger = (await createFamily(server)).owner;
    expect(await statusOf(stranger.send('cancelInvitation', { id }))).toBe(404);
    await alex.call('cancelInvitation', { id });
    expect((await family.owner.call('listInvitations')).items).toEqual([]);
  });

  test('only somebody alone in a family without children joins another directly', async () => {
    const family = await createFamily(server);
    const { code } = await invite(family.owner);
    const [alone, parent, couple] = await Promise.all([1, 2, 3].map(() => createFamily(server)));
    await parent.addChild();
    await couple.addCaregiver();
    expect((await join(parent.owner, code)).error.code).toBe('already_in_family');
    expect((await join(couple.owner, code)).error.code).toBe('already_in_family');
    expect((await join(family.owner, code)).error.code).toBe('already_member');

    expect(await statusOf(join(alone.owner, code))).toBe(200);
    expect((await alone.snapshot()).family.id).toBe(family.id);
    expect(await server.sql('select from families where id = $1', [alone.id])).toEqual([]);
  });

  test('a full family refuses a new invitation and one made earlier', async () => {
    const family = await createFamily(server);
    const { code } = await invite(family.owner);
    for (let size = 1; size < LIMITS.caregiversPerFamily; size++) await family.addCaregiver();
    await expect(invite(family.owner)).rejects.toThrow('The limit is 20 caregivers');
    expect((await join(await createAccount(server), code)).error.code).toBe('limit_reached');
  });
});

describe('roles', () => {
  test('only the owner removes, deletes, hands over and changes the zone', async () => {
    const family = await createFamily(server);
    const [alex, gran] = [await family.addCaregiver(), await family.addCaregiver('Gran')];
    const mia = await family.addChild();
    const statuses = await Promise.all(
      [
        alex.send('removeCaregiver', { id: gran.id }),
        alex.send('removeCaregiver', { id: family.owner.id }),
        alex.send('handOverOwnership', { id: alex.id }),
        alex.send('deleteChild', { id: mia.id }),
        alex.send('deleteFamily', { id: family.id }),
        alex.send('updateFamily', { body: { timeZone: 'Asia/Tokyo' } }),
      ].map(statusOf),
    );
    expect(statuses).toEqual([403, 403, 403, 403, 403, 403]);
  });

  test('the owner hands over before leaving, also once the subscription has ended', async () => {
    const { owner, addCaregiver } = await createFamily(server, { trial: true });
    const alex = await addCaregiver();
    server.clock.set('2027-02-01T09:00:00.000Z');
    const refusal = await owner.send('removeCaregiver', { id: owner.id });
    expect(refusal.error.code).toBe('owner_cannot_leave');

    await owner.call('handOverOwnership', { id: alex.id });
    await owner.call('removeCaregiver', { id: owner.id });
    expect(await alex.call('getSnapshot')).toMatchObject({
      family: { ownerId: alex.id, subStatus: 'expired' },
      caregivers: [{ id: alex.id, role: 'owner' }],
    });
    expect((await lines(alex)).slice(0, 2)).toEqual(['left the family', 'made Alex the owner']);
  });

  test('a hand-over that races the successor’s leaving leaves exactly one owner', async () => {
    const family = await createFamily(server);
    const alex = await family.addCaregiver();
    await Promise.all([
      family.owner.send('handOverOwnership', { id: alex.id }),
      alex.send('removeCaregiver', { id: alex.id }),
    ]);
    const { caregivers, family: record } = await family.snapshot();
    expect(caregivers.filter(({ role }) => role === 'owner')).toMatchObject([
      { id: record.ownerId },
    ]);
  });

  test('caregivers rename only themselves', async () => {
    const family = await createFamily(server);
    const alex = await family.addCaregiver();
    const rename = { id: alex.id, body: { displayName: ' Papá ' } };
    expect(await statusOf(family.owner.send('updateCaregiver', rename))).toBe(403);
    await alex.call('updateCaregiver', rename);
    expect((await alex.call('getSnapshot')).me.displayName).toBe('Papá');
  });
});

describe('working together', () => {
  test('edits to different fields merge, and a clash changes nothing', async () => {
    const family = await createFamily(server);
    const alex = await family.addCaregiver();
    const { id } = await family.addChild();
    const edit = (who, body) => who.send('updateChild', { id, body });
    await edit(family.owner, { name: 'Mila', was: { name: 'Mia' } });
    await edit(alex, { birthYear: 2017, was: { birthYear: 2018 } });
    const clash = await edit(alex, { name: 'Mimi', color: '#000000', was: { name: 'Mia' } });
    const merged = { name: 'Mila', birthYear: 2017, color: '#1CB0F6' };
    expect(clash).toMatchObject({ status: 409, error: { current: merged } });
    expect(await family.child({ id })).toMatchObject(merged);
  });

  test('activity is paged, and filtered by caregiver, by child or by both', async () => {
    const family = await createFamily(server);
    const alex = await family.addCaregiver();
    const [mia, leo] = [await family.addChild(), await family.addChild('Leo')];
    const give = (who, { id }, delta) =>
      who.call('adjustPoints', { id, body: { delta, note: 'Kind' } });
    for (let delta = 1; delta <= 52; delta++) await give(alex, mia, delta);
    await give(family.owner, mia, 100);
    await give(alex, leo, 200);

    const query = { caregiverId: alex.id, childId: mia.id };
    const first = await alex.call('listActivity', { query });
    expect(first.items.map(({ summary }) => Number(/\d+/.exec(summary)))).toEqual(
      Array.from({ length: 50 }, (_, index) => 52 - index),
    );
    const rest = await alex.call('listActivity', { query: { ...query, cursor: first.next } });
    expect([rest.items.length, rest.next]).toEqual([2, null]);
    expect((await lines(alex, { childId: mia.id }))[0]).toContain('100 points');
    expect((await lines(alex, { caregiverId: alex.id }))[0]).toContain('200 points');

    await family.addTask([leo, mia], { title: 'Shared' });
    await give(alex, mia, 300);
    expect((await lines(alex, { childId: mia.id })).slice(0, 3)).toEqual([
      'added 300 points: “Kind”',
      'added the task “Shared”',
      'added 100 points: “Kind”',
    ]);

    const stranger = (await createFamily(server)).owner;
    for (const foreign of [{ childId: mia.id }, { caregiverId: alex.id }]) {
      expect(await statusOf(stranger.send('listActivity', { query: foreign }))).toBe(404);
    }
  });

  test('a caregiver was last active when they last looked or changed something', async () => {
    const family = await createFamily(server);
    const [alex, gran] = [await family.addCaregiver(), await family.addCaregiver('Gran')];
    server.clock.set('2027-01-04T10:00:00.000Z');
    await alex.call('getSnapshot');
    server.clock.set('2027-01-04T11:00:00.000Z');
    await gran.call('updateFamily', { body: { name: 'The Best' } });
    await gran.call('signOut');
    server.clock.set('2027-01-04T12:00:00.000Z');
    const { items } = await family.owner.call('listCaregivers');
    expect(items.map(({ lastActiveAt }) => lastActiveAt.slice(11, 16))).toEqual([
      '12:00',
      '10:00',
      '11:00',
    ]);
  });

  test('the zones on offer have today’s offsets and their cities', async () => {
    const { items } = await (await createAccount(server)).call('listTimeZones');
    const zone = (name) => items.find((one) => one.name === name);
    expect(zone('Australia/Sydney')).toMatchObject({ country: 'Australia', minutes: 660 });
    expect(zone('Asia/Kolkata').keywords).toContain('Mumbai');
  });
});
