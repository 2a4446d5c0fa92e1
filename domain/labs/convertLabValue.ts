import { roundHalfUp } from '../numbers/rounding.ts';
import { findAnalyte } from './analytes.ts';
import type { LabResult } from './labResult.ts';
import { areUnitsEqual, findLabUnit, type LabUnit } from './labUnits.ts';

type Measurement = Pick<LabResult, 'analyte' | 'unit' | 'specimen'>;

function getDimensionFactor(from: LabUnit, to: LabUnit, molarMass: number | null): number | null {
  if (from.dimension === to.dimension) return 1;
  if (molarMass === null) return null;
  if (from.dimension === 'molarConcentration' && to.dimension === 'massConcentration') {
    return molarMass;
  }
  if (from.dimension === 'massConcentration' && to.dimension === 'molarConcentration') {
    return 1 / molarMass;
  }
  return null;
}

/** Keeps 1 decimal place from 10 upward, and 3 significant digits below 10. */
function roundConvertedValue(value: number): number {
  if (value === 0) return 0;
  return roundHalfUp(value, Math.max(1, 2 - Math.floor(Math.log10(value))));
}

/**
 * Converts `value` from `measurement.unit` to `targetUnit`, rounded for display. A value already
 * in `targetUnit` is unchanged. Returns null when no conversion exists, and always for urine.
 */
export function convertLabValue(
  value: number,
  measurement: Measurement,
  targetUnit: string,
): number | null {
  if (areUnitsEqual(measurement.unit, targetUnit)) return value;

  const from = findLabUnit(measurement.unit);
  const to = findLabUnit(targetUnit);
  if (!from || !to || measurement.specimen === 'urine') return null;

  const molarMass = findAnalyte(measurement.analyte)?.molarMass ?? null;
  const dimensionFactor = getDimensionFactor(from, to, molarMass);
  if (dimensionFactor === null) return null;
  return roundConvertedValue((value * from.factor * dimensionFactor) / to.factor);
}
