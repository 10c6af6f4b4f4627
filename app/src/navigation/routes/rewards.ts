import type { RouteEntry } from '../types';

export type RewardsParams = Record<never, never>;

export const rewardsRoutes: RouteEntry<RewardsParams>[] = [];
