import { accountRoutes } from './accounts/routes';
import { alertRoutes } from './alerts/routes';
import { caregiverRoutes } from './caregivers/routes';
import { childRoutes } from './children/routes';
import { choreRoutes } from './chores/routes';
import { familyRoutes } from './family/routes';
import { lessonRoutes } from './lessons/routes';
import { locationRoutes } from './location/routes';
import { pairingRoutes } from './pairing/routes';
import { pointRoutes } from './points/routes';
import { reportRoutes } from './report/routes';
import { rewardRoutes } from './rewards/routes';
import { snapshotRoutes } from './snapshot/routes';
import { sosRoutes } from './sos/routes';
import { subscriptionRoutes } from './subscription/routes';

export const ROUTES = [
  accountRoutes,
  snapshotRoutes,
  familyRoutes,
  childRoutes,
  pairingRoutes,
  choreRoutes,
  pointRoutes,
  caregiverRoutes,
  alertRoutes,
  reportRoutes,
  rewardRoutes,
  lessonRoutes,
  locationRoutes,
  sosRoutes,
  subscriptionRoutes,
];
