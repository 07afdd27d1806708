import { Component, type ReactNode } from 'react';

import { Button } from './Button';
import { ErrorScreen } from './ErrorScreen';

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
      <ErrorScreen
        title="This screen could not be shown"
        message="A running timer and its alerts carry on, and your saved data is unchanged."
        onBack={this.props.onBack}
      >
        <Button label="Try again" icon="refresh" onPress={() => this.setState({ hasError: false })} />
      </ErrorScreen>
    );
  }
}
