import type { ReactElement } from 'react';
import { translate } from '../../../i18n/translate';
import type { StackScreenProps } from '../../../navigation/routeTypes';
import { RecordScreen } from '../../shared/RecordScreen';
import { MedicationDetails } from './MedicationDetails';

export function MedicationScreen({ route }: StackScreenProps<'Medication'>): ReactElement {
  return (
    <RecordScreen
      title={translate('medications.details.title')}
      collection="medications"
      id={route.params.medicationId}
    >
      {(medication) => <MedicationDetails medication={medication} />}
    </RecordScreen>
  );
}
