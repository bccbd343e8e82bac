import { Component, type ReactNode } from 'react';
import { ErrorScreen } from '@/components/ErrorScreen';

interface ErrorBoundaryProps {
  children: ReactNode;
  onBack?(): void;
}

interface ErrorBoundaryState {
  failure: { error: unknown } | null;
}

/** Shows an error screen in place of children that failed to render. Retry mounts them again. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { failure: null };

  static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
    return { failure: { error } };
  }

  override render() {
    const { failure } = this.state;
    if (!failure) {
      return this.props.children;
    }
    return (
      <ErrorScreen
        error={failure.error}
        onRetry={() => this.setState({ failure: null })}
        onBack={this.props.onBack}
      />
    );
  }
}
