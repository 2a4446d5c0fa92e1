import type { PlatformServices } from '../../src/platform/PlatformServices';
import type { DataServices } from '../../src/services/session/sessionTypes';

const createAsyncMock = () => jest.fn(async () => undefined);

/** Returns the native capabilities that a simulated phone lacks, as Jest mocks. */
export function createPlatformFakes(): Omit<PlatformServices, keyof DataServices> {
  return {
    maps: {
      isAvailable: () => true,
      PinMap: jest.fn(() => null),
      getDirectionsUrl: ({ lat, lng }) => `geo:${lat},${lng}`,
    },
    location: {
      getPermission: jest.fn(async () => 'denied' as const),
      requestPermission: jest.fn(async () => 'denied' as const),
      getCoordinates: jest.fn(async () => ({ lat: 42.358, lng: -71.06 })),
    },
    healthSource: {
      provider: 'appleHealth',
      getAvailability: jest.fn(async () => 'available' as const),
      requestPermission: createAsyncMock(),
      readActivity: jest.fn(async () => ({ status: 'read' as const, readings: {} })),
      openSettings: createAsyncMock(),
    },
    backgroundTask: { register: jest.fn() },
    barcodeScanner: {
      hasPermission: jest.fn(async () => true),
      requestPermission: jest.fn(async () => true),
      ScannerView: jest.fn(() => null),
    },
    links: {
      openUrl: createAsyncMock(),
      openWebPage: createAsyncMock(),
      openAuthSession: jest.fn(async () => null),
      openAppSettings: createAsyncMock(),
    },
    pickers: { DatePicker: jest.fn(() => null), TimePicker: jest.fn(() => null) },
    reminders: {
      getPermission: jest.fn(async () => ({ canNotify: true, canUseExactAlarms: true })),
      requestPermission: createAsyncMock(),
      openNotificationSettings: createAsyncMock(),
      openExactAlarmSettings: createAsyncMock(),
      replaceSchedule: createAsyncMock(),
      subscribeToPresses: jest.fn(() => () => undefined),
    },
    sharing: {
      shareText: createAsyncMock(),
      shareFile: createAsyncMock(),
      deleteSharedFiles: jest.fn(),
    },
  };
}
