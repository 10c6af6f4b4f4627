import { z } from 'zod';
import { id, instant } from '../common/fields';

export const reward = z.object({
  id,
  familyId: id,
  name: z.string(),
  cost: z.int(),
  stock: z.int().nullable().describe('Null is unlimited.'),
  active: z.boolean(),
});
export type Reward = z.infer<typeof reward>;

export const redemption = z.object({
  id,
  rewardId: id.nullable().describe('Null for a piggy bank goal that was bought.'),
  childId: id,
  name: z.string(),
  cost: z.int(),
  status: z.enum(['requested', 'handed_over', 'declined']),
  at: instant,
  decidedBy: id.nullable(),
});
export type Redemption = z.infer<typeof redemption>;

export const proposal = z.object({
  id,
  childId: id,
  text: z.string(),
  status: z.enum(['new', 'accepted', 'declined']),
  at: instant,
  decidedBy: id.nullable(),
});
export type Proposal = z.infer<typeof proposal>;

export const piggyBank = z.object({
  childId: id,
  goalName: z.string().nullable(),
  target: z.int().nullable(),
  saved: z.int(),
});
export type PiggyBank = z.infer<typeof piggyBank>;
