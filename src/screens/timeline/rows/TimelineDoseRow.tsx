import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Badge } from '../../../components/Badge';
import { formatTimestamp } from '../../../i18n/formatDate';
import { translate } from '../../../i18n/translate';
import type { StoredDoseEntry } from '../../../services/medications/useDayDoses';
import { useDoseVerbs } from '../../../services/medications/useDoseVerbs';
import { AuthoredRow } from './AuthoredRow';

export function TimelineDoseRow({ entry }: { entry: StoredDoseEntry }): ReactElement {
  const navigation = useNavigation();
  const verb = useDoseVerbs()[entry.status];
  const isGiven = entry.status === 'given';

  return (
    <AuthoredRow
      record={entry}
      icon="medical-outline"
      tone={isGiven ? 'blue' : 'neutral'}
      title={entry.medicationName}
      details={[formatTimestamp(entry.at, entry.localDate), entry.dose, entry.note]}
      trailing={
        <Badge
          label={translate(`medications.verbs.${verb}.status`)}
          tone={isGiven ? 'accent' : 'neutral'}
          icon={isGiven ? 'checkmark' : 'remove'}
        />
      }
      onPress={() => navigation.navigate('DoseEditor', { doseEntryId: entry.id })}
    />
  );
}
