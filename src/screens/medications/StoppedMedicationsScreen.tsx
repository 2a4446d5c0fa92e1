import type { ReactElement } from 'react';
import { getMedicationStatus } from '../../../domain/medications/medicationStatus.ts';
import { EmptyState } from '../../components/EmptyState';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { StackHeader } from '../../components/layout/StackHeader';
import { ListCard } from '../../components/ListCard';
import { translate } from '../../i18n/translate';
import { mapQuery } from '../../services/data/localQuery';
import { useCurrentProfile } from '../../services/data/useCurrentProfile';
import { useToday } from '../../services/diary/useToday';
import { useMedications } from '../../services/medications/useDayDoses';
import { QueryView } from '../shared/QueryView';
import { MedicationRow } from './MedicationRow';

export function StoppedMedicationsScreen(): ReactElement {
  const profile = useCurrentProfile();
  const today = useToday();
  const query = mapQuery(useMedications(), (medications) =>
    medications.filter((medication) => getMedicationStatus(medication, today) === 'stopped'),
  );

  return (
    <ScreenLayout
      header={<StackHeader title={translate('medications.list.stopped')} subtitle={profile.name} />}
    >
      <QueryView query={query}>
        {(medications) =>
          medications.length === 0 ? (
            <EmptyState
              icon="archive-outline"
              tone="neutral"
              title={translate('medications.list.noneStoppedTitle')}
              message={translate('medications.list.noneStoppedMessage')}
            />
          ) : (
            <ListCard>
              {medications.map((medication) => (
                <MedicationRow key={medication.id} medication={medication} today={today} />
              ))}
            </ListCard>
          )
        }
      </QueryView>
    </ScreenLayout>
  );
}
