import type { ReactElement } from 'react';
import type { FoodSnapshot } from '../../../../domain/foods/food.ts';
import { splitFoodName } from '../../../../domain/foods/foodName.ts';
import { AppText } from '../../../components/AppText';
import { Column } from '../../../components/layout/Column';
import { formatFoodDetail } from '../formatFoodDetail';

export function FoodHeading({ food }: { food: FoodSnapshot }): ReactElement {
  return (
    <Column>
      <AppText variant="pageTitle" role="heading" aria-level={2} maxFontSizeMultiplier={1.5}>
        {splitFoodName(food.foodName).title}
      </AppText>
      <AppText variant="secondary">{formatFoodDetail(food)}</AppText>
    </Column>
  );
}
