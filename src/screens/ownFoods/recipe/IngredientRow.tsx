import type { ReactElement } from 'react';
import type { RecipeIngredient } from '../../../../domain/foods/customRecipe.ts';
import { splitFoodName } from '../../../../domain/foods/foodName.ts';
import { calculatePortionNutrients } from '../../../../domain/foods/portion.ts';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { useIsLargeTextLayout } from '../../../components/useIsLargeTextLayout';
import { joinDetails } from '../../../i18n/joinDetails';
import { translate } from '../../../i18n/translate';
import { formatBaseAmount } from '../../logging/formatPortion';
import { FoodAmounts } from '../../logging/search/FoodAmounts';

type IngredientRowProps = {
  ingredient: RecipeIngredient;
  onPress: () => void;
  onRemove: () => void;
};

export function IngredientRow({ ingredient, onPress, onRemove }: IngredientRowProps): ReactElement {
  const isLargeText = useIsLargeTextLayout();
  const { title, detail } = splitFoodName(ingredient.foodName);
  const nutrients = calculatePortionNutrients(ingredient.per100g, ingredient.grams);

  return (
    <ListRow
      title={title}
      subtitle={joinDetails(
        formatBaseAmount(ingredient.grams, ingredient.foodDetails.baseUnit),
        detail,
      )}
      trailing={<FoodAmounts source={{ ...ingredient, nutrients }} isInline={isLargeText} />}
      action={
        <IconButton
          icon="close"
          variant="plain"
          color="secondaryText"
          label={translate('ownFoods.recipe.removeIngredient', { name: title })}
          onPress={onRemove}
        />
      }
      onPress={onPress}
    />
  );
}
