import type { z } from 'zod';
import type { ActivityReadings } from '../../../../../domain/activity/activityImport.ts';
import type { ActivityMetric } from '../../../../../domain/activity/dailyActivity.ts';
import { sumValuesByDate } from '../../../../../domain/activity/samples.ts';
import type { DateRange, LocalDate } from '../../../../../domain/dates/dateTypes.ts';
import { addDays } from '../../../../../domain/dates/localDate.ts';
import type { DailyValue } from '../../../../../domain/trends/dailyValues.ts';
import { GoogleHealthError, hasErrorReason } from './GoogleHealthError.ts';
import type { HealthApi, HealthRequest } from './healthApi.ts';
import {
  restingHeartRatePageSchema,
  sleepPageSchema,
  stepsPageSchema,
  type ValuePage,
} from './responseSchemas.ts';

/** Keeps one sync of three metrics below Google's limit of 300 requests a minute per user. */
const MAX_PAGE_COUNT = 30;

type ValueReader = (api: HealthApi, range: DateRange) => Promise<DailyValue[]>;

async function readAllPages(
  api: HealthApi,
  request: HealthRequest,
  pageSchema: z.ZodType<ValuePage>,
): Promise<DailyValue[]> {
  const values: DailyValue[] = [];
  let pageRequest = request;
  for (let pageIndex = 0; pageIndex < MAX_PAGE_COUNT; pageIndex++) {
    const { values: pageValues, nextPageToken: pageToken } = await api(pageRequest, pageSchema);
    values.push(...pageValues);
    if (!pageToken) return values;
    pageRequest = request.body
      ? { ...request, body: { ...request.body, pageToken } }
      : { ...request, query: { ...request.query, pageToken } };
  }
  throw new GoogleHealthError(request.path, `more than ${MAX_PAGE_COUNT} pages`);
}

function toCivilTime(date: LocalDate): object {
  const [year, month, day] = date.split('-').map(Number);
  return { date: { year, month, day } };
}

// Google's ranges exclude their end.
function buildRollUpRequest(dataType: string, { from, to }: DateRange): HealthRequest {
  const range = { start: toCivilTime(from), end: toCivilTime(addDays(to, 1)) };
  return {
    path: `dataTypes/${dataType}/dataPoints:dailyRollUp`,
    body: { range, windowSizeDays: 1 },
  };
}

function buildReconcileRequest(dataType: string, field: string, range: DateRange): HealthRequest {
  return {
    path: `dataTypes/${dataType}/dataPoints:reconcile`,
    query: { filter: `${field} >= "${range.from}" AND ${field} < "${addDays(range.to, 1)}"` },
  };
}

const VALUE_READERS: Record<ActivityMetric, ValueReader> = {
  steps: (api, range) => readAllPages(api, buildRollUpRequest('steps', range), stepsPageSchema),

  restingHr(api, range) {
    const field = 'daily_resting_heart_rate.date';
    const request = buildReconcileRequest('daily-resting-heart-rate', field, range);
    return readAllPages(api, request, restingHeartRatePageSchema);
  },

  // `reconcile` has already removed overlapping sessions.
  async sleepMinutes(api, range) {
    const request = buildReconcileRequest('sleep', 'sleep.interval.civil_end_time', range);
    return sumValuesByDate(await readAllPages(api, request, sleepPageSchema));
  },
};

/** Omits a metric whose scope has been withdrawn. */
export async function readActivity(
  api: HealthApi,
  metrics: readonly ActivityMetric[],
  range: DateRange,
): Promise<ActivityReadings> {
  const readings: ActivityReadings = {};
  for (const metric of metrics) {
    try {
      readings[metric] = await VALUE_READERS[metric](api, range);
    } catch (error) {
      if (!hasErrorReason(error, 'MISSING_OAUTH_SCOPE')) throw error;
    }
  }
  return readings;
}
