import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { listUnknownNutrients } from '../../../../domain/diary/dailyTotals.ts';
import { splitFoodName } from '../../../../domain/foods/foodName.ts';
import type { TrackedNutrientKey } from '../../../../domain/nutrition/nutrients.ts';
import { AppText } from '../../../components/AppText';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/overlays/Sheet';
import { formatMealName, formatNutrientName } from '../../../i18n/formatNutrient';
import { joinDetails } from '../../../i18n/joinDetails';
import { translate } from '../../../i18n/translate';
import type { DiaryEntry } from '../../../services/diary/useDiaryRecords';

type ReviewSheetProps = {
  entries: readonly DiaryEntry[];
  nutrients: readonly TrackedNutrientKey[];
  onClose: () => void;
};

export function ReviewSheet({ entries, nutrients, onClose }: ReviewSheetProps): ReactElement {
  const navigation = useNavigation();

  function describeEntry(entry: DiaryEntry): string {
    const names = listUnknownNutrients(entry, nutrients).map(formatNutrientName).join(', ');
    return joinDetails(
      formatMealName(entry.meal),
      translate('today.review.unknownNutrients', { names }),
    );
  }

  function openEntry(entryId: string): void {
    onClose();
    navigation.navigate('EntryEditor', { entryId });
  }

  return (
    <Sheet title={translate('today.review.title')} onClose={onClose}>
      <AppText color="secondaryText">{translate('today.review.message')}</AppText>
      <ListCard>
        {entries.map((entry) => (
          <ListRow
            key={entry.id}
            title={splitFoodName(entry.foodName).title}
            subtitle={describeEntry(entry)}
            onPress={() => openEntry(entry.id)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
