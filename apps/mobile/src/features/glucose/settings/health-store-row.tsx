import { useRouter } from 'expo-router';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { ListRow } from '../../../ui/list.tsx';
import { useGlucoseSync, useHasEarlierReadings } from '../sync/queries.ts';
import { useHealthStoreText } from './use-health-store-text.ts';

export function HealthStoreRow() {
  const router = useRouter();
  const { status } = useGlucoseSync();
  const hasEarlierReadings = useHasEarlierReadings();
  const { name, statusText } = useHealthStoreText();
  const offDetail = hasEarlierReadings ? 'readings kept' : 'for glucose readings';

  return (
    <ListRow
      icon={HeartPulse}
      tone="glucose"
      title={name}
      subtitle={status === 'off' ? `${statusText} · ${offDetail}` : statusText}
      onPress={() => router.push('/health-store')}
    />
  );
}
