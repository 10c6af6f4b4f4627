import type { Child } from '@chores/core';
import { activeClient } from '../offline/activeClient';
import { useFamily } from './useFamily';
import { useScreenStore } from './useScreenStore';

export const selectChild = (childId: string): void => activeClient().selectChild(childId);

/** The child that every tab is showing: the one last chosen, or else the first. */
export function useSelectedChild(): Child | null {
  const chosenId = useScreenStore(activeClient().session, (state) => state.selectedChildId);
  return useFamily(
    ({ children }) => children.find(({ id }) => id === chosenId) ?? children[0] ?? null,
  );
}
