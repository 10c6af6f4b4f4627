import type { RouteEntry } from '../types';

export type FamilyParams = Record<never, never>;

export const familyRoutes: RouteEntry<FamilyParams>[] = [];
