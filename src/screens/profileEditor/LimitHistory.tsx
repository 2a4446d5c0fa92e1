import type { ReactElement } from 'react';
import { getLimitChange } from '../../../domain/diary/limitChanges.ts';
import { IconButton } from '../../components/IconButton';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { requestDeletionConfirmation } from '../../components/overlays/requestDeletionConfirmation';
import { SectionLabel } from '../../components/SectionLabel';
import { SyncBadge } from '../../components/SyncBadge';
import { describeLimitChange } from '../../i18n/describeLimitChange';
import { formatDate, formatTimestamp } from '../../i18n/formatDate';
import { translate } from '../../i18n/translate';
import { useCurrentProfile } from '../../services/data/useCurrentProfile';
import { useRecordWriter } from '../../services/data/useRecordWriter';
import type { LocalRecord } from '../../storage/recordTypes';
import { useMemberName } from '../shared/useMemberName';

type LimitHistoryProps = {
  /** Oldest first. */
  limitSets: LocalRecord<'limit-sets'>[];
  /** The form's fields no longer show the limits in force once a set is deleted. */
  onDeleted: () => void;
};

export function LimitHistory({ limitSets, onDeleted }: LimitHistoryProps): ReactElement | null {
  const profile = useCurrentProfile();
  const getMemberName = useMemberName();
  const { deleteRecord } = useRecordWriter();
  if (limitSets.length === 0) return null;

  function describeEditor({ updatedByUserId, updatedAt }: LocalRecord<'limit-sets'>): string {
    const name = getMemberName(updatedByUserId);
    return translate('limits.history.savedBy', { name, time: formatTimestamp(updatedAt) });
  }

  async function deleteLimitSet({ id, effectiveFrom }: LocalRecord<'limit-sets'>): Promise<void> {
    const isFirst = id === limitSets[0]?.id;
    const isConfirmed = await requestDeletionConfirmation({
      title: translate('limits.history.deleteTitle'),
      message: translate(
        isFirst ? 'limits.history.deleteFirstMessage' : 'limits.history.deleteMessage',
        { date: formatDate(effectiveFrom) },
      ),
    });
    if (!isConfirmed) return;
    await deleteRecord('limit-sets', id);
    onDeleted();
  }

  return (
    <>
      <SectionLabel label={translate('limits.history.section')} />
      <ListCard>
        {[...limitSets].reverse().map((limitSet) => (
          <ListRow
            key={limitSet.id}
            title={describeLimitChange(getLimitChange(limitSet, limitSets), profile)}
            subtitle={describeEditor(limitSet)}
            badges={<SyncBadge syncState={limitSet.syncState} />}
            action={
              <IconButton
                icon="trash-outline"
                variant="plain"
                color="secondaryText"
                label={translate('limits.history.delete', {
                  date: formatDate(limitSet.effectiveFrom),
                })}
                onPress={() => deleteLimitSet(limitSet)}
              />
            }
          />
        ))}
      </ListCard>
    </>
  );
}
