import type { RouteEntry } from '../types';

export type AuthParams = Record<never, never>;

export const authRoutes: RouteEntry<AuthParams>[] = [];
