import * as v from 'valibot';
import type { LocalDate } from '../../../domain/dates/dateTypes.ts';
import { canOwnProfile } from '../../../domain/profiles/age.ts';
import { CONDITIONS } from '../../../domain/profiles/conditions.ts';
import { areLimitBoundsOrdered, isValidLimitBound } from '../../../domain/profiles/limitSet.ts';
import { MAX_PERSON_NAME_LENGTH } from '../../../domain/profiles/profile.ts';
import { checkFields, listFieldIssues, type FieldIssue } from '../../components/forms/checkFields';
import {
  createRequiredPastDateSchema,
  createRequiredTextSchema,
  createUncheckedSchema,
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

function findLimitIssues({ trackedNutrients, limits }: ProfileFormValues): FieldIssue[] {
  return trackedNutrients.flatMap((nutrient) => {
    const message = Object.values(findLimitErrors(limits[nutrient])).find(Boolean);
    return message ? [{ path: `limits.${nutrient}`, message }] : [];
  });
}

function findProteinBasisIssues(values: ProfileFormValues): FieldIssue[] {
  const { limits, proteinBasis } = readLimitSet(values);
  if (!limits.protein_g || proteinBasis !== null) return [];
  return [{ path: 'proteinBasis', message: translate('limits.proteinBasis.missing') }];
}

/** `ownerBirthDate` is null when someone else owns the profile; the server then checks the ages. */
export function createProfileFormSchema(
  ownerBirthDate: LocalDate | null,
  today: LocalDate,
): v.GenericSchema<ProfileFormValues, ValidProfileFormValues> {
  const identitySchema = v.object({
    name: createRequiredTextSchema(
      MAX_PERSON_NAME_LENGTH,
      translate('profiles.editor.nameMissing'),
    ),
    birthDate: v.pipe(
      createRequiredPastDateSchema(),
      v.check(
        (patient) =>
          ownerBirthDate === null || canOwnProfile({ owner: ownerBirthDate, patient }, today),
        translate('profiles.editor.adultRequired'),
      ),
    ),
    condition: v.picklist(CONDITIONS, translate('profiles.editor.conditionMissing')),
  });

  // The identity is parsed apart from the limits, so that one submission reports the errors of both.
  return v.pipe(
    createUncheckedSchema<ProfileFormValues>(),
    checkFields(findLimitIssues),
    checkFields(findProteinBasisIssues),
    checkFields((values) => listFieldIssues(identitySchema, values)),
    v.transform((values) => ({ ...values, ...v.parse(identitySchema, values) })),
  );
}
