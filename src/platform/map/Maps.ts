import type { ComponentType } from 'react';
import type { Coordinates } from '../../../domain/places/coordinates.ts';
import type { MapRegion } from '../../../domain/places/mapRegion.ts';

export type MapPin = Coordinates & { id: string; label: string; color: string };

export type PinMapProps = {
  region: MapRegion;
  /** Marks the center of `region` as the phone's position. */
  showsUserPosition: boolean;
  pins: MapPin[];
  onSelectPin: (id: string) => void;
};

export type Maps = {
  /** False when the build has no API key. Mounting `PinMap` would then crash natively. */
  isAvailable: () => boolean;
  /** Fills its parent. */
  PinMap: ComponentType<PinMapProps>;
  /** Returns the URL that opens the phone's map app at `destination`. */
  getDirectionsUrl: (destination: Coordinates) => string;
};
