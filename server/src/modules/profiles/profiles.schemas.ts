import { z } from 'zod';
import { AMINO_ACID_KEYS, TRACKED_NUTRIENT_KEYS } from '../../../../domain/nutrition/nutrients.ts';
import { CONDITIONS } from '../../../../domain/profiles/conditions.ts';
import { MAX_LIMIT_BOUND } from '../../../../domain/profiles/limitSet.ts';
import {
  DEFAULT_PROFILE_UNITS,
  ESTIMATE_POLICIES,
  LAB_DISPLAY_UNITS,
  MAX_PERSON_NAME_LENGTH,
  MEMBER_ROLES,
  WEIGHT_UNITS,
  type ProfileFields,
} from '../../../../domain/profiles/profile.ts';
import {
  createNameSchema,
  idSchema,
  instantSchema,
  pastDateSchema,
} from '../../http/fieldSchemas.ts';
import { limitsSchema } from '../records/schemas/limitSet.ts';

const exchangeSizeSchema = z.number().positive().max(MAX_LIMIT_BOUND);

const unitsSchema = z.object({
  exchangeSizesMg: z.partialRecord(z.enum(AMINO_ACID_KEYS), exchangeSizeSchema).default({}),
  weight: z.enum(WEIGHT_UNITS).default(DEFAULT_PROFILE_UNITS.weight),
  lab: z.enum(LAB_DISPLAY_UNITS).default(DEFAULT_PROFILE_UNITS.lab),
});

const profileFieldsSchema = z.object({
  name: createNameSchema(MAX_PERSON_NAME_LENGTH),
  birthDate: pastDateSchema,
  condition: z.enum(CONDITIONS),
  trackedNutrients: z
    .array(z.enum(TRACKED_NUTRIENT_KEYS))
    .min(1)
    .refine((nutrients) => new Set(nutrients).size === nutrients.length, 'must not repeat a value'),
  units: unitsSchema.default(DEFAULT_PROFILE_UNITS),
  estimatePolicy: z.enum(ESTIMATE_POLICIES).default('unset'),
}) satisfies z.ZodType<ProfileFields>;

/** `trackedNutrients` defaults to those of the condition. */
export const profileBodySchema = profileFieldsSchema.partial({ trackedNutrients: true }).extend({
  limits: limitsSchema.optional().describe('Changed limits start a limit set today in UTC.'),
});
export type ProfileBody = z.output<typeof profileBodySchema>;

export const profileSchema = profileFieldsSchema
  .extend({
    id: idSchema,
    version: z.int(),
    fieldsVersion: z.int().describe('The version of the last edit. Only a restore lowers it.'),
    limits: limitsSchema.describe('Those of the limit set in force today in UTC.'),
    role: z.enum(MEMBER_ROLES),
    ownerUserId: idSchema,
    researchOptIn: z.boolean(),
    researchOptInAt: instantSchema.nullable(),
    researchConsentedByUserId: idSchema.nullable(),
    createdAt: instantSchema,
    updatedAt: instantSchema,
    deletedAt: z.null().describe('A deleted profile is never returned.'),
  })
  .meta({ id: 'Profile' });

export type Profile = z.output<typeof profileSchema>;
