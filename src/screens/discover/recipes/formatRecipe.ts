import type { NutrientSource } from '../../../../domain/nutrition/nutrientTotal.ts';
import type { Recipe } from '../../../../domain/recipes/recipe.ts';
import { joinDetails } from '../../../i18n/joinDetails';
import { translate } from '../../../i18n/translate';

/** Returns one serving, as a source for `sumNutrient`. */
export function getServingSource({ perServing, food }: Recipe): NutrientSource {
  return { nutrients: perServing, estimates: food.estimates, per100g: food.per100g };
}

/** Returns "25 min · serves 4", without the parts that the recipe does not state. */
export function formatRecipeFacts({ totalMinutes, servings }: Recipe): string {
  return joinDetails(
    totalMinutes !== null && translate('discover.recipes.minutes', { minutes: totalMinutes }),
    servings !== null && translate('discover.recipes.serves', { servings }),
  );
}
