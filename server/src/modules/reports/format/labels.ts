import type { DayAssessment } from '../../../../../domain/diary/dayAssessment.ts';
import type { DayStatusKind } from '../../../../../domain/diary/dayStatus.ts';
import type { Meal } from '../../../../../domain/diary/foodEntry.ts';
import type { Specimen } from '../../../../../domain/labs/labResult.ts';
import type { RangeStatus } from '../../../../../domain/labs/rangeStatus.ts';
import type { TrackedNutrientKey } from '../../../../../domain/nutrition/nutrients.ts';
import type { Condition } from '../../../../../domain/profiles/conditions.ts';

export const CONDITION_NAMES: Record<Condition, string> = {
  PKU: 'Phenylketonuria (PKU)',
  MSUD: 'Maple syrup urine disease (MSUD)',
  HCU: 'Classical homocystinuria (HCU)',
  TYR: 'Tyrosinemia',
  OA: 'Organic acidemia',
  UCD: 'Urea cycle disorder',
};

export const NUTRIENT_NAMES: Record<TrackedNutrientKey, { full: string; short: string }> = {
  phe_mg: { full: 'Phenylalanine', short: 'Phe' },
  leu_mg: { full: 'Leucine', short: 'Leu' },
  ile_mg: { full: 'Isoleucine', short: 'Ile' },
  val_mg: { full: 'Valine', short: 'Val' },
  met_mg: { full: 'Methionine', short: 'Met' },
  lys_mg: { full: 'Lysine', short: 'Lys' },
  tyr_mg: { full: 'Tyrosine', short: 'Tyr' },
  protein_g: { full: 'Intact protein', short: 'Intact' },
  protein_equivalent_g: { full: 'Protein equivalent', short: 'PE' },
  total_protein_g: { full: 'Total protein', short: 'Total' },
  kcal: { full: 'Energy', short: 'Energy' },
};

export const ASSESSMENT_NAMES: Record<DayAssessment | 'notLogged', string> = {
  within: 'Within limit',
  over: 'Over limit',
  belowMinimum: 'Below minimum',
  undetermined: 'Undetermined',
  notLogged: 'Nothing logged',
};

export const DAY_STATUS_NAMES: Record<DayStatusKind, string> = {
  sick: 'Sick day',
  notFullyLogged: 'Not fully logged',
};

export const MEAL_NAMES: Record<Meal, string> = {
  breakfast: 'Breakfast',
  lunch: 'Lunch',
  dinner: 'Dinner',
  snack: 'Snack',
  formula: 'Formula',
};

export const SPECIMEN_NAMES: Record<Specimen, string> = {
  bloodSpot: 'Blood spot',
  plasma: 'Plasma',
  urine: 'Urine',
  other: 'Other',
};

export const RANGE_STATUS_NAMES: Record<RangeStatus, string> = {
  inRange: 'In range',
  high: '▲ High',
  low: '▼ Low',
  undetermined: 'Undetermined',
  noRange: '',
};
