import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { LocalDate } from '../../../domain/dates/dateTypes.ts';
import { getMedicationStatus } from '../../../domain/medications/medicationStatus.ts';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { SyncBadge } from '../../components/SyncBadge';
import { joinDetails } from '../../i18n/joinDetails';
import { translate } from '../../i18n/translate';
import { formatPeriod, formatSchedule } from '../../services/medications/formatSchedule';
import type { StoredMedication } from '../../services/medications/useDayDoses';

type MedicationRowProps = { medication: StoredMedication; today: LocalDate; hasReminder?: boolean };

export function MedicationRow({
  medication,
  today,
  hasReminder,
}: MedicationRowProps): ReactElement {
  const navigation = useNavigation();
  const period = formatPeriod(medication, today);

  return (
    <ListRow
      icon="medical-outline"
      tone={getMedicationStatus(medication, today) === 'stopped' ? 'neutral' : 'blue'}
      title={medication.name}
      subtitle={joinDetails(medication.dose, formatSchedule(medication))}
      badges={
        <>
          {period ? <AppText variant="secondary">{period}</AppText> : null}
          <SyncBadge syncState={medication.syncState} />
        </>
      }
      trailing={
        hasReminder && (
          <View accessible role="img" aria-label={translate('medications.list.reminderOn')}>
            <Icon name="notifications-outline" size={18} color="secondaryText" />
          </View>
        )
      }
      hasChevron
      onPress={() => navigation.navigate('Medication', { medicationId: medication.id })}
    />
  );
}
