import { randomUUID } from 'node:crypto';
import { picked } from './steps';
import type { Move } from './world';

const decide =
  (decision: 'refund' | 'handOver', name: 'declineRedemption' | 'handOverRedemption'): Move =>
  ({ spending, family }, { pick, aimed }) => {
    const suited = spending.requests.filter(({ decided }) => !aimed || !decided);
    const request = suited.length > 0 ? picked(suited, pick) : undefined;
    const id = request?.id ?? randomUUID();
    return [spending[decision](request), family.owner.send(name, { id })];
  };

const endGoal =
  (name: 'clearGoal' | 'buyGoal', body?: object): Move =>
  ({ spending, family, children }, { pick }) => [
    spending[name](pick % 2),
    family.owner.send(name, { id: picked(children, pick).id, body }),
  ];

export const SPENDING_MOVES = {
  refund: decide('refund', 'declineRedemption'),
  handOver: decide('handOver', 'handOverRedemption'),
  clearGoal: endGoal('clearGoal'),
  buyGoal: endGoal('buyGoal', {}),

  redeem({ spending, children }, { pick, amount }) {
    const reward = picked(spending.rewards, amount);
    const body = { id: randomUUID(), rewardId: reward.id };
    return [
      spending.redeem(body.id, pick % 2, reward),
      picked(children, pick).send('redeemReward', { body }),
    ];
  },

  setGoal({ spending, family, children }, { pick, amount }) {
    const body = { goalName: 'Kite', target: Math.ceil(amount / 2) };
    return [
      spending.setGoal(pick % 2, body.target),
      family.owner.send('setGoal', { id: picked(children, pick).id, body }),
    ];
  },

  deposit({ spending, children }, { pick, amount }) {
    const child = picked(children, pick);
    return [
      spending.deposit(pick % 2, amount),
      child.send('depositPoints', { id: child.id, body: { points: amount } }),
    ];
  },
} satisfies Record<string, Move>;
