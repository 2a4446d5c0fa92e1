import type { DateRange } from '../dates/dateTypes.ts';
import { isDateInRange } from '../dates/localDate.ts';
import type { ProfileFields } from '../profiles/profile.ts';
import { findAnalyte, getAnalyteKey, listAnalyteCodes } from './analytes.ts';
import { convertLabValue } from './convertLabValue.ts';
import { sortByTakenAt, type LabResult } from './labResult.ts';
import { findLabUnit, getUnitSymbol } from './labUnits.ts';
import { getRangeStatus, type RangeStatus, type TargetRange } from './rangeStatus.ts';

/** `value` and the range are in the series' unit. `status` is from the values as typed. */
export type LabPoint<Result extends LabResult = LabResult> = TargetRange & {
  result: Result;
  value: number;
  status: RangeStatus;
};

/** Results of one analyte that share an axis. */
export type LabSeries<Result extends LabResult = LabResult> = {
  /** Unique among the series of one `buildLabSeries` call. */
  key: string;
  analyte: string;
  unit: string;
  isUrine: boolean;
  /** Oldest first. */
  points: LabPoint<Result>[];
};

type SeriesPreferences = Pick<ProfileFields, 'condition' | 'units'>;

/** Prefers the most recently typed unit of the kind, molar or mass, that the profile displays. */
function chooseAxisUnit(latest: LabResult, results: LabResult[], displayUnit: string): string {
  const dimension = findLabUnit(displayUnit)?.dimension;
  const candidates = [
    ...results.filter(({ specimen }) => specimen !== 'urine').map(({ unit }) => unit),
    ...(findAnalyte(latest.analyte)?.units ?? []),
  ];
  const preferredUnit = candidates.find(
    (unit) =>
      findLabUnit(unit)?.dimension === dimension &&
      convertLabValue(latest.value, latest, unit) !== null,
  );
  return getUnitSymbol(preferredUnit ?? latest.unit);
}

function toPoint<Result extends LabResult>(result: Result, unit: string): LabPoint<Result> | null {
  const convertValue = (value: number | null): number | null =>
    value === null ? null : convertLabValue(value, result, unit);

  const value = convertValue(result.value);
  if (value === null) return null;
  return {
    result,
    value,
    rangeLow: convertValue(result.rangeLow),
    rangeHigh: convertValue(result.rangeHigh),
    status: getRangeStatus(result),
  };
}

/** `results` holds one analyte, newest first. */
function splitByAxis<Result extends LabResult>(
  results: Result[],
  displayUnit: string,
): LabSeries<Result>[] {
  const latest = results.find(({ specimen }) => specimen !== 'urine') ?? results[0];
  if (!latest) return [];

  const unit = chooseAxisUnit(latest, results, displayUnit);
  const isUrine = latest.specimen === 'urine';
  const points: LabPoint<Result>[] = [];
  const remainingResults: Result[] = [];
  for (const result of results) {
    const point = (result.specimen === 'urine') === isUrine ? toPoint(result, unit) : null;
    if (point) points.push(point);
    else remainingResults.push(result);
  }

  const key = [getAnalyteKey(latest.analyte), unit, isUrine ? 'urine' : 'blood'].join('|');
  return [
    { key, analyte: latest.analyte, unit, isUrine, points: points.reverse() },
    ...splitByAxis(remainingResults, displayUnit),
  ];
}

/**
 * Groups `results` into series, ordered as `listAnalyteCodes` with unlisted analytes last. An
 * analyte has further series, after its first, for urine and for units that do not convert.
 */
export function buildLabSeries<Result extends LabResult>(
  results: readonly Result[],
  { condition, units }: SeriesPreferences,
): LabSeries<Result>[] {
  const resultsByAnalyte = new Map<string, Result[]>(
    listAnalyteCodes(condition).map((code) => [code, []]),
  );
  for (const result of sortByTakenAt(results).reverse()) {
    const analyteKey = getAnalyteKey(result.analyte);
    const analyteResults = resultsByAnalyte.get(analyteKey) ?? [];
    analyteResults.push(result);
    resultsByAnalyte.set(analyteKey, analyteResults);
  }
  return [...resultsByAnalyte.values()].flatMap((group) => splitByAxis(group, units.lab));
}

export function clipLabSeries<Result extends LabResult>(
  series: LabSeries<Result>,
  range: DateRange,
): LabSeries<Result> {
  const points = series.points.filter(({ result }) => isDateInRange(result.takenAt, range));
  return { ...series, points };
}
