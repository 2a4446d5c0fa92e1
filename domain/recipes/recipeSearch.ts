import { matchesSearchQuery } from '../foods/searchText.ts';
import type { Recipe } from './recipe.ts';

/** True when each word of `query` is in the recipe's title or ingredients. */
export function matchesRecipeQuery(
  { title, ingredients }: Pick<Recipe, 'title' | 'ingredients'>,
  query: string,
): boolean {
  return matchesSearchQuery([title, ...ingredients.map(({ text }) => text)].join(' '), query);
}
