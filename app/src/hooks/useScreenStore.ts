import { createContext, useCallback, useContext, useSyncExternalStore } from 'react';
import { type StoreApi, useStore } from 'zustand';

/** Long enough for the frames that answer a tap to be drawn first. */
const CATCH_UP_MS = 150;

type Readable<State> = Pick<StoreApi<State>, 'getState' | 'getInitialState' | 'subscribe'>;

export interface Focus {
  isFocused(): boolean;
  addListener(type: 'focus' | 'blur', listener: () => void): () => void;
}

/** The navigation of the screen that a component is on. */
export const FocusContext = createContext<Focus | null>(null);

/** The whole screen lags as one, so that its parts never disagree. */
function laggingWhileHidden<State>(source: Readable<State>, screen: Focus): Readable<State> {
  const listeners = new Set<(state: State, old: State) => void>();
  let held = source.getState();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stops: (() => void)[] = [];

  function catchUp(): void {
    clearTimeout(timer);
    const old = held;
    held = source.getState();
    if (held !== old) for (const listener of listeners) listener(held, old);
  }

  function onChange(): void {
    clearTimeout(timer);
    if (screen.isFocused()) catchUp();
    else timer = setTimeout(catchUp, CATCH_UP_MS);
  }

  function getState(): State {
    const latest = source.getState();
    return latest === held || listeners.size === 0 || screen.isFocused() ? latest : held;
  }

  return {
    getState,
    getInitialState: source.getInitialState,
    subscribe(listener) {
      if (listeners.size === 0) {
        held = source.getState();
        stops = [
          source.subscribe(onChange),
          screen.addListener('focus', catchUp),
          () => clearTimeout(timer),
        ];
      }
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) for (const stop of stops) stop();
      };
    },
  };
}

const storesByScreen = new WeakMap<Focus, Map<object, unknown>>();

function seenFrom<State>(screen: Focus, source: Readable<State>): Readable<State> {
  const stores = storesByScreen.get(screen) ?? new Map<object, unknown>();
  storesByScreen.set(screen, stores);
  if (!stores.has(source)) stores.set(source, laggingWhileHidden(source, screen));
  return stores.get(source) as Readable<State>;
}

/** `useStore`, but a covered screen or a hidden tab follows a moment later, and so slows no tap. */
export function useScreenStore<State, Selected>(
  source: Readable<State>,
  selector: (state: State) => Selected,
): Selected {
  const screen = useContext(FocusContext);
  return useStore(screen ? seenFrom(screen, source) : source, selector);
}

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
