import type { AminoAcidKey } from '../nutrition/nutrients.ts';
import type { FoodGroup } from './food.ts';

type Factors = Record<AminoAcidKey, number>;

// prettier-ignore
const GRAIN_FACTORS: Factors =
              { phe_mg: 49, tyr_mg: 30, leu_mg: 72, ile_mg: 39, val_mg: 47, met_mg: 18, lys_mg: 32 };

/**
 * mg per g of protein: medians of the USDA SR Legacy foods with at least 0.5 g of protein.
 * `other` is the 90th percentile of all foods, except phenylalanine, where 50 is the clinics' rule.
 */
// prettier-ignore
export const ESTIMATE_FACTORS: Record<FoodGroup, Factors> = {
  fruit:      { phe_mg: 31, tyr_mg: 18, leu_mg: 45, ile_mg: 27, val_mg: 36, met_mg: 10, lys_mg: 35 },
  vegetables: { phe_mg: 39, tyr_mg: 26, leu_mg: 59, ile_mg: 38, val_mg: 48, met_mg: 12, lys_mg: 50 },
  legumes:    { phe_mg: 54, tyr_mg: 30, leu_mg: 77, ile_mg: 44, val_mg: 51, met_mg: 13, lys_mg: 67 },
  nuts:       { phe_mg: 51, tyr_mg: 31, leu_mg: 74, ile_mg: 42, val_mg: 56, met_mg: 20, lys_mg: 44 },
  dairy:      { phe_mg: 51, tyr_mg: 49, leu_mg: 98, ile_mg: 54, val_mg: 67, met_mg: 26, lys_mg: 81 },
  meat:       { phe_mg: 40, tyr_mg: 34, leu_mg: 80, ile_mg: 46, val_mg: 50, met_mg: 27, lys_mg: 87 },
  other:      { phe_mg: 50, tyr_mg: 41, leu_mg: 92, ile_mg: 52, val_mg: 60, met_mg: 30, lys_mg: 93 },
  grains:     GRAIN_FACTORS,
  corn:       { ...GRAIN_FACTORS, leu_mg: 108 },
};
