import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';
import { useDependencies, type AppDependencies } from '../../../dependencies/app-dependencies.ts';
import { parseStoredJson } from '../../../storage/parse-stored-json.ts';
import { useAccount } from '../../account/scope/account-provider.tsx';
import type { AccountScope } from '../../account/scope/account-scope.ts';
import { SYNC_TRIGGERS } from '../../integrations/sync-triggers.ts';
import { syncGlucose } from './sync-glucose.ts';
import {
  createInitialSyncState,
  getGlucoseSyncStatus,
  glucoseSyncStateSchema,
  type GlucoseSyncState,
} from './sync-state.ts';

const STATE_STORAGE_KEY = 'glucose-sync';
const STATE_QUERY_KEY = ['glucose-sync-state'];
const SYNC_QUERY_KEY = ['glucose-sync'];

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
function createSyncQuery(scope: AccountScope, dependencies: AppDependencies) {
  return queryOptions({
    queryKey: SYNC_QUERY_KEY,
    queryFn: ({ signal }) => runSync(scope, dependencies, signal),
    // The access check works offline.
    networkMode: 'always',
  });
}

async function runSync(
  scope: AccountScope,
  { clock, healthStore }: AppDependencies,
  signal: AbortSignal,
): Promise<null> {
  const state = await scope.queryClient.query(createStateQuery(scope));
  if (state === null) return null;

  let uploadCount = 0;
  function requireNotCancelled() {
    if (signal.aborted) throw new Error('The glucose sync was cancelled');
  }

  try {
    await syncGlucose(
      {
        clock,
        healthStore,
        async uploadChanges(changes) {
          requireNotCancelled();
          await scope.api.callEndpoint('importGlucoseReadings', changes);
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
  useQuery({ ...createSyncQuery(useAccount(), useDependencies()), ...SYNC_TRIGGERS });
}

/** The status of the sync on this phone. Calling this hook starts no sync. */
export function useGlucoseSync() {
  const scope = useAccount();
  const { data: state = null } = useQuery(createStateQuery(scope));
  const { error, isFetching, refetch } = useQuery({
    ...createSyncQuery(scope, useDependencies()),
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

export function useConnectHealthStore() {
  const scope = useAccount();
  const { clock, healthStore } = useDependencies();
  return useMutation({
    async mutationFn() {
      await healthStore.requestAccess();
      await storeState(scope, createInitialSyncState(clock.getCurrentTime()));
      void scope.queryClient.refetchQueries({ queryKey: SYNC_QUERY_KEY });
    },
  });
}

export function useOpenHealthSettings() {
  const { queryClient } = useAccount();
  const { healthStore } = useDependencies();
  return useMutation({
    mutationFn: () => healthStore.openSettings(),
    onSuccess: () => void queryClient.refetchQueries({ queryKey: SYNC_QUERY_KEY }),
  });
}

export function useDisconnectHealthStore() {
  const scope = useAccount();
  return useMutation({
    async mutationFn({ shouldRemoveData }: { shouldRemoveData: boolean }) {
      await scope.queryClient.cancelQueries({ queryKey: SYNC_QUERY_KEY });
      if (shouldRemoveData) {
        await scope.api.callEndpoint('deleteGlucoseReadings', {});
        void scope.journalCache.invalidate();
      }
      await storeState(scope, null);
    },
  });
}
