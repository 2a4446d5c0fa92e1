import type { ReactNode } from 'react';
import { ErrorState } from '../../components/ErrorState';
import { SkeletonCard } from '../../components/SkeletonCard';
import type { LocalQuery } from '../../services/data/localQuery';

type QueryViewProps<Data> = {
  query: LocalQuery<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
};

/** Renders the loading and error states of a local query, and `children` once it has data. */
export function QueryView<Data>({
  query,
  skeleton = <SkeletonCard />,
  children,
}: QueryViewProps<Data>): ReactNode {
  if (query.status === 'loading') return skeleton;
  if (query.status === 'error') return <ErrorState onRetry={query.retry} />;
  return children(query.data);
}
