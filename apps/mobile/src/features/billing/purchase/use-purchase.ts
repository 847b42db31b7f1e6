import { isSubscriptionActive, type ProductId } from '@food-journal/core';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { isPermanentFailure, RequestError } from '../../../api/request-error.ts';
import { useDependencies } from '../../../dependencies/app-dependencies.ts';
import type { IncompletePurchaseStatus, StorePurchase } from '../../../dependencies/billing-provider.ts';
import { useAccount } from '../../account/scope/account-provider.tsx';
import { useActiveSubscription } from '../use-active-subscription.ts';
import { PURCHASE_MUTATION_KEY, submitPurchases } from './submit-purchases.ts';

export type PurchaseOutcome =
  Exclude<IncompletePurchaseStatus, 'already_owned'> | 'verified' | 'nothing_to_restore';

type PurchaseAction = { type: 'buy'; productId: ProductId } | { type: 'restore' };

/** Buying and restoring share one mutation, so only one runs at a time and the screen shows the last outcome. */
export function usePurchase() {
  const scope = useAccount();
  const dependencies = useDependencies();
  const { billingProvider, clock, haptics } = dependencies;
  const current = useActiveSubscription();

  /** Resolves to whether the account has an active subscription afterwards. */
  async function activatePurchases(purchases: StorePurchase[]): Promise<boolean> {
    const subscription = (await submitPurchases(scope, dependencies, purchases))?.subscription;
    return subscription ? isSubscriptionActive(subscription, clock.getCurrentTime()) : false;
  }

  async function restorePurchases(): Promise<PurchaseOutcome> {
    return (await activatePurchases(await billingProvider.restorePurchases()))
      ? 'verified'
      : 'nothing_to_restore';
  }

  async function buyProduct(productId: ProductId): Promise<PurchaseOutcome> {
    const result = await billingProvider.requestPurchase({
      productId,
      userId: scope.userId,
      replacedProductId: current?.productId ?? null,
    });
    if (result.status === 'already_owned') return restorePurchases();
    if (result.status !== 'purchased') return result.status;
    return (await activatePurchases([result.purchase])) ? 'verified' : 'pending';
  }

  const purchase = useMutation({
    mutationKey: PURCHASE_MUTATION_KEY,
    mutationFn: (action: PurchaseAction) =>
      action.type === 'buy' ? buyProduct(action.productId) : restorePurchases(),
    onSuccess(outcome) {
      if (outcome === 'verified') haptics.playSuccess();
    },
  });

  // A pending or unconfirmed purchase completes in the background, after which its outcome is out of date.
  const resetStaleOutcome = useEffectEvent(() => {
    if (!purchase.isPending && purchase.data !== 'verified') purchase.reset();
  });
  useEffect(() => resetStaleOutcome(), [current?.productId, current?.renewalProductId]);

  return purchase;
}

export type PurchaseMutation = ReturnType<typeof usePurchase>;

/** Whether the store has a purchase that the server has not been able to verify yet. */
export function isPurchaseUnconfirmed({ error }: PurchaseMutation): boolean {
  return error instanceof RequestError && !isPermanentFailure(error);
}
