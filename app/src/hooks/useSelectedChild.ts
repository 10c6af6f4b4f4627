import type { Child } from '@chores/core';
import { activeClient } from '../offline/activeClient';
import { useSession } from '../stores/session';
import { useFamily } from './useFamily';

export const selectChild = (childId: string): void => activeClient().selectChild(childId);

/** The child that every tab is showing: the one last chosen, or else the first. */
export function useSelectedChild(): Child | null {
  const chosenId = useSession(({ selectedChildId }) => selectedChildId);
  return useFamily(
    ({ children }) => children.find(({ id }) => id === chosenId) ?? children[0] ?? null,
  );
}
