import { patchBetween, plusDays, type Snapshot } from '@chores/core';
import fc from 'fast-check';

/** Seeded choices. */
export function dice(seed: number) {
  const rolls = fc.sample(fc.noBias(fc.nat(999_999)), { seed, numRuns: 5000 });
  let next = 0;
  const below = (limit: number) => rolls[next++ % rolls.length] % limit;
  return {
    below,
    chance: (percent: number) => below(100) < percent,
    pick: <Item>(items: readonly Item[]) => items[below(items.length || 1)],
  };
}

type Dice = ReturnType<typeof dice>;

function randomSpending(view: Snapshot, { below, chance, pick }: Dice) {
  const childId = pick(view.children).id;
  const reward = pick(view.rewards);
  const request = pick(view.redemptions.filter(({ status }) => status === 'requested'));
  const deposit = ['depositPoints', { id: childId, body: { points: 1 + below(8) } }];
  const redeem = reward ? ['redeemReward', { body: { rewardId: reward.id, childId } }] : deposit;
  if (view.me.role === 'child') return pick([redeem, deposit]);

  const offer = { name: `Reward ${below(1000)}`, cost: 1 + below(8) };
  const create = ['createReward', { body: { ...offer, stock: chance(50) ? below(3) : null } }];
  const bank = view.piggyBanks.find((one) => one.childId === childId);
  const setGoal = ['setGoal', { id: childId, body: { goalName: 'Kite', target: 1 + below(8) } }];
  const saving = bank?.saved === bank?.target ? ['buyGoal', { id: childId, body: {} }] : deposit;
  return pick([
    reward && chance(70) ? redeem : create,
    request ? [pick(['declineRedemption', 'handOverRedemption']), { id: request.id }] : redeem,
    bank?.target ? saving : setGoal,
    bank?.target ? pick([saving, setGoal, ['clearGoal', { id: childId }]]) : setGoal,
  ]);
}

/** An edit that somebody looking at `view` might make. Its rule may still refuse it. */
export function randomEdit(view: Snapshot, roll: Dice) {
  const { below, chance, pick } = roll;
  if (chance(30)) return randomSpending(view, roll);
  const { today, children, tasks, instances } = view;
  const having = (...statuses: string[]) =>
    instances.filter((one) => statuses.includes(one.status));
  const one = (...statuses: string[]) => (pick(having(...statuses)) ?? pick(instances))?.id;
  const tick = () => ['tickInstance', { id: one('open', 'missed'), body: { note: 'Done' } }];
  if (view.me.role === 'child') return tick();

  const schedule = () =>
    chance(35)
      ? { type: 'once', dueDate: plusDays(today, below(3)), weekdays: [] }
      : { type: 'recurring', dueDate: null, weekdays: [1, 2, 3, 4, 5, 6, 7].slice(below(3)) };
  const fields = () => ({
    ...schedule(),
    title: `Task ${below(1000)}`,
    points: 1 + below(20),
    childIds: chance(60) ? children.map(({ id }) => id) : [pick(children).id],
    takeTurns: chance(30),
    needsApproval: chance(80),
    active: chance(85),
  });
  const range = () => {
    const from = plusDays(today, below(4) - 2);
    return { id: pick(children).id, body: { from, to: plusDays(from, below(2)) } };
  };
  const task = pick(tasks);
  const create = () => ['createTask', { body: { ...fields(), category: 'chore' } }];

  return pick([
    tick,
    tick,
    create,
    () => (task ? ['updateTask', { id: task.id, body: patchBetween(task, fields()) }] : create()),
    () => (task && chance(40) ? ['deleteTask', { id: task.id }] : tick()),
    () => ['approveInstance', { id: one('done_pending') }],
    () => [
      'approveInstances',
      { body: { items: having('done_pending').map(({ id }) => ({ id })) } },
    ],
    () => ['rejectInstance', { id: one('done_pending'), body: { reason: 'Again' } }],
    () => ['undoInstance', { id: one('approved', 'excused') }],
    () => ['excuseInstance', { id: one('open', 'missed') }],
    () => [pick(['giveDaysOff', 'cancelDaysOff']), range()],
    () => [
      'adjustPoints',
      { id: pick(children).id, body: { delta: below(30) - 12, note: 'Because' } },
    ],
    () =>
      chance(50)
        ? ['updateChild', { id: pick(children).id, body: { name: `Name ${below(100)}` } }]
        : ['updateFamily', { body: { name: `Family ${below(100)}` } }],
  ])();
}
