import { accountRoutes } from './accounts/routes';
import { childRoutes } from './children/routes';
import { choreRoutes } from './chores/routes';
import { familyRoutes } from './family/routes';
import { pairingRoutes } from './pairing/routes';
import { pointRoutes } from './points/routes';
import { snapshotRoutes } from './snapshot/routes';
import { subscriptionRoutes } from './subscription/routes';

export const ROUTES = [
  accountRoutes,
  snapshotRoutes,
  familyRoutes,
  childRoutes,
  pairingRoutes,
  choreRoutes,
  pointRoutes,
  subscriptionRoutes,
];
