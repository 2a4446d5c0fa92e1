import { findAnalyte, getAnalyteKey, isBodyMeasurement } from '../../../../domain/labs/analytes.ts';
import { convertLabValue } from '../../../../domain/labs/convertLabValue.ts';
import type { LabResult, Specimen } from '../../../../domain/labs/labResult.ts';
import { areUnitsEqual, findLabUnit, getUnitSymbol } from '../../../../domain/labs/labUnits.ts';
import type { CheckedResult } from '../../../../domain/labs/unitCheck.ts';
import { readNumberField } from '../../../components/forms/fieldSchemas';
import { formatNumberInput } from '../../../i18n/formatNumber';
import { splitValueText, type MeasurementValues } from './labForm';

/** What a new measurement's unit and range derive from. */
export type LabHistory = {
  /** Oldest first, without the result that is being edited. */
  results: readonly LabResult[];
  displayUnit: string;
};

type RangeText = Pick<MeasurementValues, 'unit' | 'rangeLow' | 'rangeHigh'>;

export function toMeasurementValues(result: LabResult): MeasurementValues {
  return {
    analyte: result.analyte,
    value: `${result.comparator ?? ''}${formatNumberInput(result.value)}`,
    unit: getUnitSymbol(result.unit),
    rangeLow: formatNumberInput(result.rangeLow),
    rangeHigh: formatNumberInput(result.rangeHigh),
    originalRange: null,
  };
}

/** Returns null until the value is a number. A bound that is not one counts as absent. */
export function readTypedResult(
  measurement: MeasurementValues,
  specimen: Specimen | null,
): CheckedResult | null {
  const { analyte, unit } = measurement;
  const { comparator, numberText } = splitValueText(measurement.value);
  const { value } = readNumberField(numberText);
  if (value === null) return null;
  return {
    analyte,
    unit,
    comparator,
    value,
    specimen: isBodyMeasurement(analyte) ? null : specimen,
    rangeLow: readNumberField(measurement.rangeLow).value,
    rangeHigh: readNumberField(measurement.rangeHigh).value,
  };
}

export function listAnalyteResults(analyte: string, history: LabHistory): LabResult[] {
  const analyteKey = getAnalyteKey(analyte);
  return history.results.filter((result) => getAnalyteKey(result.analyte) === analyteKey);
}

function getDefaultUnit(analyte: string, displayUnit: string): string {
  const units = findAnalyte(analyte)?.units ?? [];
  const dimension = findLabUnit(displayUnit)?.dimension;
  return units.find((unit) => findLabUnit(unit)?.dimension === dimension) ?? units[0] ?? '';
}

/** Takes unit and range from the analyte's last result. Urine and blood never share them. */
export function createMeasurementValues(
  analyte: string,
  specimen: Specimen | null,
  history: LabHistory,
): MeasurementValues {
  const isUrine = specimen === 'urine' && !isBodyMeasurement(analyte);
  const lastResult = listAnalyteResults(analyte, history)
    .filter((result) => (result.specimen === 'urine') === isUrine)
    .at(-1);
  if (lastResult) return { ...toMeasurementValues(lastResult), analyte, value: '' };

  const unit = isUrine ? '' : getDefaultUnit(analyte, history.displayUnit);
  return { analyte, value: '', unit, rangeLow: '', rangeHigh: '', originalRange: null };
}

function convertRange(
  range: RangeText,
  unit: string,
  sample: Pick<LabResult, 'analyte' | 'specimen'>,
): RangeText {
  function convertBound(text: string): string {
    const { value } = readNumberField(text);
    if (value === null) return '';
    return formatNumberInput(convertLabValue(value, { ...sample, unit: range.unit }, unit));
  }
  return { unit, rangeLow: convertBound(range.rangeLow), rangeHigh: convertBound(range.rangeHigh) };
}

/**
 * Converts the range to `unit`, or clears it when no conversion exists. The value stays as typed.
 * Repeated changes convert from the original range, so that rounding errors do not accumulate.
 */
export function changeUnit(
  measurement: MeasurementValues,
  unit: string,
  specimen: Specimen | null,
): MeasurementValues {
  const { analyte, value, originalRange, ...currentRange } = measurement;
  if (currentRange.unit === '') return { ...measurement, unit };

  const sample = { analyte, specimen: isBodyMeasurement(analyte) ? null : specimen };
  const lastConversion = originalRange && convertRange(originalRange, currentRange.unit, sample);
  const isUnedited =
    lastConversion?.rangeLow === currentRange.rangeLow &&
    lastConversion.rangeHigh === currentRange.rangeHigh;
  const sourceRange = originalRange && isUnedited ? originalRange : currentRange;
  const isRestored = areUnitsEqual(sourceRange.unit, unit);
  const isEmpty = sourceRange.rangeLow === '' && sourceRange.rangeHigh === '';

  return {
    analyte,
    value,
    ...(isRestored ? sourceRange : convertRange(sourceRange, unit, sample)),
    originalRange: isRestored || isEmpty ? null : sourceRange,
  };
}
