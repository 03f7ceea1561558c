import { Component, type ReactNode } from 'react';

interface ErrorBoundaryProps {
  /** Renders in place of `children` after an error. `retry` mounts `children` again. */
  renderFallback: (retry: () => void) => ReactNode;
  onError: (error: unknown) => void;
  children: ReactNode;
}

/** Contains a rendering error, which would otherwise end the process and monitoring with it. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return this.props.renderFallback(() => this.setState({ hasError: false }));
  }
}
