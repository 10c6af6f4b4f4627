import { JoinScreen } from '@/screens/auth/JoinScreen';
import { ChildEditorScreen } from '@/screens/parent/ChildEditorScreen';
import { PairChildScreen } from '@/screens/parent/PairChildScreen';
import { FamilyEditorScreen } from '@/screens/settings/FamilyEditorScreen';
import { InviteScreen } from '@/screens/settings/InviteScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { YourNameScreen } from '@/screens/settings/YourNameScreen';
import { lazyScreen } from '../lazyScreen';
import type { RouteEntry } from '../types';

export type FamilyParams = {
  ChildEditor: { childId?: string } | undefined;
  PairChild: { childId: string };
  Settings: undefined;
  FamilyEditor: undefined;
  YourName: undefined;
  /** Without an id, it makes a new invitation. */
  Invite: { invitationId?: string } | undefined;
  /** `server` is the address that the code belongs to, in a link that opens the phone app. */
  Join: { code?: string; server?: string } | undefined;
  Activity: { caregiverId?: string; childId?: string } | undefined;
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
  { name: 'FamilyEditor', path: 'settings/family', title: 'Family', component: FamilyEditorScreen },
  { name: 'YourName', path: 'settings/name', title: 'Your name', component: YourNameScreen },
  { name: 'Invite', path: 'invite', title: 'Invite caregiver', component: InviteScreen },
  {
    name: 'Join',
    path: 'join',
    title: 'Join a family',
    component: JoinScreen,
    stages: ['signedOut', 'noFamily', 'family'],
  },
  {
    name: 'Activity',
    path: 'activity',
    title: 'Activity',
    component: lazyScreen(() => import('@/screens/settings/ActivityScreen')),
  },
] satisfies RouteEntry<FamilyParams>[];
