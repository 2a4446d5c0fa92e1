import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { DaySummary } from '../../../../domain/diary/daySummary.ts';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { formatMealName } from '../../../i18n/formatNutrient';
import { translate } from '../../../i18n/translate';
import { useCopyEntries } from '../useCopyEntries';
import { useRepeatableMeals } from './useRepeatableMeals';

export function EmptyDay({ day }: { day: DaySummary }): ReactElement {
  const navigation = useNavigation();
  const copyEntries = useCopyEntries();
  const { groups, currentGroup } = useRepeatableMeals(day);
  const group = currentGroup ?? groups[0];
  const { date, isInProgress } = day;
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
          onPress={() =>
            copyEntries(
              groups.flatMap(({ entries }) => entries),
              { date },
            )
          }
        />
      )}
    </EmptyState>
  );
}
