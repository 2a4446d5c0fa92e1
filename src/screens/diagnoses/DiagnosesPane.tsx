import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { translate } from '../../i18n/translate';
import { useCurrentProfile } from '../../services/data/useCurrentProfile';
import { useRecords } from '../../services/data/useRecords';
import { QueryView } from '../shared/QueryView';
import { DiagnosisRow } from './DiagnosisRow';

export function DiagnosesPane(): ReactElement {
  const navigation = useNavigation();
  const { name } = useCurrentProfile();
  const diagnosesQuery = useRecords('diagnoses', { order: 'desc' });

  return (
    <>
      <QueryView query={diagnosesQuery}>
        {(diagnoses) =>
          diagnoses.length > 0 ? (
            <ListCard>
              {diagnoses.map((diagnosis) => (
                <DiagnosisRow key={diagnosis.id} diagnosis={diagnosis} />
              ))}
            </ListCard>
          ) : (
            <EmptyState
              icon="document-text-outline"
              tone="teal"
              title={translate('diagnoses.emptyTitle')}
              message={translate('diagnoses.emptyMessage', { name })}
              action={{
                label: translate('diagnoses.emptyAction'),
                icon: 'add',
                onPress: () => navigation.navigate('DiagnosisEditor'),
              }}
            />
          )
        }
      </QueryView>
      <ListCard>
        <ListRow
          icon="medkit-outline"
          tone="error"
          title={translate('records.emergencyCard')}
          subtitle={translate('diagnoses.emergencyCardHint')}
          onPress={() => navigation.navigate('EmergencyCard')}
        />
      </ListCard>
    </>
  );
}
