import { Linking } from 'react-native';
import * as healthConnect from 'react-native-health-connect';
import { healthConnectSource } from './healthConnectSource';

jest.mock('react-native-health-connect', () => ({
  SdkAvailabilityStatus: { SDK_UNAVAILABLE: 1, SDK_AVAILABLE: 3 },
  SleepStageType: { UNKNOWN: 0, SLEEPING: 2, LIGHT: 4, DEEP: 5, REM: 6 },
  aggregateGroupByPeriod: jest.fn(),
  getGrantedPermissions: jest.fn(),
  getSdkStatus: jest.fn(),
  initialize: jest.fn(),
  openHealthConnectSettings: jest.fn(),
  readRecords: jest.fn(),
  requestPermission: jest.fn(),
}));

/** `time` is a day of January 2026 and a local time, such as `01T23:00`. */
const toIsoTime = (time) => new Date(`2026-01-${time}:00`).toISOString();
const buildInterval = (start, end) => ({ startTime: toIsoTime(start), endTime: toIsoTime(end) });

function grantPermissions(...recordTypes) {
  healthConnect.getGrantedPermissions.mockResolvedValue(
    recordTypes.map((recordType) => ({ accessType: 'read', recordType })),
  );
}

function readActivity(isBackground = false) {
  return healthConnectSource.readActivity(
    { from: '2026-01-10', to: '2026-01-12' },
    { isBackground },
  );
}

async function readSleepMinutes(stages) {
  grantPermissions('SleepSession');
  const session = { ...buildInterval('09T23:00', '10T07:00'), stages };
  healthConnect.readRecords.mockResolvedValue({ records: [session] });
  return (await readActivity()).readings.sleepMinutes;
}

beforeEach(() => {
  jest.clearAllMocks();
  healthConnect.initialize.mockResolvedValue(true);
  healthConnect.aggregateGroupByPeriod.mockResolvedValue([]);
  grantPermissions('Steps');
});

it.each([
  [1, 'unavailable'],
  [2, 'updateRequired'],
  [3, 'available'],
])('reports SDK status %i as %s', async (status, expected) => {
  healthConnect.getSdkStatus.mockResolvedValue(status);

  expect(await healthConnectSource.getAvailability()).toBe(expected);
});

it('requests three record types and background access, for reading only', async () => {
  await healthConnectSource.requestPermission();

  expect(healthConnect.requestPermission).toHaveBeenCalledWith(
    ['Steps', 'RestingHeartRate', 'SleepSession', 'BackgroundAccessPermission'].map(
      (recordType) => ({ accessType: 'read', recordType }),
    ),
  );
});

it('requests nothing from a client that does not initialize', async () => {
  healthConnect.initialize.mockResolvedValue(false);

  await expect(healthConnectSource.requestPermission()).rejects.toThrow('initialize');
  expect(healthConnect.requestPermission).not.toHaveBeenCalled();
});

it('reports denied when no metric is permitted', async () => {
  grantPermissions('BackgroundAccessPermission');

  expect(await readActivity()).toEqual({ status: 'denied' });
});

it('reads only the permitted metrics', async () => {
  expect(await readActivity()).toEqual({ status: 'read', readings: { steps: [] } });
  expect(healthConnect.readRecords).not.toHaveBeenCalled();
});

it('defers a background read without the background permission', async () => {
  expect(await readActivity(true)).toEqual({ status: 'deferred' });
});

it('reads in the background with the background permission', async () => {
  grantPermissions('Steps', 'BackgroundAccessPermission');

  expect((await readActivity(true)).status).toBe('read');
});

it('treats 0 steps without a data origin as no data', async () => {
  healthConnect.aggregateGroupByPeriod.mockResolvedValue([
    { startTime: '2026-01-10T00:00', result: { COUNT_TOTAL: 0, dataOrigins: [] } },
    { startTime: '2026-01-11T00:00', result: { COUNT_TOTAL: 0, dataOrigins: ['watch'] } },
    { startTime: '2026-01-12T00:00', result: { COUNT_TOTAL: 6412, dataOrigins: [] } },
  ]);

  expect((await readActivity()).readings.steps).toEqual([
    { date: '2026-01-11', value: 0 },
    { date: '2026-01-12', value: 6412 },
  ]);
});

it('follows pageToken until it is empty', async () => {
  grantPermissions('RestingHeartRate');
  const buildRecords = (time, beatsPerMinute) => [{ time: toIsoTime(time), beatsPerMinute }];
  healthConnect.readRecords.mockImplementation(async (_type, { pageToken }) =>
    pageToken === 'second'
      ? { records: buildRecords('10T21:00', 64), pageToken: '' }
      : { records: buildRecords('10T08:00', 71), pageToken: 'second' },
  );

  expect((await readActivity()).readings.restingHr).toEqual([{ date: '2026-01-10', value: 64 }]);
});

it('counts only the sleep stages 2, 4, 5 and 6', async () => {
  const stages = [1, 2, 3, 4, 5, 6, 7].map((stage) => ({
    ...buildInterval(`10T0${stage - 1}:00`, `10T0${stage}:00`),
    stage,
  }));

  expect(await readSleepMinutes(stages)).toEqual([{ date: '2026-01-10', value: 240 }]);
});

it.each([
  ['no stages', undefined],
  ['only an unknown stage', [{ ...buildInterval('09T23:00', '10T07:00'), stage: 0 }]],
])('uses the length of a session with %s', async (_title, stages) => {
  expect(await readSleepMinutes(stages)).toEqual([{ date: '2026-01-10', value: 480 }]);
});

it('defers when a read loses its permission', async () => {
  const error = Object.assign(new Error('SecurityException'), { code: 'PERMISSION_ERROR' });
  healthConnect.aggregateGroupByPeriod.mockRejectedValue(error);

  expect(await readActivity()).toEqual({ status: 'deferred' });
});

it('rejects on any other read failure', async () => {
  healthConnect.aggregateGroupByPeriod.mockRejectedValue(new Error('read failure'));

  await expect(readActivity()).rejects.toThrow('read failure');
});

it('opens the settings when Health Connect is available', async () => {
  healthConnect.getSdkStatus.mockResolvedValue(3);

  await healthConnectSource.openSettings();

  expect(healthConnect.openHealthConnectSettings).toHaveBeenCalled();
});

it('opens the store page when Health Connect needs an update', async () => {
  healthConnect.getSdkStatus.mockResolvedValue(2);

  await healthConnectSource.openSettings();

  expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining('play.google.com'));
});
