import { AppNavigator, type NavigatorProps } from './AppNavigator';
import { accountRoutes } from './routes/account';
import { alertsRoutes } from './routes/alerts';
import { authRoutes } from './routes/auth';
import { choresRoutes } from './routes/chores';
import { familyRoutes } from './routes/family';
import { locationRoutes } from './routes/location';
import { reportRoutes } from './routes/report';
import { rewardsRoutes } from './routes/rewards';
import { subscriptionRoutes } from './routes/subscription';
import { tasksRoutes } from './routes/tasks';
import type { ParentStage, RouteEntry } from './types';

const ROUTES: RouteEntry[] = [
  ...authRoutes,
  ...choresRoutes,
  ...tasksRoutes,
  ...familyRoutes,
  ...accountRoutes,
  ...alertsRoutes,
  ...reportRoutes,
  ...rewardsRoutes,
  ...locationRoutes,
  ...subscriptionRoutes,
];

export function ParentNavigator(props: NavigatorProps<ParentStage>) {
  return <AppNavigator routes={ROUTES} mainStage="family" {...props} />;
}
