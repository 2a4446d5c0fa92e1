import { useState, type ReactElement } from 'react';
import type { DateRange, LocalDate } from '../../../domain/dates/dateTypes.ts';
import { addDays } from '../../../domain/dates/localDate.ts';
import { clipLabSeries, type LabSeries } from '../../../domain/labs/labSeries.ts';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListCard } from '../../components/ListCard';
import { SegmentedControl } from '../../components/SegmentedControl';
import { translate } from '../../i18n/translate';
import type { LocalRecord } from '../../storage/recordTypes';
import { LabHistoryRow } from './LabHistoryRow';
import { LabSeriesChart } from './LabSeriesChart';

type LabSeriesSectionProps = {
  series: LabSeries<LocalRecord<'lab-results'>>;
  sickDates: ReadonlySet<LocalDate>;
};

const PERIODS = ['latestYear', 'all'] as const;
const YEAR_DAY_COUNT = 365;
const INITIAL_ROW_COUNT = 8;
const ADDITIONAL_ROW_COUNT = 25;

function getYearEndingOn(date: LocalDate): DateRange {
  return { from: addDays(date, -YEAR_DAY_COUNT), to: date };
}

/** One series' chart and history. */
export function LabSeriesSection({ series, sickDates }: LabSeriesSectionProps): ReactElement {
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>('latestYear');
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const latestDate = series.points.at(-1)?.result.takenAt;
  const latestYearSeries = latestDate ? clipLabSeries(series, getYearEndingOn(latestDate)) : series;

  return (
    <>
      <Card>
        <LabSeriesChart
          series={period === 'all' ? series : latestYearSeries}
          sickDates={sickDates}
        />
        {latestYearSeries.points.length < series.points.length && (
          <SegmentedControl
            label={translate('labs.periodLabel')}
            options={PERIODS.map((value) => ({ value, label: translate(`labs.periods.${value}`) }))}
            value={period}
            onChange={setPeriod}
          />
        )}
      </Card>
      <ListCard>
        {series.points
          .slice(-rowCount)
          .reverse()
          .map((point) => (
            <LabHistoryRow
              key={point.result.id}
              point={point}
              unit={series.unit}
              isSickDay={sickDates.has(point.result.takenAt)}
            />
          ))}
        {rowCount < series.points.length && (
          <Button
            variant="link"
            label={translate('labs.showEarlier')}
            onPress={() => setRowCount(rowCount + ADDITIONAL_ROW_COUNT)}
          />
        )}
      </ListCard>
    </>
  );
}
