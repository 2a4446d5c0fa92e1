import { z } from 'zod';
import type { LocalDate } from '../../../domain/dates/dateTypes.ts';
import { canOwnProfile } from '../../../domain/profiles/age.ts';
import { CONDITIONS } from '../../../domain/profiles/conditions.ts';
import { areLimitBoundsOrdered, isValidLimitBound } from '../../../domain/profiles/limitSet.ts';
import { MAX_PERSON_NAME_LENGTH } from '../../../domain/profiles/profile.ts';
import {
  createRequiredPastDateSchema,
  createRequiredTextSchema,
  readNumberField,
} from '../../components/forms/fieldSchemas';
import { translate } from '../../i18n/translate';
import { isExchangeSizeMissing, readLimit, type BoundName, type LimitInput } from './limitInput';
import {
  readLimitSet,
  type ProfileFormValues,
  type ValidProfileFormValues,
} from './profileFormValues';

export type LimitErrors = Partial<Record<BoundName | 'exchangeSize', string>>;

function findBoundError({ text, amount }: LimitInput[BoundName]): string | undefined {
  if (amount === null) return readNumberField(text).error;
  if (isValidLimitBound(amount)) return undefined;
  return translate(amount > 0 ? 'limits.errors.tooLarge' : 'limits.errors.notPositive');
}

export function findLimitErrors(input: LimitInput): LimitErrors {
  const limit = readLimit(input);
  const isUnordered = limit !== undefined && !areLimitBoundsOrdered(limit);
  return {
    min:
      findBoundError(input.min) ?? (isUnordered ? translate('limits.errors.unordered') : undefined),
    max: findBoundError(input.max),
    exchangeSize: isExchangeSizeMissing(input)
      ? (readNumberField(input.exchangeSizeText).error ?? translate('limits.errors.exchangeSize'))
      : undefined,
  };
}

function checkLimits(values: ProfileFormValues, context: z.RefinementCtx): void {
  for (const nutrient of values.trackedNutrients) {
    const message = Object.values(findLimitErrors(values.limits[nutrient])).find(Boolean);
    if (message) context.addIssue({ code: 'custom', path: ['limits', nutrient], message });
  }
  const { limits, proteinBasis } = readLimitSet(values);
  if (limits.protein_g && proteinBasis === null) {
    context.addIssue({
      code: 'custom',
      path: ['proteinBasis'],
      message: translate('limits.proteinBasis.missing'),
    });
  }
}

/** `ownerBirthDate` is null when someone else owns the profile; the server then checks the ages. */
export function createProfileFormSchema(
  ownerBirthDate: LocalDate | null,
  today: LocalDate,
): z.ZodType<ValidProfileFormValues, ProfileFormValues> {
  const identitySchema = z.looseObject({
    name: createRequiredTextSchema(
      MAX_PERSON_NAME_LENGTH,
      translate('profiles.editor.nameMissing'),
    ),
    birthDate: createRequiredPastDateSchema().refine(
      (patient) =>
        ownerBirthDate === null || canOwnProfile({ owner: ownerBirthDate, patient }, today),
      translate('profiles.editor.adultRequired'),
    ),
    condition: z.enum(CONDITIONS, translate('profiles.editor.conditionMissing')),
  });

  return z.custom<ProfileFormValues>().transform((values, context) => {
    checkLimits(values, context);
    const identity = identitySchema.safeParse(values);
    if (identity.success) return { ...values, ...identity.data };
    for (const { path, message } of identity.error.issues) {
      context.addIssue({ code: 'custom', path, message });
    }
    return z.NEVER;
  });
}
