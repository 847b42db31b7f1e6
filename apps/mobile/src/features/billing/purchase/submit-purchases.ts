import type { Entitlement } from '@food-journal/core';
import { hasErrorCode } from '../../../api/request-error.ts';
import type { AppDependencies } from '../../../dependencies/app-dependencies.ts';
import type { StorePurchase } from '../../../dependencies/billing-provider.ts';
import type { AccountScope } from '../../account/scope/account-scope.ts';
import { storeEntitlement } from '../queries.ts';

export const PURCHASE_MUTATION_KEY = ['purchase'];

/**
 * Has the server verify each purchase, and only then finishes it. One failure does not stop the others, but is
 * thrown at the end. Returns the resulting entitlement, or `null` without purchases.
 */
export async function submitPurchases(
  scope: AccountScope,
  { billingProvider, clock }: Pick<AppDependencies, 'billingProvider' | 'clock'>,
  purchases: StorePurchase[],
): Promise<Entitlement | null> {
  const errors: unknown[] = [];
  let entitlement: Entitlement | null = null;
  for (const purchase of purchases) {
    try {
      entitlement = await scope.api.callEndpoint('verifyPurchase', {
        store: billingProvider.store,
        receipt: purchase.receipt,
      });
      await storeEntitlement(scope, entitlement, clock);
      await purchase.finish().catch(reportFinishError);
    } catch (error) {
      // The server has stored the purchase for its owner, so the store need not deliver it again.
      if (hasErrorCode(error, 'purchase_taken')) await purchase.finish().catch(reportFinishError);
      errors.push(error);
    }
  }
  if (errors.length > 0) throw errors[0];
  return entitlement;
}

// The server has the purchase, and the store delivers an unfinished purchase again.
function reportFinishError(error: unknown): void {
  console.warn('Finishing a store purchase failed', error);
}
