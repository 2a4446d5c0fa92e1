import { isUnitSuspect } from '../../../../domain/labs/rangeStatus.ts';
import { readNumberField } from '../../../components/forms/fieldSchemas';
import { useDebouncedValue } from '../../../components/useDebouncedValue';
import { splitValueText, type MeasurementValues } from './labForm';

// The first digit of "240" is far below its range, so the check waits for a pause in typing.
const TYPING_PAUSE_MS = 600;

/** Returns true when the typed value is so far from the typed range that the unit is in doubt. */
export function useUnitCheck(measurement: MeasurementValues): boolean {
  const { value } = readNumberField(splitValueText(measurement.value).numberText);
  const range = {
    rangeLow: readNumberField(measurement.rangeLow).value,
    rangeHigh: readNumberField(measurement.rangeHigh).value,
  };
  return useDebouncedValue(value !== null && isUnitSuspect(value, range), TYPING_PAUSE_MS);
}
