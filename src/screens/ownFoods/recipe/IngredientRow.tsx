import type { ReactElement } from 'react';
import type { RecipeIngredient } from '../../../../domain/foods/customRecipe.ts';
import { splitFoodName } from '../../../../domain/foods/foodName.ts';
import { calculatePortionNutrients } from '../../../../domain/foods/portion.ts';
import { sumNutrient } from '../../../../domain/nutrition/nutrientTotal.ts';
import { getPrimaryNutrient } from '../../../../domain/profiles/profile.ts';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { formatNutrientTotal } from '../../../i18n/formatNutrient';
import { joinDetails } from '../../../i18n/joinDetails';
import { translate } from '../../../i18n/translate';
import { useCurrentProfile } from '../../../services/data/useCurrentProfile';
import { formatBaseAmount } from '../../logging/formatPortion';

type IngredientRowProps = {
  ingredient: RecipeIngredient;
  onPress: () => void;
  onRemove: () => void;
};

export function IngredientRow({ ingredient, onPress, onRemove }: IngredientRowProps): ReactElement {
  const profile = useCurrentProfile();
  const { title, detail } = splitFoodName(ingredient.foodName);
  const nutrient = getPrimaryNutrient(profile);
  const nutrients = calculatePortionNutrients(ingredient.per100g, ingredient.grams);
  const total = sumNutrient([{ ...ingredient, nutrients }], nutrient);

  return (
    <ListRow
      title={title}
      subtitle={joinDetails(
        formatBaseAmount(ingredient.grams, ingredient.foodDetails.baseUnit),
        detail,
      )}
      trailing={
        <AppText variant="secondaryStrong" align="right">
          {formatNutrientTotal(total, nutrient, profile.units)}
        </AppText>
      }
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
