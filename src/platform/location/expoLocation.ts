import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
  type LocationObject,
} from 'expo-location';
import type { DeviceLocation } from './DeviceLocation';

const MAX_POSITION_AGE_MS = 60_000;
const POSITION_TIMEOUT_MS = 15_000;

/** `getCurrentPositionAsync` has no timeout, and may never settle indoors. */
function getCurrentPosition(): Promise<LocationObject> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No position within ${POSITION_TIMEOUT_MS} ms`)),
      POSITION_TIMEOUT_MS,
    );
    // By default Android opens a settings dialog when network location is off, even without a tap.
    getCurrentPositionAsync({ accuracy: Accuracy.Balanced, mayShowUserSettingsDialog: false })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export const expoLocation: DeviceLocation = {
  async getPermission() {
    const { status, canAskAgain } = await getForegroundPermissionsAsync();
    // Android reports an expired "Only this time" grant as denied.
    return status === 'denied' && canAskAgain ? 'undetermined' : status;
  },
  requestPermission: async () => (await requestForegroundPermissionsAsync()).status,
  async getCoordinates() {
    const { coords } =
      (await getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      (await getCurrentPosition());
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
