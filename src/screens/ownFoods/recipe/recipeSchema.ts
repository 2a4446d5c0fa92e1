import type { Control } from 'react-hook-form';
import * as v from 'valibot';
import type { CustomRecipe, RecipeIngredient } from '../../../../domain/foods/customRecipe.ts';
import { BASE_UNITS, MAX_FOOD_NAME_LENGTH, type BaseUnit } from '../../../../domain/foods/food.ts';
import { isFinalAmountPossible } from '../../../../domain/foods/recipeNutrients.ts';
import {
  createRequiredNumberSchema,
  createRequiredTextSchema,
  createUncheckedSchema,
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

export const recipeSchema: v.GenericSchema<RecipeValues, CustomRecipe> = v.pipe(
  v.object({
    name: createRequiredTextSchema(MAX_FOOD_NAME_LENGTH, translate('ownFoods.nameMissing')),
    ingredients: v.pipe(
      v.array(createUncheckedSchema<RecipeIngredient>()),
      v.nonEmpty(translate('ownFoods.recipe.ingredientsMissing')),
    ),
    servingCount: v.pipe(
      createRequiredNumberSchema(SERVING_COUNT_MESSAGE),
      v.check((count) => count >= 1 && count <= MAX_SERVING_COUNT, SERVING_COUNT_MESSAGE),
    ),
    finalAmount: createOptionalAmountSchema(MAX_FINAL_AMOUNT),
    baseUnit: v.picklist(BASE_UNITS),
  }),
  v.forward(
    v.check(
      ({ baseUnit, finalAmount }) => baseUnit === 'g' || finalAmount !== null,
      translate('ownFoods.recipe.finalVolumeMissing'),
    ),
    ['finalAmount'],
  ),
  v.forward(
    v.check(
      (recipe) => isFinalAmountPossible(recipe),
      translate('ownFoods.recipe.finalAmountTooSmall'),
    ),
    ['finalAmount'],
  ),
);

export function createRecipeValues(recipe?: CustomRecipe): RecipeValues {
  return {
    name: recipe?.name ?? '',
    ingredients: recipe?.ingredients ?? [],
    servingCount: formatNumberInput(recipe?.servingCount ?? 1),
    finalAmount: formatNumberInput(recipe?.finalAmount ?? null),
    baseUnit: recipe?.baseUnit ?? 'g',
  };
}
