import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import type { LocalDate } from '../../../../domain/dates/dateTypes.ts';
import type { MealGroup } from '../../../../domain/diary/meals.ts';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/overlays/Sheet';
import { formatRelativeDate } from '../../../i18n/formatDate';
import { formatMealName } from '../../../i18n/formatNutrient';
import { joinDetails } from '../../../i18n/joinDetails';
import { translate } from '../../../i18n/translate';
import { useCurrentProfile } from '../../../services/data/useCurrentProfile';
import type { DiaryEntry } from '../../../services/diary/useDiaryRecords';
import { CopyForm } from '../CopyForm';
import { useDeleteEntries } from '../useDeleteEntries';

type MealSheetProps = {
  date: LocalDate;
  group: MealGroup<DiaryEntry>;
  onCopied: (targetDate: LocalDate) => void;
  onClose: () => void;
};

export function MealSheet({ date, group, onCopied, onClose }: MealSheetProps): ReactElement {
  const navigation = useNavigation();
  const { name } = useCurrentProfile();
  const deleteEntries = useDeleteEntries();
  const [isCopying, setIsCopying] = useState(false);
  const { meal, entries } = group;

  function addFood(): void {
    onClose();
    navigation.navigate('FoodSearch', { date, meal });
  }

  function deleteMeal(): Promise<void> {
    onClose();
    return deleteEntries(entries);
  }

  return (
    <Sheet
      title={formatMealName(meal)}
      subtitle={joinDetails(name, formatRelativeDate(date))}
      onClose={onClose}
    >
      {isCopying ? (
        <CopyForm
          entries={entries}
          sourceDate={date}
          sourceMeal={meal}
          onCopied={(targetDate) => {
            onClose();
            onCopied(targetDate);
          }}
        />
      ) : (
        <ListCard>
          <ListRow icon="add" title={translate('today.meal.addFood')} onPress={addFood} />
          <ListRow
            icon="copy-outline"
            tone="blue"
            title={translate('today.meal.copy')}
            onPress={() => setIsCopying(true)}
          />
          <ListRow
            icon="trash-outline"
            tone="error"
            title={translate('today.meal.delete')}
            titleColor="error"
            hasChevron={false}
            onPress={deleteMeal}
          />
        </ListCard>
      )}
    </Sheet>
  );
}
