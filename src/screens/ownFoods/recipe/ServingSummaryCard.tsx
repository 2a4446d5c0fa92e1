import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { listFoodNutrients } from '../../../../domain/foods/displayedNutrients.ts';
import { calculatePortionNutrients } from '../../../../domain/foods/portion.ts';
import {
  createRecipeSnapshot,
  getRecipeTotalGrams,
} from '../../../../domain/foods/recipeNutrients.ts';
import { NUTRIENT_KEYS } from '../../../../domain/nutrition/nutrients.ts';
import { sumNutrient } from '../../../../domain/nutrition/nutrientTotal.ts';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { readNumberField } from '../../../components/forms/fieldSchemas';
import { SectionLabel } from '../../../components/SectionLabel';
import { translate } from '../../../i18n/translate';
import { useCurrentProfile } from '../../../services/data/useCurrentProfile';
import { NutrientGrid } from '../../logging/NutrientGrid';
import type { RecipeFieldsProps } from './recipeSchema';

/** Renders nothing until the recipe has an ingredient and a serving count. */
export function ServingSummaryCard({ control }: RecipeFieldsProps): ReactElement | null {
  const { trackedNutrients } = useCurrentProfile();
  const ingredients = useWatch({ control, name: 'ingredients' });
  const servingCount = readNumberField(useWatch({ control, name: 'servingCount' })).value;
  if (ingredients.length === 0 || !servingCount) return null;

  // The amounts in a serving do not depend on the final amount.
  const recipe = { name: '', ingredients, servingCount, finalAmount: null, baseUnit: 'g' } as const;
  const food = createRecipeSnapshot('', recipe);
  const servingGrams = getRecipeTotalGrams(recipe) / servingCount;
  const source = { ...food, nutrients: calculatePortionNutrients(food.per100g, servingGrams) };
  const displayedNutrients = listFoodNutrients(food.per100g, trackedNutrients);
  const nutrients = new Set([...displayedNutrients, ...NUTRIENT_KEYS]);

  return (
    <Card>
      <SectionLabel label={translate('ownFoods.recipe.perServing')} />
      <NutrientGrid nutrients={[...nutrients]} source={source} />
      {trackedNutrients.some((nutrient) => sumNutrient([source], nutrient).isIncomplete) && (
        <AppText variant="secondary">{translate('ownFoods.recipe.unknownValues')}</AppText>
      )}
    </Card>
  );
}
