import { useWaitingCount } from '@/components/approval/waiting';
import Approvals from '@/screens/parent/Approvals';
import Approve from '@/screens/parent/Approve';
import Badges from '@/screens/parent/Badges';
import ChildsDay from '@/screens/parent/ChildsDay';
import DaysOffEditor from '@/screens/parent/DaysOffEditor';
import Points from '@/screens/parent/Points';
import Home from '@/screens/tabs/Home';
import type { RouteEntry } from '../types';

export type ChoresParams = {
  Home: undefined;
  Approvals: undefined;
  Approve: { instanceId: string };
  ChildsDay: { childId: string; date?: string };
  DaysOffEditor: { childId: string; date: string };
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
  { name: 'Approvals', path: 'approvals', title: 'Approvals', component: Approvals },
  { name: 'ChildsDay', path: 'children/:childId/days', title: 'Days', component: ChildsDay },
  {
    name: 'DaysOffEditor',
    path: 'children/:childId/days-off/:date',
    title: 'Days off',
    component: DaysOffEditor,
  },
  { name: 'Points', path: 'children/:childId/points', title: 'Points', component: Points },
  { name: 'Badges', path: 'children/:childId/badges', title: 'Badges', component: Badges },
];
