import type { ReactElement } from 'react';
import { CONDITION_ANALYTES } from '../../../../domain/labs/analytes.ts';
import { translate } from '../../../i18n/translate';
import type { StackScreenProps } from '../../../navigation/routeTypes';
import { useCurrentProfile } from '../../../services/data/useCurrentProfile';
import { useRecords } from '../../../services/data/useRecords';
import { QueryScreen } from '../../shared/QueryScreen';
import { RecordScreen } from '../../shared/RecordScreen';
import { LabSampleForm } from './LabSampleForm';

export function LabEditorScreen({ route }: StackScreenProps<'LabEditor'>): ReactElement {
  const { condition, units } = useCurrentProfile();
  const { labResultId, analyte = CONDITION_ANALYTES[condition][0] } = route.params ?? {};
  const resultsQuery = useRecords('lab-results');
  const title = translate(labResultId ? 'labs.editor.editTitle' : 'labs.editor.newTitle');

  return (
    <QueryScreen title={title} query={resultsQuery}>
      {(results) => {
        const formProps = {
          title,
          initialAnalyte: analyte,
          history: {
            results: results.filter(({ id }) => id !== labResultId),
            displayUnit: units.lab,
          },
        };
        if (!labResultId) return <LabSampleForm {...formProps} />;
        return (
          <RecordScreen title={title} collection="lab-results" id={labResultId} isEditor>
            {(result) => <LabSampleForm {...formProps} editedResult={result} />}
          </RecordScreen>
        );
      }}
    </QueryScreen>
  );
}
