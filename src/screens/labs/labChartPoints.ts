import type { LocalDate } from '../../../domain/dates/dateTypes.ts';
import type { LabPoint, LabSeries } from '../../../domain/labs/labSeries.ts';
import { isOutOfRange, type RangeStatus } from '../../../domain/labs/rangeStatus.ts';
import type { MarkerStyle } from '../../components/charts/ChartMarkers';
import type { LinePoint } from '../../components/charts/DateLineChart';
import { formatDate } from '../../i18n/formatDate';
import { formatLabNumber, formatLabValue, formatTargetRange } from '../../i18n/formatLab';
import { joinDetails } from '../../i18n/joinDetails';
import { translate } from '../../i18n/translate';

const OUT_OF_RANGE_MARKERS = {
  high: { shape: 'triangleUp', tone: 'error' },
  low: { shape: 'triangleDown', tone: 'error' },
} as const;

function getMarker({ status, result }: LabPoint): MarkerStyle | undefined {
  if (isOutOfRange(status)) return OUT_OF_RANGE_MARKERS[status];
  return result.comparator ? { shape: 'ring', tone: 'blue' } : undefined;
}

function formatStatus(status: RangeStatus): string | null {
  return status === 'noRange' ? null : translate(`labs.statuses.${status}`);
}

/** Returns "900 µmol/L · High". */
export function describeLabPoint({ value, result, status }: LabPoint, unit: string): string {
  return joinDetails(
    formatLabValue({ value, unit, comparator: result.comparator }),
    formatStatus(status),
  );
}

/** Every out-of-range point has a marker. Only the two extremes have a label, so none overlap. */
export function toLinePoints(
  { points, unit }: LabSeries,
  sickDates: ReadonlySet<LocalDate>,
): LinePoint[] {
  const ascendingPoints = [...points].sort((first, second) => first.value - second.value);
  const labelledPoints = [
    ascendingPoints.find(({ status }) => status === 'low'),
    ascendingPoints.filter(({ status }) => status === 'high').at(-1),
  ];

  return points.map((point) => ({
    date: point.result.takenAt,
    value: point.value,
    target: point,
    marker: getMarker(point),
    label: labelledPoints.includes(point)
      ? joinDetails(
          formatLabNumber(point.value, point.result.comparator),
          formatStatus(point.status),
        )
      : undefined,
    title: describeLabPoint(point, unit),
    detail: joinDetails(
      formatDate(point.result.takenAt),
      sickDates.has(point.result.takenAt) && translate('labs.sickDay'),
      formatTargetRange(point),
    ),
  }));
}
