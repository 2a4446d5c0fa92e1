import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { addDays, toLocalTime } from '../../../../domain/dates/localDate.ts';
import type { DaySummary } from '../../../../domain/diary/daySummary.ts';
import { getMealAtTime, groupEntriesByMeal } from '../../../../domain/diary/meals.ts';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { formatMealName } from '../../../i18n/formatNutrient';
import { translate } from '../../../i18n/translate';
import { useDailyDiary } from '../../../services/diary/useDailyDiary';
import { useCopyEntries } from '../useCopyEntries';

export function EmptyDay({ day: { date, isInProgress } }: { day: DaySummary }): ReactElement {
  const navigation = useNavigation();
  const copyEntries = useCopyEntries();
  const previousEntries = useDailyDiary(addDays(date, -1)).data?.entries ?? [];
  const groups = isInProgress ? groupEntriesByMeal(previousEntries) : [];
  const currentMeal = getMealAtTime(toLocalTime(new Date()));
  const group = groups.find(({ meal }) => meal === currentMeal) ?? groups[0];
  const title = translate(isInProgress ? 'today.empty.today' : 'today.empty.pastDay');

  if (!group) {
    return (
      <EmptyState
        icon="restaurant-outline"
        title={title}
        message={translate('today.empty.message')}
        action={{
          label: translate('today.empty.addFood'),
          icon: 'add',
          onPress: () => navigation.navigate('FoodSearch', { date }),
        }}
      />
    );
  }

  const meal = formatMealName(group.meal).toLowerCase();
  return (
    <EmptyState
      icon="restaurant-outline"
      title={title}
      message={translate('today.empty.copyMessage', { meal })}
      action={{
        label: translate('today.empty.copyMeal', { meal }),
        icon: 'copy-outline',
        onPress: () => copyEntries(group.entries, { date }),
      }}
    >
      {groups.length > 1 && (
        <Button
          variant="link"
          label={translate('today.empty.copyDay')}
          onPress={() => copyEntries(previousEntries, { date })}
        />
      )}
    </EmptyState>
  );
}
