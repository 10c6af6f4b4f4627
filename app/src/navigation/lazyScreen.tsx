import { type ComponentType, createContext, useContext, useEffect, useState } from 'react';
import { Screen, SkeletonList } from '@/components/common';

export const ScreenTitleContext = createContext('');

/**
 * A screen whose code loads when it is first opened. React's `lazy` would show the skeleton for at
 * least 300 ms, and never retry a load that failed.
 */
export function lazyScreen(load: () => Promise<{ default: ComponentType }>): ComponentType {
  let known: { default: ComponentType } | undefined;
  return function LazyScreen() {
    const title = useContext(ScreenTitleContext);
    const [loaded, setLoaded] = useState(known);
    useEffect(() => {
      load().then(
        (module) => setLoaded((known = module)),
        // Thrown from an update, it reaches the screen's error boundary.
        (error: unknown) =>
          setLoaded(() => {
            throw error;
          }),
      );
    }, []);
    if (loaded) return <loaded.default />;
    return (
      <Screen title={title}>
        <SkeletonList />
      </Screen>
    );
  };
}
