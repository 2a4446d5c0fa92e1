import * as healthKit from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';
import { appleHealthSource } from './appleHealthSource';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  ...jest.requireActual('@kingstinct/react-native-healthkit/types'),
  getRequestStatusForAuthorization: jest.fn(),
  isHealthDataAvailable: jest.fn(),
  isProtectedDataAvailableAsync: jest.fn(),
  queryCategorySamples: jest.fn(),
  queryQuantitySamples: jest.fn(),
  queryStatisticsCollectionForQuantity: jest.fn(),
  requestAuthorization: jest.fn(),
}));

const { shouldRequest, unnecessary } = healthKit.AuthorizationRequestStatus;

/** `time` is a day of January 2026 and a local time, such as `01T23:00`. */
const toDate = (time) => new Date(`2026-01-${time}:00`);

function buildSleepSample(value, start, end, bundleIdentifier = 'watch') {
  const sourceRevision = { source: { bundleIdentifier } };
  return { value, startDate: toDate(start), endDate: toDate(end), sourceRevision };
}

function readActivity() {
  const range = { from: '2026-01-10', to: '2026-01-11' };
  return appleHealthSource.readActivity(range, { isBackground: false });
}

beforeEach(() => {
  jest.clearAllMocks();
  healthKit.isProtectedDataAvailableAsync.mockResolvedValue(true);
  healthKit.getRequestStatusForAuthorization.mockResolvedValue(unnecessary);
  healthKit.queryStatisticsCollectionForQuantity.mockResolvedValue([]);
  healthKit.queryQuantitySamples.mockResolvedValue([]);
  healthKit.queryCategorySamples.mockResolvedValue([]);
});

it('reports a device without HealthKit as unavailable', async () => {
  healthKit.isHealthDataAvailable.mockReturnValue(false);

  expect(await appleHealthSource.getAvailability()).toBe('unavailable');
});

it('requests read access to three types, and no write access', async () => {
  await appleHealthSource.requestPermission();

  expect(healthKit.requestAuthorization).toHaveBeenCalledWith({
    toRead: [
      'HKQuantityTypeIdentifierStepCount',
      'HKQuantityTypeIdentifierRestingHeartRate',
      'HKCategoryTypeIdentifierSleepAnalysis',
    ],
  });
});

it('runs no query before authorization has been requested', async () => {
  healthKit.getRequestStatusForAuthorization.mockResolvedValue(shouldRequest);

  expect(await readActivity()).toEqual({ status: 'denied' });
  expect(healthKit.queryStatisticsCollectionForQuantity).not.toHaveBeenCalled();
});

it('aggregates steps per day from local midnight', async () => {
  await readActivity();

  expect(healthKit.queryStatisticsCollectionForQuantity).toHaveBeenCalledWith(
    'HKQuantityTypeIdentifierStepCount',
    ['cumulativeSum'],
    toDate('10T00:00'),
    { day: 1 },
    {
      unit: 'count',
      filter: { date: { startDate: toDate('10T00:00'), endDate: toDate('12T00:00') } },
    },
  );
});

it('omits a day without sumQuantity', async () => {
  healthKit.queryStatisticsCollectionForQuantity.mockResolvedValue([
    { startDate: toDate('10T00:00') },
    { startDate: toDate('11T00:00'), sumQuantity: { quantity: 6412 } },
  ]);

  expect((await readActivity()).readings.steps).toEqual([{ date: '2026-01-11', value: 6412 }]);
});

it("takes the day's last resting heart rate", async () => {
  healthKit.queryQuantitySamples.mockResolvedValue([
    { startDate: toDate('10T21:00'), quantity: 64 },
    { startDate: toDate('10T08:00'), quantity: 71 },
  ]);

  expect((await readActivity()).readings.restingHr).toEqual([{ date: '2026-01-10', value: 64 }]);
});

it('counts the sleep values 1, 3, 4 and 5, and neither in bed nor awake', async () => {
  healthKit.queryCategorySamples.mockResolvedValue([
    buildSleepSample(0, '09T21:00', '10T08:00'),
    buildSleepSample(1, '09T23:00', '10T00:00'),
    buildSleepSample(3, '10T00:00', '10T02:00'),
    buildSleepSample(2, '10T02:00', '10T02:30'),
    buildSleepSample(4, '10T02:30', '10T04:00'),
    buildSleepSample(5, '10T04:00', '10T06:00'),
    buildSleepSample(1, '09T22:00', '10T07:00', 'another app'),
  ]);

  const { readings } = await readActivity();

  expect(readings.sleepMinutes).toEqual([{ date: '2026-01-10', value: 390 }]);
});

it('queries all sleep samples, from the day before the range', async () => {
  await readActivity();

  expect(healthKit.queryCategorySamples.mock.lastCall[1]).toEqual({
    limit: 0,
    filter: { date: { startDate: toDate('09T00:00'), endDate: toDate('12T00:00') } },
  });
});

it('defers while the phone is locked', async () => {
  healthKit.isProtectedDataAvailableAsync.mockResolvedValue(false);

  expect(await readActivity()).toEqual({ status: 'deferred' });
});

it('defers when the phone locks during the read', async () => {
  healthKit.isProtectedDataAvailableAsync.mockResolvedValueOnce(true).mockResolvedValue(false);
  healthKit.queryCategorySamples.mockRejectedValue(new Error('Protected data is inaccessible'));

  expect(await readActivity()).toEqual({ status: 'deferred' });
});

it('rejects on any other query failure', async () => {
  healthKit.queryQuantitySamples.mockRejectedValue(new Error('query failure'));

  await expect(readActivity()).rejects.toThrow('query failure');
});

it('opens the Health app for the settings', async () => {
  await appleHealthSource.openSettings();

  expect(Linking.openURL).toHaveBeenCalledWith('x-apple-health://');
});
