import type { Specimen } from '../../../../domain/labs/labResult.ts';
import { isUnitSuspect, type CheckedResult } from '../../../../domain/labs/unitCheck.ts';
import { readNumberField } from '../../../components/forms/fieldSchemas';
import { useDebouncedValue } from '../../../components/useDebouncedValue';
import { splitValueText, type MeasurementValues } from './labForm';

// The first digit of "240" is far below its range, so the check waits for a pause in typing.
const DEBOUNCE_DELAY_MS = 600;

/** Returns the typed result while its unit is suspect, and null otherwise. */
export function useSuspectResult(
  measurement: MeasurementValues,
  specimen: Specimen | null,
): CheckedResult | null {
  const { comparator, numberText } = splitValueText(measurement.value);
  const { value } = readNumberField(numberText);
  const rangeLow = readNumberField(measurement.rangeLow).value;
  const rangeHigh = readNumberField(measurement.rangeHigh).value;
  const result =
    value === null ? null : { ...measurement, specimen, comparator, value, rangeLow, rangeHigh };

  const isSuspect = result !== null && isUnitSuspect(result);
  return useDebouncedValue(isSuspect, DEBOUNCE_DELAY_MS) && isSuspect ? result : null;
}
