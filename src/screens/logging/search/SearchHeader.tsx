import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import type { LocalDate } from '../../../../domain/dates/dateTypes.ts';
import { MEALS, type Meal } from '../../../../domain/diary/foodEntry.ts';
import { IconButton } from '../../../components/IconButton';
import { StackHeader } from '../../../components/layout/StackHeader';
import { ActionSheet } from '../../../components/overlays/ActionSheet';
import { formatRelativeDate } from '../../../i18n/formatDate';
import { formatMealName } from '../../../i18n/formatNutrient';
import { joinDetails } from '../../../i18n/joinDetails';
import { translate } from '../../../i18n/translate';
import { useCurrentProfile } from '../../../services/data/useCurrentProfile';

type SearchHeaderProps = { date: LocalDate; meal: Meal; onChangeMeal: (meal: Meal) => void };

export function SearchHeader({ date, meal, onChangeMeal }: SearchHeaderProps): ReactElement {
  const navigation = useNavigation();
  const profile = useCurrentProfile();
  const [isChoosingMeal, setIsChoosingMeal] = useState(false);

  return (
    <>
      <StackHeader
        title={translate(`logging.addTo.${meal}`)}
        subtitle={joinDetails(profile.name, formatRelativeDate(date))}
        onPressTitle={() => setIsChoosingMeal(true)}
        action={
          <IconButton
            icon="barcode-outline"
            label={translate('logging.barcode.title')}
            onPress={() => navigation.navigate('Barcode', { date, meal })}
          />
        }
      />
      {isChoosingMeal && (
        <ActionSheet
          title={translate('logging.meal')}
          actions={MEALS.map((option) => ({
            label: formatMealName(option),
            isSelected: option === meal,
            onPress: () => onChangeMeal(option),
          }))}
          onClose={() => setIsChoosingMeal(false)}
        />
      )}
    </>
  );
}
