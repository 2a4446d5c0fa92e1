import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import type { DateRange, LocalDate } from '../../../domain/dates/dateTypes.ts';
import { clipLabSeries, type LabSeries } from '../../../domain/labs/labSeries.ts';
import { formatDate } from '../../i18n/formatDate';
import { formatSeriesName } from '../../i18n/formatLab';
import { translate } from '../../i18n/translate';
import { describeLabPoint } from '../labs/labChartPoints';
import { LabSeriesChart } from '../labs/LabSeriesChart';
import { EmptyChart } from './EmptyChart';
import { listSeriesActions } from './listSeriesActions';
import { TrendCard } from './TrendCard';

type LabTrendCardProps = {
  range: DateRange;
  seriesList: readonly LabSeries[];
  sickDates: ReadonlySet<LocalDate>;
};

function describeEmptyRange(series: LabSeries | undefined): string {
  const latest = series?.points.at(-1);
  if (!series || !latest) return translate('trends.labs.empty');
  return translate('trends.labs.latest', {
    result: describeLabPoint(latest, series.unit),
    date: formatDate(latest.result.takenAt),
  });
}

export function LabTrendCard({ range, seriesList, sickDates }: LabTrendCardProps): ReactElement {
  const navigation = useNavigation();
  const [chosenKey, setChosenKey] = useState<string | null>(null);
  const series = seriesList.find(({ key }) => key === chosenKey) ?? seriesList[0];
  const clippedSeries = series && clipLabSeries(series, range);

  return (
    <TrendCard
      icon="flask-outline"
      tone="blue"
      title={
        series
          ? translate('trends.labs.seriesTitle', { name: formatSeriesName(series) })
          : translate('trends.labs.title')
      }
      menu={{
        title: translate('trends.labs.choose'),
        actions: listSeriesActions(seriesList, series, setChosenKey),
      }}
    >
      {clippedSeries?.points.length ? (
        <LabSeriesChart series={clippedSeries} range={range} sickDates={sickDates} />
      ) : (
        <EmptyChart
          message={describeEmptyRange(series)}
          actionLabel={translate('trends.labs.emptyAction')}
          onPress={() => navigation.navigate('LabEditor', { analyte: series?.analyte })}
        />
      )}
    </TrendCard>
  );
}
