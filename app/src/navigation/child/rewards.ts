import type { ChildStage, RouteEntry } from '../types';

export type ChildRewardsParams = Record<never, never>;

export const childRewardsRoutes: RouteEntry<ChildRewardsParams, ChildStage>[] = [];
