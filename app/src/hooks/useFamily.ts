import type { Snapshot } from '@chores/core';
import { useRef } from 'react';
import { activeClient } from '../offline/activeClient';
import { share } from '../offline/view/share';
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
