import { z } from 'zod';
import { day, id, instant, requiredText, wholeNumber } from '../common/fields';
import { LIMITS } from '../common/limits';

export const pointReason = z.enum([
  'task',
  'undo',
  'redeem',
  'refund',
  'deposit',
  'withdraw',
  'adjust',
]);
export type PointReason = z.infer<typeof pointReason>;

export const pointEntry = z.object({
  id,
  childId: id,
  delta: z.int(),
  balance: z.int().describe('The balance after this entry.'),
  reason: pointReason,
  refId: id,
  label: z.string().nullable().describe('The task, reward or goal, as it was called then.'),
  note: z.string().nullable(),
  authorId: id.nullable().describe('A caregiver or the child.'),
  date: day.describe('The day that it counts for.'),
  at: instant,
});
export type PointEntry = z.infer<typeof pointEntry>;

/** What a rule says about points. The ledger fills in the rest. */
export type PointMove = Pick<PointEntry, 'childId' | 'delta' | 'reason' | 'refId'> &
  Partial<Pick<PointEntry, 'id' | 'label' | 'note' | 'date'>>;

export const adjustmentInput = z.object({
  id: id.optional(),
  delta: wholeNumber('Points', -LIMITS.adjustment, LIMITS.adjustment).refine(
    (delta) => delta !== 0,
    'Enter at least 1 point.',
  ),
  note: requiredText('The note', LIMITS.note),
});

export const badgeType = z.enum([
  'first_task',
  'streak_3',
  'streak_7',
  'streak_30',
  'tasks_50',
  'first_goal',
]);
export type BadgeType = z.infer<typeof badgeType>;

export const badge = z.object({ childId: id, type: badgeType, earnedAt: instant });
export type Badge = z.infer<typeof badge>;

const workCounts = z.object({
  done: z.int(),
  waiting: z.int(),
  missed: z.int(),
  open: z.int(),
  excused: z.int(),
});
const pointSums = z.object({ earned: z.int(), adjusted: z.int(), spent: z.int(), saved: z.int() });
export type WorkCounts = z.infer<typeof workCounts>;
export type PointSums = z.infer<typeof pointSums>;

/** There is one for each day on which anything was due for a child, or any points moved. */
export const childDay = z.object({
  childId: id,
  date: day,
  ...workCounts.shape,
  ...pointSums.shape,
  removed: z.int().default(0).describe('Work that an edit took off it while it was today.'),
});
export type ChildDay = z.infer<typeof childDay>;

export const streakSeed = z
  .object({ childId: id, until: day, streakDays: z.int(), lastFullDay: day.nullable() })
  .describe('The streak up to `until`. The `days` after it give the rest. Absent means 0.');
export type StreakSeed = z.infer<typeof streakSeed>;
