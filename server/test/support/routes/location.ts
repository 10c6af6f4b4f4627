import { randomUUID } from 'node:crypto';
import { HOME, homeZone, linkCareApp } from '../careApp';
import type { Samples, Scene } from './scene';

async function located({ owner, child, stage }: Scene) {
  await (await linkCareApp(owner, child)).report(HOME, stage.now());
  return { id: child.id };
}

async function roomForZone({ family, owner, child }: Scene) {
  for (const { id } of (await family.snapshot()).zones) await owner.call('deleteZone', { id });
  return { body: { id: randomUUID(), ...homeZone(child) } };
}

const zone = async (scene: Scene) =>
  (await scene.owner.call('createZone', await roomForZone(scene))).id;

export const locationSamples = {
  getCareLink: { prepare: located },
  createCareLink: { prepare: located },
  revokeCareLink: { prepare: located },
  getPosition: { prepare: located },
  getRoute: { prepare: located },
  clearLocationHistory: { prepare: located },
  createZone: { prepare: roomForZone },
  updateZone: { prepare: async (scene) => ({ id: await zone(scene), body: { radiusM: 200 } }) },
  deleteZone: { prepare: async (scene) => ({ id: await zone(scene) }) },
  sendSos: { by: 'child', prepare: () => ({ body: { id: randomUUID() } }) },
  acknowledgeSos: {
    prepare: async ({ child }) => ({ id: (await child.call('sendSos', { body: {} })).id }),
  },
} satisfies Samples;
