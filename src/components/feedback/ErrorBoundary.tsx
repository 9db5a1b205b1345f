import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { logWarning } from '@/utils/log';

type ErrorBoundaryProps = PropsWithChildren<{ renderFallback: (retry: () => void) => ReactNode }>;
type ErrorBoundaryState = { hasError: boolean };

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(error: Error): void {
    logWarning('render or read failed', error);
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return this.props.renderFallback(() => this.setState({ hasError: false }));
  }
}
