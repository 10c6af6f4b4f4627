import type { RouteEntry } from '../types';

export type ChoresParams = Record<never, never>;

export const choresRoutes: RouteEntry<ChoresParams>[] = [];
