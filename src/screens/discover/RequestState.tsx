import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ApiError } from '../../api/ApiError';
import { ErrorState } from '../../components/ErrorState';
import { OfflineState } from '../../components/OfflineState';
import { SkeletonCard } from '../../components/SkeletonCard';
import { translate } from '../../i18n/translate';
import { useIsOnline } from '../../services/sync/useIsOnline';
import { describeError } from '../shared/describeError';

type RequestStateProps = {
  query: UseQueryResult;
  section: 'nearby' | 'recipes';
  skeleton?: ReactElement;
};

/** Shows why `query` has no data: the phone is offline, the request failed, or it is loading. */
export function RequestState({
  query,
  section,
  skeleton = <SkeletonCard rowCount={4} />,
}: RequestStateProps): ReactElement {
  const isOnline = useIsOnline();
  const { error, refetch } = query;
  const offlineMessage = translate(`discover.${section}.offline`);
  if (!isOnline) return <OfflineState message={offlineMessage} />;
  if (!error) return skeleton;

  const retryRequest = () => refetch();
  return error instanceof ApiError && error.status === 0 ? (
    <OfflineState message={offlineMessage} onRetry={retryRequest} />
  ) : (
    <ErrorState
      title={translate(`discover.${section}.loadFailed`)}
      message={describeError(error)}
      onRetry={retryRequest}
    />
  );
}
