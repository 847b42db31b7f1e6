import { SECOND_MS, STRAP_REDIRECT_URI, type StrapIntegration } from '@food-journal/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import { RequestError } from '../../api/request-error.ts';
import { useDependencies } from '../../dependencies/app-dependencies.ts';
import { createPersistedKey } from '../../storage/query-persister.ts';
import { useAccount } from '../account/scope/account-provider.tsx';
import type { AccountScope } from '../account/scope/account-scope.ts';
import { storeResponse } from '../account/scope/store-response.ts';
import { SYNC_TRIGGERS } from '../integrations/sync-triggers.ts';
import { useShowError } from '../integrations/use-show-error.ts';

const STRAP_QUERY_KEY = createPersistedKey('strap');
const SYNC_POLL_INTERVAL_MS = 1.5 * SECOND_MS;

export function useStrapIntegration() {
  const scope = useAccount();
  return useQuery({
    queryKey: STRAP_QUERY_KEY,
    async queryFn() {
      const integration = await scope.api.callEndpoint('getStrapIntegration', {});
      refreshJournalIfSynced(scope, integration);
      return integration;
    },
    refetchInterval: (query) => query.state.data?.isSyncing === true && SYNC_POLL_INTERVAL_MS,
  });
}

export function useAutomaticStrapSync(): void {
  const scope = useAccount();
  // This observer polls a running sync on every screen, and its result decides whether to request one.
  const isConnected = useStrapIntegration().data?.status === 'connected';
  useQuery({
    queryKey: ['strap-sync'],
    async queryFn() {
      await storeIntegration(scope, await scope.api.callEndpoint('requestStrapSync', {}));
      return null;
    },
    enabled: isConnected,
    ...SYNC_TRIGGERS,
  });
}

/** Succeeds without connecting when the user closes or declines the provider's page. */
export function useConnectStrap() {
  const scope = useAccount();
  const { authorizationBrowser } = useDependencies();
  return useMutation({
    async mutationFn() {
      const { authorizationUrl } = await scope.api.callEndpoint('createStrapAuthorization', {});
      const redirectUrl = await authorizationBrowser.openAuthorization(authorizationUrl, STRAP_REDIRECT_URI);
      if (redirectUrl === null) return;
      const query = new URL(redirectUrl).searchParams;
      if (query.get('error') === 'access_denied') return;

      const [code, state] = [query.get('code'), query.get('state')];
      if (code === null || state === null) {
        throw new RequestError('strap_authorization_failed', 'redirectUrl has no code or no state');
      }
      await storeIntegration(scope, await scope.api.callEndpoint('connectStrap', { code, state }));
    },
    onError: useShowError(),
  });
}

export function useDisconnectStrap() {
  const scope = useAccount();
  return useMutation({
    async mutationFn({ shouldRemoveData }: { shouldRemoveData: boolean }) {
      const integration = await scope.api.callEndpoint('disconnectStrap', {
        shouldRemoveEntries: shouldRemoveData,
      });
      await storeResponse(scope, STRAP_QUERY_KEY, integration);
      if (shouldRemoveData) void scope.journalCache.invalidate();
    },
    onError: useShowError(),
  });
}

function storeIntegration(scope: AccountScope, integration: StrapIntegration): Promise<void> {
  refreshJournalIfSynced(scope, integration);
  return storeResponse(scope, STRAP_QUERY_KEY, integration);
}

function refreshJournalIfSynced(
  { queryClient, journalCache }: AccountScope,
  { lastSyncAt }: StrapIntegration,
): void {
  const knownIntegration = queryClient.getQueryData<StrapIntegration>(STRAP_QUERY_KEY);
  if (knownIntegration && knownIntegration.lastSyncAt !== lastSyncAt) void journalCache.invalidate();
}
