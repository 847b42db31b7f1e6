import type { ProductId } from '@food-journal/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getLoadStatus } from '../../../api/query-client.ts';
import { useDependencies } from '../../../dependencies/app-dependencies.ts';
import type { StoreProduct } from '../../../dependencies/billing-provider.ts';
import { Button } from '../../../ui/button.tsx';
import { Notice } from '../../../ui/notice.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { spacing } from '../../../ui/theme.ts';
import { useIsOnline } from '../../account/scope/use-is-online.ts';
import { LegalLinks } from '../../settings/legal-links.tsx';
import { STORE_NAMES } from '../labels.ts';
import { PaymentProblemNotice } from '../payment-problem-notice.tsx';
import { useStoreProducts } from '../queries.ts';
import { useActiveSubscription } from '../use-active-subscription.ts';
import { useFormatDay } from '../use-format-day.ts';
import { useOpenStoreSubscriptions } from '../use-open-store-subscriptions.ts';
import { describeOffer } from './describe-offer.ts';
import { ProductPicker } from './product-picker.tsx';
import { PurchaseNotice } from './purchase-notice.tsx';
import { StoreState } from './store-state.tsx';
import { usePurchase, type PurchaseMutation } from './use-purchase.ts';

interface PurchaseScreenProps {
  /** One subscription group, from the lowest tier to the highest. */
  productIds: readonly ProductId[];
  initialProductId: ProductId;
  renderHeader: (restoreButton: ReactNode) => ReactNode;
  /** Shown above the products. */
  children: ReactNode;
}

/** The part that the Paywall, the plan screen and the seats screen share: choosing, buying and restoring. */
export function PurchaseScreen({
  productIds,
  initialProductId,
  renderHeader,
  children,
}: PurchaseScreenProps) {
  const { billingProvider } = useDependencies();
  const current = useActiveSubscription();
  const productsQuery = useStoreProducts(productIds);
  const purchase = usePurchase();
  const [selectedId, setSelectedId] = useState(initialProductId);

  const products = productsQuery.data ?? [];
  const selectedProduct = products.find(({ id }) => id === selectedId) ?? products[0];

  // Buying in this phone's store would add a second subscription instead of replacing the first.
  if (current !== null && current.store !== billingProvider.store) {
    return (
      <Screen header={renderHeader(null)}>
        {children}
        <Notice
          tone="neutral"
          message={`You subscribed through ${STORE_NAMES[current.store]}, so that’s where to change or cancel.`}
        />
      </Screen>
    );
  }

  return (
    <Screen
      header={renderHeader(<RestoreButton purchase={purchase} />)}
      footer={<PurchaseFooter product={selectedProduct} purchase={purchase} />}
    >
      {children}
      <PaymentProblemNotice />
      {selectedProduct ? (
        <ProductPicker
          products={products}
          selectedId={selectedProduct.id}
          currentId={current?.productId ?? null}
          onSelect={setSelectedId}
        />
      ) : (
        <StoreState
          productIds={productIds}
          status={getLoadStatus(productsQuery)}
          onRetry={() => void productsQuery.refetch()}
        />
      )}
    </Screen>
  );
}

function RestoreButton({ purchase }: { purchase: PurchaseMutation }) {
  return (
    <Button
      label="Restore"
      variant="plain"
      size="small"
      isDisabled={purchase.isPending}
      isLoading={purchase.isPending && purchase.variables.type === 'restore'}
      onPress={() => purchase.mutate({ type: 'restore' })}
      style={styles.restoreButton}
    />
  );
}

function PurchaseFooter({
  product,
  purchase,
}: {
  product: StoreProduct | undefined;
  purchase: PurchaseMutation;
}) {
  const current = useActiveSubscription();
  const openStoreSubscriptions = useOpenStoreSubscriptions();
  const formatDay = useFormatDay();
  const isOnline = useIsOnline();
  if (product === undefined) return <PurchaseNotice purchase={purchase} />;

  const offer = describeOffer(product, current, formatDay);
  return (
    <>
      <PurchaseNotice purchase={purchase} />
      {offer.action === 'manage' && current !== null ? (
        <Button label={offer.label} variant="secondary" onPress={() => openStoreSubscriptions(current)} />
      ) : (
        <Button
          label={offer.label}
          isDisabled={purchase.isPending || !isOnline}
          isLoading={purchase.isPending && purchase.variables.type === 'buy'}
          onPress={() => purchase.mutate({ type: 'buy', productId: product.id })}
        />
      )}
      <LegalLinks message={isOnline ? offer.terms : 'You’re offline. Connect to the internet to continue.'} />
    </>
  );
}

const styles = StyleSheet.create({
  // Aligns the label, not its touch target, with the screen margin.
  restoreButton: { marginLeft: 'auto', marginRight: -spacing.lg },
});
