import { Component, type ReactNode } from 'react';
import { logFailure } from '@/device/log';

interface Props {
  /** What stands in for children that throw. */
  fallback?: ReactNode;
  children: ReactNode;
}

/** Keeps a part's failure from taking its screen down. */
export class Fallible extends Component<Props, { failed: boolean }> {
  state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  componentDidCatch(error: unknown): void {
    logFailure('draw a part of the screen', error);
  }

  render(): ReactNode {
    return this.state.failed ? this.props.fallback : this.props.children;
  }
}
