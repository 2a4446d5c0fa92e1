import type { LocalDate } from '../dates/dateTypes.ts';
import type { AminoAcidKey, TrackedNutrientKey } from '../nutrition/nutrients.ts';
import { DEFAULT_TRACKED_NUTRIENTS, type Condition } from './conditions.ts';

export const MEMBER_ROLES = ['owner', 'caregiver', 'self'] as const;
export type MemberRole = (typeof MEMBER_ROLES)[number];

export const WEIGHT_UNITS = ['g', 'oz'] as const;
export const LAB_DISPLAY_UNITS = ['µmol/L', 'mg/dL'] as const;

/** Display preferences. Changing one changes no stored value. */
export type ProfileUnits = {
  /** An amino acid listed here is displayed in exchanges of this many mg. */
  exchangeSizesMg: Partial<Record<AminoAcidKey, number>>;
  weight: (typeof WEIGHT_UNITS)[number];
  lab: (typeof LAB_DISPLAY_UNITS)[number];
};

export const DEFAULT_PROFILE_UNITS: ProfileUnits = {
  exchangeSizesMg: {},
  weight: 'g',
  lab: 'µmol/L',
};

/** Whether unknown amino acids are estimated from protein; `unset` until the family is asked. */
export const ESTIMATE_POLICIES = ['unset', 'always', 'perFood'] as const;
export type EstimatePolicy = (typeof ESTIMATE_POLICIES)[number];

export const MAX_PERSON_NAME_LENGTH = 60;

/** The fields that a profile `PUT` writes. */
export type ProfileFields = {
  name: string;
  birthDate: LocalDate;
  condition: Condition;
  /** Never empty. The first element is the primary nutrient. */
  trackedNutrients: TrackedNutrientKey[];
  units: ProfileUnits;
  estimatePolicy: EstimatePolicy;
};

export function getPrimaryNutrient(
  profile: Pick<ProfileFields, 'condition' | 'trackedNutrients'>,
): TrackedNutrientKey {
  return profile.trackedNutrients[0] ?? DEFAULT_TRACKED_NUTRIENTS[profile.condition][0];
}
