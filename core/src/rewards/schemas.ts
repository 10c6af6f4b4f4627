import { z } from 'zod';
import { id, instant, line, wholeNumber } from '../common/fields';
import { LIMITS } from '../common/limits';
import { patchOf } from '../common/patch';

export const reward = z.object({
  id,
  familyId: id,
  name: z.string(),
  cost: z.int(),
  stock: z.int().nullable().describe('Null is unlimited.'),
  active: z.boolean().describe('False once deleted.'),
});
export type Reward = z.infer<typeof reward>;

const rewardFields = {
  name: line('The name', LIMITS.rewardName),
  cost: wholeNumber('The cost', 1, LIMITS.rewardCost),
  stock: wholeNumber('The stock', 0, LIMITS.rewardStock).nullable(),
};
export const rewardInput = z.object({
  id: id.optional(),
  ...rewardFields,
  stock: rewardFields.stock.default(null),
  proposalId: id.optional().describe('The proposal that this reward accepts.'),
});
export const rewardPatch = patchOf(rewardFields);
export type RewardInput = z.infer<typeof rewardInput>;

/** What a child asks for, and a caregiver decides once. */
const request = {
  id,
  childId: id,
  at: instant,
  decidedBy: id.nullable(),
  decidedAt: instant.nullable(),
};

export const redemption = z.object({
  ...request,
  rewardId: id.nullable().describe('Null for a piggy bank goal that was bought.'),
  name: z.string(),
  cost: z.int(),
  tookStock: z.boolean().describe('Whether it took an item that declining puts back.'),
  status: z.enum(['requested', 'handed_over', 'declined']),
});
export type Redemption = z.infer<typeof redemption>;

export const redemptionInput = z.object({
  id: id.optional(),
  rewardId: id,
  childId: id.optional().describe('Needed from a caregiver.'),
  maxCost: rewardFields.cost.optional().describe('The cost as it was shown. More is refused.'),
  shownAs: rewardFields.name.optional().describe('The name as it was shown. Another is refused.'),
});
export type RedemptionInput = z.infer<typeof redemptionInput>;

export const proposal = z.object({
  ...request,
  text: z.string(),
  status: z.enum(['new', 'accepted', 'declined']),
});
export type Proposal = z.infer<typeof proposal>;

export const proposalInput = z.object({
  id: id.optional(),
  text: line('The idea', LIMITS.proposalText),
});

export const piggyBank = z.object({
  childId: id,
  goalName: z.string().nullable(),
  target: z.int().nullable(),
  saved: z.int(),
});
export type PiggyBank = z.infer<typeof piggyBank>;

export const goal = z.object({
  goalName: line('The goal', LIMITS.goalName),
  target: wholeNumber('The target', 1, LIMITS.goalTarget),
});
export type Goal = z.infer<typeof goal>;

export const goalPatch = patchOf(goal.shape);

export const shownGoal = z.object({
  shownAs: goal.shape.goalName
    .optional()
    .describe('The goal’s name as it was shown. Another is refused.'),
});

export const depositInput = shownGoal.extend({
  points: wholeNumber('Points', 1, LIMITS.goalTarget),
});

export const purchaseInput = z.object({
  id: id.optional(),
  was: goal.optional().describe('The goal as it was shown. Another one is refused.'),
});

export type ChildRequest = Redemption | Proposal;

export const isUndecided = ({ status }: ChildRequest): boolean =>
  status === 'requested' || status === 'new';
