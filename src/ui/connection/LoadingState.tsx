import type { ComponentProps, ReactElement } from 'react';
import { useConnection, useServices } from '../../app';
import { getErrorMessage, isRefusalWithStatus } from '../../protocol/apiErrors';
import { MessageView, Skeleton } from '../components';
import { NotPermittedView } from './NotPermittedView';

interface LoadingStateProps extends ComponentProps<typeof Skeleton> {
  /** The error of the last attempt, or null. */
  readonly error: unknown;
  readonly onRetry: () => void;
}

/** Rendered instead of data that has not loaded: a skeleton, or the offline, not-permitted or error message. */
export function LoadingState({ error, onRetry, ...skeletonProps }: LoadingStateProps): ReactElement {
  const { connection } = useServices();
  const { isOffline } = useConnection();
  const retryLoading = (): void => {
    connection.reconnectIfOffline();
    onRetry();
  };
  if (isOffline) return <MessageView kind="offline" onRetry={retryLoading} />;
  if (isRefusalWithStatus(error, 403)) return <NotPermittedView message={error.reason} />;
  if (error) return <MessageView kind="error" message={getErrorMessage(error)} onRetry={retryLoading} />;
  return <Skeleton {...skeletonProps} />;
}
