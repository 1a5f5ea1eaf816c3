import { Component, type ReactNode } from 'react';

import { CrashPage } from './CrashPage';

interface CrashState {
  hasCrashed: boolean;
}

export class CrashBoundary extends Component<{ children: ReactNode }, CrashState> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): CrashState {
    return { hasCrashed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashPage onRestart={() => this.setState({ hasCrashed: false })} />;
  }
}
