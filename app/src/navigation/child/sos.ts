import { SosScreen } from '@/screens/child/SosScreen';
import type { ChildStage, RouteEntry } from '../types';

export type ChildSosParams = { ChildSos: undefined };

export const childSosRoutes: RouteEntry<ChildSosParams, ChildStage>[] = [
  {
    name: 'ChildSos',
    path: 'sos',
    title: 'SOS',
    component: SosScreen,
    tab: { icon: 'alert-circle', order: 3 },
  },
];
