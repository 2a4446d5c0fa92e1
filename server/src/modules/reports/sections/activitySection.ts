import { getMetricValues } from '../../../../../domain/activity/selectDailyMetrics.ts';
import { extendForIntegerTicks } from '../../../../../domain/trends/extendForIntegerTicks.ts';
import { formatNumber } from '../format/formatValues.ts';
import { drawEmptySection, drawHeading } from '../pdf/blocks.ts';
import type { Pdf } from '../pdf/document.ts';
import type { ReportData } from '../reportData.ts';
import {
  DAILY_CHART_HEIGHT,
  drawDailyValueChart,
  type DailyValueChart,
} from './dailyValueChart.ts';

const TITLE = 'Activity';
const MINUTES_PER_HOUR = 60;

function formatDuration(hours: number): string {
  const minutes = Math.round(hours * MINUTES_PER_HOUR);
  return `${Math.floor(minutes / MINUTES_PER_HOUR)} h ${minutes % MINUTES_PER_HOUR} min`;
}

function listCharts({ dailyMetrics }: ReportData): DailyValueChart[] {
  const sleepMinutes = getMetricValues(dailyMetrics, 'sleepMinutes');
  const heartRates = getMetricValues(dailyMetrics, 'restingHr');
  return [
    {
      title: 'Sleep',
      points: sleepMinutes.map(({ date, value }) => ({ date, value: value / MINUTES_PER_HOUR })),
      mark: 'bar',
      axis: { values: [0], formatTick: (hours) => `${formatNumber(hours)} h` },
      formatValue: formatDuration,
    },
    {
      title: 'Resting heart rate',
      points: heartRates,
      mark: 'line',
      axis: {
        values: extendForIntegerTicks(heartRates.map(({ value }) => value)),
        formatTick: (rate) => `${formatNumber(rate)} bpm`,
      },
      formatValue: (rate) => `${formatNumber(rate, 0)} bpm`,
    },
    {
      title: 'Steps',
      points: getMetricValues(dailyMetrics, 'steps'),
      mark: 'bar',
      axis: { values: [0] },
      formatValue: (stepCount) => `${formatNumber(stepCount, 0)} steps`,
    },
  ];
}

export function drawActivitySection(pdf: Pdf, data: ReportData): void {
  const dayCount = data.dailyMetrics.length;
  if (dayCount === 0) return drawEmptySection(pdf, TITLE, 'No activity data in this period.');

  drawHeading(pdf, { title: TITLE, keptHeight: dayCount > 1 ? DAILY_CHART_HEIGHT + 35 : 70 });
  for (const chart of listCharts(data)) drawDailyValueChart(pdf, data, chart);
}
