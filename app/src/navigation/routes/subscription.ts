import { SubscriptionScreen } from '@/screens/settings/SubscriptionScreen';
import type { RouteEntry } from '../types';

export type SubscriptionParams = { Subscription: undefined };

export const subscriptionRoutes: RouteEntry<SubscriptionParams>[] = [
  {
    name: 'Subscription',
    path: 'subscription',
    title: 'Subscription',
    component: SubscriptionScreen,
  },
];
