import type { RouteEntry } from '../types';

export type ReportParams = Record<never, never>;

export const reportRoutes: RouteEntry<ReportParams>[] = [];
