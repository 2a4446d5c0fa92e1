import type { ReactElement } from 'react';
import { translate } from '../../i18n/translate';
import type { StackScreenProps } from '../../navigation/routeTypes';
import { RecordScreen } from '../shared/RecordScreen';
import { DiagnosisForm } from './DiagnosisForm';

export function DiagnosisEditorScreen({
  route,
}: StackScreenProps<'DiagnosisEditor'>): ReactElement {
  const diagnosisId = route.params?.diagnosisId;
  if (!diagnosisId) return <DiagnosisForm />;

  return (
    <RecordScreen
      title={translate('diagnoses.editTitle')}
      collection="diagnoses"
      id={diagnosisId}
      isEditor
    >
      {(diagnosis) => <DiagnosisForm diagnosis={diagnosis} />}
    </RecordScreen>
  );
}
