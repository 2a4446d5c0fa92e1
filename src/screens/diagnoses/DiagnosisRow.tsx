import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListRow } from '../../components/ListRow';
import { SyncBadge } from '../../components/SyncBadge';
import { formatDate } from '../../i18n/formatDate';
import { joinDetails } from '../../i18n/joinDetails';
import { translate } from '../../i18n/translate';
import { useAuthorName } from '../../services/data/useAuthorName';
import type { LocalRecord } from '../../storage/recordTypes';

export function DiagnosisRow({ diagnosis }: { diagnosis: LocalRecord<'diagnoses'> }): ReactElement {
  const navigation = useNavigation();
  const authorName = useAuthorName()(diagnosis.authorUserId);
  const { id, name, diagnosedAt, note, syncState } = diagnosis;

  return (
    <ListRow
      icon="document-text-outline"
      tone="teal"
      title={name}
      subtitle={joinDetails(
        diagnosedAt && formatDate(diagnosedAt, 'dayMonthYear'),
        note,
        authorName && translate('records.addedBy', { name: authorName }),
      )}
      badges={<SyncBadge syncState={syncState} />}
      onPress={() => navigation.navigate('DiagnosisEditor', { diagnosisId: id })}
    />
  );
}
