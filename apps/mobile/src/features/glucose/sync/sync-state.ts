import { DAY_MS, instantSchema } from '@food-journal/core';
import { number, object, string, type InferType } from 'yup';

export const FIRST_IMPORT_DAY_COUNT = 90;

export const glucoseSyncStateSchema = object({
  /** The result of the latest check; `null` before the first. */
  access: string()
    .oneOf(['granted', 'no_readings', 'denied', 'unavailable'] as const)
    .nullable()
    .defined(),
  importStartAt: instantSchema.required(),
  cursor: string().nullable().defined(),
  /** `null` until the first import completes. */
  lastSyncAt: instantSchema.nullable().defined(),
  /** The share of the time since `importStartAt` that is imported, from 0 to 1. */
  importProgress: number().required(),
});

/** Stored per account and device while sync is switched on. */
export type GlucoseSyncState = InferType<typeof glucoseSyncStateSchema>;

export type GlucoseSyncStatus =
  'off' | 'unavailable' | 'denied' | 'no_readings' | 'importing' | 'connected' | 'error';

export function createInitialSyncState(currentTime: Date): GlucoseSyncState {
  return {
    access: null,
    importStartAt: new Date(currentTime.getTime() - FIRST_IMPORT_DAY_COUNT * DAY_MS).toISOString(),
    cursor: null,
    lastSyncAt: null,
    importProgress: 0,
  };
}

export function getGlucoseSyncStatus(
  state: GlucoseSyncState | null,
  hasSyncFailed: boolean,
): GlucoseSyncStatus {
  if (state === null) return 'off';
  if (state.access !== null && state.access !== 'granted') return state.access;
  if (hasSyncFailed) return 'error';
  return state.lastSyncAt === null ? 'importing' : 'connected';
}
