import { accountEndpoints } from './accounts/endpoints';
import { choreEndpoints } from './chores/endpoints';
import { familyEndpoints } from './family/endpoints';
import { pointEndpoints } from './points/endpoints';
import { subscriptionEndpoints } from './subscription/endpoints';
import { syncEndpoints } from './sync/endpoints';

/** The whole API. Devices store these names with their queued edits, so a name never changes. */
export const endpoints = {
  ...accountEndpoints,
  ...syncEndpoints,
  ...familyEndpoints,
  ...choreEndpoints,
  ...pointEndpoints,
  ...subscriptionEndpoints,
};

export type Endpoints = typeof endpoints;
export type EndpointName = keyof Endpoints;
