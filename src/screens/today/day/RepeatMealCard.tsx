import type { ReactElement } from 'react';
import type { DaySummary } from '../../../../domain/diary/daySummary.ts';
import { splitFoodName } from '../../../../domain/foods/foodName.ts';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { formatMealName } from '../../../i18n/formatNutrient';
import { joinDetails } from '../../../i18n/joinDetails';
import { translate } from '../../../i18n/translate';
import { useCurrentProfile } from '../../../services/data/useCurrentProfile';
import { formatMealTotal } from '../meals/formatMealTotal';
import { useCopyEntries } from '../useCopyEntries';
import { useRepeatableMeals } from './useRepeatableMeals';

/** Offers yesterday's breakfast, lunch or dinner during that meal's hours, until it is logged. */
export function RepeatMealCard({ day }: { day: DaySummary }): ReactElement | null {
  const profile = useCurrentProfile();
  const copyEntries = useCopyEntries();
  const { currentGroup } = useRepeatableMeals(day);
  if (!currentGroup || currentGroup.meal === 'snack') return null;

  const { meal, entries } = currentGroup;
  const foodNames = entries.map(({ foodName }) => splitFoodName(foodName).title);
  return (
    <ListCard>
      <ListRow
        icon="copy-outline"
        title={translate('today.empty.copyMeal', { meal: formatMealName(meal).toLowerCase() })}
        subtitle={joinDetails(formatMealTotal(entries, profile), ...foodNames)}
        hasChevron={false}
        onPress={() => copyEntries(entries, { date: day.date })}
      />
    </ListCard>
  );
}
