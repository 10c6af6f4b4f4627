import type { Endpoints, Input } from '@chores/core';
import type { TestFamily } from './family';

type RewardBody = Input<Endpoints['createReward']>['body'];

/** Adds and pairs a child who has points to spend. */
export async function childWith(family: TestFamily, points: number, name = 'Mia') {
  const child = await family.addChild(name, { color: name === 'Mia' ? '#1CB0F6' : '#FF9600' });
  await family.owner.call('adjustPoints', { id: child.id, body: { delta: points, note: 'Gift' } });
  return child;
}

/** An unlimited ice cream for 30 points, unless `fields` say otherwise. */
export const addReward = (family: TestFamily, fields: Partial<RewardBody> = {}) =>
  family.owner.call('createReward', { body: { name: 'Ice cream', cost: 30, ...fields } });
