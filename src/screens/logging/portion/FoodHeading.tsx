import type { ReactElement } from 'react';
import type { FoodSnapshot } from '../../../../domain/foods/food.ts';
import { splitFoodName } from '../../../../domain/foods/foodName.ts';
import { AppText } from '../../../components/AppText';
import { Column } from '../../../components/layout/Column';
import { formatFoodDetail } from '../formatFoodDetail';

const MAX_LARGE_TITLE_LENGTH = 48;

export function FoodHeading({ food }: { food: FoodSnapshot }): ReactElement {
  const { title } = splitFoodName(food.foodName);
  const variant = title.length > MAX_LARGE_TITLE_LENGTH ? 'header' : 'pageTitle';
  return (
    <Column>
      <AppText variant={variant} role="heading" aria-level={2} maxFontSizeMultiplier={1.5}>
        {title}
      </AppText>
      <AppText variant="secondary">{formatFoodDetail(food)}</AppText>
    </Column>
  );
}
