import { useMemo } from 'react';
import {
  getMetricValues,
  selectDailyMetrics,
} from '../../../domain/activity/selectDailyMetrics.ts';
import type { DateRange } from '../../../domain/dates/dateTypes.ts';
import { getDailyMoods, type DailyValue } from '../../../domain/trends/dailyValues.ts';
import { combineQueries, mapQuery, type LocalQuery } from '../../services/data/localQuery';
import { useRecords } from '../../services/data/useRecords';
import type { TrendMetric } from './trendMetrics';

export type MetricValues = Record<TrendMetric, DailyValue[]>;

/** Reads daily mood and activity in `range`, or over all history without one. */
export function useMetricValues(range?: DateRange): LocalQuery<MetricValues> {
  const moodQuery = useRecords('mood-symptom-entries', range);
  const activityQuery = useRecords('daily-activities', range);

  return useMemo(
    () =>
      mapQuery(
        combineQueries({ moodEntries: moodQuery, activities: activityQuery }),
        ({ moodEntries, activities }) => {
          const days = selectDailyMetrics(activities);
          return {
            mood: getDailyMoods(moodEntries),
            sleepMinutes: getMetricValues(days, 'sleepMinutes'),
            restingHr: getMetricValues(days, 'restingHr'),
            steps: getMetricValues(days, 'steps'),
          };
        },
      ),
    [moodQuery, activityQuery],
  );
}
