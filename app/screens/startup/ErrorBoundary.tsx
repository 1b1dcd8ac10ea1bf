import { Component, type ReactNode } from 'react';

import { ErrorState } from '@/components/feedback/ErrorState';

import { StartupScreen } from './StartupScreen';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces a tree that threw while rendering. Trying again mounts it anew. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <StartupScreen>
        <ErrorState
          title="Something went wrong"
          message="Belltower couldn’t show this screen. Your registrations and tickets are safe."
          onRetry={() => this.setState({ hasError: false })}
        />
      </StartupScreen>
    );
  }
}
