import { plusDays, weekStartOf } from '@chores/core';
import { useQuery } from '@tanstack/react-query';
import { reportQuery } from '@/hooks/useApi';
import { useFamily } from '@/hooks/useFamily';
import { currentFamily } from '@/stores/family';

function KeptWeek({ childId, weekStart }: { childId: string; weekStart: string }) {
  useQuery({
    ...reportQuery(childId, weekStart),
    // The view brings every change to a stored report, so one answer a day is enough.
    enabled: ({ state }) => state.data?.source.today !== currentFamily()?.today,
    notifyOnChangeProps: [],
  });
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
