import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { translate } from '../../i18n/translate';

type NoMedicationsStateProps = { hasStoppedMedications?: boolean };

export function NoMedicationsState({
  hasStoppedMedications = false,
}: NoMedicationsStateProps): ReactElement {
  const navigation = useNavigation();

  return (
    <EmptyState
      icon="medical-outline"
      tone="blue"
      title={translate(
        hasStoppedMedications ? 'medications.list.noneActiveTitle' : 'medications.list.emptyTitle',
      )}
      message={translate('medications.list.emptyMessage')}
      action={{
        label: translate('medications.list.add'),
        icon: 'add',
        onPress: () => navigation.navigate('MedicationEditor'),
      }}
    />
  );
}
