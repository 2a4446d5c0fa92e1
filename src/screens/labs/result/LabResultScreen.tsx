import type { ReactElement } from 'react';
import { isBodyMeasurement } from '../../../../domain/labs/analytes.ts';
import { IconButton } from '../../../components/IconButton';
import { ScreenLayout } from '../../../components/layout/ScreenLayout';
import { StackHeader } from '../../../components/layout/StackHeader';
import { translate } from '../../../i18n/translate';
import type { StackScreenProps } from '../../../navigation/routeTypes';
import { useCurrentProfile } from '../../../services/data/useCurrentProfile';
import { RecordScreen } from '../../shared/RecordScreen';
import { LabResultCard } from './LabResultCard';
import { PreSampleDiet } from './PreSampleDiet';

export function LabResultScreen({
  route,
  navigation,
}: StackScreenProps<'LabResult'>): ReactElement {
  const { labResultId } = route.params;
  const profile = useCurrentProfile();
  const title = translate('labs.result.title');
  const editButton = (
    <IconButton
      icon="create-outline"
      label={translate('labs.result.edit')}
      onPress={() => navigation.navigate('LabEditor', { labResultId })}
    />
  );

  return (
    <RecordScreen title={title} collection="lab-results" id={labResultId}>
      {(result) => (
        <ScreenLayout
          header={<StackHeader title={title} subtitle={profile.name} action={editButton} />}
        >
          <LabResultCard result={result} />
          {!isBodyMeasurement(result.analyte) && <PreSampleDiet takenAt={result.takenAt} />}
        </ScreenLayout>
      )}
    </RecordScreen>
  );
}
