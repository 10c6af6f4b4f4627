import { dayAfter, HOUR, lastSeen } from './calendar';
import type { ModelTask, Work } from './model';
import { SPENDING_MOVES } from './spendingMoves';
import { type Kind, picked, type Step, ZONES } from './steps';
import type { Move, World } from './world';

/** Recent work comes up more often than old. */
function workFor({ model }: World, { pick, aimed }: Step, statuses: Work['status'][]) {
  const suited = model.work.filter(({ status }) => aimed && statuses.includes(status));
  const from = suited.length > 0 ? suited : model.work;
  return picked(from.slice(pick % 3 ? -4 : 0), pick);
}

const tick =
  (statuses: Work['status'][], sentLate: boolean): Move =>
  (world, step) => {
    const { model, children } = world;
    const work = workFor(world, step, statuses);
    const at = sentLate ? lastSeen(work.date, model.zone, model.now) : model.now;
    const input = { id: world.workId(work), body: { doneAt: new Date(at).toISOString() } };
    return [model.tick(work, at), children[work.child]!.send('tickInstance', input)];
  };

const DECISIONS = {
  markDone: 'tickInstance',
  approve: 'approveInstance',
  reject: 'rejectInstance',
  undo: 'undoInstance',
  excuse: 'excuseInstance',
} as const;

const decide =
  (decision: keyof typeof DECISIONS, statuses: Work['status'][], body?: object): Move =>
  (world, step) => {
    const work = workFor(world, step, statuses);
    return [
      world.model[decision](work),
      world.family.owner.send(DECISIONS[decision], { id: world.workId(work), body }),
    ];
  };

const edit =
  (change: (task: ModelTask, amount: number, today: string) => Partial<ModelTask>): Move =>
  ({ model, family, taskId }, { pick, amount }) => {
    const task = picked(model.tasks, pick);
    const body = change(task, amount, model.today);
    return [model.edit(task, body), family.owner.send('updateTask', { id: taskId(task), body })];
  };

const daysOff =
  (off: boolean): Move =>
  ({ model, family, children }, { pick, amount, aimed }) => {
    const from = dayAfter(model.today, aimed ? (amount % 4) - 2 : (amount % 10) - 9);
    const dates = [0, 1, 2].map((days) => dayAfter(from, days));
    const input = { id: picked(children, pick).id, body: { from, to: dates.at(-1) } };
    return [
      model.setDaysOff(pick % 2, dates, off),
      family.owner.send(off ? 'giveDaysOff' : 'cancelDaysOff', input),
    ];
  };

export const MOVES: Record<Kind, Move> = {
  ...SPENDING_MOVES,
  tick: tick(['open'], false),
  tickSentLate: tick(['missed'], true),
  markDone: decide('markDone', ['open', 'missed']),
  approve: decide('approve', ['done_pending']),
  reject: decide('reject', ['done_pending'], { reason: 'Again' }),
  undo: decide('undo', ['approved', 'excused']),
  excuse: decide('excuse', ['open', 'missed']),
  giveDaysOff: daysOff(true),
  cancelDaysOff: daysOff(false),
  reprice: edit((_, points) => ({ points })),
  pauseOrResume: edit(({ active }) => ({ active: !active })),
  reschedule: edit(({ dueDate }, amount, today) =>
    dueDate
      ? { dueDate: dayAfter(today, (amount % 9) - 1) }
      : { weekdays: [1, 2, 3, 4, 5, 6, 7].filter((day) => (day + amount) % 4 > 0) },
  ),

  archive({ model, family, taskId }, { pick }) {
    // The first task stays, so there is always work to aim at.
    const task = picked(model.tasks.slice(1), pick);
    return [
      model.edit(task, { active: false, archived: true }),
      family.owner.send('deleteTask', { id: taskId(task) }),
    ];
  },

  adjust({ model, family, children }, { pick, amount }) {
    const body = { delta: pick % 3 ? -amount : amount, note: 'By hand' };
    return [
      model.pay(pick % 2, body.delta),
      family.owner.send('adjustPoints', { id: picked(children, pick).id, body }),
    ];
  },

  wait({ model, family, server }, { amount, aimed }) {
    const now = model.now + amount * (aimed ? 1 : 4) * HOUR;
    server.clock.set(new Date(now).toISOString());
    return [model.travel(now, model.zone), family.owner.send('getSnapshot')];
  },

  changeZone({ model, family }, { pick }) {
    const timeZone = picked(ZONES, pick);
    return [
      model.travel(model.now, timeZone),
      family.owner.send('updateFamily', { body: { timeZone } }),
    ];
  },
};
