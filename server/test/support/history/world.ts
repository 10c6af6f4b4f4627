import { instanceId } from '@chores/core';
import type { ApiClient } from '../../../src/client/apiClient';
import { createFamily, EVERY_DAY } from '../family';
import { START, type TestServer } from '../server';
import { dayAfter } from './calendar';
import { Model, type ModelTask, type Work } from './model';
import { Spending } from './spending';
import type { Step } from './steps';

const task = (fields: Partial<ModelTask>): ModelTask => ({
  children: [0, 1],
  points: 10,
  weekdays: EVERY_DAY,
  dueDate: null,
  needsApproval: true,
  turn: null,
  active: true,
  archived: false,
  ...fields,
});

/** A real family and its model, both at `START`, with one task of every sort. */
export async function createWorld(server: TestServer) {
  server.clock.set(START);
  const family = await createFamily(server);
  const children = [await family.addChild('Mia'), await family.addChild('Leo')];
  const tasks = [
    task({ children: [0] }),
    task({ children: [1], points: 5, weekdays: [1, 3, 5, 6], needsApproval: false }),
    task({ points: 15, turn: 0 }),
    task({ points: 25, dueDate: dayAfter(START.slice(0, 10), 2) }),
  ];
  const taskIds = new Map<ModelTask, string>();
  for (const one of tasks) {
    const { points, weekdays, dueDate, needsApproval } = one;
    const { id } = await family.addTask(
      one.children.map((child) => children[child]!),
      { points, weekdays, dueDate, needsApproval, takeTurns: one.turn !== null },
    );
    taskIds.set(one, id);
  }

  const model = new Model(Date.parse(START), 'Europe/Berlin', tasks);
  const spending = new Spending(model);
  for (const body of spending.rewards) await family.owner.call('createReward', { body });

  const taskId = (one: ModelTask) => taskIds.get(one)!;
  return {
    server,
    family,
    children,
    model,
    spending,
    taskId,
    workId: (work: Work) => instanceId(taskId(work.task), children[work.child]!.id, work.date),
  };
}

export type World = Awaited<ReturnType<typeof createWorld>>;

/** Takes a step in the model, which says if it is allowed, and against the server. */
export type Move = (world: World, step: Step) => [allowed: boolean, ReturnType<ApiClient['send']>];
