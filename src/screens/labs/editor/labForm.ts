import * as v from 'valibot';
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

const numberSchema = v.pipe(
  createRequiredNumberSchema(translate('labs.editor.valueRequired')),
  v.check((value) => isWithinValueLimit(value), TOO_LARGE_MESSAGE),
);

const valueSchema = v.pipe(
  v.string(),
  v.rawTransform(({ dataset, addIssue, NEVER }) => {
    const { comparator, numberText } = splitValueText(dataset.value);
    const parsed = v.safeParse(numberSchema, numberText);
    if (parsed.success) return { comparator, value: parsed.output };
    addIssue({ message: parsed.issues[0].message });
    return NEVER;
  }),
);

const boundSchema = v.pipe(optionalNumberSchema, v.check(isWithinValueLimit, TOO_LARGE_MESSAGE));

const measurementSchema = v.pipe(
  v.object({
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
    originalRange: v.nullable(
      v.object({ unit: v.string(), rangeLow: v.string(), rangeHigh: v.string() }),
    ),
  }),
  v.forward(
    v.check(
      ({ rangeLow, rangeHigh }) => rangeLow === null || rangeHigh === null || rangeLow <= rangeHigh,
      translate('labs.editor.rangeOrder'),
    ),
    ['rangeHigh'],
  ),
);

/** One form holds one sample, and yields one result per analyte. */
export const labFormSchema = v.pipe(
  v.object({
    takenAt: createRequiredPastDateSchema(translate('labs.editor.takenAtRequired')),
    specimen: v.nullable(v.picklist(SPECIMENS)),
    note: createOptionalTextSchema(LAB_RESULT_LIMITS.noteLength),
    measurements: v.array(measurementSchema),
  }),
  v.transform(({ measurements, specimen, ...sample }): LabResult[] =>
    measurements.map(({ analyte, value, unit, rangeLow, rangeHigh }) => ({
      ...sample,
      ...value,
      analyte,
      unit,
      rangeLow,
      rangeHigh,
      specimen: isBodyMeasurement(analyte) ? null : specimen,
    })),
  ),
);

export type LabFormValues = v.InferInput<typeof labFormSchema>;
export type MeasurementValues = v.InferInput<typeof measurementSchema>;
