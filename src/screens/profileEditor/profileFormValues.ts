import type { LocalDate } from '../../../domain/dates/dateTypes.ts';
import { getExchangeSizeMg } from '../../../domain/nutrition/exchanges.ts';
import {
  isAminoAcid,
  TRACKED_NUTRIENT_KEYS,
  type TrackedNutrientKey,
} from '../../../domain/nutrition/nutrients.ts';
import type { Condition } from '../../../domain/profiles/conditions.ts';
import type { LimitSet, ProteinBasis } from '../../../domain/profiles/limitSet.ts';
import {
  DEFAULT_PROFILE_UNITS,
  type EstimatePolicy,
  type ProfileFields,
  type ProfileUnits,
} from '../../../domain/profiles/profile.ts';
import { createLimitInput, readExchangeSizeMg, readLimit, type LimitInput } from './limitInput';

export type ProfileFormValues = {
  name: string;
  birthDate: LocalDate | null;
  condition: Condition | null;
  trackedNutrients: TrackedNutrientKey[];
  /** Holds untracked nutrients too, so that trying another condition loses nothing that was typed. */
  limits: Record<TrackedNutrientKey, LimitInput>;
  proteinBasis: ProteinBasis | null;
  effectiveFrom: LocalDate;
  weightUnit: ProfileUnits['weight'];
  labUnit: ProfileUnits['lab'];
  estimatePolicy: EstimatePolicy;
};

export type ValidProfileFormValues = ProfileFormValues & {
  birthDate: LocalDate;
  condition: Condition;
};

export function createProfileFormValues(
  profile: ProfileFields | undefined,
  limitSet: LimitSet | undefined,
  effectiveFrom: LocalDate,
): ProfileFormValues {
  const units = profile?.units ?? DEFAULT_PROFILE_UNITS;
  const limitEntries = TRACKED_NUTRIENT_KEYS.map((nutrient) => [
    nutrient,
    createLimitInput(limitSet?.limits[nutrient], getExchangeSizeMg(nutrient, units)),
  ]);
  const limitedNutrients = TRACKED_NUTRIENT_KEYS.filter((nutrient) => limitSet?.limits[nutrient]);
  return {
    name: profile?.name ?? '',
    birthDate: profile?.birthDate ?? null,
    condition: profile?.condition ?? null,
    // A nutrient with a limit is listed even if untracked, so that saving cannot drop it unseen.
    trackedNutrients: [...new Set([...(profile?.trackedNutrients ?? []), ...limitedNutrients])],
    limits: Object.fromEntries(limitEntries),
    proteinBasis: limitSet?.proteinBasis ?? null,
    effectiveFrom,
    weightUnit: units.weight,
    labUnit: units.lab,
    estimatePolicy: profile?.estimatePolicy ?? 'unset',
  };
}

export function readProfileFields(values: ValidProfileFormValues): ProfileFields {
  const { name, birthDate, condition, trackedNutrients, estimatePolicy } = values;
  const exchangeSizesMg: ProfileUnits['exchangeSizesMg'] = {};
  for (const nutrient of trackedNutrients.filter(isAminoAcid)) {
    const sizeMg = readExchangeSizeMg(values.limits[nutrient]);
    if (sizeMg !== null) exchangeSizesMg[nutrient] = sizeMg;
  }
  const units = { exchangeSizesMg, weight: values.weightUnit, lab: values.labUnit };
  return { name, birthDate, condition, trackedNutrients, estimatePolicy, units };
}

export function readLimitSet(
  values: Pick<ProfileFormValues, 'trackedNutrients' | 'limits' | 'proteinBasis' | 'effectiveFrom'>,
): LimitSet {
  const limits: LimitSet['limits'] = {};
  for (const nutrient of values.trackedNutrients) {
    const limit = readLimit(values.limits[nutrient]);
    if (limit) limits[nutrient] = limit;
  }
  const proteinBasis = limits.protein_g ? values.proteinBasis : null;
  return { effectiveFrom: values.effectiveFrom, limits, proteinBasis };
}
