import { CareAppScreen } from '@/screens/parent/CareAppScreen';
import { ZonesScreen } from '@/screens/parent/ZonesScreen';
import { lazyScreen } from '../lazyScreen';
import type { RouteEntry } from '../types';

export type LocationParams = {
  Map: { childId?: string; sosId?: string } | undefined;
  CareApp: { childId: string };
  Zones: { childId: string };
  ZoneEditor: { childId: string; zoneId?: string };
};

export const locationRoutes: RouteEntry<LocationParams>[] = [
  {
    name: 'Map',
    path: 'map',
    title: 'Map',
    component: lazyScreen(() => import('@/screens/tabs/MapScreen')),
    tab: { icon: 'map', order: 4 },
  },
  {
    name: 'CareApp',
    path: 'children/:childId/care-app',
    title: 'Care app',
    component: CareAppScreen,
  },
  { name: 'Zones', path: 'children/:childId/zones', title: 'Zones', component: ZonesScreen },
  {
    name: 'ZoneEditor',
    path: 'children/:childId/zones/edit',
    title: 'Zone',
    component: lazyScreen(() => import('@/screens/parent/ZoneEditorScreen')),
  },
];
