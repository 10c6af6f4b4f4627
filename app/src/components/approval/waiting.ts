import type { Snapshot } from '@chores/core';
import { useFamily } from '@/hooks/data';

const waitingIn = ({ instances }: Snapshot) =>
  instances.filter(({ status }) => status === 'done_pending');

export const useWaitingCount = () => useFamily((family) => waitingIn(family).length);

/** The whole family's work that waits for a caregiver, longest wait first. */
export const useWaiting = () =>
  useFamily((family) =>
    waitingIn(family)
      .sort((a, b) => `${a.doneAt} ${a.id}`.localeCompare(`${b.doneAt} ${b.id}`))
      .flatMap((instance) => {
        const child = family.children.find(({ id }) => id === instance.childId);
        return child ? [{ instance, name: child.name, color: child.color }] : [];
      }),
  );
