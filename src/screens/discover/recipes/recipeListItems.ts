import { isPartnerRecipe, type Recipe } from '../../../../domain/recipes/recipe.ts';
import { splitIntoRows } from '../../../components/layout/splitIntoRows';
import { translate } from '../../../i18n/translate';
import type { RecipeList } from './useRecipes';

export type RecipeListItem =
  | { kind: 'heading'; key: string; label: string; detail?: string }
  | { kind: 'row'; key: string; recipes: Recipe[] }
  | { kind: 'partnerUnavailable'; key: string; name: string };

function createRowItems(recipes: Recipe[], columnCount: number): RecipeListItem[] {
  return splitIntoRows(recipes, columnCount).map((row) => ({
    kind: 'row',
    key: row.map(({ id }) => id).join(),
    recipes: row,
  }));
}

/** Lays out Plumtally's section and then the partner's. A section without content is omitted. */
export function buildRecipeListItems(
  recipes: Recipe[],
  partner: RecipeList['partner'],
  columnCount: number,
): RecipeListItem[] {
  const items: RecipeListItem[] = [];
  const ownRows = createRowItems(
    recipes.filter((recipe) => !isPartnerRecipe(recipe)),
    columnCount,
  );
  if (ownRows.length > 0) {
    const label = translate('discover.recipes.own');
    const detail = translate('discover.recipes.notReviewed');
    items.push({ kind: 'heading', key: 'own', label, detail }, ...ownRows);
  }
  if (!partner) return items;

  const { name, fetchedAt } = partner;
  const partnerItems: RecipeListItem[] =
    fetchedAt === null
      ? [{ kind: 'partnerUnavailable', key: 'unavailable', name }]
      : createRowItems(recipes.filter(isPartnerRecipe), columnCount);
  if (partnerItems.length > 0) {
    const label = translate('discover.recipes.partner', { name });
    items.push({ kind: 'heading', key: 'partner', label }, ...partnerItems);
  }
  return items;
}
