import type { PointSums, ReportWork, WeeklyReport } from '@chores/core';

/** What a tapped figure is made of. It names a selection, so an open sheet follows each change. */
export type Detail =
  | { of: 'work'; title: string; matches: (work: ReportWork) => boolean; taskId?: string }
  | { of: 'day'; date: string }
  | { of: keyof PointSums | 'streak' | 'badges' };

type ShowDetail = (detail: Detail) => void;

/** What each part of the report is given. */
export interface PartProps {
  report: WeeklyReport;
  show: ShowDetail;
}
