import { Component, type ReactNode } from 'react';
import { MessageView } from './components';

interface ErrorBoundaryProps {
  readonly children: ReactNode;
}

interface ErrorBoundaryState {
  readonly hasError: boolean;
}

/** Without it a render error would close the app, and with it the connection that presents alarms. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <MessageView
        kind="error"
        title="Something went wrong"
        message="This screen couldn’t be shown. If you were sending a command, check its tag before sending it again."
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}
