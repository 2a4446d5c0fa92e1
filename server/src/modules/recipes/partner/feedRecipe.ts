import { createHash } from 'node:crypto';
import { MAX_FOOD_NAME_LENGTH } from '../../../../../domain/foods/food.ts';
import { createPartnerRecipeSnapshot } from '../../../../../domain/foods/snapshots.ts';
import {
  RECIPE_CATEGORIES,
  type Recipe,
  type RecipeCategory,
} from '../../../../../domain/recipes/recipe.ts';
import { calculateServingNutrients } from '../../../../../domain/recipes/recipeServing.ts';
import { readServingNutrients } from './feedNutrition.ts';
import { isNode, listValues, readLines, readText, type JsonLdNode } from './jsonLd.ts';

const MAX_DESCRIPTION_LENGTH = 1000;
const SERVING_COUNT_PATTERN = /^(?:serves:? )?([1-9]\d?)(?: (?:servings?|portions?|people))?$/i;
const DURATION_PATTERN = /^P(?:0D)?T(?:(\d{1,2})H)?(?:(\d{1,4})M)?(?:\d+S)?$/;

const CATEGORY_PATTERNS: Record<RecipeCategory, RegExp> = {
  breakfast: /breakfast|brunch/i,
  mains: /main|dinner|lunch|entr[eé]e|soup/i,
  snacks: /snack|side|appetizer|salad|drink/i,
  desserts: /dessert|cake|cookie|baking/i,
};

export type FeedRecipe = { recipe: Recipe; imageSourceUrl: string | undefined };

/** A yield such as "12 cookies" or "4-6" does not say how many servings there are. */
function readServingCount(recipeYield: unknown): number | null {
  const [count] = listValues(recipeYield).flatMap(
    (value) => SERVING_COUNT_PATTERN.exec(readText(value))?.[1] ?? [],
  );
  return count ? Number(count) : null;
}

function readMinutes(duration: unknown): number {
  const [, hours = 0, minutes = 0] = DURATION_PATTERN.exec(readText(duration)) ?? [];
  return Number(hours) * 60 + Number(minutes);
}

/** The server fetches images, so a feed must not be able to direct it to another origin. */
function findImageUrl(image: unknown, feedUrl: string): string | undefined {
  return listValues(image)
    .map((value) => readText(isNode(value) ? (value.url ?? value.contentUrl) : value))
    .map((text) => (text === '' ? null : URL.parse(text, feedUrl)))
    .find((url) => url?.origin === new URL(feedUrl).origin)?.href;
}

/** Returns null for a recipe without a name. */
export function convertRecipeNode(node: JsonLdNode, feedUrl: string): FeedRecipe | null {
  const title = readText(node.name, MAX_FOOD_NAME_LENGTH);
  if (title === '') return null;

  const identity = [node['@id'], node.url, title].map((value) => readText(value)).join();
  const id = `partner-${createHash('sha256').update(identity).digest('hex').slice(0, 16)}`;
  const categoryText = readLines(node.recipeCategory).join();
  const imageSourceUrl = findImageUrl(node.image, feedUrl);
  const food = createPartnerRecipeSnapshot({
    id,
    title,
    perServing: readServingNutrients(node.nutrition),
  });
  const recipe: Recipe = {
    id,
    title,
    description: readText(node.description, MAX_DESCRIPTION_LENGTH) || null,
    category: RECIPE_CATEGORIES.find((name) => CATEGORY_PATTERNS[name].test(categoryText)) ?? null,
    servings: readServingCount(node.recipeYield),
    totalMinutes:
      readMinutes(node.totalTime) ||
      readMinutes(node.prepTime) + readMinutes(node.cookTime) ||
      null,
    imageUrl: imageSourceUrl ? `/recipes/${id}/image` : null,
    illustration: 'coveredDish',
    ingredients: readLines(node.recipeIngredient).map((text) => ({ text, grams: null })),
    steps: readLines(node.recipeInstructions),
    perServing: calculateServingNutrients(food),
    food,
  };
  return { recipe, imageSourceUrl };
}
