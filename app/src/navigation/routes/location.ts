import type { RouteEntry } from '../types';

export type LocationParams = Record<never, never>;

export const locationRoutes: RouteEntry<LocationParams>[] = [];
