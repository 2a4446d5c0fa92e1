import { z } from 'zod';
import type { LocalDate } from '../../../domain/dates/dateTypes.ts';
import { toLocalDate } from '../../../domain/dates/localDate.ts';
import { parseNumberInput } from '../../../domain/numbers/parseNumberInput.ts';
import { DECIMAL_SEPARATOR, formatNumberInput } from '../../i18n/formatNumber';
import { translate } from '../../i18n/translate';

export type NumberFieldReading = { value: number | null; error?: string };

/** Reads a number field. The value is null for empty text, and for text that has an error. */
export function readNumberField(text: string): NumberFieldReading {
  const input = parseNumberInput(text, { decimalSeparator: DECIMAL_SEPARATOR });
  switch (input.status) {
    case 'valid':
      return { value: input.value };
    case 'empty':
      return { value: null };
    case 'invalid':
      return { value: null, error: translate('common.validation.notANumber') };
    case 'ambiguous':
      return {
        value: null,
        error: translate('common.validation.ambiguousNumber', {
          asDecimal: formatNumberInput(input.asDecimal),
          asInteger: formatNumberInput(input.asInteger),
        }),
      };
  }
}

/** Empty text becomes null, never 0. */
export const optionalNumberSchema = z.string().transform((text, context) => {
  const { value, error } = readNumberField(text);
  if (error) context.addIssue(error);
  return value;
});

export function createRequiredNumberSchema(
  missingMessage = translate('common.validation.required'),
): z.ZodType<number, string> {
  return optionalNumberSchema.pipe(z.number(missingMessage));
}

export function createOptionalTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, translate('common.validation.tooLong', { maxLength }));
}

export function createRequiredTextSchema(
  maxLength: number,
  missingMessage = translate('common.validation.required'),
): z.ZodString {
  return createOptionalTextSchema(maxLength).min(1, missingMessage);
}

export const optionalPastDateSchema = z
  .string()
  .nullable()
  .refine(
    (date) => date === null || date <= toLocalDate(new Date()),
    translate('common.validation.futureDate'),
  );

export function createRequiredPastDateSchema(
  missingMessage = translate('common.chooseDate'),
): z.ZodType<LocalDate, LocalDate | null> {
  return optionalPastDateSchema.pipe(z.string(missingMessage));
}
