import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { LocalDate } from '../../../domain/dates/dateTypes.ts';
import { getMedicationStatus } from '../../../domain/medications/medicationStatus.ts';
import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import { SkeletonCard } from '../../components/SkeletonCard';
import { formatNumber } from '../../i18n/formatNumber';
import { translate } from '../../i18n/translate';
import type { StoredMedication } from '../../services/medications/useDayDoses';
import { useReminderSettings } from '../../services/reminders/useReminderSettings';
import { useHasCompletedFirstPull } from '../../services/sync/useHasCompletedFirstPull';
import { MedicationRow } from './MedicationRow';
import { NoMedicationsState } from './NoMedicationsState';
import { ReminderStatusBanner } from './reminders/ReminderStatusBanner';

type MedicationListsProps = { medications: StoredMedication[]; today: LocalDate };

export function MedicationLists({ medications, today }: MedicationListsProps): ReactElement {
  const navigation = useNavigation();
  const { medicationIds } = useReminderSettings();
  const hasCompletedFirstPull = useHasCompletedFirstPull();
  const current = medications.filter((each) => getMedicationStatus(each, today) !== 'stopped');
  const stoppedCount = medications.length - current.length;

  if (medications.length === 0 && !hasCompletedFirstPull) return <SkeletonCard />;

  return (
    <>
      {current.some(({ id }) => medicationIds.includes(id)) && <ReminderStatusBanner />}
      {current.length === 0 ? (
        <NoMedicationsState hasStoppedMedications={stoppedCount > 0} />
      ) : (
        <>
          <SectionLabel label={translate('medications.list.active')} />
          <ListCard>
            {current.map((medication) => (
              <MedicationRow
                key={medication.id}
                medication={medication}
                today={today}
                hasReminder={medicationIds.includes(medication.id)}
              />
            ))}
          </ListCard>
        </>
      )}
      {stoppedCount > 0 && (
        <ListCard>
          <ListRow
            title={translate('medications.list.stopped')}
            trailing={<AppText color="secondaryText">{formatNumber(stoppedCount)}</AppText>}
            hasChevron
            onPress={() => navigation.navigate('StoppedMedications')}
          />
        </ListCard>
      )}
    </>
  );
}
