import type { ReactElement } from 'react';
import { translate } from '../../../i18n/translate';
import type { StackScreenProps } from '../../../navigation/routeTypes';
import { RecordScreen } from '../../shared/RecordScreen';
import { MedicationForm } from './MedicationForm';

export function MedicationEditorScreen({
  route,
}: StackScreenProps<'MedicationEditor'>): ReactElement {
  const medicationId = route.params?.medicationId;
  if (medicationId === undefined) return <MedicationForm />;

  return (
    <RecordScreen
      title={translate('medications.editor.editTitle')}
      collection="medications"
      id={medicationId}
      isEditor
    >
      {(medication) => <MedicationForm medication={medication} />}
    </RecordScreen>
  );
}
