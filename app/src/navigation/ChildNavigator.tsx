import { BadgesScreen } from '@/screens/child/BadgesScreen';
import { EnterCodeScreen } from '@/screens/child/EnterCodeScreen';
import { SosScreen } from '@/screens/child/SosScreen';
import { StoreScreen } from '@/screens/child/StoreScreen';
import { TodayScreen } from '@/screens/child/TodayScreen';
import type { ChildParams } from '@/stores/navigation';
import { AppNavigator, type NavigatorProps } from './AppNavigator';
import type { RouteEntry } from './types';

type ChildStage = 'unpaired' | 'paired';

const ROUTES: RouteEntry<ChildStage, keyof ChildParams>[] = [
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
  {
    name: 'ChildStore',
    path: 'store',
    title: 'Store',
    component: StoreScreen,
    tab: { icon: 'gift', order: 2 },
  },
  {
    name: 'ChildSos',
    path: 'sos',
    title: 'SOS',
    component: SosScreen,
    tab: { icon: 'alert-circle', order: 3 },
  },
];

export function ChildNavigator(props: NavigatorProps<ChildStage>) {
  return <AppNavigator<ChildStage> routes={ROUTES} mainStage="paired" {...props} />;
}
