import { randomUUID } from 'node:crypto';
import { plusDays } from '@chores/core';
import type { Samples, Scene } from './scene';

const oneTimeTask = ({ family, child, today }: Scene) => family.addTask(child, { dueDate: today });

const open = async (scene: Scene) => (await oneTimeTask(scene)).on(scene.today);

async function waiting(scene: Scene) {
  const id = await open(scene);
  await scene.child.call('tickInstance', { id, body: {} });
  return id;
}

const nextWeek = ({ child, today }: Scene) => ({
  id: child.id,
  body: { from: plusDays(today, 7), to: plusDays(today, 13) },
});

export const choreSamples = {
  sendEdits: {
    prepare: async (scene) => ({
      body: {
        edits: [
          {
            key: `k${Math.random()}`,
            name: 'approveInstance',
            input: { id: await waiting(scene) },
          },
        ],
      },
    }),
  },
  createTask: {
    prepare: ({ child, today }) => ({
      body: {
        id: randomUUID(),
        title: 'Wash the car',
        category: 'chore',
        points: 20,
        type: 'once',
        dueDate: today,
        childIds: [child.id],
      },
    }),
  },
  updateTask: {
    prepare: async (scene) => ({
      id: (await oneTimeTask(scene)).id,
      body: { points: 15, childIds: [scene.child.id, scene.sibling.id] },
    }),
  },
  deleteTask: { prepare: async (scene) => ({ id: (await oneTimeTask(scene)).id }) },
  listPastTasks: {},
  tickInstance: { by: 'child', prepare: async (scene) => ({ id: await open(scene), body: {} }) },
  approveInstance: { prepare: async (scene) => ({ id: await waiting(scene), body: {} }) },
  approveInstances: {
    prepare: async (scene) => ({ body: { items: [{ id: await waiting(scene) }] } }),
  },
  rejectInstance: {
    prepare: async (scene) => ({ id: await waiting(scene), body: { reason: 'Not finished' } }),
  },
  undoInstance: {
    async prepare(scene) {
      const id = await waiting(scene);
      await scene.owner.call('approveInstance', { id, body: {} });
      return { id, body: {} };
    },
  },
  excuseInstance: { prepare: async (scene) => ({ id: await open(scene) }) },
  giveDaysOff: { prepare: nextWeek },
  cancelDaysOff: {
    async prepare(scene) {
      await scene.owner.call('giveDaysOff', nextWeek(scene));
      return nextWeek(scene);
    },
  },
  listPoints: { prepare: ({ child }) => ({ id: child.id }) },
  adjustPoints: { prepare: ({ child }) => ({ id: child.id, body: { delta: 5, note: 'Kind' } }) },
  getReport: { prepare: ({ child, today }) => ({ id: child.id, query: { week: today } }) },
} satisfies Samples;
