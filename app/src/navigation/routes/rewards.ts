import type { RouteEntry } from '../types';

export type RewardsParams = {
  Rewards: undefined;
  PiggyBank: { childId: string };
  LessonPlan: { childId: string };
};

export const rewardsRoutes: RouteEntry<RewardsParams>[] = [];
