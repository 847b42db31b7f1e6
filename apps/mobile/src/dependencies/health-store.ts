import type { GlucoseSample } from '@food-journal/core';

export type HealthStoreProvider = 'apple_health' | 'health_connect';

/**
 * - `not_requested`: iOS has not shown the permission prompt on this phone.
 * - `no_readings`: iOS returns no sample. It does not reveal whether the user denied access.
 * - `denied`: Android reports that the permission is missing.
 * - `locked`: the store is encrypted until the device is unlocked.
 * - `unavailable`: the device has no health store, or an outdated one.
 */
export type HealthAccess = 'granted' | 'not_requested' | 'no_readings' | 'denied' | 'locked' | 'unavailable';

export interface HealthChangesQuery {
  /** The `nextCursor` of the previous page; `null` starts with all samples since `since`. */
  cursor: string | null;
  since: Date;
}

export interface HealthChangesPage {
  samples: GlucoseSample[];
  deletedExternalIds: string[];
  nextCursor: string;
  hasMore: boolean;
}

/** Read access to blood glucose in the phone's health store. */
export interface HealthStore {
  provider: HealthStoreProvider;
  /** Shows the system's permission prompt, unless the system no longer asks. */
  requestAccess(): Promise<void>;
  getAccess(): Promise<HealthAccess>;
  /** Pages follow the order of writing, not of measurement, so a late sample is never skipped. */
  readChanges(query: HealthChangesQuery): Promise<HealthChangesPage>;
  /** Opens the health store's settings, or its Google Play page while Health Connect is `unavailable`. */
  openSettings(): Promise<void>;
}
