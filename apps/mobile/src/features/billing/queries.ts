import {
  compareProductTiers,
  DAY_MS,
  requiresPaywall,
  type Clock,
  type Entitlement,
  type ProductId,
} from '@food-journal/core';
import { useQuery } from '@tanstack/react-query';
import { useDependencies } from '../../dependencies/app-dependencies.ts';
import { useTimeSelector } from '../../dependencies/use-time-selector.ts';
import { createPersistedKey } from '../../storage/query-persister.ts';
import { useAccount } from '../account/scope/account-provider.tsx';
import type { AccountScope } from '../account/scope/account-scope.ts';
import { storeResponse } from '../account/scope/store-response.ts';

export const ENTITLEMENT_QUERY_KEY = createPersistedKey('entitlement');
export const MAX_CACHE_AGE_DAYS = 3;

interface CachedEntitlement {
  entitlement: Entitlement;
  fetchedAtMs: number;
}

/** `unverified`: the server is unreachable and the cached plan is too old to rely on. */
export type PlanAccess = 'granted' | 'denied' | 'unverified';

function buildCachedEntitlement(entitlement: Entitlement, clock: Clock): CachedEntitlement {
  return { entitlement, fetchedAtMs: clock.getCurrentTime().getTime() };
}

export function storeEntitlement(scope: AccountScope, entitlement: Entitlement, clock: Clock): Promise<void> {
  return storeResponse(scope, ENTITLEMENT_QUERY_KEY, buildCachedEntitlement(entitlement, clock));
}

/** The signed-in layout waits for this query, so screens use `useEntitlement`. */
export function useEntitlementQuery() {
  const { api } = useAccount();
  const { clock } = useDependencies();
  return useQuery({
    queryKey: ENTITLEMENT_QUERY_KEY,
    queryFn: async () => buildCachedEntitlement(await api.callEndpoint('getEntitlement', {}), clock),
    // The user may be returning from a cancellation or a payment in the store's app.
    refetchOnWindowFocus: 'always',
  });
}

export function useEntitlement(): Entitlement {
  const { data } = useEntitlementQuery();
  if (data === undefined) throw new Error('useEntitlement requires useEntitlementQuery to have data');
  return data.entitlement;
}

export function usePlanAccess(): PlanAccess {
  const entitlement = useEntitlement();
  const { data, isError, isPaused } = useEntitlementQuery();
  // The absolute value keeps a clock that was set back from extending the cache.
  const isCacheExpired = useTimeSelector(
    (now) => data !== undefined && Math.abs(now.getTime() - data.fetchedAtMs) > MAX_CACHE_AGE_DAYS * DAY_MS,
  );

  if (requiresPaywall(entitlement)) return 'denied';
  // An old cache still applies while its refresh runs, so a user who returns after a week sees no Paywall.
  const isUnverified = isCacheExpired && (isError || isPaused);
  return isUnverified && entitlement.seats === null ? 'unverified' : 'granted';
}

export function useStoreProducts(productIds: readonly ProductId[]) {
  const { billingProvider } = useDependencies();
  return useQuery({
    queryKey: ['store-products', productIds],
    queryFn: async () => {
      const products = await billingProvider.fetchProducts(productIds);
      return [...products].sort((first, second) => compareProductTiers(first.id, second.id));
    },
  });
}
