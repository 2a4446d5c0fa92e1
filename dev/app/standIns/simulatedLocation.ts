import type {
  DeviceLocation,
  LocationPermission,
} from '../../../src/platform/location/DeviceLocation';
import { defineDevSwitch, defineDevText } from '../devPanel/devControls';

const permissionUndetermined = defineDevSwitch('Location permission not asked');
const permissionDenied = defineDevSwitch('Location permission denied');
const position = defineDevText('Latitude, longitude', '42.358, -71.060');

async function requestPermission(): Promise<LocationPermission> {
  return permissionDenied.getValue() ? 'denied' : 'granted';
}

/** Reports the dev panel's position, Boston by default. Any other text simulates no signal. */
export const simulatedLocation: DeviceLocation = {
  getPermission: async () =>
    permissionUndetermined.getValue() ? 'undetermined' : requestPermission(),
  requestPermission,
  async getCoordinates() {
    const [lat = NaN, lng = NaN] = position.getValue().split(',').map(parseFloat);
    if (Number.isNaN(lat + lng)) throw new Error('The dev panel holds no position');
    return { lat, lng };
  },
};
