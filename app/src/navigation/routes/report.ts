import type { RouteEntry } from '../types';

export type ReportParams = { Report: { week?: string } | undefined };

export const reportRoutes: RouteEntry<ReportParams>[] = [];
