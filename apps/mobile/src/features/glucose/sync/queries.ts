import type { GlucoseChanges } from '@food-journal/core';
import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';
import { useDependencies } from '../../../dependencies/app-dependencies.ts';
import { parseStoredJson } from '../../../storage/parse-stored-json.ts';
import { useAccount } from '../../account/scope/account-provider.tsx';
import type { AccountScope } from '../../account/scope/account-scope.ts';
import { SYNC_TRIGGERS } from '../../integrations/sync-triggers.ts';
import { useShowError } from '../../integrations/use-show-error.ts';
import { DERIVED_FROM_JOURNAL_KEY } from '../../journal/data/journal-cache.ts';
import { syncGlucose, type GlucoseSyncContext } from './sync-glucose.ts';
import {
  createInitialSyncState,
  getGlucoseSyncStatus,
  glucoseSyncStateSchema,
  type GlucoseSyncState,
} from './sync-state.ts';

const STATE_STORAGE_KEY = 'glucose-sync';
const STATE_QUERY_KEY = ['glucose-sync-state'];
const SUMMARY_QUERY_KEY = [...DERIVED_FROM_JOURNAL_KEY, 'glucose-summary'];
const SYNC_QUERY_KEY = ['glucose-sync'];
const DISCONNECTION_MUTATION_KEY = ['glucose-disconnection'];
/** Mutations of one scope run in order, so an upload in flight cannot arrive after a removal. */
const WRITE_SCOPE = { id: 'glucose' };

function createStateQuery({ storage }: AccountScope) {
  return queryOptions({
    queryKey: STATE_QUERY_KEY,
    queryFn: async () => parseStoredJson(await storage.getItem(STATE_STORAGE_KEY), glucoseSyncStateSchema),
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: Infinity,
  });
}

/** `null` switches sync off. */
async function storeState(
  { storage, queryClient }: AccountScope,
  state: GlucoseSyncState | null,
): Promise<void> {
  await storage.setItem(STATE_STORAGE_KEY, JSON.stringify(state));
  queryClient.setQueryData(STATE_QUERY_KEY, state);
}

/** As a query, the sync runs once however many triggers coincide, and can be cancelled. */
function useSyncQueryOptions() {
  const scope = useAccount();
  const { clock, healthStore } = useDependencies();
  const { mutateAsync: uploadChanges } = useMutation({
    scope: WRITE_SCOPE,
    async mutationFn(changes: GlucoseChanges) {
      await scope.api.callEndpoint('importGlucoseReadings', changes);
    },
  });
  return queryOptions({
    queryKey: SYNC_QUERY_KEY,
    queryFn: ({ signal }) => runSync(scope, { clock, healthStore, uploadChanges }, signal),
    // The access check works offline.
    networkMode: 'always',
  });
}

async function runSync(
  scope: AccountScope,
  context: Omit<GlucoseSyncContext, 'saveState'>,
  signal: AbortSignal,
): Promise<null> {
  // A disconnection cancels only the sync that is running when it starts.
  if (scope.queryClient.isMutating({ mutationKey: DISCONNECTION_MUTATION_KEY }) > 0) return null;
  const state = await scope.queryClient.query(createStateQuery(scope));
  if (state === null) return null;

  let uploadCount = 0;
  function requireNotCancelled() {
    if (signal.aborted) throw new Error('The glucose sync was cancelled');
  }

  try {
    await syncGlucose(
      {
        ...context,
        async uploadChanges(changes) {
          requireNotCancelled();
          await context.uploadChanges(changes);
          uploadCount += 1;
        },
        async saveState(nextState) {
          requireNotCancelled();
          await storeState(scope, nextState);
        },
      },
      state,
    );
  } finally {
    if (uploadCount > 0) void scope.journalCache.invalidate();
  }
  return null;
}

export function useAutomaticGlucoseSync(): void {
  useQuery({ ...useSyncQueryOptions(), ...SYNC_TRIGGERS });
}

/** The status of the sync on this phone. Calling this hook starts no sync. */
export function useGlucoseSync() {
  const scope = useAccount();
  const { data: state = null } = useQuery(createStateQuery(scope));
  const { error, isFetching, refetch } = useQuery({
    ...useSyncQueryOptions(),
    enabled: false,
  });

  return {
    status: getGlucoseSyncStatus(state, error !== null && !isFetching),
    lastSyncAt: state?.lastSyncAt ?? null,
    importProgress: state?.importProgress ?? 0,
    error,
    isSyncing: isFetching,
    startSync: () => void refetch(),
  };
}

/** Whether this phone imports nothing although the journal has readings, from it or from another phone. */
export function useHasEarlierReadings(): boolean {
  const scope = useAccount();
  const { data: state } = useQuery(createStateQuery(scope));
  const isSyncStopped = state === null || state?.access === 'denied' || state?.access === 'no_readings';
  const { data: summary } = useQuery({
    queryKey: SUMMARY_QUERY_KEY,
    queryFn: () => scope.api.callEndpoint('getGlucoseSummary', {}),
    enabled: isSyncStopped,
  });
  return isSyncStopped && summary?.hasReadings === true;
}

export function useConnectHealthStore() {
  const scope = useAccount();
  const { clock, healthStore } = useDependencies();
  return useMutation({
    async mutationFn() {
      await healthStore.requestAccess();
      await storeState(scope, createInitialSyncState(clock.getCurrentTime()));
      void scope.queryClient.refetchQueries({ queryKey: SYNC_QUERY_KEY });
    },
    onError: useShowError(),
  });
}

export function useOpenHealthSettings() {
  const { queryClient } = useAccount();
  const { healthStore } = useDependencies();
  return useMutation({
    mutationFn: () => healthStore.openSettings(),
    onSuccess: () => void queryClient.refetchQueries({ queryKey: SYNC_QUERY_KEY }),
    onError: useShowError(),
  });
}

export function useDisconnectHealthStore() {
  const scope = useAccount();
  return useMutation({
    mutationKey: DISCONNECTION_MUTATION_KEY,
    scope: WRITE_SCOPE,
    onMutate: () => scope.queryClient.cancelQueries({ queryKey: SYNC_QUERY_KEY }),
    async mutationFn({ shouldRemoveData }: { shouldRemoveData: boolean }) {
      if (shouldRemoveData) {
        await scope.api.callEndpoint('deleteGlucoseReadings', {});
        scope.queryClient.setQueryData(SUMMARY_QUERY_KEY, { hasReadings: false });
        void scope.journalCache.invalidate();
      }
      await storeState(scope, null);
    },
    onError: useShowError(),
  });
}
