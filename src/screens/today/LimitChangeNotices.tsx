import type { ReactElement } from 'react';
import { listCurrentLimitChanges } from '../../../domain/diary/limitChanges.ts';
import { describeLimitChange } from '../../i18n/describeLimitChange';
import { translate } from '../../i18n/translate';
import { useCurrentProfile } from '../../services/data/useCurrentProfile';
import { useRecords } from '../../services/data/useRecords';
import { useToday } from '../../services/diary/useToday';
import { ChangeNotices } from '../shared/ChangeNotices';
import { LimitDeletionNotice } from './LimitDeletionNotice';

export function LimitChangeNotices(): ReactElement | null {
  const today = useToday();
  const profile = useCurrentProfile();
  const limitSets = useRecords('limit-sets').data;
  if (!limitSets) return null;

  const notices = listCurrentLimitChanges(limitSets, today).map((change) => ({
    id: change.limitSet.id,
    changedByUserId: change.limitSet.updatedByUserId,
    changedAt: change.limitSet.updatedAt,
    formatTitle: (name: string) => translate('today.limitChange.title', { name }),
    message: describeLimitChange(change, profile),
  }));

  return (
    <>
      <LimitDeletionNotice limitSets={limitSets} />
      <ChangeNotices notices={notices} icon="options-outline" />
    </>
  );
}
