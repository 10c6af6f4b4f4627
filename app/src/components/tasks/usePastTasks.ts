import type { Task } from '@chores/core';
import { mayBeOutOfView } from '@/api/modules/tasks';
import { useFamily, usePagedQuery, useQueuedEdits } from '@/hooks/data';

/** A child's one-time tasks whose date has passed. Without `enabled`, those already fetched. */
export function usePastTasks(childId: string, enabled = true) {
  const query = usePagedQuery('listPastTasks', { query: { childId } }, { enabled });
  const deleted = useQueuedEdits().flatMap((one) =>
    one.name === 'deleteTask' ? one.subjects : [],
  );
  return { ...query, items: query.items?.filter(({ id }) => !deleted.includes(id)) ?? [] };
}

/** A task from the view or, if it is too old for that, from the pages that the child's list loaded. */
export function useStoredTask(taskId: string | undefined, childId: string): Task | undefined {
  const { items } = usePastTasks(childId, false);
  const matches = ({ id }: Task) => id === taskId;
  return useFamily(
    (family) =>
      family.tasks.find(matches) ?? (mayBeOutOfView(family) ? items.find(matches) : undefined),
  );
}
