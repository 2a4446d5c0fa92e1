import type { NutrientAmounts, NutrientKey } from '../../../../../domain/nutrition/nutrients.ts';
import { parseAmount } from './amountCells.ts';
import type { FdcRow } from './fdcJoin.ts';
import { convertSourceAmounts } from './nutrientRules.ts';

const NUTRIENT_IDS: Record<NutrientKey, number> = {
  kcal: 1008,
  protein_g: 1003,
  ile_mg: 1212,
  leu_mg: 1213,
  lys_mg: 1214,
  met_mg: 1215,
  phe_mg: 1217,
  tyr_mg: 1218,
  val_mg: 1219,
};
const IMPORTED_NUTRIENT_IDS = new Set(Object.values(NUTRIENT_IDS));

export const NUTRIENT_FILE = {
  columns: ['nutrient_id', 'amount'],
  amountColumns: ['amount'],
  isRowNeeded: (row: Record<string, string>): boolean =>
    IMPORTED_NUTRIENT_IDS.has(Number(row.nutrient_id)),
} as const;

export function parseFdcNutrients(rows: FdcRow<typeof NUTRIENT_FILE>[]): NutrientAmounts {
  return convertSourceAmounts((nutrient) => {
    const row = rows.find(({ nutrient_id }) => Number(nutrient_id) === NUTRIENT_IDS[nutrient]);
    if (!row) return null;
    return parseAmount(row.amount, `food_nutrient.csv: the amount for fdc_id ${row.fdc_id}`);
  });
}
