import {
  createNavigationContainerRef,
  useRoute,
  type NavigatorScreenParams,
  type RouteProp,
} from '@react-navigation/native';
import type { ChildRewardsParams } from './child/rewards';
import type { ChildSosParams } from './child/sos';
import type { ChildTodayParams } from './child/today';
import type { AccountParams } from './routes/account';
import type { AlertsParams } from './routes/alerts';
import type { AuthParams } from './routes/auth';
import type { ChoresParams } from './routes/chores';
import type { FamilyParams } from './routes/family';
import type { LocationParams } from './routes/location';
import type { ReportParams } from './routes/report';
import type { RewardsParams } from './routes/rewards';
import type { SubscriptionParams } from './routes/subscription';
import type { TasksParams } from './routes/tasks';

/** Both apps share one type, so the names of the child app's screens begin with "Child". */
type ScreenParams = AuthParams &
  ChoresParams &
  TasksParams &
  FamilyParams &
  AccountParams &
  AlertsParams &
  LocationParams &
  ReportParams &
  RewardsParams &
  SubscriptionParams &
  ChildRewardsParams &
  ChildSosParams &
  ChildTodayParams;

export type RootParams = ScreenParams & { Tabs: NavigatorScreenParams<ScreenParams> | undefined };

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merged with the library's
    interface RootParamList extends RootParams {}
  }
}

/** For navigating from outside a screen, such as from a notification. */
export const navigationRef = createNavigationContainerRef<RootParams>();

/** The current screen's params: `useParams<'Approve'>()`. */
export function useParams<Name extends keyof RootParams>(): RootParams[Name] {
  return useRoute<RouteProp<RootParams, Name>>().params as RootParams[Name];
}
