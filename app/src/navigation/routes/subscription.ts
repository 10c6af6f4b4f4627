import type { RouteEntry } from '../types';

export type SubscriptionParams = { Subscription: undefined };

export const subscriptionRoutes: RouteEntry<SubscriptionParams>[] = [];
