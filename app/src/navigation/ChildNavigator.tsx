import { AppNavigator, type NavigatorProps } from './AppNavigator';
import { childRewardsRoutes } from './child/rewards';
import { childSosRoutes } from './child/sos';
import { childTodayRoutes } from './child/today';
import type { ChildStage } from './types';

const ROUTES = [...childTodayRoutes, ...childRewardsRoutes, ...childSosRoutes];

export function ChildNavigator(props: NavigatorProps<ChildStage>) {
  return <AppNavigator<ChildStage> routes={ROUTES} mainStage="paired" {...props} />;
}
