import type { ReactElement } from 'react';
import { isOverLimit, type NutrientProgress } from '../../../../domain/diary/nutrientProgress.ts';
import { OverLimitBadge } from '../../../components/nutrition/OverLimitBadge';
import { SectionLabel } from '../../../components/SectionLabel';
import { formatTimestamp } from '../../../i18n/formatDate';
import { formatNutrientName } from '../../../i18n/formatNutrient';
import { translate } from '../../../i18n/translate';
import { useMembers } from '../../../services/data/useMembers';
import { useSyncStatus } from '../../../services/sync/useSyncStatus';

export function SummaryHeader({ progress }: { progress: NutrientProgress }): ReactElement {
  const { lastSyncedAt } = useSyncStatus();
  const isShared = useMembers().length > 1;

  return (
    <SectionLabel
      label={formatNutrientName(progress.nutrient)}
      detail={
        isShared && lastSyncedAt
          ? translate('today.summary.synced', { time: formatTimestamp(lastSyncedAt) })
          : undefined
      }
      trailing={isOverLimit(progress) && <OverLimitBadge />}
    />
  );
}
