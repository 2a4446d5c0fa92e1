import type { ReactElement } from 'react';
import { translate } from '../../../i18n/translate';
import type { StackScreenProps } from '../../../navigation/routeTypes';
import { RecordScreen } from '../../shared/RecordScreen';
import { EditDoseForm } from './EditDoseForm';
import { NewDoseLoader } from './NewDoseLoader';

export function DoseEditorScreen({ route }: StackScreenProps<'DoseEditor'>): ReactElement {
  const { params } = route;
  if (!('doseEntryId' in params)) return <NewDoseLoader {...params} />;

  return (
    <RecordScreen
      title={translate('medications.doseEditor.editTitle')}
      collection="dose-entries"
      id={params.doseEntryId}
      isEditor
    >
      {(entry) => <EditDoseForm entry={entry} />}
    </RecordScreen>
  );
}
