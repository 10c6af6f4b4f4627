import { accountEndpoints } from './accounts/endpoints';
import { alertEndpoints } from './alerts/commands';
import { caregiverEndpoints } from './caregivers/endpoints';
import { taskEndpoints } from './chores/tasks';
import { commands } from './commands';
import { familyEndpoints } from './family/endpoints';
import { locationEndpoints } from './location/endpoints';
import { pointEndpoints } from './points/commands';
import { reportEndpoints } from './report/announce';
import { requestEndpoints } from './rewards/requests';
import { subscriptionEndpoints } from './subscription/status';
import { syncEndpoints } from './sync/endpoints';

/** The whole API: the commands, and the routes that only the server can answer. */
export const endpoints = {
  ...accountEndpoints,
  ...syncEndpoints,
  ...familyEndpoints,
  ...commands,
  ...taskEndpoints,
  ...pointEndpoints,
  ...caregiverEndpoints,
  ...alertEndpoints,
  ...reportEndpoints,
  ...requestEndpoints,
  ...locationEndpoints,
  ...subscriptionEndpoints,
};

export type Endpoints = typeof endpoints;
export type EndpointName = keyof Endpoints;
