import { expect, test } from 'vitest';
import { derivedId, plusDays, plusMs, Refusal } from '../src';
import { ALEX, at, household, LEO, MIA, MON, SAM } from './household';
import { CHORES, type Dice, dice, randomEdit, sortedBy } from './randomEdits';

const RUNS = Number(process.env.HISTORY_RUNS ?? 20);
const SEEDS = Array.from(
  { length: RUNS },
  (_, index) => Number(process.env.HISTORY_SEED ?? 1) + index,
);
const HOUR = 3_600_000;

type Home = ReturnType<typeof household>;

function start(): Home {
  const home = household();
  home.addTask({ title: 'Bed', childIds: [MIA, LEO] });
  home.addTask({ title: 'Dishes', childIds: [MIA, LEO], takeTurns: true });
  return home;
}

function attempt(home: Home, edit, options): boolean {
  try {
    if (edit) home.run(...edit, options);
    return edit !== null;
  } catch (error) {
    if (error instanceof Refusal) return false;
    throw error;
  }
}

function wait(home: Home, ms: number): void {
  const then = plusMs(home.clock, ms);
  home.goTo(then.slice(0, 10), then.slice(11, 16));
}

/** Anybody makes an edit on what they saw up to a few days ago, and it arrives now. */
function live(home: Home, roll: Dice, steps: number, check = () => {}): void {
  const past = [];
  for (let step = 0; step < steps; step++) {
    wait(home, roll.below(8) * HOUR + 60_000);
    const by = roll.pick([SAM, ALEX, MIA, LEO]);
    past.push({ by, view: home.seenBy(by), madeAt: home.clock });
    const { view, ...options } = roll.chance(30) ? roll.pick(past.slice(-20)) : past.at(-1);
    attempt(home, randomEdit(view, roll), options);
    check();
  }
}

const sum = (rows, field) => rows.reduce((total, row) => total + row[field], 0);
const isClaimed = ({ status }) => status === 'approved' || status === 'done_pending';

function streakOf(work, today): number {
  const counted = work.filter(({ status, date }) => status !== 'excused' && date <= today);
  return [...new Set(counted.map(({ date }) => date))].sort().reduce((streak, date) => {
    const day = counted.filter((one) => one.date === date).map(({ status }) => status);
    return day.includes('missed') ? 0 : streak + Number(day.every((one) => one === 'approved'));
  }, 0);
}

function expectSound({ data }: Home, ticked: Set<string>): void {
  const { instances, entries, children, tasks, alerts, details } = data;
  const broken = [];
  const demand = (holds, what, ...about) => holds || broken.push([what, ...about]);
  for (const child of children) {
    const own = ({ childId }) => childId === child.id;
    const [work, ledger] = [instances.filter(own), entries.filter(own)];
    demand(child.points === sum(ledger, 'delta'), 'the balance is the ledger’s sum');
    demand(child.streakDays === streakOf(work, details.today), 'the streak follows from the work');
    demand(
      child.approvedCount === work.filter(({ status }) => status === 'approved').length,
      'the count',
    );
    const earned = sum(
      ledger.filter(({ reason }) => reason === 'task' || reason === 'undo'),
      'delta',
    );
    demand(
      earned ===
        sum(
          work.filter(({ status }) => status === 'approved'),
          'points',
        ),
      'only approved work is paid',
    );
    for (const entry of ledger) {
      demand(
        sum(
          ledger.filter(({ date }) => date <= entry.date),
          'delta',
        ) >= 0,
        'no day closes below zero',
        entry,
      );
      demand(entry.date <= details.today, 'no entry is dated ahead', entry);
    }
    for (const task of tasks) {
      const theirs = work.filter(({ taskId }) => taskId === task.id);
      const claims = theirs.filter((one) => one.oneTime && isClaimed(one));
      demand(
        claims.length === Number(task.doneBy.includes(child.id)),
        'a one-time task pays once',
        claims,
      );
      const untouched = theirs.filter((one) => one.status === 'open' && one.attempts.length === 0);
      const open = theirs.filter(({ status }) => status === 'open');
      demand(
        task.type !== 'once' || untouched.length === 0 || open.length === 1,
        'one open row',
        task,
        open,
      );
    }
  }
  for (const one of instances) {
    const net = sum(
      entries.filter(({ refId }) => refId === one.id),
      'delta',
    );
    demand(
      net === (one.status === 'approved' ? one.points : 0),
      'work nets nothing or its price',
      one,
    );
    demand(one.status !== 'open' || one.openUntil >= details.today, 'ended work is not open', one);
    const asks = alerts.some(({ refId, undecided }) => refId === one.id && undecided);
    demand(asks === (one.status === 'done_pending'), 'waiting work has its alert', one);
    if (one.attempts.some(({ by }) => by === 'child')) ticked.add(one.id);
  }
  demand(
    [...ticked].every((id) => instances.some((one) => one.id === id)),
    'ticked work is never deleted',
  );
  expect(broken).toEqual([]);
}

test.each(SEEDS)('history %i: whatever arrives and however late, the books stay right', (seed) => {
  const [home, ticked] = [start(), new Set<string>()];
  live(home, dice(seed), 150, () => expectSound(home, ticked));
  expect(ticked.size).toBeGreaterThan(3);
});

test.each(SEEDS)(
  'history %i: an evening’s edits end the same whether they arrive then or next day',
  (seed) => {
    const roll = dice(seed);
    const [online, offline] = [start(), start()];
    const among = [...CHORES, 'adjustPoints'];
    for (let night = 0; night < 6; night++) {
      const day = plusDays(MON, night);
      online.goTo(day, '12:00');
      for (let count = 0; count < 6; count++) {
        const by = roll.pick([MIA, LEO, SAM]);
        attempt(online, randomEdit(online.seenBy(by), roll, { among }), { by });
      }
      offline.data = online.data;

      const queue = [];
      for (let count = 0; count < 6; count++) {
        online.goTo(day, `19:0${count}`);
        const edit = randomEdit(online.seenBy(SAM), roll, { among });
        const sent = { id: derivedId(`${night} ${count}`), madeAt: online.clock };
        if (attempt(online, edit, sent)) queue.push([...edit, sent]);
      }
      for (const home of [online, offline]) home.goTo(plusDays(day, 1), '08:00');
      const known = new Set(offline.data.instances.map(({ id }) => id));
      for (const edit of queue) offline.run(...edit);

      // The one difference: work that a child could not see until its day had ended is excused.
      const outcome = ({ data }) =>
        sortedBy(data.instances, 'date', 'id').map(
          ({ id, date, title, points, status, attempts }) => {
            const unseen =
              offline.data.instances.find((one) => one.id === id)?.excusedFor === 'planned_late';
            return {
              date,
              title,
              points,
              attempts,
              status: unseen && status === 'missed' ? 'excused' : status,
              known: known.has(id),
            };
          },
        );
      const story = JSON.stringify(queue.map(([name, input]) => [name, input]));
      expect(outcome(offline), `${at(day)} ${story}`).toEqual(outcome(online));
      expect(offline.data.children.map(({ points }) => points)).toEqual(
        online.data.children.map(({ points }) => points),
      );
      expect(
        offline.data.tasks.map(({ nextChildId }) => nextChildId),
        story,
      ).toEqual(online.data.tasks.map(({ nextChildId }) => nextChildId));
    }
  },
);
