import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { ListCard } from '../../components/ListCard';
import { OfflineState } from '../../components/OfflineState';
import { SkeletonCard } from '../../components/SkeletonCard';
import { translate } from '../../i18n/translate';
import { useIsOnline } from '../../services/sync/useIsOnline';
import { describeError } from '../shared/describeError';
import { ReportRow } from './ReportRow';
import type { Reports } from './useReports';

export function EarlierReports({ reports }: { reports: Reports }): ReactElement {
  const isOnline = useIsOnline();
  const { data, error, refetch } = reports.query;

  if (!isOnline) return <OfflineState />;
  if (error) {
    const title = translate('reports.earlier.loadFailed');
    return <ErrorState title={title} message={describeError(error)} onRetry={() => refetch()} />;
  }
  if (!data) return <SkeletonCard rowCount={2} />;
  if (data.length === 0) {
    return (
      <EmptyState
        icon="document-text-outline"
        tone="violet"
        title={translate('reports.earlier.emptyTitle')}
        message={translate('reports.earlier.emptyMessage')}
      />
    );
  }
  return (
    <ListCard>
      {data.map((report) => (
        <ReportRow key={report.id} report={report} reports={reports} />
      ))}
    </ListCard>
  );
}
