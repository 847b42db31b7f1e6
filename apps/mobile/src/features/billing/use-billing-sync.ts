import { getRole, MINUTE_MS } from '@food-journal/core';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDependencies } from '../../dependencies/app-dependencies.ts';
import { PROFILE_QUERY_KEY } from '../account/profile-cache.ts';
import { useAccount } from '../account/scope/account-provider.tsx';
import { useProfile } from '../account/use-profile.ts';
import { PURCHASE_MUTATION_KEY, submitPurchases } from './purchase/submit-purchases.ts';
import { ENTITLEMENT_QUERY_KEY, useEntitlement } from './queries.ts';

const UNFINISHED_PURCHASES_QUERY_KEY = ['unfinished-purchases'];
const RETRY_INTERVAL_MS = 5 * MINUTE_MS;

/** Keeps the cached entitlement consistent with the store and the profile. Call it once per account. */
export function useBillingSync(): void {
  useUnfinishedPurchaseSubmission();
  useRoleConsistency();
}

/** Covers an approved pending purchase, and one that was paid while the server was unreachable. */
function useUnfinishedPurchaseSubmission(): void {
  const scope = useAccount();
  const dependencies = useDependencies();
  const { billingProvider } = dependencies;

  // As a query, it runs at start, on foreground and on reconnect.
  useQuery({
    queryKey: UNFINISHED_PURCHASES_QUERY_KEY,
    queryFn: async () =>
      submitPurchases(scope, dependencies, await billingProvider.listUnfinishedPurchases()),
    staleTime: 0,
    refetchInterval: RETRY_INTERVAL_MS,
  });

  useEffect(() => {
    const { queryClient } = scope;
    return billingProvider.subscribeToPurchases(() => {
      if (queryClient.isMutating({ mutationKey: PURCHASE_MUTATION_KEY }) > 0) return;
      void queryClient.invalidateQueries({ queryKey: UNFINISHED_PURCHASES_QUERY_KEY });
    });
  }, [billingProvider, scope]);
}

/** The role and the plan come from two responses. When a coach's coverage changes, one of them shows it first. */
function useRoleConsistency(): void {
  const { queryClient } = useAccount();
  const { role } = useProfile();
  const { plan } = useEntitlement();
  const isConsistent = getRole(role === 'coach', plan) === role;

  useEffect(() => {
    if (isConsistent) return;
    void queryClient.invalidateQueries({ queryKey: PROFILE_QUERY_KEY });
    void queryClient.invalidateQueries({ queryKey: ENTITLEMENT_QUERY_KEY });
  }, [isConsistent, queryClient]);
}
