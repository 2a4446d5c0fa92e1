import type { ReactElement } from 'react';
import type { DateRange, LocalDate } from '../../../domain/dates/dateTypes.ts';
import { isDateInRange } from '../../../domain/dates/localDate.ts';
import { isBodyMeasurement } from '../../../domain/labs/analytes.ts';
import type { LabSeries } from '../../../domain/labs/labSeries.ts';
import { calculateShareInRange } from '../../../domain/labs/rangeStatus.ts';
import { AppText } from '../../components/AppText';
import { createValueAxis } from '../../components/charts/chartAxes';
import { ChartLegend } from '../../components/charts/ChartLegend';
import { DateLineChart } from '../../components/charts/DateLineChart';
import { SICK_DAY_MARKER } from '../../components/charts/sickDayMarker';
import { Statistic } from '../../components/charts/Statistic';
import { Row } from '../../components/layout/Row';
import { formatDate } from '../../i18n/formatDate';
import { formatLabNumber, formatSeriesName, formatTargetRange } from '../../i18n/formatLab';
import { joinDetails } from '../../i18n/joinDetails';
import { translate } from '../../i18n/translate';
import { describeLabPoint, toLinePoints } from './labChartPoints';
import { RangeStatusBadge } from './RangeStatusBadge';

type LabSeriesChartProps = {
  /** Every point lies within `range`. */
  series: LabSeries;
  /** Defaults to the dates of the first and last point. */
  range?: DateRange;
  sickDates: ReadonlySet<LocalDate>;
};

/** The content of a card: the latest value, the chart with its target band, and the share in range. */
export function LabSeriesChart({
  series,
  range,
  sickDates,
}: LabSeriesChartProps): ReactElement | null {
  const { points, unit } = series;
  const [first, latest] = [points[0], points.at(-1)];
  if (!first || !latest) return null;

  const chartRange = range ?? { from: first.result.takenAt, to: latest.result.takenAt };
  const markedDates = [...sickDates].filter((date) => isDateInRange(date, chartRange));
  const share = calculateShareInRange(points.map(({ result }) => result));
  const outOfRangeCount = share.assessedCount - share.inRangeCount;
  const axisValues = points.flatMap(({ value, rangeLow, rangeHigh }) => [
    value,
    rangeLow ?? value,
    rangeHigh ?? value,
  ]);
  const summary = joinDetails(
    translate('labs.chartSummary', {
      analyte: formatSeriesName(series),
      count: points.length,
      latest: describeLabPoint(latest, unit),
    }),
    outOfRangeCount > 0 && translate('labs.outOfRangeCount', { count: outOfRangeCount }),
  );

  return (
    <>
      <Row justify="space-between" wrap>
        <Statistic
          number={formatLabNumber(latest.value, latest.result.comparator)}
          description={joinDetails(unit, formatDate(latest.result.takenAt))}
        />
        <RangeStatusBadge status={latest.status} />
      </Row>
      <DateLineChart
        summary={summary}
        range={chartRange}
        points={toLinePoints(series, sickDates)}
        sickDates={markedDates}
        yAxis={createValueAxis(isBodyMeasurement(series.analyte) ? axisValues : [0, ...axisValues])}
        tone="blue"
      />
      {markedDates.length > 0 && <ChartLegend items={[SICK_DAY_MARKER]} />}
      <Row justify="space-between" wrap>
        <AppText variant="secondary">{formatTargetRange(latest)}</AppText>
        {share.assessedCount > 0 && (
          <AppText variant="secondary">{translate('labs.shareInRange', share)}</AppText>
        )}
      </Row>
    </>
  );
}
