import type { ProductId } from '@food-journal/core';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Store from 'lucide-react-native/icons/store';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { LoadStatus } from '../../../api/query-client.ts';
import { Notice } from '../../../ui/notice.tsx';
import { ProductPickerSkeleton } from './product-picker.tsx';

const NOTICES = {
  offline: { icon: WifiOff, title: 'You’re offline', message: 'Connect to the internet to see the prices.' },
  error: {
    icon: CloudAlert,
    title: 'We couldn’t reach the store',
    message: 'Check your connection and try again.',
  },
  ready: {
    icon: Store,
    title: 'Purchases aren’t available',
    message: 'Check that this phone is signed in to the store and allows in-app purchases.',
  },
};

interface StoreStateProps {
  productIds: readonly ProductId[];
  /** `ready` means that the store answered with no products. */
  status: LoadStatus;
  onRetry: () => void;
}

/** Shown in place of the product picker while there are no products. */
export function StoreState({ productIds, status, onRetry }: StoreStateProps) {
  if (status === 'loading') return <ProductPickerSkeleton productIds={productIds} />;
  return <Notice tone="neutral" {...NOTICES[status]} actions={[{ label: 'Try again', onPress: onRetry }]} />;
}
