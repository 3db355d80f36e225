import { Component, type ReactNode } from 'react';
import type { CrashReporter } from '@/services/device/types';

interface CrashBoundaryProps {
  crashReporter: CrashReporter;
  renderFallback: (retry: () => void) => ReactNode;
  children: ReactNode;
}

interface CrashBoundaryState {
  hasCrashed: boolean;
}

/** Reports a render error and offers to mount its children again. */
export class CrashBoundary extends Component<CrashBoundaryProps, CrashBoundaryState> {
  state = { hasCrashed: false };

  static getDerivedStateFromError(): CrashBoundaryState {
    return { hasCrashed: true };
  }

  componentDidCatch(error: unknown): void {
    this.props.crashReporter.reportError(error);
  }

  render(): ReactNode {
    if (this.state.hasCrashed) {
      return this.props.renderFallback(() => this.setState({ hasCrashed: false }));
    }
    return this.props.children;
  }
}
