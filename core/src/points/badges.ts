import type { Child } from '../family/schemas';
import { type BadgeType, badgeType } from './schemas';

type Progress = Pick<Child, 'approvedCount' | 'streakDays'>;

interface BadgeRule {
  name: string;
  howToEarn: string;
  /** Absent where another feature awards the badge. */
  goal?: { of: keyof Progress; count: number };
}

const streakOf = (count: number): BadgeRule => ({
  name: `${count}-day streak`,
  howToEarn: `Finish everything ${count} days running`,
  goal: { of: 'streakDays', count },
});

export const BADGES: Record<BadgeType, BadgeRule> = {
  first_task: {
    name: 'First task',
    howToEarn: 'Get one task approved',
    goal: { of: 'approvedCount', count: 1 },
  },
  streak_3: streakOf(3),
  streak_7: streakOf(7),
  streak_30: streakOf(30),
  tasks_50: {
    name: '50 tasks',
    howToEarn: 'Get 50 tasks approved',
    goal: { of: 'approvedCount', count: 50 },
  },
  first_goal: { name: 'First goal', howToEarn: 'Reach a piggy bank goal' },
};

export const badgesReached = (progress: Progress): BadgeType[] =>
  badgeType.options.filter((type) => {
    const { goal } = BADGES[type];
    return goal !== undefined && progress[goal.of] >= goal.count;
  });
