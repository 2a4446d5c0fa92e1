import { Linking } from 'react-native';
import {
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';
import type { ActivityReadings } from '../../../domain/activity/activityImport.ts';
import { readRestingHeartRates, readSleepMinutes, readSteps } from './healthConnectRecords';
import type { HealthAvailability, HealthSource } from './HealthSource';

const STORE_PAGE_URL =
  'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata';

const METRIC_READERS = [
  { metric: 'steps', recordType: 'Steps', readValues: readSteps },
  { metric: 'restingHr', recordType: 'RestingHeartRate', readValues: readRestingHeartRates },
  { metric: 'sleepMinutes', recordType: 'SleepSession', readValues: readSleepMinutes },
] as const;

const BACKGROUND_ACCESS = 'BackgroundAccessPermission';

async function getAvailability(): Promise<HealthAvailability> {
  const status = await getSdkStatus();
  if (status === SdkAvailabilityStatus.SDK_AVAILABLE) return 'available';
  return status === SdkAvailabilityStatus.SDK_UNAVAILABLE ? 'unavailable' : 'updateRequired';
}

async function initializeClient(): Promise<void> {
  if (!(await initialize())) throw new Error('Health Connect initialize() returned false');
}

async function listReadableTypes(): Promise<string[]> {
  const permissions = await getGrantedPermissions();
  return permissions
    .filter(({ accessType }) => accessType === 'read')
    .map(({ recordType }) => recordType);
}

function isPermissionError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'PERMISSION_ERROR';
}

export const healthConnectSource: HealthSource = {
  provider: 'healthConnect',
  getAvailability,

  async requestPermission() {
    await initializeClient();
    await requestPermission([
      ...METRIC_READERS.map(({ recordType }) => ({ accessType: 'read' as const, recordType })),
      { accessType: 'read', recordType: BACKGROUND_ACCESS },
    ]);
  },

  async readActivity(range, { isBackground }) {
    await initializeClient();
    const readableTypes = await listReadableTypes();
    const readers = METRIC_READERS.filter(({ recordType }) => readableTypes.includes(recordType));
    if (readers.length === 0) return { status: 'denied' };
    if (isBackground && !readableTypes.includes(BACKGROUND_ACCESS)) return { status: 'deferred' };

    try {
      const readings: ActivityReadings = {};
      for (const { metric, readValues } of readers) readings[metric] = await readValues(range);
      return { status: 'read', readings };
    } catch (error) {
      // The app left the foreground, or lost a permission, during the read.
      if (isPermissionError(error)) return { status: 'deferred' };
      throw error;
    }
  },

  async openSettings() {
    if ((await getAvailability()) === 'available') openHealthConnectSettings();
    else await Linking.openURL(STORE_PAGE_URL);
  },
};
