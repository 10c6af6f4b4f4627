import {
  type ComponentType,
  createContext,
  type ReactNode,
  useContext,
  useEffect,
  useState,
} from 'react';
import { Screen, SkeletonList } from '@/components/common';
import { ErrorBoundary } from '@/components/common/ErrorBoundary';
import { type Focus, FocusContext } from '@/hooks/useScreenStore';

const ScreenTitleContext = createContext('');

/**
 * A screen whose code loads when it is first opened. React's `lazy` would show the skeleton for at
 * least 300 ms, and never retry a load that failed.
 */
export function lazyScreen(load: () => Promise<ComponentType>): ComponentType {
  let known: { Content: ComponentType } | undefined;
  return function LazyScreen() {
    const title = useContext(ScreenTitleContext);
    const [loaded, setLoaded] = useState(known);
    useEffect(() => {
      load().then(
        (Content) => setLoaded((known = { Content })),
        // Thrown from an update, it reaches the screen's error boundary.
        (error: unknown) =>
          setLoaded(() => {
            throw error;
          }),
      );
    }, []);
    if (loaded) return <loaded.Content />;
    return (
      <Screen title={title}>
        <SkeletonList />
      </Screen>
    );
  };
}

interface LayoutProps {
  options: { title?: string };
  navigation: Focus;
  children: ReactNode;
}

/** Wraps every screen, so that there is a way back if it crashes. */
export function screenLayout({ options: { title = '' }, navigation, children }: LayoutProps) {
  return (
    <FocusContext value={navigation}>
      <ErrorBoundary title={title}>
        <ScreenTitleContext value={title}>{children}</ScreenTitleContext>
      </ErrorBoundary>
    </FocusContext>
  );
}
