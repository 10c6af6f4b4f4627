import {
  childView,
  day,
  earlierOf,
  lastSyncedWeek,
  laterOf,
  standInSource,
  weekEndOf,
  type WeeklyReport,
  weeklyReport,
  weekStartOf,
  withView,
} from '@chores/core';
import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useQueries } from '@tanstack/react-query';
import { type RootParams, useParams } from '@/stores/navigation';
import { reportQuery } from './useApi';
import { useFamily } from './useFamily';
import { useConnection } from './useSync';

/** Weeks are named by their Monday. */
export interface Week {
  start: string;
  first: string;
  current: string;
  show: (start: string) => void;
}

/** The week in the screen's address, kept between the family's first week and this one. */
export function useWeek(): Week {
  const navigation = useNavigation<NativeStackNavigationProp<RootParams, 'Report'>>();
  const asked = day.safeParse(useParams<'Report'>()?.week).data;
  const first = useFamily(({ family }) => weekStartOf(family.firstDay));
  const current = useFamily(({ today }) => weekStartOf(today));
  return {
    start: laterOf(first, earlierOf(weekStartOf(asked ?? current), current)),
    first,
    current,
    show: (week) => navigation.setParams({ week }),
  };
}

export interface ReportState {
  report?: WeeklyReport;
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
      incompleteSince: failed && hasGap ? stored.today : null,
      failed,
      retry: () => void refetch(),
    };
  });
  return states as { [Index in keyof Ids]: ReportState };
}
