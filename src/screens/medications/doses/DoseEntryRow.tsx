import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListRow } from '../../../components/ListRow';
import { SyncBadge } from '../../../components/SyncBadge';
import { joinDetails } from '../../../i18n/joinDetails';
import type { StoredDoseEntry } from '../../../services/medications/useDayDoses';
import { useDescribeDoseEntry } from '../useDescribeDoseEntry';
import { useDescribeEditor } from '../../records/useDescribeEditor';
import { DoseStatusIcon } from './DoseStatusIcon';

type DoseEntryRowProps = {
  entry: StoredDoseEntry;
  /** Shown first in the detail line. */
  timeText?: string;
};

export function DoseEntryRow({ entry, timeText }: DoseEntryRowProps): ReactElement {
  const navigation = useNavigation();
  const describeDoseEntry = useDescribeDoseEntry();
  const describeEditor = useDescribeEditor();

  return (
    <ListRow
      leading={<DoseStatusIcon status={entry.status} />}
      title={entry.medicationName}
      subtitle={joinDetails(
        timeText,
        entry.dose,
        describeDoseEntry(entry),
        describeEditor(entry),
        entry.note,
      )}
      badges={<SyncBadge syncState={entry.syncState} />}
      onPress={() => navigation.navigate('DoseEditor', { doseEntryId: entry.id })}
    />
  );
}
