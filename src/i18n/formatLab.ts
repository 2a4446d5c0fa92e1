import { findAnalyteCode } from '../../domain/labs/analytes.ts';
import type { LabResult } from '../../domain/labs/labResult.ts';
import type { LabSeries } from '../../domain/labs/labSeries.ts';
import { getUnitSymbol } from '../../domain/labs/labUnits.ts';
import type { TargetRange } from '../../domain/labs/rangeStatus.ts';
import { formatNumber } from './formatNumber';
import { translate } from './translate';

const LAB_DECIMAL_PLACES = 6;

export function formatAnalyte(analyte: string): string {
  const code = findAnalyteCode(analyte);
  return code ? translate(`labs.analytes.${code}`) : analyte;
}

export function formatSeriesName({ analyte, isUrine }: LabSeries): string {
  const name = formatAnalyte(analyte);
  return isUrine ? translate('labs.urineSeries', { analyte: name }) : name;
}

/** Returns "240" or "<0.5". */
export function formatLabNumber(value: number, comparator: LabResult['comparator'] = null): string {
  return `${comparator ?? ''}${formatNumber(value, LAB_DECIMAL_PLACES)}`;
}

/** Returns "240 µmol/L". */
export function formatLabValue({
  value,
  comparator,
  unit,
}: Pick<LabResult, 'value' | 'comparator' | 'unit'>): string {
  return `${formatLabNumber(value, comparator)} ${getUnitSymbol(unit)}`;
}

export function formatTargetRange({ rangeLow, rangeHigh }: TargetRange): string {
  const low = rangeLow === null ? null : formatLabNumber(rangeLow);
  const high = rangeHigh === null ? null : formatLabNumber(rangeHigh);
  if (low && high) return translate('labs.target.between', { low, high });
  if (low) return translate('labs.target.atLeast', { low });
  return high ? translate('labs.target.atMost', { high }) : translate('labs.target.none');
}
