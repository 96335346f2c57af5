import { Component, type ReactNode } from 'react';

interface Props {
  onCrash: (error: unknown) => void;
  /** What to show in place of the children. `retry` mounts them afresh. */
  fallback: (retry: () => void) => ReactNode;
  children: ReactNode;
}

export class CrashGuard extends Component<Props, { hasCrashed: boolean }> {
  state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  componentDidCatch(error: unknown): void {
    this.props.onCrash(error);
  }

  render(): ReactNode {
    return this.state.hasCrashed
      ? this.props.fallback(() => this.setState({ hasCrashed: false }))
      : this.props.children;
  }
}
