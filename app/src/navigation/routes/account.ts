import type { RouteEntry } from '../types';

export type AccountParams = { Account: undefined };

export const accountRoutes: RouteEntry<AccountParams>[] = [];
