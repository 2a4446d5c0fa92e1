import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListRow } from '../../../components/ListRow';
import { SyncBadge } from '../../../components/SyncBadge';
import { joinDetails } from '../../../i18n/joinDetails';
import { translate } from '../../../i18n/translate';
import type { StoredDoseEntry } from '../../../services/medications/useDayDoses';
import { useDescribeDoseEntry } from '../useDescribeDoseEntry';
import { useMemberName } from '../../shared/useMemberName';
import { DoseStatusIcon } from './DoseStatusIcon';

type DoseEntryRowProps = {
  entry: StoredDoseEntry;
  /** Shown first in the detail line. */
  timeText?: string;
};

export function DoseEntryRow({ entry, timeText }: DoseEntryRowProps): ReactElement {
  const navigation = useNavigation();
  const describeDoseEntry = useDescribeDoseEntry();
  const getMemberName = useMemberName();
  const { updatedByUserId, authorUserId } = entry;

  return (
    <ListRow
      leading={<DoseStatusIcon status={entry.status} />}
      title={entry.medicationName}
      subtitle={joinDetails(
        timeText,
        entry.dose,
        describeDoseEntry(entry),
        updatedByUserId !== authorUserId &&
          translate('medications.doses.editedBy', { editor: getMemberName(updatedByUserId) }),
        entry.note,
      )}
      badges={<SyncBadge syncState={entry.syncState} />}
      onPress={() => navigation.navigate('DoseEditor', { doseEntryId: entry.id })}
    />
  );
}
