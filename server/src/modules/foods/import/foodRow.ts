import { MAX_FOOD_NAME_LENGTH, type CatalogDataset } from '../../../../../domain/foods/food.ts';
import { mentionsAspartame } from '../../../../../domain/foods/sweeteners.ts';
import type { FoodRow } from '../foods.repository.ts';
import { convertToProteinEquivalent, isMedicalFormula } from './medicalFormula.ts';
import { removeImplausibleAmounts } from './nutrientRules.ts';
import type { SourceFood } from './sourceFood.ts';

const MAX_BRAND_LENGTH = 100;

export type StagedFoodRow = FoodRow & {
  alternative_names: string | null;
  is_common: boolean;
  published_on: string | null;
};

function cleanText(text: string, maxLength: number): string {
  return text.replace(/\s+/g, ' ').slice(0, maxLength).trim().toWellFormed();
}

/** Applies the import rules that every dataset shares. */
export function createFoodRow(dataset: CatalogDataset, food: SourceFood): StagedFoodRow {
  const { name, brand, ingredients = '' } = food;
  const description = `${name}; ${ingredients}`;
  const amounts = removeImplausibleAmounts(food.per100g, description);
  const isFormula = isMedicalFormula(`${name} ${brand ?? ''}`, ingredients);
  return {
    id: food.id,
    dataset,
    dataset_id: food.datasetId,
    name: cleanText(name, MAX_FOOD_NAME_LENGTH),
    alternative_names: food.alternativeNames || null,
    is_common: food.isCommon ?? false,
    brand: brand ? cleanText(brand, MAX_BRAND_LENGTH) : null,
    barcode: food.barcode ?? null,
    base_unit: food.baseUnit ?? 'g',
    serving_g: food.servingG ?? food.servings[0]?.grams ?? null,
    servings: food.servings,
    food_group: food.foodGroup,
    has_aspartame: mentionsAspartame(description),
    published_on: food.publishedOn ?? null,
    protein_equivalent_g: null,
    ...(isFormula ? convertToProteinEquivalent(amounts) : amounts),
  };
}
