import type { Coordinates } from '../../../domain/places/coordinates.ts';

export type LocationPermission = 'granted' | 'denied' | 'undetermined';

export type DeviceLocation = {
  /** Never shows a system prompt. `undetermined` means that `requestPermission` would show one. */
  getPermission: () => Promise<LocationPermission>;
  /** Shows the system prompt if the user can still be asked. */
  requestPermission: () => Promise<LocationPermission>;
  /** Rejects when location services are off, or when no position arrives in time. */
  getCoordinates: () => Promise<Coordinates>;
};
