import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { splitFoodName } from '../../../../domain/foods/foodName.ts';
import { Badge } from '../../../components/Badge';
import { formatTime } from '../../../i18n/formatDate';
import { translate } from '../../../i18n/translate';
import type { LocalRecord } from '../../../storage/recordTypes';
import { formatEntryAmount } from '../../logging/formatPortion';
import { EntryAmounts } from '../../today/meals/EntryAmounts';
import { AuthoredRow } from './AuthoredRow';

export function TimelineFoodRow({ entry }: { entry: LocalRecord<'food-entries'> }): ReactElement {
  const navigation = useNavigation();

  return (
    <AuthoredRow
      record={entry}
      icon="restaurant-outline"
      tone="accent"
      title={splitFoodName(entry.foodName).title}
      details={[formatTime(entry.loggedAt), formatEntryAmount(entry)]}
      badges={!entry.isCounted && <Badge label={translate('nutrition.notCounted')} />}
      trailing={<EntryAmounts entry={entry} />}
      onPress={() => navigation.navigate('EntryEditor', { entryId: entry.id })}
    />
  );
}
