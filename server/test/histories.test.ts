import { plusDays } from '@chores/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createFamily, START } from './support';
import { serverForFile } from './support/vitest';

const server = await serverForFile();
const dateOf = (day: number) => plusDays(START.slice(0, 10), day);

const KINDS = [
  'tick',
  'markDone',
  'approve',
  'reject',
  'undo',
  'excuse',
  'price',
  'spend',
  'night',
] as const;
const step = fc.record({
  kind: fc.constantFrom(...KINDS),
  task: fc.nat(1),
  back: fc.nat(2),
  amount: fc.integer({ min: 1, max: 30 }),
});
type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;

const fresh = (price: number, day: number) => ({
  status: 'open',
  price,
  until: day,
  frozen: false,
  byChild: false,
});

/** One child with two daily tasks, written without core's rules. `apply` says if a step is allowed. */
class Model {
  today = 0;
  balance = 0;
  prices = [10, 10];
  days = [this.prices.map((price) => fresh(price, 0))];

  get streak() {
    return this.days.reduce((streak, day) => {
      const counted = day.map(({ status }) => status).filter((status) => status !== 'excused');
      if (counted.includes('missed')) return 0;
      return streak + Number(counted.length > 0 && counted.every((one) => one === 'approved'));
    }, 0);
  }

  apply({ kind, task, amount }: Step, day: number): boolean {
    const work = this.days[day]![task]!;
    const notDone = ['open', 'missed'].includes(work.status);
    const set = (fields: object, points = 0) => {
      if (this.balance + points < 0) return false;
      this.balance += points;
      return Boolean(Object.assign(work, fields));
    };
    switch (kind) {
      case 'tick':
        return (
          work.status === 'open' && set({ status: 'done_pending', frozen: true, byChild: true })
        );
      case 'markDone':
        return notDone && set({ status: 'approved', frozen: true, byChild: false }, work.price);
      case 'approve':
        return work.status === 'done_pending' && set({ status: 'approved' }, work.price);
      case 'reject':
        return work.status === 'done_pending' && set({ status: 'open', until: this.today });
      case 'excuse':
        return notDone && set({ status: 'excused' });
      case 'undo': {
        const status = work.until < this.today ? 'missed' : 'open';
        if (work.status === 'excused') return set({ status });
        return (
          work.status === 'approved' &&
          set({ status: work.byChild ? 'done_pending' : status }, -work.price)
        );
      }
      case 'spend':
        return set({}, -amount);
      case 'price':
        this.prices[task] = amount;
        return true;
      case 'night':
        this.today += 1;
        for (const one of this.days.flat()) if (one.status === 'open') one.status = 'missed';
        return this.days.push(this.prices.map((price) => fresh(price, this.today))) > 0;
    }
  }

  reprice() {
    this.days[this.today]!.forEach((work, task) => {
      if (work.status === 'open' && !work.frozen) work.price = this.prices[task]!;
    });
  }
}

async function live(steps: Step[]) {
  server.clock.set(START);
  const family = await createFamily(server);
  const { owner } = family;
  const mia = await family.addChild();
  const tasks = [await family.addTask(mia), await family.addTask(mia)];
  const model = new Model();

  for (const one of steps) {
    if (one.kind === 'night' && model.today === 6) continue;
    const day = Math.max(0, model.today - one.back);
    const id = tasks[one.task]!.on(dateOf(day));
    const allowed = model.apply(one, day);
    model.reprice();
    server.clock.set(`${dateOf(model.today)}T09:00:00Z`);
    const { status } = await {
      tick: () => mia.send('tickInstance', { id }),
      markDone: () => owner.send('tickInstance', { id }),
      approve: () => owner.send('approveInstance', { id }),
      reject: () => owner.send('rejectInstance', { id, body: { reason: 'Again' } }),
      undo: () => owner.send('undoInstance', { id }),
      excuse: () => owner.send('excuseInstance', { id }),
      price: () =>
        owner.send('updateTask', { id: tasks[one.task]!.id, body: { points: one.amount } }),
      spend: () =>
        owner.send('adjustPoints', { id: mia.id, body: { delta: -one.amount, note: 'x' } }),
      night: () => owner.send('getSnapshot'),
    }[one.kind]();
    expect(allowed ? [200] : [409, 422]).toContain(status);
    expect(await family.child(mia)).toMatchObject({
      points: model.balance,
      streakDays: model.streak,
    });
  }

  const { instances } = await family.snapshot();
  const ledger = await server.sql('select "refId", delta from point_entries where "childId" = $1', [
    mia.id,
  ]);
  const net = (rows: { delta: number }[]) => rows.reduce((sum, { delta }) => sum + delta, 0);
  expect(net(ledger)).toBe(model.balance);
  model.days.forEach((day, index) =>
    day.forEach(({ status, price }, task) => {
      const id = tasks[task]!.on(dateOf(index));
      expect(instances.find((one) => one.id === id)).toMatchObject({ status, points: price });
      expect(net(ledger.filter(({ refId }) => refId === id))).toBe(
        status === 'approved' ? price : 0,
      );
    }),
  );
}

test(
  'balance, statuses and streak agree with an independent model on random histories',
  () =>
    fc.assert(fc.asyncProperty(fc.array(step, { minLength: 50, maxLength: 50 }), live), {
      seed: 2027,
      numRuns: 12,
      endOnFailure: true,
    }),
  120_000,
);
