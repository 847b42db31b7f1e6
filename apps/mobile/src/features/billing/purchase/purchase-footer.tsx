import { StyleSheet, View } from 'react-native';
import type { StoreProduct } from '../../../dependencies/billing-provider.ts';
import { Button } from '../../../ui/button.tsx';
import { spacing } from '../../../ui/theme.ts';
import { useIsOnline } from '../../account/scope/use-is-online.ts';
import { LegalLinks } from '../../settings/legal-links.tsx';
import { useActiveSubscription } from '../use-active-subscription.ts';
import { useFormatDay } from '../use-format-day.ts';
import { useOpenStoreSubscriptions } from '../use-open-store-subscriptions.ts';
import { describeOffer } from './describe-offer.ts';
import { PurchaseNotice } from './purchase-notice.tsx';
import { isPurchaseUnconfirmed, type PurchaseMutation } from './use-purchase.ts';

interface PurchaseFooterProps {
  /** The selected product; `undefined` while the store has returned none. */
  product: StoreProduct | undefined;
  purchase: PurchaseMutation;
}

export function PurchaseFooter({ product, purchase }: PurchaseFooterProps) {
  const current = useActiveSubscription();
  const openStoreSubscriptions = useOpenStoreSubscriptions();
  const formatDay = useFormatDay();
  const isOnline = useIsOnline();
  if (product === undefined) return <PurchaseNotice purchase={purchase} />;

  const offer = describeOffer(product, current, formatDay);
  return (
    <View style={styles.footer}>
      <PurchaseNotice purchase={purchase} />
      {offer.action === 'manage' && current !== null ? (
        <Button label={offer.label} variant="secondary" onPress={() => openStoreSubscriptions(current)} />
      ) : (
        <Button
          label={offer.label}
          isDisabled={!isOnline || purchase.isPending || isPurchaseUnconfirmed(purchase)}
          isLoading={purchase.isPending && purchase.variables.type === 'buy'}
          onPress={() => purchase.mutate({ type: 'buy', productId: product.id })}
        />
      )}
      <LegalLinks message={isOnline ? offer.terms : 'You’re offline. Connect to the internet to continue.'} />
    </View>
  );
}

// The links' touch targets supply the space below them.
const styles = StyleSheet.create({ footer: { gap: spacing.sm, marginBottom: -spacing.md } });
