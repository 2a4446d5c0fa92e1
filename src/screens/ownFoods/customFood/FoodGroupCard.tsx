import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { FOOD_GROUPS } from '../../../../domain/foods/food.ts';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { SectionLabel } from '../../../components/SectionLabel';
import { translate } from '../../../i18n/translate';
import type { CustomFoodFieldsProps } from './customFoodValues';

/** Renders nothing for a medical formula, whose amino acids are never estimated. */
export function FoodGroupCard({ control }: CustomFoodFieldsProps): ReactElement | null {
  const isFormula = useWatch({ control, name: 'isFormula' });
  const { field } = useController({ control, name: 'foodGroup' });
  if (isFormula) return null;

  return (
    <Card>
      <SectionLabel label={translate('ownFoods.food.estimateSection')} />
      <AppText variant="secondary">{translate('ownFoods.food.estimateHint')}</AppText>
      <ChipRow wrap>
        {FOOD_GROUPS.map((group) => (
          <Chip
            key={group}
            label={translate(`ownFoods.food.groups.${group}`)}
            selectionRole="radio"
            isSelected={group === field.value}
            onPress={() => field.onChange(group)}
          />
        ))}
      </ChipRow>
    </Card>
  );
}
