import type { LocalTime } from '../../../domain/dates/dateTypes.ts';
import type { Meal } from '../../../domain/diary/foodEntry.ts';
import type { CustomFood } from '../../../domain/foods/customFood.ts';
import { UNKNOWN_NUTRIENTS } from '../../../domain/foods/nutrientAmounts.ts';

const LABEL_DEFAULTS = {
  brand: null,
  barcode: null,
  baseUnit: 'g',
  labelBasis: 'per100',
  foodGroup: 'grains',
  hasAspartame: false,
} as const;

export const FORMULA_KEY = 'formula';

export const DEMO_FORMULA: CustomFood = {
  ...LABEL_DEFAULTS,
  name: 'PKU formula, berry',
  per100g: { ...UNKNOWN_NUTRIENTS, kcal: 72, protein_g: 0, protein_equivalent_g: 12, phe_mg: 0 },
  baseUnit: 'ml',
  servingG: 125,
  servingLabel: 'pouch',
  foodGroup: 'other',
};

export const DEMO_CUSTOM_FOODS: Record<string, CustomFood> = {
  bread: {
    ...LABEL_DEFAULTS,
    name: 'Low-protein bread',
    per100g: {
      kcal: 230,
      protein_g: 0.6,
      phe_mg: 24,
      tyr_mg: 15,
      leu_mg: 45,
      ile_mg: 22,
      val_mg: 28,
      met_mg: 10,
      lys_mg: 18,
    },
    servingG: 30,
    servingLabel: 'slice',
  },
  pasta: {
    ...LABEL_DEFAULTS,
    name: 'Low-protein pasta',
    per100g: {
      kcal: 350,
      protein_g: 0.4,
      phe_mg: 16,
      tyr_mg: 10,
      leu_mg: 35,
      ile_mg: 15,
      val_mg: 19,
      met_mg: 7,
      lys_mg: 12,
    },
    servingG: 60,
    servingLabel: 'cup',
  },
};

/** `choices` maps a key of `DEMO_CUSTOM_FOODS`, or a catalog search query, to its usual grams. */
type MenuSlot = { meal: Meal; time: LocalTime; choices: Record<string, number> };

export const DEMO_MENU: MenuSlot[] = [
  { meal: 'breakfast', time: '07:30', choices: { bread: 60 } },
  {
    meal: 'breakfast',
    time: '07:35',
    choices: { 'bananas raw': 90, 'strawberries raw': 120, 'blueberries raw': 80 },
  },
  { meal: 'lunch', time: '12:15', choices: { pasta: 70, bread: 60 } },
  {
    meal: 'lunch',
    time: '12:20',
    choices: { 'tomatoes red raw': 90, 'cucumber raw': 80, 'carrots raw': 60 },
  },
  { meal: 'snack', time: '14:30', choices: { 'apples raw': 150, 'grapes raw': 90 } },
  {
    meal: 'dinner',
    time: '18:00',
    choices: { 'potatoes boiled': 130, 'rice white cooked': 70, 'sweet potato baked': 90 },
  },
  { meal: 'dinner', time: '18:05', choices: { 'broccoli boiled': 45, 'carrots raw': 70 } },
];

export const FORMULA_TIMES: LocalTime[] = ['07:45', '12:30', '18:30'];
