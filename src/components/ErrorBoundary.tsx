import { Component, type ReactNode } from 'react';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';

interface ErrorBoundaryProps {
  children: ReactNode;
  /** Leaves the failed screen. A tab needs none, because the tab bar stays visible. */
  onBack?: () => void;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen title="Wingclock" onBack={this.props.onBack}>
        <ScrollContent>
          <EmptyState
            icon="alert-circle-outline"
            title="This screen could not be shown"
            message="A running timer and its alerts carry on, and your saved data is unchanged."
          >
            <Button label="Try again" icon="refresh" onPress={() => this.setState({ hasError: false })} />
          </EmptyState>
        </ScrollContent>
      </Screen>
    );
  }
}
