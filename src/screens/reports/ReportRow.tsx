import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { toLocalDate } from '../../../domain/dates/localDate.ts';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/layout/Row';
import { ListRow } from '../../components/ListRow';
import { requestDeletionConfirmation } from '../../components/overlays/requestDeletionConfirmation';
import { showToast } from '../../components/overlays/toastStore';
import { useIsNarrowLayout } from '../../components/useIsNarrowLayout';
import { SPACING } from '../../design/tokens';
import { formatDate, formatDateRange } from '../../i18n/formatDate';
import { translate } from '../../i18n/translate';
import { showErrorToast } from '../shared/describeError';
import { useMemberName } from '../shared/useMemberName';
import type { Report, Reports } from './useReports';

type ReportRowProps = { report: Report; reports: Reports };

export function ReportRow({ report, reports }: ReportRowProps): ReactElement {
  const getMemberName = useMemberName();
  const isNarrow = useIsNarrowLayout();
  const [isDownloading, setIsDownloading] = useState(false);
  const range = formatDateRange(report);
  const origin = translate('reports.earlier.made', {
    date: formatDate(toLocalDate(new Date(report.createdAt))),
    name: getMemberName(report.authorUserId),
  });

  async function shareReport(): Promise<void> {
    setIsDownloading(true);
    await reports.shareReport(report).catch(showErrorToast);
    setIsDownloading(false);
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestDeletionConfirmation({
      title: translate('reports.earlier.deleteTitle'),
      message: translate('reports.earlier.deleteMessage', { range }),
    });
    if (!isConfirmed) return;
    await reports
      .deleteReport(report)
      .then(() => showToast({ message: translate('reports.earlier.deleted') }), showErrorToast);
  }

  return (
    <ListRow
      icon={isNarrow ? undefined : 'document-text-outline'}
      tone="neutral"
      title={range}
      subtitle={isDownloading ? translate('reports.steps.downloading') : origin}
      action={
        <Row style={styles.actions}>
          <IconButton
            icon="share-outline"
            variant="plain"
            color="accent"
            label={translate('reports.earlier.share', { range })}
            onPress={shareReport}
          />
          <IconButton
            icon="trash-outline"
            variant="plain"
            color="secondaryText"
            label={translate('reports.earlier.delete', { range })}
            onPress={confirmDeletion}
          />
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({
  actions: { columnGap: 0, marginHorizontal: -SPACING.xs },
});
