import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { DateRange } from '../../../../domain/dates/dateTypes.ts';
import { calculateAverageIntake } from '../../../../domain/diary/dailyIntake.ts';
import type { DaySummary } from '../../../../domain/diary/daySummary.ts';
import { getComparedNutrient } from '../../../../domain/nutrition/limitStatus.ts';
import type { TrackedNutrientKey } from '../../../../domain/nutrition/nutrients.ts';
import type { ProfileUnits } from '../../../../domain/profiles/profile.ts';
import { AppText } from '../../../components/AppText';
import { ChartLegend } from '../../../components/charts/ChartLegend';
import { DailyBarChart } from '../../../components/charts/DailyBarChart';
import { Statistic } from '../../../components/charts/Statistic';
import { Row } from '../../../components/layout/Row';
import { SPACING } from '../../../design/tokens';
import { formatDateRange } from '../../../i18n/formatDate';
import { formatNumber } from '../../../i18n/formatNumber';
import { formatNutrientTotal, formatTotalParts } from '../../../i18n/formatNutrient';
import { formatLimit, formatProteinBasis } from '../../../i18n/formatNutrientLimit';
import { joinDetails } from '../../../i18n/joinDetails';
import { translate } from '../../../i18n/translate';
import { listAssessmentItems, listMarkerItems, toIntakeBar } from './intakeBars';

type IntakeChartProps = {
  title: string;
  range: DateRange;
  /** One for each date of `range`. */
  days: readonly DaySummary[];
  nutrient: TrackedNutrientKey;
  units: ProfileUnits;
};

export function IntakeChart({
  title,
  range,
  days,
  nutrient,
  units,
}: IntakeChartProps): ReactElement {
  const bars = days.map((day) => toIntakeBar(day, nutrient, units));
  const assessedBars = bars.filter(
    ({ assessment }) => assessment !== null && assessment !== 'undetermined',
  );
  const assessmentItems = listAssessmentItems(bars);
  const limitSet = days.at(-1)?.limitSet ?? null;
  const average = calculateAverageIntake(days, getComparedNutrient(nutrient, limitSet));
  const averageParts = average && formatTotalParts(average.counted, nutrient, units);
  const chartName = translate('trends.chartOf', { name: title, range: formatDateRange(range) });
  const notes = [
    bars.some(({ limit }) => limit) &&
      translate('trends.intake.limit', {
        limit: formatLimit(limitSet?.limits[nutrient], nutrient, units),
      }),
    average
      ? translate('trends.intake.averageCoverage', { count: average.dayCount })
      : translate('trends.intake.noAverage'),
    average?.uncounted &&
      translate('trends.intake.uncounted', {
        amount: formatNutrientTotal(average.uncounted, nutrient, units),
      }),
  ];

  return (
    <>
      <Row wrap style={styles.statistics}>
        {averageParts && (
          <Statistic
            qualifier={averageParts.qualifier}
            number={averageParts.number}
            description={joinDetails(
              translate('trends.perDay', { unit: averageParts.unit ?? '' }),
              formatProteinBasis(nutrient, limitSet),
              average.counted.hasEstimates && translate('nutrition.estimate'),
            )}
          />
        )}
        {assessedBars.some(({ limit }) => limit?.max) && (
          <Statistic
            number={formatNumber(
              assessedBars.filter(({ assessment }) => assessment === 'over').length,
            )}
            description={translate('trends.intake.daysOver', { count: assessedBars.length })}
          />
        )}
      </Row>
      <DailyBarChart
        summary={`${chartName} ${assessmentItems.map(({ label }) => label).join(', ')}`}
        range={range}
        bars={bars}
      />
      <ChartLegend items={[...assessmentItems, ...listMarkerItems(bars)]} />
      <AppText variant="caption">{notes.filter(Boolean).join(' ')}</AppText>
    </>
  );
}

const styles = StyleSheet.create({
  statistics: { columnGap: SPACING.lg, rowGap: SPACING.xxs },
});
