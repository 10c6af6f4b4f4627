import { LockedScreen } from '@/components/subscription/LockedScreen';
import type { RouteEntry } from '../types';

export type SubscriptionParams = { Subscription: undefined };

export const subscriptionRoutes: RouteEntry<SubscriptionParams>[] = [
  { name: 'Subscription', path: 'subscription', title: 'Subscription', component: LockedScreen },
];
