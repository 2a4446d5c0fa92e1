import type { ReactElement } from 'react';
import type { LocalDate } from '../../../../domain/dates/dateTypes.ts';
import type { Meal } from '../../../../domain/diary/foodEntry.ts';
import { createRepeatedEntry, selectMealForFood } from '../../../../domain/foods/entryTiming.ts';
import type { ProfileFood } from '../../../../domain/foods/profileFood.ts';
import { splitFoodName } from '../../../../domain/foods/foodName.ts';
import { IconButton } from '../../../components/IconButton';
import { translate } from '../../../i18n/translate';
import { useDeleteEntries } from '../../today/useDeleteEntries';
import { formatPortion } from '../formatPortion';
import { useDoubleTapGuard } from '../useDoubleTapGuard';
import type { SearchSession } from './useSearchSession';

type AddFoodButtonProps = {
  profileFood: ProfileFood;
  target: { date: LocalDate; meal: Meal };
  searchSession: SearchSession;
  onChooseAmount: () => void;
};

/** Logs the food's last portion, or removes it again. Without one, it asks for an amount. */
export function AddFoodButton(props: AddFoodButtonProps): ReactElement {
  const { profileFood, target, searchSession, onChooseAmount } = props;
  const { food, lastPortion } = profileFood;
  const deleteEntries = useDeleteEntries();
  const isSecondTap = useDoubleTapGuard();
  const name = splitFoodName(food.foodName).title;
  const meal = selectMealForFood(profileFood, target.meal);
  const addedEntry = searchSession.entries
    .filter((entry) => entry.foodId === food.foodId && entry.meal === meal)
    .at(-1);

  function getLabel(): string {
    if (addedEntry) return translate('logging.search.remove', { name });
    if (!lastPortion) return translate('logging.search.chooseAmount', { name });
    return translate('logging.addPortion', { name, amount: formatPortion(lastPortion) });
  }

  async function toggleEntry(): Promise<void> {
    if (isSecondTap(food.foodId)) return;
    if (addedEntry) return deleteEntries([addedEntry]);
    if (!lastPortion) return onChooseAmount();
    await searchSession.addEntry(createRepeatedEntry(profileFood, lastPortion, target, new Date()));
  }

  return (
    <IconButton
      icon={addedEntry ? 'checkmark' : 'add'}
      variant={addedEntry ? 'filled' : 'raised'}
      color={addedEntry ? 'buttonText' : 'accent'}
      label={getLabel()}
      onPress={toggleEntry}
    />
  );
}
