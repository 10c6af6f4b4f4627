import { ChildEditorScreen } from '@/screens/parent/ChildEditorScreen';
import { PairChildScreen } from '@/screens/parent/PairChildScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import type { RouteEntry } from '../types';

export type FamilyParams = {
  ChildEditor: { childId?: string } | undefined;
  PairChild: { childId: string };
  Settings: undefined;
};

export const familyRoutes: RouteEntry[] = [
  { name: 'ChildEditor', path: 'children/edit', title: 'Child', component: ChildEditorScreen },
  {
    name: 'PairChild',
    path: 'children/:childId/pair',
    title: 'Pair child',
    component: PairChildScreen,
  },
  { name: 'Settings', path: 'settings', title: 'Settings', component: SettingsScreen },
] satisfies RouteEntry<FamilyParams>[];
