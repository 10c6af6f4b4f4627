import { useCallback, useContext, useSyncExternalStore } from 'react';
import { FocusContext } from './useScreenStore';

/** False while another screen covers this one. Unlike `useIsFocused`, it works outside a screen. */
export function useScreenInView(): boolean {
  const screen = useContext(FocusContext);
  const subscribe = useCallback(
    (changed: () => void) => {
      const stops = [screen?.addListener('focus', changed), screen?.addListener('blur', changed)];
      return () => stops.forEach((stop) => stop?.());
    },
    [screen],
  );
  return useSyncExternalStore(subscribe, () => screen?.isFocused() ?? true);
}
