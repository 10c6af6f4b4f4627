import { accountRoutes } from './accounts/routes';
import { alertRoutes } from './alerts/routes';
import { caregiverRoutes } from './caregivers/routes';
import { childRoutes } from './children/routes';
import { choreRoutes } from './chores/routes';
import { commandRoutes } from './commands';
import { familyRoutes } from './family/routes';
import { locationRoutes } from './location/routes';
import { pairingRoutes } from './pairing/routes';
import { reportRoutes } from './report/routes';
import { rewardRoutes } from './rewards/routes';
import { snapshotRoutes } from './snapshot/routes';
import { subscriptionRoutes } from './subscription/routes';

export const ROUTES = [
  accountRoutes,
  snapshotRoutes,
  commandRoutes,
  familyRoutes,
  childRoutes,
  pairingRoutes,
  choreRoutes,
  caregiverRoutes,
  alertRoutes,
  reportRoutes,
  rewardRoutes,
  locationRoutes,
  subscriptionRoutes,
];
