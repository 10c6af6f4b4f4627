import { randomUUID } from 'node:crypto';
import { found, type Input, type Endpoints, instanceId, localReceipt } from '@chores/core';
import { ApiClient } from '../../src/client/apiClient';

export const PASSWORD = 'correct horse battery';
export const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];

export async function createAccount({ url }: { url: string }) {
  const email = `${randomUUID()}@example.com`;
  const { token, accountId } = await new ApiClient(url).call('register', {
    body: { email, password: PASSWORD },
  });
  return Object.assign(new ApiClient(url, token), { email, accountId });
}

type TaskBody = Input<Endpoints['createTask']>['body'];

/** A family built through the API. It is subscribed unless `trial` is set. */
export async function createFamily(
  server: { url: string },
  { name = 'The Parkers', displayName = 'Sam', timeZone = 'Europe/Berlin', trial = false } = {},
) {
  const account = await createAccount(server);
  const { id, ownerId } = await account.call('createFamily', {
    body: { name, displayName, timeZone },
  });
  const owner = Object.assign(account, { id: ownerId });
  if (!trial) await owner.call('verifySubscription', { body: { receipt: localReceipt('active') } });
  return familyOf(id, owner);
}

export type Adult = Awaited<ReturnType<typeof createAccount>> & { id: string };

/** Builders for a family that exists. */
export function familyOf(id: string, owner: Adult) {
  const snapshot = () => owner.call('getSnapshot');

  /** Pairs a device and returns its client, with the child's id. */
  async function pair(childId: string) {
    const { code } = await owner.call('createPairingCode', { body: { kind: 'child', childId } });
    const paired = await new ApiClient(owner.url).call('redeemPairingCode', { body: { code } });
    return Object.assign(new ApiClient(owner.url, 'token' in paired ? paired.token : ''), {
      id: childId,
    });
  }

  return {
    id,
    owner,
    snapshot,
    pair,
    /** Adds and pairs a child. */
    async addChild(childName = 'Mia', { birthYear = 2018, color = '#1CB0F6' } = {}) {
      const child = await owner.call('createChild', {
        body: { name: childName, birthYear, color },
      });
      return pair(child.id);
    },
    async addCaregiver(caregiverName = 'Alex') {
      const joiner = await createAccount(owner);
      const { code } = await owner.call('createPairingCode', { body: { kind: 'caregiver' } });
      const joined = await joiner.call('redeemPairingCode', {
        body: { code, displayName: caregiverName },
      });
      return Object.assign(joiner, { id: 'id' in joined ? joined.id : '' });
    },
    /** A daily task worth 10 points, unless `fields` say otherwise. `on` gives an instance's id. */
    async addTask(children: { id: string } | { id: string }[], fields: Partial<TaskBody> = {}) {
      const childIds = [children].flat().map((child) => child.id);
      const task = await owner.call('createTask', {
        body: {
          title: 'Make bed',
          category: 'chore',
          points: 10,
          type: fields.dueDate ? 'once' : 'recurring',
          weekdays: EVERY_DAY,
          childIds,
          ...fields,
        },
      });
      const on = (date: string, child = { id: childIds[0] ?? '' }) =>
        instanceId(task.id, child.id, date);
      return { ...task, on };
    },
    /** The child's current record. */
    child: async (child: { id: string }) =>
      found(
        (await snapshot()).children.find((one) => one.id === child.id),
        'child',
      ),
    /** An instance as the snapshot has it, if it does. */
    instance: async (instance: string) =>
      (await snapshot()).instances.find((one) => one.id === instance),
  };
}

export type TestFamily = Awaited<ReturnType<typeof createFamily>>;
