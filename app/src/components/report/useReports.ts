import {
  childView,
  lastSyncedWeek,
  standInSource,
  unlistedPoints,
  weekEndOf,
  weeklyReport,
  type WeeklyReport,
  withView,
} from '@chores/core';
import { useQueries } from '@tanstack/react-query';
import { useConnection, useFamily } from '@/hooks/data';
import { reportQuery } from './reportQuery';

export interface ReportState {
  report?: WeeklyReport;
  /** Points that moved on this device, and that the server's statement does not list yet. */
  unlisted: number;
  /** The day of a stored answer that ended before days which the device no longer holds. */
  incompleteSince: string | null;
  failed: boolean;
  retry: () => void;
}

/** Each child's report: the server's last answer, with all that this device knows on top. */
export function useReports<const Ids extends readonly string[]>(childIds: Ids, weekStart: string) {
  const offsets = useFamily((family) => family.offsets);
  const views = useFamily((family) => childIds.map((id) => childView(family, id)));
  const online = useConnection() === 'online';
  const answers = useQueries({ queries: childIds.map((id) => reportQuery(id, weekStart)) });
  const lastSynced = useQueries({
    queries: views.map((view) => ({
      ...reportQuery(view.childId, lastSyncedWeek(view) ?? weekStart),
      enabled: false,
    })),
  });

  const states = views.map((view, index): ReportState => {
    const { data, error, refetch } = answers[index]!;
    const failed = error !== null;
    const stored =
      data?.source ??
      (failed || !online
        ? standInSource(view, weekStart, lastSynced[index]?.data?.source)
        : undefined);
    const source = stored && withView(stored, view);
    const hasGap =
      stored && stored.today <= weekEndOf(weekStart) && stored.today <= (view.partialUntil ?? '');
    return {
      report: source && weeklyReport(source, offsets),
      // Online, the answer that lists them is on its way.
      unlisted: source && (failed || !online) ? unlistedPoints(source, view) : 0,
      incompleteSince: failed && hasGap ? stored.today : null,
      failed,
      retry: () => void refetch(),
    };
  });
  return states as { [Index in keyof Ids]: ReportState };
}
