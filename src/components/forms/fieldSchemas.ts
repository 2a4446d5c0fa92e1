import * as v from 'valibot';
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
export const optionalNumberSchema = v.pipe(
  v.string(),
  v.rawTransform(({ dataset, addIssue }) => {
    const { value, error } = readNumberField(dataset.value);
    if (error) addIssue({ message: error });
    return value;
  }),
);

export function createRequiredNumberSchema(
  missingMessage = translate('common.validation.required'),
): v.GenericSchema<string, number> {
  return v.pipe(optionalNumberSchema, v.number(missingMessage));
}

export function createOptionalTextSchema(maxLength: number): v.GenericSchema<string> {
  const tooLongMessage = translate('common.validation.tooLong', { maxLength });
  return v.pipe(v.string(), v.trim(), v.maxCodePoints(maxLength, tooLongMessage));
}

export function createRequiredTextSchema(
  maxLength: number,
  missingMessage = translate('common.validation.required'),
): v.GenericSchema<string> {
  return v.pipe(createOptionalTextSchema(maxLength), v.nonEmpty(missingMessage));
}

export const optionalPastDateSchema = v.pipe(
  v.nullable(v.string()),
  v.check(
    (date) => date === null || date <= toLocalDate(new Date()),
    translate('common.validation.futureDate'),
  ),
);

export function createRequiredPastDateSchema(
  missingMessage = translate('common.chooseDate'),
): v.GenericSchema<LocalDate | null, LocalDate> {
  return v.pipe(optionalPastDateSchema, v.string(missingMessage));
}

/** Accepts a value as it is, for input that the form's own controls construct. */
export function createUncheckedSchema<Value>(): v.GenericSchema<Value> {
  return v.custom<Value>(() => true);
}
