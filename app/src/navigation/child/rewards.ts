import { StoreScreen } from '@/screens/child/StoreScreen';
import type { ChildStage, RouteEntry } from '../types';

export type ChildRewardsParams = { ChildStore: undefined };

export const childRewardsRoutes: RouteEntry<ChildRewardsParams, ChildStage>[] = [
  {
    name: 'ChildStore',
    path: 'store',
    title: 'Store',
    component: StoreScreen,
    tab: { icon: 'gift', order: 2 },
  },
];
