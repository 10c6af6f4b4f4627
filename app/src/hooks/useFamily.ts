import type { Child, Snapshot, TaskInstance } from '@chores/core';
import { useRef } from 'react';
import { useStore } from 'zustand';
import { activeClient } from '@/offline/activeClient';
import { share } from '@/offline/share';
import { useSession } from '@/stores/session';
import { useScreenStore } from './useScreenStore';

/**
 * Selects from the family's view, and renders again only when the selection has really changed,
 * so a selector may filter, sort and build objects.
 */
export function useFamily<Selected>(selector: (view: Snapshot) => Selected): Selected {
  const last = useRef<{ view: Snapshot; selector: unknown; selected: Selected }>(null);

  return useScreenStore(activeClient().family, (state) => {
    // A screen on its way out after signing out keeps what it showed.
    const view = state.view ?? last.current?.view;
    if (!view) throw new Error('useFamily is for screens of the `family` stage.');
    if (last.current?.view !== view || last.current.selector !== selector) {
      const selected = share(last.current?.selected, selector(view));
      last.current = { view, selector, selected };
    }
    return last.current.selected;
  });
}

export const useChild = (childId: string | undefined): Child | undefined =>
  useFamily(({ children }) => children.find(({ id }) => id === childId));

/** For a row of a list that is drawn a moment late: its work as it is now. */
export const useLatest = (listed: TaskInstance): TaskInstance =>
  useFamily(({ instances }) => instances.find(({ id }) => id === listed.id)) ?? listed;

export const selectChild = (childId: string): void => activeClient().selectChild(childId);

/** The child that every tab is showing: the one last chosen, or else the first. */
export function useSelectedChild(): Child | null {
  const chosenId = useScreenStore(activeClient().session, (state) => state.selectedChildId);
  return useFamily(
    ({ children }) => children.find(({ id }) => id === chosenId) ?? children[0] ?? null,
  );
}

/** Whether the subscription has expired, which makes the family read-only. False outside a family. */
export const useLocked = (): boolean =>
  useStore(activeClient().family, ({ view }) => view?.family.subStatus === 'expired');

/** The server's address as it is given to other devices. */
export function usePublicAddress(): string {
  const own = useSession((state) => state.serverAddress);
  return useFamily(({ capabilities }) => capabilities.publicUrl) ?? own;
}
