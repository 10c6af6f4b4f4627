import { Suspense, type ReactNode } from 'react';
import { Screen, SkeletonList } from '@/components/common';
import { ErrorBoundary } from '@/components/common/ErrorBoundary';
import { type Focus, FocusContext } from '@/hooks/useScreenStore';

interface LayoutProps {
  options: { title?: string };
  navigation: Focus;
  children: ReactNode;
}

/** Wraps every screen: a skeleton while its code loads, and a way back if it crashes. */
export function screenLayout({ options: { title = '' }, navigation, children }: LayoutProps) {
  const loading = (
    <Screen title={title}>
      <SkeletonList />
    </Screen>
  );
  return (
    <FocusContext value={navigation}>
      <ErrorBoundary title={title}>
        <Suspense fallback={loading}>{children}</Suspense>
      </ErrorBoundary>
    </FocusContext>
  );
}
