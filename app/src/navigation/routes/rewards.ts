import { useWaitingRequestCount } from '@/components/rewards/selectors';
import { GoalEditorScreen } from '@/screens/parent/GoalEditorScreen';
import { LessonEditorScreen } from '@/screens/parent/LessonEditorScreen';
import { LessonPlanScreen } from '@/screens/parent/LessonPlanScreen';
import { PiggyBankScreen } from '@/screens/parent/PiggyBankScreen';
import { RewardEditorScreen } from '@/screens/parent/RewardEditorScreen';
import { RewardHistoryScreen } from '@/screens/parent/RewardHistoryScreen';
import { RewardsScreen } from '@/screens/tabs/RewardsScreen';
import type { RouteEntry } from '../types';

export type RewardsParams = {
  Rewards: undefined;
  RewardEditor: { rewardId?: string; proposalId?: string } | undefined;
  RewardHistory: undefined;
  PiggyBank: { childId: string };
  GoalEditor: { childId: string };
  LessonPlan: { childId: string };
  LessonEditor: { childId: string; lessonId?: string; weekday?: string };
};

export const rewardsRoutes: RouteEntry<RewardsParams>[] = [
  {
    name: 'Rewards',
    path: 'rewards',
    title: 'Rewards',
    component: RewardsScreen,
    tab: { icon: 'gift', order: 3, useBadge: useWaitingRequestCount },
  },
  { name: 'RewardEditor', path: 'rewards/edit', title: 'Reward', component: RewardEditorScreen },
  {
    name: 'RewardHistory',
    path: 'rewards/history',
    title: 'Reward history',
    component: RewardHistoryScreen,
  },
  {
    name: 'PiggyBank',
    path: 'piggy-bank/:childId',
    title: 'Piggy bank',
    component: PiggyBankScreen,
  },
  {
    name: 'GoalEditor',
    path: 'piggy-bank/:childId/goal',
    title: 'Savings goal',
    component: GoalEditorScreen,
  },
  {
    name: 'LessonPlan',
    path: 'lessons/:childId',
    title: 'Lesson plan',
    component: LessonPlanScreen,
  },
  {
    name: 'LessonEditor',
    path: 'lessons/:childId/edit',
    title: 'Lesson',
    component: LessonEditorScreen,
  },
];
