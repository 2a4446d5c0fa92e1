import type { FoodEntry } from '../../../../domain/diary/foodEntry.ts';
import { NUTRIENT_KEYS } from '../../../../domain/nutrition/nutrients.ts';
import { sumNutrient } from '../../../../domain/nutrition/nutrientTotal.ts';
import { defineRecordFile, type Column, type ResearchFile } from './researchFile.ts';

const NUTRIENT_COLUMNS = Object.fromEntries(
  [...NUTRIENT_KEYS, 'protein_equivalent_g' as const].map((key): [string, Column<FoodEntry>] => [
    key,
    [
      'The amount eaten, in the unit that the name ends in. Empty means unknown, not 0',
      (entry) => {
        const { knownAmount, isIncomplete } = sumNutrient([entry], key);
        return isIncomplete ? null : knownAmount;
      },
    ],
  ]),
);

export const DIET_FILES: ResearchFile[] = [
  defineRecordFile({
    name: 'food_entries.csv',
    collection: 'food-entries',
    getDate: (entry) => entry.localDate,
    listItems: (entry) => [entry],
    columns: {
      meal: ['breakfast, lunch, dinner, snack or formula', (entry) => entry.meal],
      kind: ['food, recipe, quickAdd or unmeasured', (entry) => entry.kind],
      food_group: ['The broad food group, if known', (entry) => entry.foodDetails?.foodGroup],
      ...NUTRIENT_COLUMNS,
      estimated_nutrients: [
        'The columns that were estimated from protein, separated by spaces',
        (entry) => Object.keys(entry.estimates).join(' '),
      ],
      is_counted: ['false when the family leaves it out of totals', (entry) => entry.isCounted],
    },
  }),
  defineRecordFile({
    name: 'limits.csv',
    collection: 'limit-sets',
    getDate: (limitSet) => limitSet.effectiveFrom,
    listItems: ({ limits, proteinBasis }) =>
      Object.entries(limits).map(([nutrient, limit]) => ({ nutrient, proteinBasis, ...limit })),
    columns: {
      nutrient: ['The nutrient, whose name ends in the unit', (limit) => limit.nutrient],
      min: ['The daily minimum from this day on, if set', (limit) => limit.min],
      max: ['The daily maximum from this day on, if set', (limit) => limit.max],
      protein_basis: [
        'What the protein_g limit counts: foodOnly or foodPlusFormula',
        (limit) => (limit.nutrient === 'protein_g' ? limit.proteinBasis : null),
      ],
    },
  }),
  defineRecordFile({
    name: 'day_statuses.csv',
    collection: 'day-statuses',
    getDate: (day) => day.localDate,
    listItems: (day) => [day],
    columns: { status: ['sick or notFullyLogged', (day) => day.status] },
  }),
];
