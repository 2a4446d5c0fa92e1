import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ApiError } from '../../api/ApiError';
import { ErrorState } from '../../components/ErrorState';
import { SkeletonCard } from '../../components/SkeletonCard';
import { useIsOnline } from '../../services/sync/useIsOnline';
import { describeError } from '../shared/describeError';
import { NeedsConnection } from './NeedsConnection';

type RequestStateProps = { query: UseQueryResult; offlineMessage: string };

/** Shows why `query` has no data: the phone is offline, the request failed, or it is loading. */
export function RequestState({ query, offlineMessage }: RequestStateProps): ReactElement {
  const isOnline = useIsOnline();
  const { error, refetch } = query;
  if (!isOnline) return <NeedsConnection message={offlineMessage} />;
  if (!error) return <SkeletonCard rowCount={4} />;

  const retryRequest = () => refetch();
  return error instanceof ApiError && error.status === 0 ? (
    <NeedsConnection message={offlineMessage} onRetry={retryRequest} />
  ) : (
    <ErrorState message={describeError(error)} onRetry={retryRequest} />
  );
}
