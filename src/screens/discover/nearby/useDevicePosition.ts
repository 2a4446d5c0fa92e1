import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { coarsenCoordinates, type Coordinates } from '../../../../domain/places/coordinates.ts';
import type { DeviceLocation } from '../../../platform/location/DeviceLocation';
import { usePlatformServices } from '../../../platform/PlatformServices';

export type DevicePosition =
  | { status: 'locating' }
  | { status: 'undetermined' | 'denied' | 'failed' }
  | { status: 'located'; coordinates: Coordinates };

async function readPosition(
  location: DeviceLocation,
  readPermission: DeviceLocation['getPermission'],
): Promise<DevicePosition> {
  try {
    const permission = await readPermission();
    if (permission !== 'granted') return { status: permission };
    return { status: 'located', coordinates: coarsenCoordinates(await location.getCoordinates()) };
  } catch {
    return { status: 'failed' };
  }
}

/** The position is held only in memory. Only `requestPosition` can show the system prompt. */
export function useDevicePosition(): {
  position: DevicePosition;
  requestPosition: () => Promise<void>;
} {
  const { location } = usePlatformServices();
  const [position, setPosition] = useState<DevicePosition>({ status: 'locating' });

  useEffect(() => {
    void readPosition(location, location.getPermission).then(setPosition);
  }, [location]);

  // Permission may have been granted in the system settings meanwhile.
  useEffect(() => {
    if (position.status !== 'denied') return;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void readPosition(location, location.getPermission).then(setPosition);
    });
    return () => subscription.remove();
  }, [location, position.status]);

  async function requestPosition(): Promise<void> {
    setPosition({ status: 'locating' });
    setPosition(await readPosition(location, location.requestPermission));
  }

  return { position, requestPosition };
}
