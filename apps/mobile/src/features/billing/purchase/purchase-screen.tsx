import type { ProductId } from '@food-journal/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getLoadStatus } from '../../../api/query-client.ts';
import { useDependencies } from '../../../dependencies/app-dependencies.ts';
import { Button } from '../../../ui/button.tsx';
import { Notice } from '../../../ui/notice.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { spacing } from '../../../ui/theme.ts';
import { useHasLargeText } from '../../../ui/use-has-large-text.ts';
import { STORE_NAMES } from '../labels.ts';
import { PaymentProblemNotice } from '../payment-problem-notice.tsx';
import { useEntitlement, useStoreProducts } from '../queries.ts';
import { useActiveSubscription } from '../use-active-subscription.ts';
import { ProductPicker } from './product-picker.tsx';
import { PurchaseFooter } from './purchase-footer.tsx';
import { StoreState } from './store-state.tsx';
import { usePurchase } from './use-purchase.ts';

interface PurchaseScreenProps {
  /** One subscription group. */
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
  const { subscription } = useEntitlement();
  const current = useActiveSubscription();
  const productsQuery = useStoreProducts(productIds);
  const purchase = usePurchase();
  const hasLargeText = useHasLargeText();
  const [selectedId, setSelectedId] = useState(initialProductId);

  const products = productsQuery.data ?? [];
  const selectedProduct = products.find(({ id }) => id === selectedId) ?? products[0];
  const isInOtherStore = current !== null && current.store !== billingProvider.store;
  const isPaymentRetrying = subscription?.status === 'on_hold' && subscription.renewalProductId !== null;
  // In both cases, a purchase would add a second subscription instead of replacing the first.
  const canOffer = !isInOtherStore && !isPaymentRetrying;

  const restoreButton = (
    <Button
      label="Restore"
      variant="plain"
      size="small"
      isDisabled={purchase.isPending}
      isLoading={purchase.isPending && purchase.variables.type === 'restore'}
      onPress={() => purchase.mutate({ type: 'restore' })}
      style={!hasLargeText && styles.headerButton}
    />
  );
  const footer = <PurchaseFooter product={canOffer ? selectedProduct : undefined} purchase={purchase} />;

  // With large text, a fixed footer would leave no room for the products.
  return (
    <Screen header={renderHeader(!hasLargeText && restoreButton)} footer={!hasLargeText && footer}>
      {children}
      <PaymentProblemNotice />
      {isInOtherStore && (
        <Notice
          tone="neutral"
          message={`You subscribed through ${STORE_NAMES[current.store]}, so that’s where to change or cancel.`}
        />
      )}
      {canOffer &&
        (selectedProduct ? (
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
        ))}
      {hasLargeText && footer}
      {hasLargeText && restoreButton}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Aligns the label, not its touch target, with the screen margin.
  headerButton: { marginLeft: 'auto', marginRight: -spacing.lg },
});
