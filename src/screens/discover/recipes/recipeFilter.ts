import type { DaySummary } from '../../../../domain/diary/daySummary.ts';
import type { TrackedNutrientKey } from '../../../../domain/nutrition/nutrients.ts';
import type { Recipe, RecipeCategory } from '../../../../domain/recipes/recipe.ts';
import { matchesRecipeQuery } from '../../../../domain/recipes/recipeSearch.ts';
import { assessServingFit, type ServingFit } from '../../../../domain/recipes/recipeServing.ts';
import { formatNutrientName } from '../../../i18n/formatNutrient';
import { translate } from '../../../i18n/translate';

export type RecipeFilter = {
  query: string;
  category: RecipeCategory | null;
  mustFitToday: boolean;
};

export const EMPTY_RECIPE_FILTER: RecipeFilter = { query: '', category: null, mustFitToday: false };

type FilterContext = { day: DaySummary | null; trackedNutrients: readonly TrackedNutrientKey[] };

type FilterResult = {
  recipes: Recipe[];
  /** Why "Fits today" cannot be answered for any recipe. */
  fitNotice: string | null;
};

function describeUnassessableDay(fit: ServingFit): string | null {
  if (fit.status === 'unknownForDay') {
    return translate('logging.fit.unknownForDay', {
      nutrient: formatNutrientName(fit.nutrient).toLowerCase(),
    });
  }
  const appliesToDay = fit.status === 'noMaximum' || fit.status === 'dayNotAssessed';
  return appliesToDay ? translate(`logging.fit.${fit.status}`) : null;
}

/** With `mustFitToday`, a recipe is kept only when one serving is known to fit. */
export function filterRecipes(
  allRecipes: Recipe[],
  { query, category, mustFitToday }: RecipeFilter,
  { day, trackedNutrients }: FilterContext,
): FilterResult {
  const recipes = allRecipes.filter(
    (recipe) =>
      (category === null || recipe.category === category) && matchesRecipeQuery(recipe, query),
  );
  if (!mustFitToday) return { recipes, fitNotice: null };
  if (!day) return { recipes: [], fitNotice: translate('discover.recipes.fitFilter.loadingDay') };

  const fits = recipes.map(({ food }) => assessServingFit(food, day, trackedNutrients));
  return {
    recipes: recipes.filter((_, index) => fits[index]?.status === 'fits'),
    fitNotice: fits.map(describeUnassessableDay).find(Boolean) ?? null,
  };
}
