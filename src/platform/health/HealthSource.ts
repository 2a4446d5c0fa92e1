import type { ActivityReadings } from '../../../domain/activity/activityImport.ts';
import type { DateRange } from '../../../domain/dates/dateTypes.ts';

export type HealthAvailability = 'available' | 'unavailable' | 'updateRequired';

export type HealthReadResult =
  | { status: 'read'; readings: ActivityReadings }
  /** No metric is permitted. */
  | { status: 'denied' }
  /** The phone is locked, or does not permit a background read. A later read can succeed. */
  | { status: 'deferred' };

/** The phone's health store. */
export type HealthSource = {
  provider: 'appleHealth' | 'healthConnect';
  getAvailability(): Promise<HealthAvailability>;
  /** Shows the system's dialog if it still can. `readActivity` reports the outcome. */
  requestPermission(): Promise<void>;
  /** Never shows a dialog. The readings can include dates outside `range`. */
  readActivity(range: DateRange, options: { isBackground: boolean }): Promise<HealthReadResult>;
  /** Opens the page that changes the permissions or, if that is required, updates the store. */
  openSettings(): Promise<void>;
};
