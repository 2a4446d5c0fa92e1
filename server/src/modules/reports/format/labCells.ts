import { getAnalyteName } from '../../../../../domain/labs/analytes.ts';
import type { LabPoint, LabSeries } from '../../../../../domain/labs/labSeries.ts';
import { getUnitSymbol } from '../../../../../domain/labs/labUnits.ts';
import { isOutOfRange, type TargetRange } from '../../../../../domain/labs/rangeStatus.ts';
import type { StyledCell } from '../pdf/tableRow.ts';
import { formatNumber } from './formatValues.ts';
import { RANGE_STATUS_NAMES } from './labels.ts';

const LAB_DECIMAL_PLACES = 6;

function formatLabNumber(value: number): string {
  return formatNumber(value, LAB_DECIMAL_PLACES);
}

export function formatSeriesName({ analyte, isUrine }: LabSeries): string {
  return `${getAnalyteName(analyte)}${isUrine ? ' (urine)' : ''}`;
}

export function formatTargetRange({ rangeLow, rangeHigh }: TargetRange): string {
  const bounds = [rangeLow, rangeHigh].flatMap((bound) => bound ?? []).map(formatLabNumber);
  if (bounds.length !== 1) return bounds.join('–');
  return `${rangeLow === null ? 'max' : 'min'} ${bounds.join()}`;
}

/** A converted value is followed by the value as the laboratory reported it. */
export function createResultCell({ result, value, status }: LabPoint, unit: string): StyledCell {
  const formatResult = (amount: number, symbol: string) =>
    `${result.comparator ?? ''}${formatLabNumber(amount)} ${symbol}`;
  const typedUnit = getUnitSymbol(result.unit);
  return {
    text: formatResult(value, unit),
    style: isOutOfRange(status) ? 'outOfRange' : 'strong',
    details: typedUnit === unit ? [] : [`from ${formatResult(result.value, typedUnit)}`],
  };
}

export function createStatusCell({ status }: LabPoint): StyledCell {
  return { text: RANGE_STATUS_NAMES[status], style: isOutOfRange(status) ? 'outOfRange' : 'body' };
}
