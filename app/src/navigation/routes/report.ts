import { lazyScreen } from '../lazyScreen';
import type { RouteEntry } from '../types';

type WeekParams = { week?: string } | undefined;

export type ReportParams = { Report: WeekParams; FamilyReport: WeekParams };

export const reportRoutes: RouteEntry<ReportParams>[] = [
  {
    name: 'Report',
    path: 'report',
    title: 'Weekly report',
    component: lazyScreen(() => import('@/screens/parent/ReportScreen')),
  },
  {
    name: 'FamilyReport',
    path: 'report/family',
    title: 'The family’s week',
    component: lazyScreen(() => import('@/screens/parent/FamilyReportScreen')),
  },
];
