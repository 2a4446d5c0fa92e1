import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { splitFoodName } from '../../../../domain/foods/foodName.ts';
import { Badge } from '../../../components/Badge';
import { ListRow } from '../../../components/ListRow';
import { SyncBadge } from '../../../components/SyncBadge';
import { formatTime } from '../../../i18n/formatDate';
import { joinDetails } from '../../../i18n/joinDetails';
import { translate } from '../../../i18n/translate';
import { useAuthorName } from '../../../services/data/useAuthorName';
import type { DiaryEntry } from '../../../services/diary/useDiaryRecords';
import { formatEntryAmount } from '../../logging/formatPortion';
import { EntryAmounts } from './EntryAmounts';

export function EntryRow({ entry }: { entry: DiaryEntry }): ReactElement {
  const navigation = useNavigation();
  const authorName = useAuthorName()(entry.authorUserId);

  return (
    <ListRow
      title={splitFoodName(entry.foodName).title}
      subtitle={joinDetails(
        formatEntryAmount(entry),
        formatTime(entry.loggedAt),
        authorName && translate('common.byAuthor', { author: authorName }),
      )}
      badges={
        <>
          {!entry.isCounted && <Badge label={translate('nutrition.notCounted')} />}
          <SyncBadge syncState={entry.syncState} />
        </>
      }
      trailing={<EntryAmounts entry={entry} />}
      onPress={() => navigation.navigate('EntryEditor', { entryId: entry.id })}
    />
  );
}
