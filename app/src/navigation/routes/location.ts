import type { RouteEntry } from '../types';

export type LocationParams = { Map: { childId?: string; sosId?: string } | undefined };

export const locationRoutes: RouteEntry<LocationParams>[] = [];
