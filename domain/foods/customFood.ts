import type { NutrientAmounts } from '../nutrition/nutrients.ts';
import type { BaseUnit, FoodGroup } from './food.ts';

export const LABEL_BASES = ['per100', 'perServing'] as const;
export type LabelBasis = (typeof LABEL_BASES)[number];

/** A medical formula is a custom food whose `per100g` has `protein_equivalent_g`. */
export type CustomFood = {
  name: string;
  brand: string | null;
  /** 14 digits. */
  barcode: string | null;
  /** Unrounded and without estimates, so that a per-serving label can be shown as typed. */
  per100g: NutrientAmounts;
  baseUnit: BaseUnit;
  labelBasis: LabelBasis;
  servingG: number | null;
  servingLabel: string | null;
  foodGroup: FoodGroup;
  hasAspartame: boolean;
};
