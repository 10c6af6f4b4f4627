import { useWaitingCount } from '@/components/approval/waiting';
import Approve from '@/screens/parent/Approve';
import Home from '@/screens/tabs/Home';
import type { RouteEntry } from '../types';

export type ChoresParams = {
  Home: undefined;
  Approvals: undefined;
  Approve: { instanceId: string };
  ChildsDay: { childId: string; date?: string };
  Points: { childId: string };
  Badges: { childId: string };
};

export const choresRoutes: RouteEntry<ChoresParams>[] = [
  {
    name: 'Home',
    path: 'home',
    title: 'Home',
    component: Home,
    tab: { icon: 'home', order: 1, useBadge: useWaitingCount },
  },
  { name: 'Approve', path: 'approvals/:instanceId', title: 'Review task', component: Approve },
];
