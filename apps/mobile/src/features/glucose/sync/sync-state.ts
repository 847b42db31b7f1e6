import { DAY_MS } from '@food-journal/core';
import type { HealthAccess } from '../../../dependencies/health-store.ts';

export const FIRST_IMPORT_DAY_COUNT = 90;

/** Stored per account and device while sync is switched on. */
export interface GlucoseSyncState {
  /** The result of the latest check; `null` before the first. */
  access: Exclude<HealthAccess, 'locked'> | null;
  importStartAt: string;
  cursor: string | null;
  /** `null` until the first import completes. */
  lastSyncAt: string | null;
  /** The share of the time since `importStartAt` that is imported, from 0 to 1. */
  importProgress: number;
}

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
