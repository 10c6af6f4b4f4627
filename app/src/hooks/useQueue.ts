import type { Child, Snapshot, TaskInstance } from '@chores/core';
import { inDueOrder } from '@/utils/work';
import { useFamily } from './useFamily';

const waitingIn = ({ instances }: Snapshot) =>
  instances.filter(({ status }) => status === 'done_pending');

export const useWaitingCount = () => useFamily((family) => waitingIn(family).length);

export interface ChildsQueue {
  /** The child's. */
  id: string;
  child: Pick<Child, 'name' | 'color'>;
  work: TaskInstance[];
}

/** The family's one queue: child by child, and each child's work from the oldest day on. */
function queueOf(family: Snapshot): ChildsQueue[] {
  const waiting = waitingIn(family).sort(inDueOrder);
  return family.children
    .map(({ id, name, color }) => ({
      id,
      child: { name, color },
      work: waiting.filter(({ childId }) => childId === id),
    }))
    .filter(({ work }) => work.length > 0);
}

export const useQueue = (): ChildsQueue[] => useFamily(queueOf);

/** What else is waiting, in the order of the queue from an instance on, and round to the start. */
export function queueAfter(family: Snapshot, current: TaskInstance): string[] {
  const others = family.instances.filter(({ id }) => id !== current.id);
  const instances = [...others, { ...current, status: 'done_pending' as const }];
  const ids = queueOf({ ...family, instances }).flatMap(({ work }) => work.map(({ id }) => id));
  const place = ids.indexOf(current.id);
  return [...ids.slice(place + 1), ...ids.slice(0, place)];
}
