import type { TaskInstance } from '@chores/core';
import { useFamily } from '@/hooks/data';

const orderOf = ({ dueTime, title, id }: TaskInstance) => `${dueTime ?? '24:00'} ${title} ${id}`;

/** A child's tasks for today by due time, with earlier ones that were sent back today. */
export const useTodaysWork = (childId: string): TaskInstance[] =>
  useFamily(({ instances, today }) =>
    instances
      .filter((one) => one.childId === childId && one.date <= today && today <= one.openUntil)
      .sort((a, b) => orderOf(a).localeCompare(orderOf(b))),
  );
