import { Component, type ComponentType, type ReactNode } from "react";
import { CrashView } from "./crash-view";

interface State {
  crashed: boolean;
}

/** A fault in one screen must not close the app on a mountain. Drafts and queued edits live above it. */
export class CrashBoundary extends Component<
  { children: ReactNode; fallback?: ComponentType<{ onRetry: () => void }> },
  State
> {
  override state = { crashed: false };

  static getDerivedStateFromError(): State {
    return { crashed: true };
  }

  override render(): ReactNode {
    const { fallback: Fallback = CrashView } = this.props;
    return this.state.crashed ? <Fallback onRetry={() => this.setState({ crashed: false })} /> : this.props.children;
  }
}
