import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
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
  const isRequestingRef = useRef(false);

  // The phone may have moved, or its location settings changed, since Discover was last shown.
  useFocusEffect(
    useCallback(() => {
      const refreshPosition = () =>
        readPosition(location, location.getPermission).then(setPosition);
      void refreshPosition();
      const subscription = AppState.addEventListener('change', (state) => {
        // Closing the system prompt also makes the app active.
        if (state === 'active' && !isRequestingRef.current) void refreshPosition();
      });
      return () => subscription.remove();
    }, [location]),
  );

  async function requestPosition(): Promise<void> {
    isRequestingRef.current = true;
    setPosition({ status: 'locating' });
    setPosition(await readPosition(location, location.requestPermission));
    isRequestingRef.current = false;
  }

  return { position, requestPosition };
}
