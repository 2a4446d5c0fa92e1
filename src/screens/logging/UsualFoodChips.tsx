import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import type { LocalDate } from '../../../domain/dates/dateTypes.ts';
import { createRepeatedEntry } from '../../../domain/foods/entryTiming.ts';
import { splitFoodName } from '../../../domain/foods/foodName.ts';
import { listUsualFoods, type UsualFood } from '../../../domain/foods/usualFoods.ts';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { IconButton } from '../../components/IconButton';
import { translate } from '../../i18n/translate';
import { useFoodLibrary } from '../../services/foods/useFoodLibrary';
import { formatPortion } from './formatPortion';
import { getCurrentMeal } from './getCurrentMeal';
import { useDoubleTapGuard } from './useDoubleTapGuard';
import { useEntryLogger } from './useEntryLogger';
import { useStableOrder } from './useStableOrder';

const SHORTCUTS = [
  { route: 'Barcode', icon: 'barcode-outline', label: translate('logging.barcode.title') },
  { route: 'QuickAdd', icon: 'flash-outline', label: translate('logging.quickAdd.title') },
] as const;

/** Today's shortcuts: scan, quick add, and the usual foods, which one tap logs. */
export function UsualFoodChips({ date }: { date: LocalDate }): ReactElement {
  const navigation = useNavigation();
  const library = useFoodLibrary().data;
  const { logEntryWithUndo } = useEntryLogger();
  const isSecondTap = useDoubleTapGuard();
  const meal = getCurrentMeal();
  const rankedFoods = useMemo(
    () => (library ? listUsualFoods(library, meal) : []),
    [library, meal],
  );
  const usualFoods = useStableOrder(rankedFoods, ({ food }) => food.foodId, meal);
  const Shortcut = usualFoods.length === 0 ? Chip : IconButton;

  async function logUsualFood(usualFood: UsualFood): Promise<void> {
    if (isSecondTap(usualFood.food.foodId)) return;
    const target = { date, meal: getCurrentMeal() };
    await logEntryWithUndo(createRepeatedEntry(usualFood, usualFood.portion, target, new Date()));
  }

  return (
    <ChipRow>
      {SHORTCUTS.map(({ route, ...control }) => (
        <Shortcut key={route} {...control} onPress={() => navigation.navigate(route, { date })} />
      ))}
      {usualFoods.map((usualFood) => {
        const { food, portion } = usualFood;
        const parts = { name: splitFoodName(food.foodName).title, amount: formatPortion(portion) };
        return (
          <Chip
            key={food.foodId}
            icon="add"
            label={translate('logging.foodWithAmount', parts)}
            accessibilityLabel={translate('logging.addPortion', parts)}
            onPress={() => logUsualFood(usualFood)}
          />
        );
      })}
    </ChipRow>
  );
}
