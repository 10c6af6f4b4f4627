import type { RouteEntry } from '../types';

export type ChoresParams = { Home: undefined; Approve: { instanceId: string } };

export const choresRoutes: RouteEntry<ChoresParams>[] = [];
