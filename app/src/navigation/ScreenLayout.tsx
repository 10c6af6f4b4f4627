import type { ReactNode } from 'react';
import { ErrorBoundary } from '@/components/common/ErrorBoundary';
import { type Focus, FocusContext } from '@/hooks/useScreenStore';
import { ScreenTitleContext } from './lazyScreen';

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
