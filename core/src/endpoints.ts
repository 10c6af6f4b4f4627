import { accountEndpoints } from './accounts/endpoints';
import { alertEndpoints } from './alerts/endpoints';
import { caregiverEndpoints } from './caregivers/endpoints';
import { choreEndpoints } from './chores/endpoints';
import { familyEndpoints } from './family/endpoints';
import { lessonEndpoints } from './lessons/endpoints';
import { locationEndpoints } from './location/endpoints';
import { pointEndpoints } from './points/endpoints';
import { reportEndpoints } from './report/endpoints';
import { rewardEndpoints } from './rewards/endpoints';
import { sosEndpoints } from './sos/endpoints';
import { subscriptionEndpoints } from './subscription/endpoints';
import { syncEndpoints } from './sync/endpoints';

/** The whole API. Devices store these names with their queued edits, so a name never changes. */
export const endpoints = {
  ...accountEndpoints,
  ...syncEndpoints,
  ...familyEndpoints,
  ...choreEndpoints,
  ...pointEndpoints,
  ...caregiverEndpoints,
  ...alertEndpoints,
  ...reportEndpoints,
  ...rewardEndpoints,
  ...lessonEndpoints,
  ...locationEndpoints,
  ...sosEndpoints,
  ...subscriptionEndpoints,
};

export type Endpoints = typeof endpoints;
export type EndpointName = keyof Endpoints;
