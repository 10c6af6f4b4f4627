import { Component, type ReactNode } from 'react';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/** Keeps one screen's crash to that screen. Its header and the tab bar lead away from it. */
export class ErrorBoundary extends Component<
  { title: string; children: ReactNode },
  { crashed: boolean }
> {
  override state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  override render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <Screen title={this.props.title} hideStatus>
        <EmptyState
          icon="construct"
          tone="routine"
          title="Something went wrong"
          text="This screen could not be shown. Everything that you saved is safe."
          action={{ label: 'Try again', onPress: () => this.setState({ crashed: false }) }}
        />
      </Screen>
    );
  }
}
