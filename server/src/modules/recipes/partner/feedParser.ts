import { convertRecipeNode, type FeedRecipe } from './feedRecipe.ts';
import { listRecipeNodes } from './jsonLd.ts';

const MAX_RECIPE_COUNT = 500;

/** Reads schema.org Recipe JSON-LD. Throws unless it has 1 to `MAX_RECIPE_COUNT` named recipes. */
export function parseFeed(document: unknown, feedUrl: string): FeedRecipe[] {
  const feedRecipes = listRecipeNodes(document).flatMap(
    (node) => convertRecipeNode(node, feedUrl) ?? [],
  );
  const recipesById = new Map(feedRecipes.map((feedRecipe) => [feedRecipe.recipe.id, feedRecipe]));
  if (recipesById.size === 0 || recipesById.size > MAX_RECIPE_COUNT) {
    throw new RangeError(
      `recipe count must be in [1, ${MAX_RECIPE_COUNT}], received ${recipesById.size}`,
    );
  }
  return [...recipesById.values()];
}
