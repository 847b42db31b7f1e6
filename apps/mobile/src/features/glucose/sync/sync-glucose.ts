import { MAX_READINGS_PER_REQUEST, type Clock, type GlucoseChanges } from '@food-journal/core';
import type { HealthChangesPage, HealthStore } from '../../../dependencies/health-store.ts';
import { createInitialSyncState, type GlucoseSyncState } from './sync-state.ts';

export interface GlucoseSyncContext {
  clock: Clock;
  healthStore: HealthStore;
  uploadChanges: (changes: GlucoseChanges) => Promise<void>;
  /** `null` switches sync off. */
  saveState: (state: GlucoseSyncState | null) => Promise<void>;
}

/** Uploads what the health store has gained or lost since `state.cursor`. */
export async function syncGlucose(context: GlucoseSyncContext, state: GlucoseSyncState): Promise<void> {
  const access = await context.healthStore.getAccess();
  if (access === 'locked') return;
  // The settings link is of no use before the prompt, which only connecting shows.
  const isNewlyInstalled = access === 'denied' && state.access === 'unavailable';
  if (access === 'not_requested' || isNewlyInstalled) return context.saveState(null);

  // A cursor may skip the samples written while access was off, so each change of access discards it.
  const currentState =
    access === state.access ? state : { ...createInitialSyncState(context.clock.getCurrentTime()), access };
  await context.saveState(currentState);
  if (access === 'granted') await importChanges(context, currentState);
}

async function importChanges(context: GlucoseSyncContext, initialState: GlucoseSyncState): Promise<void> {
  const { clock, healthStore, saveState } = context;
  const since = new Date(initialState.importStartAt);
  let state = initialState;
  let page: HealthChangesPage;
  do {
    page = await healthStore.readChanges({ cursor: state.cursor, since });
    await uploadPage(context, page);
    const pageProgress = getPageProgress(page, since, clock.getCurrentTime());
    state = {
      ...state,
      cursor: page.nextCursor,
      importProgress: Math.max(state.importProgress, pageProgress),
    };
    await saveState(state);
  } while (page.hasMore);
  await saveState({ ...state, lastSyncAt: clock.getCurrentTime().toISOString() });
}

async function uploadPage({ uploadChanges }: GlucoseSyncContext, page: HealthChangesPage): Promise<void> {
  // Deletions go first, because a corrected sample has the instant of the one that it replaces.
  for (const deletedExternalIds of splitBatches(page.deletedExternalIds)) {
    await uploadChanges({ readings: [], deletedExternalIds });
  }
  for (const readings of splitBatches(page.samples)) {
    await uploadChanges({ readings });
  }
}

function splitBatches<Item>(items: Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / MAX_READINGS_PER_REQUEST) }, (_, batchIndex) =>
    items.slice(batchIndex * MAX_READINGS_PER_REQUEST, (batchIndex + 1) * MAX_READINGS_PER_REQUEST),
  );
}

function getPageProgress({ samples }: HealthChangesPage, since: Date, currentTime: Date): number {
  const lastSample = samples.at(-1);
  if (lastSample === undefined) return 0;
  const importedMs = Date.parse(lastSample.measuredAt) - since.getTime();
  return Math.min(1, importedMs / (currentTime.getTime() - since.getTime()));
}
