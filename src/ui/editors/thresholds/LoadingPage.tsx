import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { PageFrame } from '../../components';
import { LoadingState } from '../../connection/LoadingState';
import { useRootNavigation } from '../../navigation/routes';

interface LoadingPageProps {
  readonly title: string;
  readonly subtitle: string;
  readonly query: Pick<UseQueryResult, 'error' | 'refetch'>;
}

/** Replaces an editor until `query` has loaded its values. */
export function LoadingPage({ title, subtitle, query }: LoadingPageProps): ReactElement {
  const navigation = useRootNavigation();
  return (
    <PageFrame title={title} subtitle={subtitle} onBack={() => navigation.goBack()}>
      <LoadingState error={query.error} onRetry={() => void query.refetch()} count={2} />
    </PageFrame>
  );
}
