import { randomUUID } from 'node:crypto';
import type { Samples, Scene } from './scene';

const newChild = () => ({ id: randomUUID(), name: 'Noor', birthYear: 2020, color: '#FF9600' });

/** Keeps the family under its limit of children. */
async function deleteEarlierChildren({ family, owner }: Scene) {
  for (const { id, birthYear } of (await family.snapshot()).children) {
    if (birthYear === 2020) await owner.call('deleteChild', { id });
  }
}

async function spareChild(scene: Scene) {
  await deleteEarlierChildren(scene);
  return scene.owner.call('createChild', { body: newChild() });
}

export const familySamples = {
  getSnapshot: {},
  createFamily: {
    by: 'removed',
    ends: true,
    prepare: () => ({
      body: { id: randomUUID(), name: 'The Lees', displayName: 'Robin', timeZone: 'Asia/Seoul' },
    }),
  },
  updateFamily: { prepare: () => ({ body: { name: randomUUID() } }) },
  deleteFamily: { ends: true, prepare: ({ family }) => ({ id: family.id }) },
  listTimeZones: {},
  createChild: {
    async prepare(scene) {
      await deleteEarlierChildren(scene);
      return { body: newChild() };
    },
  },
  updateChild: { prepare: ({ child }) => ({ id: child.id, body: { color: '#58CC02' } }) },
  deleteChild: { prepare: async (scene) => ({ id: (await spareChild(scene)).id }) },
  unpairChild: {
    prepare: async (scene) => ({ id: (await scene.family.pair((await spareChild(scene)).id)).id }),
  },
  createPairingCode: { prepare: ({ child }) => ({ body: { kind: 'child', childId: child.id } }) },
  redeemPairingCode: {
    by: 'nobody',
    async prepare(scene) {
      const body = { kind: 'child', childId: (await spareChild(scene)).id } as const;
      return { body: { code: (await scene.owner.call('createPairingCode', { body })).code } };
    },
  },

  listCaregivers: {},
  updateCaregiver: { prepare: ({ owner }) => ({ id: owner.id, body: { displayName: 'Sammy' } }) },
  removeCaregiver: { prepare: async ({ family }) => ({ id: (await family.addCaregiver()).id }) },
  handOverOwnership: { ends: true, prepare: ({ caregiver }) => ({ id: caregiver.id }) },
  listInvitations: {},
  cancelInvitation: {
    async prepare({ owner }) {
      const open = async () => (await owner.call('listInvitations')).items[0];
      if (!(await open())) await owner.call('createPairingCode', { body: { kind: 'caregiver' } });
      return { id: (await open())!.id };
    },
  },
  listActivity: {
    prepare: ({ owner, child }) => ({ query: { caregiverId: owner.id, childId: child.id } }),
  },
  listAlerts: {},
  markAlertsRead: {
    async prepare({ family }) {
      return { body: { id: (await family.snapshot()).alerts[0]!.id } };
    },
  },
  changeNotifications: {
    prepare: ({ sibling }) => ({ body: { mute: { childIds: [sibling.id] } } }),
  },
} satisfies Samples;
