import type { Control } from 'react-hook-form';
import { z } from 'zod';
import type { CustomRecipe, RecipeIngredient } from '../../../../domain/foods/customRecipe.ts';
import { BASE_UNITS, MAX_FOOD_NAME_LENGTH, type BaseUnit } from '../../../../domain/foods/food.ts';
import { isFinalAmountPossible } from '../../../../domain/foods/recipeNutrients.ts';
import {
  createRequiredNumberSchema,
  createRequiredTextSchema,
} from '../../../components/forms/fieldSchemas';
import { formatNumberInput } from '../../../i18n/formatNumber';
import { translate } from '../../../i18n/translate';
import { createOptionalAmountSchema } from '../amountSchema';

const MAX_SERVING_COUNT = 200;
const MAX_FINAL_AMOUNT = 50_000;
const SERVING_COUNT_MESSAGE = translate('ownFoods.recipe.servingCountInvalid', {
  maximum: MAX_SERVING_COUNT,
});

type RecipeValues = {
  name: string;
  ingredients: RecipeIngredient[];
  servingCount: string;
  finalAmount: string;
  baseUnit: BaseUnit;
};

export type RecipeFieldsProps = { control: Control<RecipeValues, unknown, CustomRecipe> };

export const recipeSchema: z.ZodType<CustomRecipe, RecipeValues> = z
  .object({
    name: createRequiredTextSchema(MAX_FOOD_NAME_LENGTH, translate('ownFoods.nameMissing')),
    ingredients: z
      .array(z.custom<RecipeIngredient>())
      .min(1, translate('ownFoods.recipe.ingredientsMissing')),
    servingCount: createRequiredNumberSchema(SERVING_COUNT_MESSAGE).refine(
      (count) => count >= 1 && count <= MAX_SERVING_COUNT,
      SERVING_COUNT_MESSAGE,
    ),
    finalAmount: createOptionalAmountSchema(MAX_FINAL_AMOUNT),
    baseUnit: z.enum(BASE_UNITS),
  })
  .refine(({ baseUnit, finalAmount }) => baseUnit === 'g' || finalAmount !== null, {
    path: ['finalAmount'],
    error: translate('ownFoods.recipe.finalVolumeMissing'),
  })
  .refine(isFinalAmountPossible, {
    path: ['finalAmount'],
    error: translate('ownFoods.recipe.finalAmountTooSmall'),
  });

export function createRecipeValues(recipe?: CustomRecipe): RecipeValues {
  return {
    name: recipe?.name ?? '',
    ingredients: recipe?.ingredients ?? [],
    servingCount: formatNumberInput(recipe?.servingCount ?? 1),
    finalAmount: formatNumberInput(recipe?.finalAmount ?? null),
    baseUnit: recipe?.baseUnit ?? 'g',
  };
}
