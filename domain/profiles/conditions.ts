import type { TrackedNutrientKey } from '../nutrition/nutrients.ts';

export const CONDITIONS = ['PKU', 'MSUD', 'HCU', 'TYR', 'OA', 'UCD'] as const;
export type Condition = (typeof CONDITIONS)[number];

/** The first nutrient of each list is the primary one. */
export const DEFAULT_TRACKED_NUTRIENTS: Record<
  Condition,
  readonly [TrackedNutrientKey, ...TrackedNutrientKey[]]
> = {
  PKU: ['phe_mg'],
  MSUD: ['leu_mg', 'ile_mg', 'val_mg'],
  HCU: ['met_mg'],
  TYR: ['phe_mg'],
  OA: ['protein_g', 'ile_mg', 'val_mg', 'met_mg'],
  UCD: ['protein_g'],
};
