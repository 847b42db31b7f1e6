import type { Subscription } from '@food-journal/core';
import { useQueryClient } from '@tanstack/react-query';
import { useDependencies } from '../../dependencies/app-dependencies.ts';
import { useShowToast } from '../../ui/toast.tsx';
import { STORE_NAMES } from './labels.ts';
import { ENTITLEMENT_QUERY_KEY } from './queries.ts';

/** Returns a function that opens the store's page for cancelling a subscription or changing its payment method. */
export function useOpenStoreSubscriptions(): (subscription: Subscription) => void {
  const { billingProvider } = useDependencies();
  const queryClient = useQueryClient();
  const showToast = useShowToast();

  return function openStoreSubscriptions({ store, productId }) {
    function showInstructions() {
      showToast({ message: `Open Subscriptions in ${STORE_NAMES[store]} to manage this.` });
    }

    if (store !== billingProvider.store) {
      showInstructions();
      return;
    }
    billingProvider
      .openSubscriptionManagement(productId)
      .then(() => queryClient.invalidateQueries({ queryKey: ENTITLEMENT_QUERY_KEY }), showInstructions);
  };
}
