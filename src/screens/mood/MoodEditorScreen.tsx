import type { ReactElement } from 'react';
import { translate } from '../../i18n/translate';
import type { StackScreenProps } from '../../navigation/routeTypes';
import { RecordScreen } from '../shared/RecordScreen';
import { MoodEntryForm } from './MoodEntryForm';

export function MoodEditorScreen({ route }: StackScreenProps<'MoodEditor'>): ReactElement {
  const { entryId, date } = route.params ?? {};
  if (!entryId) return <MoodEntryForm date={date} />;

  return (
    <RecordScreen
      title={translate('mood.title')}
      collection="mood-symptom-entries"
      id={entryId}
      isEditor
    >
      {(entry) => <MoodEntryForm entry={entry} />}
    </RecordScreen>
  );
}
