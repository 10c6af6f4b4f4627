import {
  childView,
  plusDays,
  type ReportSource,
  unlistedPoints,
  weekStartOf,
  withView,
} from '@chores/core';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { reportQuery } from '@/hooks/useApi';
import { useFamily } from '@/hooks/useFamily';
import { forgetReports } from '@/offline/queries';
import { currentFamily } from '@/stores/family';

/**
 * The view brings ticks and approvals to a stored report by itself. So the report is fetched again
 * only on a new day, or when points were spent, saved or adjusted.
 */
function needsFetching(source: ReportSource | undefined): boolean {
  const family = currentFamily();
  if (!source || !family || source.today !== family.today) return true;
  const view = childView(family, source.childId);
  return unlistedPoints(withView(source, view), view) !== 0;
}

function KeptWeek({ childId, weekStart }: { childId: string; weekStart: string }) {
  const queries = useQueryClient();
  useQuery({
    ...reportQuery(childId, weekStart),
    enabled: ({ state }) => needsFetching(state.data?.source),
    notifyOnChangeProps: [],
  });
  useEffect(
    () => () => {
      const deleted = currentFamily()?.children.every(({ id }) => id !== childId);
      if (deleted) forgetReports(queries, childId);
    },
    [queries, childId],
  );
  return null;
}

/** Keeps each child's reports of this week and last week on the device, opened or not. */
export function OfflineReports() {
  const childIds = useFamily(({ children }) => children.map(({ id }) => id));
  const thisWeek = useFamily(({ today }) => weekStartOf(today));
  return childIds.flatMap((childId) =>
    [thisWeek, plusDays(thisWeek, -7)].map((weekStart) => (
      <KeptWeek key={childId + weekStart} childId={childId} weekStart={weekStart} />
    )),
  );
}
