import fc from 'fast-check';

/** How often each kind of step comes, relative to the others. */
const WEIGHTS = {
  tick: 8,
  tickSentLate: 2,
  markDone: 5,
  approve: 7,
  reject: 3,
  undo: 4,
  excuse: 2,
  giveDaysOff: 1,
  cancelDaysOff: 1,
  reprice: 2,
  reschedule: 2,
  pauseOrResume: 1,
  archive: 0.5,
  adjust: 2,
  redeem: 3,
  refund: 1.5,
  handOver: 1,
  setGoal: 2,
  deposit: 3,
  clearGoal: 0.5,
  buyGoal: 1.5,
  wait: 7,
  changeZone: 1,
};
export type Kind = keyof typeof WEIGHTS;

const kinds = Object.entries(WEIGHTS).map(([kind, weight]) => ({
  arbitrary: fc.constant(kind as Kind),
  weight: weight * 2,
}));

const step = fc.record({
  kind: fc.oneof(...kinds),
  /** Chooses the work, task, child or zone that the step is about. */
  pick: fc.nat(999),
  amount: fc.integer({ min: 1, max: 30 }),
  /** Most steps aim at work that suits them. The others aim at any, and are mostly refused. */
  aimed: fc.nat(5).map((roll) => roll > 0),
});
export type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;

export const history = (length: number) =>
  fc.noBias(fc.array(step, { minLength: length, maxLength: length }));

export const ZONES = [
  'Europe/Berlin',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
  'Asia/Kolkata',
  'America/Havana',
];

export const picked = <Item>(items: readonly Item[], pick: number) => items[pick % items.length]!;
