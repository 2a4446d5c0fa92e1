import { z } from 'zod';
import { isBodyMeasurement } from '../../../../domain/labs/analytes.ts';
import {
  LAB_COMPARATORS,
  LAB_RESULT_LIMITS,
  SPECIMENS,
  type LabComparator,
  type LabResult,
} from '../../../../domain/labs/labResult.ts';
import {
  createOptionalTextSchema,
  createRequiredNumberSchema,
  createRequiredPastDateSchema,
  createRequiredTextSchema,
  optionalNumberSchema,
} from '../../../components/forms/fieldSchemas';
import { formatNumber } from '../../../i18n/formatNumber';
import { translate } from '../../../i18n/translate';

const TOO_LARGE_MESSAGE = translate('labs.editor.valueTooLarge', {
  maximum: formatNumber(LAB_RESULT_LIMITS.value),
});

function isWithinValueLimit(value: number | null): boolean {
  return value === null || value <= LAB_RESULT_LIMITS.value;
}

/** Splits "<0.5" into its comparator and "0.5". */
export function splitValueText(text: string): {
  comparator: LabComparator | null;
  numberText: string;
} {
  const trimmedText = text.trim();
  const comparator = LAB_COMPARATORS.find((symbol) => trimmedText.startsWith(symbol)) ?? null;
  return { comparator, numberText: trimmedText.slice(comparator?.length ?? 0) };
}

const numberSchema = createRequiredNumberSchema(translate('labs.editor.valueRequired')).refine(
  isWithinValueLimit,
  TOO_LARGE_MESSAGE,
);

const valueSchema = z.string().transform((text, context) => {
  const { comparator, numberText } = splitValueText(text);
  const parsed = numberSchema.safeParse(numberText);
  if (parsed.success) return { comparator, value: parsed.data };
  for (const { message } of parsed.error.issues) context.addIssue(message);
  return z.NEVER;
});

const boundSchema = optionalNumberSchema.refine(isWithinValueLimit, TOO_LARGE_MESSAGE);

const measurementSchema = z
  .object({
    analyte: createRequiredTextSchema(
      LAB_RESULT_LIMITS.analyteLength,
      translate('labs.editor.chooseAnalyte'),
    ),
    value: valueSchema,
    unit: createRequiredTextSchema(
      LAB_RESULT_LIMITS.unitLength,
      translate('labs.editor.unitRequired'),
    ),
    rangeLow: boundSchema,
    rangeHigh: boundSchema,
    /** The range before the last unit change; null when the unit has not changed. */
    originalRange: z
      .object({ unit: z.string(), rangeLow: z.string(), rangeHigh: z.string() })
      .nullable(),
  })
  .refine(
    ({ rangeLow, rangeHigh }) => rangeLow === null || rangeHigh === null || rangeLow <= rangeHigh,
    {
      path: ['rangeHigh'],
      error: translate('labs.editor.rangeOrder'),
    },
  );

/** One form holds one sample, and yields one result per analyte. */
export const labFormSchema = z
  .object({
    takenAt: createRequiredPastDateSchema(translate('labs.editor.takenAtRequired')),
    specimen: z.enum(SPECIMENS).nullable(),
    note: createOptionalTextSchema(LAB_RESULT_LIMITS.noteLength),
    measurements: z.array(measurementSchema),
  })
  .transform(({ measurements, specimen, ...sample }): LabResult[] =>
    measurements.map(({ analyte, value, unit, rangeLow, rangeHigh }) => ({
      ...sample,
      ...value,
      analyte,
      unit,
      rangeLow,
      rangeHigh,
      specimen: isBodyMeasurement(analyte) ? null : specimen,
    })),
  );

export type LabFormValues = z.input<typeof labFormSchema>;
export type MeasurementValues = z.input<typeof measurementSchema>;
