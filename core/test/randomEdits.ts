import fc from 'fast-check';
import { commands, may, patchBetween, plusDays, type Snapshot } from '../src';

/** Seeded choices. */
export function dice(seed: number) {
  const rolls = fc.sample(fc.noBias(fc.nat(999_999)), { seed, numRuns: 20_000 });
  let next = 0;
  const below = (limit: number) => rolls[next++ % rolls.length] % limit;
  return {
    below,
    chance: (percent: number) => below(100) < percent,
    pick: <Item>(items: readonly Item[]) => items[below(items.length || 1)],
  };
}

export type Dice = ReturnType<typeof dice>;

export const sortedBy = (records: object[], ...fields: string[]) => {
  const keyOf = (record: object) => fields.map((field) => record[field]).join();
  return records.toSorted((a, b) => keyOf(a).localeCompare(keyOf(b)));
};

/** Ids are random, so a seed repeats only if the choices are ordered by something else. */
function inStableOrder(view: Snapshot) {
  const born = (one) => ({ ...one, born: view.children.findIndex(({ id }) => id === one.childId) });
  return {
    ...view,
    tasks: sortedBy(view.tasks, 'title'),
    instances: sortedBy(view.instances.map(born), 'date', 'title', 'born'),
    lessons: sortedBy(view.lessons.map(born), 'subject', 'born'),
  };
}

/** For each command, an input that somebody looking at `view` might send, or nothing. */
function inputsFor(view, { below, chance, pick }: Dice, zones: string[]) {
  const { today, children, tasks, instances, me } = view;
  const childId = pick(children).id;
  const name = () => `Name ${below(100_000)}`;
  const about = (list, more = () => ({})) => {
    const one = pick(list);
    return one && { id: one.id, ...more(one) };
  };
  const edited = (list, fields) =>
    about(list, (one) => ({ body: patchBetween(one, fields()) ?? {} }));
  const having = (list, ...statuses) => list.filter(({ status }) => statuses.includes(status));
  /** Recent work comes up more often than old. */
  const work = (...statuses) => having(instances, ...statuses).slice(chance(60) ? -6 : 0);

  const task = () => ({
    ...(chance(35)
      ? { type: 'once', dueDate: plusDays(today, below(3)), weekdays: [] }
      : { type: 'recurring', dueDate: null, weekdays: [1, 2, 3, 4, 5, 6, 7].slice(below(3)) }),
    title: name(),
    points: 1 + below(20),
    childIds: chance(60) ? children.map(({ id }) => id) : [childId],
    takeTurns: chance(35),
    needsApproval: chance(75),
    active: chance(85),
  });
  const someOfTask = () => {
    const { type, dueDate, weekdays, ...rest } = task();
    const others = Object.entries(rest).filter(() => chance(35));
    return { ...(chance(35) && { type, dueDate, weekdays }), ...Object.fromEntries(others) };
  };
  const range = () => {
    const from = plusDays(today, below(5) - 2);
    return { id: childId, body: { from, to: plusDays(from, below(2)) } };
  };
  const reward = () => ({ name: name(), cost: 1 + below(8), stock: chance(50) ? below(3) : null });
  const lesson = (hour = 10 + below(6)) => ({
    weekday: 1 + below(2),
    subject: name(),
    start: `${hour}:00`,
    end: `${hour}:45`,
  });
  const zone = () => ({
    name: name(),
    lat: 52,
    lng: 13,
    radiusM: 50 + below(3),
    notifyEnter: true,
    notifyExit: chance(50),
  });
  const reached = view.piggyBanks.filter(({ saved, target }) => saved === target);
  const saver = (pick(view.piggyBanks.filter(({ target }) => target)) ?? {}).childId;

  return {
    updateFamily: () => ({ body: chance(50) ? { name: name() } : { timeZone: pick(zones) } }),
    updateCaregiver: () => ({ id: me.id, body: { displayName: name() } }),
    createChild: () =>
      children.length < 4 && { body: { name: name(), birthYear: 2019, color: '#58CC02' } },
    updateChild: () => edited(children, () => ({ name: name() })),
    createTask: () => ({ body: { ...task(), category: 'chore' } }),
    updateTask: () => edited(tasks, someOfTask),
    deleteTask: () => tasks.length > 2 && about(tasks),
    tickInstance: () =>
      about(chance(85) ? work('open') : work('missed', 'excused'), () => ({
        body: chance(50) ? { note: 'Done' } : {},
      })),
    approveInstance: () => about(having(instances, 'done_pending')),
    approveInstances: () => ({
      body: {
        items: work('done_pending')
          .slice(-3)
          .map(({ id }) => ({ id })),
      },
    }),
    rejectInstance: () =>
      about(having(instances, 'done_pending'), () => ({ body: { reason: 'Again' } })),
    undoInstance: () => about(work('approved', 'excused')),
    excuseInstance: () => about(work('open', 'missed')),
    giveDaysOff: range,
    cancelDaysOff: range,
    adjustPoints: () => ({ id: childId, body: { delta: below(30) - 12 || 1, note: 'Because' } }),
    markAlertsRead: () => ({
      body: chance(50)
        ? { id: pick(view.alerts)?.id }
        : { upTo: Math.max(0, ...view.alerts.map(({ seq }) => seq)) },
    }),
    changeNotifications: () => ({
      body: {
        [pick(['mute', 'unmute'])]: pick([
          { childIds: [childId] },
          { types: ['report_ready', 'approval'] },
        ]),
      },
    }),
    createReward: () => ({
      body: { ...reward(), proposalId: pick(having(view.proposals, 'new'))?.id },
    }),
    updateReward: () => edited(view.rewards, reward),
    deleteReward: () => view.rewards.length > 1 && about(view.rewards),
    redeemReward: () =>
      view.rewards.length > 0 && { body: { rewardId: pick(view.rewards).id, childId } },
    handOverRedemption: () => about(having(view.redemptions, 'requested')),
    declineRedemption: () => about(having(view.redemptions, 'requested')),
    createProposal: () => ({ body: { text: name() } }),
    declineProposal: () => about(having(view.proposals, 'new')),
    setGoal: () => ({ id: childId, body: { goalName: 'Kite', target: 1 + below(6) } }),
    clearGoal: () => saver && chance(50) && { id: saver },
    depositPoints: () => saver && { id: saver, body: { points: 1 + below(8) } },
    buyGoal: () => reached.length > 0 && { id: pick(reached).childId, body: {} },
    createLesson: () => ({ body: { childId, ...lesson() } }),
    updateLesson: () => edited(view.lessons, lesson),
    deleteLesson: () => about(view.lessons),
    createZone: () => ({ body: { childId, ...zone() } }),
    updateZone: () => edited(view.zones, zone),
    deleteZone: () => about(view.zones),
    sendSos: () => ({ body: {} }),
    acknowledgeSos: () => about(view.sosEvents.filter(({ ackAt }) => ackAt === null)),
  };
}

export const CHORES = [
  ...['tickInstance', 'tickInstance', 'tickInstance', 'createTask', 'updateTask', 'updateTask'],
  ...['deleteTask', 'approveInstance', 'approveInstances', 'rejectInstance', 'rejectInstance'],
  ...['undoInstance', 'excuseInstance', 'giveDaysOff', 'cancelDaysOff'],
];

/** Every command, with those about chores coming up more often. */
const EVERY = [...Object.keys(commands), ...CHORES, ...CHORES];

/** An edit that somebody looking at `view` might make. Its rule may still refuse it. */
export function randomEdit(
  view: Snapshot,
  roll: Dice,
  { among = EVERY, zones = ['Europe/Paris', 'Europe/Berlin'] } = {},
) {
  const inputs = inputsFor(inStableOrder(view), roll, zones);
  const allowed = among.filter((name) => may(view.me.role, commands[name].needs));
  for (let tries = 0; tries < 20; tries++) {
    const name = roll.pick(allowed);
    const input = inputs[name]();
    if (input) return [name, input];
  }
  return null;
}
