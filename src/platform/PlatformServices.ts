import { createContext, useContext } from 'react';
import type { DataServices } from '../services/session/sessionTypes';
import type { BackgroundTask } from './backgroundTask/BackgroundTask';
import type { BarcodeScanner } from './barcodeScanner/BarcodeScanner';
import type { Pickers } from './datePicker/Pickers';
import type { HealthSource } from './health/HealthSource';
import type { Links } from './links/Links';
import type { DeviceLocation } from './location/DeviceLocation';
import type { Maps } from './map/Maps';
import type { Reminders } from './reminders/Reminders';
import type { Sharing } from './sharing/Sharing';

/** What only a phone has. Each entry point builds its own set. */
export type PlatformServices = DataServices & {
  backgroundTask: BackgroundTask;
  barcodeScanner: BarcodeScanner;
  healthSource: HealthSource;
  links: Links;
  location: DeviceLocation;
  maps: Maps;
  pickers: Pickers;
  reminders: Reminders;
  sharing: Sharing;
};

export const PlatformServicesContext = createContext<PlatformServices | null>(null);

export function usePlatformServices(): PlatformServices {
  const services = useContext(PlatformServicesContext);
  if (!services) throw new Error('usePlatformServices requires a PlatformServicesContext ancestor');
  return services;
}
