import type { ReactElement } from 'react';
import type { FoodEntry } from '../../../domain/diary/foodEntry.ts';
import type { FoodSnapshot } from '../../../domain/foods/food.ts';
import type { FoodLibrary } from '../../../domain/foods/foodLibrary.ts';
import { getEntryPortion } from '../../../domain/foods/measures.ts';
import { createProfileFood, type ProfileFood } from '../../../domain/foods/profileFood.ts';
import { getEntrySnapshot } from '../../../domain/foods/snapshots.ts';
import { translate } from '../../i18n/translate';
import type { StackScreenProps } from '../../navigation/routeTypes';
import { useFoodLibrary } from '../../services/foods/useFoodLibrary';
import { QueryScreen } from '../shared/QueryScreen';
import { RecordScreen } from '../shared/RecordScreen';
import { PortionForm } from './portion/PortionForm';
import { QuickAddForm } from './quickAdd/QuickAddForm';

/** The values, portion and counting come from the entry, and not from the food as it is now. */
function createEntryFood(entry: FoodEntry, food: FoodSnapshot, library: FoodLibrary): ProfileFood {
  return {
    ...createProfileFood(food, library),
    food,
    lastPortion: getEntryPortion(entry, food.foodDetails),
    isCounted: entry.isCounted,
  };
}

export function EntryEditorScreen({ route }: StackScreenProps<'EntryEditor'>): ReactElement {
  const libraryQuery = useFoodLibrary();
  const title = translate('logging.portion.editTitle');
  return (
    <RecordScreen collection="food-entries" id={route.params.entryId} title={title} isEditor>
      {(entry) => {
        const food = getEntrySnapshot(entry);
        if (!food) return <QuickAddForm source={entry} />;
        return (
          <QueryScreen title={title} query={libraryQuery}>
            {(library) => (
              <PortionForm source={entry} profileFood={createEntryFood(entry, food, library)} />
            )}
          </QueryScreen>
        );
      }}
    </RecordScreen>
  );
}
