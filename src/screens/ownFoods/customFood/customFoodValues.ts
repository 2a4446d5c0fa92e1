import type { Control } from 'react-hook-form';
import type { CustomFood, LabelBasis } from '../../../../domain/foods/customFood.ts';
import type { BaseUnit, FoodGroup } from '../../../../domain/foods/food.ts';
import {
  containsMedicalFormula,
  mapKnownAmounts,
} from '../../../../domain/foods/nutrientAmounts.ts';
import { NUTRIENT_KEYS, type NutrientKey } from '../../../../domain/nutrition/nutrients.ts';
import { formatNumberInput } from '../../../i18n/formatNumber';

export type CustomFoodValues = {
  name: string;
  brand: string;
  barcode: string;
  isFormula: boolean;
  labelBasis: LabelBasis;
  baseUnit: BaseUnit;
  servingSize: string;
  servingLabel: string;
  /** As on the label. For a medical formula, `protein_g` holds the protein equivalent. */
  amounts: Record<NutrientKey, string>;
  foodGroup: FoodGroup;
  hasAspartame: boolean;
};

export type CustomFoodFieldsProps = { control: Control<CustomFoodValues, unknown, CustomFood> };

function formatAmounts(
  getAmount: (key: NutrientKey) => number | null,
): CustomFoodValues['amounts'] {
  const entries = NUTRIENT_KEYS.map((key) => [key, formatNumberInput(getAmount(key))]);
  return Object.fromEntries(entries);
}

export function createBlankValues({
  name = '',
  barcode = '',
  isFormula = false,
}: Partial<CustomFoodValues> = {}): CustomFoodValues {
  return {
    name,
    brand: '',
    barcode,
    isFormula,
    labelBasis: isFormula ? 'perServing' : 'per100',
    baseUnit: 'g',
    servingSize: '',
    servingLabel: '',
    amounts: formatAmounts(() => null),
    foodGroup: 'other',
    hasAspartame: false,
  };
}

/** Restores the amounts as they were typed from the label. */
export function createFoodValues(food: CustomFood): CustomFoodValues {
  const labelGrams = food.labelBasis === 'perServing' ? (food.servingG ?? 100) : 100;
  const amounts = mapKnownAmounts(food.per100g, (amount) => (amount * labelGrams) / 100);
  const isFormula = containsMedicalFormula(amounts);
  if (isFormula) amounts.protein_g = amounts.protein_equivalent_g ?? null;
  return {
    name: food.name,
    brand: food.brand ?? '',
    barcode: food.barcode?.replace(/^00?/, '') ?? '',
    isFormula,
    labelBasis: food.labelBasis,
    baseUnit: food.baseUnit,
    servingSize: formatNumberInput(food.servingG),
    servingLabel: food.servingLabel ?? '',
    amounts: formatAmounts((key) => amounts[key]),
    foodGroup: food.foodGroup,
    hasAspartame: food.hasAspartame,
  };
}
