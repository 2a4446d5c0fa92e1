import {
  AuthorizationRequestStatus,
  CategoryValueSleepAnalysis,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  isProtectedDataAvailableAsync,
  queryCategorySamples,
  queryQuantitySamples,
  queryStatisticsCollectionForQuantity,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';
import { selectLastDailyValues } from '../../../domain/activity/samples.ts';
import { calculateDailySleepMinutes, type SleepSample } from '../../../domain/activity/sleep.ts';
import type { DateRange } from '../../../domain/dates/dateTypes.ts';
import { toLocalDate } from '../../../domain/dates/localDate.ts';
import type { DailyValue } from '../../../domain/trends/dailyValues.ts';
import type { HealthSource } from './HealthSource';
import { getQueryWindow, getSleepQueryWindow } from './queryWindow';

const STEP_COUNT = 'HKQuantityTypeIdentifierStepCount';
const RESTING_HEART_RATE = 'HKQuantityTypeIdentifierRestingHeartRate';
const SLEEP_ANALYSIS = 'HKCategoryTypeIdentifierSleepAnalysis';
const READ_REQUEST = { toRead: [STEP_COUNT, RESTING_HEART_RATE, SLEEP_ANALYSIS] } as const;
const NO_LIMIT = 0;
const HEALTH_APP_URL = 'x-apple-health://';

/** `inBed` is omitted: it measures time in bed, and can span several sessions. */
const SLEEP_KINDS: Partial<Record<number, SleepSample['kind']>> = {
  [CategoryValueSleepAnalysis.asleepUnspecified]: 'asleep',
  [CategoryValueSleepAnalysis.awake]: 'notAsleep',
  [CategoryValueSleepAnalysis.asleepCore]: 'stage',
  [CategoryValueSleepAnalysis.asleepDeep]: 'stage',
  [CategoryValueSleepAnalysis.asleepREM]: 'stage',
};

async function readSteps(range: DateRange): Promise<DailyValue[]> {
  const queryWindow = getQueryWindow(range);
  const days = await queryStatisticsCollectionForQuantity(
    STEP_COUNT,
    ['cumulativeSum'],
    queryWindow.startDate,
    { day: 1 },
    { filter: { date: queryWindow }, unit: 'count' },
  );
  return days.flatMap(({ startDate, sumQuantity }) =>
    startDate && sumQuantity ? { date: toLocalDate(startDate), value: sumQuantity.quantity } : [],
  );
}

async function readRestingHeartRates(range: DateRange): Promise<DailyValue[]> {
  const samples = await queryQuantitySamples(RESTING_HEART_RATE, {
    filter: { date: getQueryWindow(range) },
    limit: NO_LIMIT,
    unit: 'count/min',
  });
  return selectLastDailyValues(
    samples.map(({ startDate, quantity }) => ({ timeMs: startDate.getTime(), value: quantity })),
  );
}

async function readSleepMinutes(range: DateRange): Promise<DailyValue[]> {
  const samples = await queryCategorySamples(SLEEP_ANALYSIS, {
    filter: { date: getSleepQueryWindow(range) },
    limit: NO_LIMIT,
  });
  return calculateDailySleepMinutes(
    samples.flatMap(({ value, startDate, endDate, sourceRevision }) => {
      const kind = SLEEP_KINDS[value];
      const sourceId = sourceRevision.source.bundleIdentifier;
      return kind ? { kind, sourceId, startMs: startDate.getTime(), endMs: endDate.getTime() } : [];
    }),
  );
}

export const appleHealthSource: HealthSource = {
  provider: 'appleHealth',

  getAvailability: async () => (isHealthDataAvailable() ? 'available' : 'unavailable'),

  async requestPermission() {
    await requestAuthorization(READ_REQUEST);
  },

  // iOS does not reveal a denied read: the queries return no samples.
  async readActivity(range) {
    if (!(await isProtectedDataAvailableAsync())) return { status: 'deferred' };
    // A query that precedes the authorization request crashes the app.
    const requestStatus = await getRequestStatusForAuthorization(READ_REQUEST);
    if (requestStatus !== AuthorizationRequestStatus.unnecessary) return { status: 'denied' };

    try {
      const [steps, restingHr, sleepMinutes] = await Promise.all([
        readSteps(range),
        readRestingHeartRates(range),
        readSleepMinutes(range),
      ]);
      return { status: 'read', readings: { steps, restingHr, sleepMinutes } };
    } catch (error) {
      if (!(await isProtectedDataAvailableAsync())) return { status: 'deferred' };
      throw error;
    }
  },

  // The app's page in Settings does not list Health permissions; the Health app does.
  openSettings: () => Linking.openURL(HEALTH_APP_URL),
};
