import { plusDays, weekStartOf } from '@chores/core';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { reportQuery } from '@/hooks/useApi';
import { useFamily } from '@/hooks/useFamily';
import { forgetReports } from '@/offline/queries';
import { currentFamily } from '@/stores/family';

function KeptWeek({ childId, weekStart }: { childId: string; weekStart: string }) {
  const queries = useQueryClient();
  useQuery({
    ...reportQuery(childId, weekStart),
    // The view brings every change to a stored report, so one answer a day is enough.
    enabled: ({ state }) => state.data?.source.today !== currentFamily()?.today,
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
