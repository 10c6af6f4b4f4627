import { BadgesScreen } from '@/screens/child/BadgesScreen';
import { EnterCodeScreen } from '@/screens/child/EnterCodeScreen';
import { TodayScreen } from '@/screens/child/TodayScreen';
import type { ChildStage, RouteEntry } from '../types';

export type ChildTodayParams = {
  ChildEnterCode: undefined;
  ChildToday: undefined;
  ChildBadges: undefined;
};

export const childTodayRoutes: RouteEntry<ChildTodayParams, ChildStage>[] = [
  {
    name: 'ChildEnterCode',
    path: 'code',
    title: 'Enter code',
    component: EnterCodeScreen,
    stages: ['unpaired'],
  },
  {
    name: 'ChildToday',
    path: 'today',
    title: 'Today',
    component: TodayScreen,
    tab: { icon: 'sunny', order: 1 },
  },
  { name: 'ChildBadges', path: 'badges', title: 'Badges', component: BadgesScreen },
];
