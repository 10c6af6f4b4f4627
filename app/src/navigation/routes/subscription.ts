import type { RouteEntry } from '../types';

export type SubscriptionParams = Record<never, never>;

export const subscriptionRoutes: RouteEntry<SubscriptionParams>[] = [];
