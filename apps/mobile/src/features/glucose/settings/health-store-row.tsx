import { useRouter } from 'expo-router';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { ListRow } from '../../../ui/list.tsx';
import { useGlucoseSync } from '../sync/queries.ts';
import { useHealthStoreText } from './use-health-store-text.ts';

export function HealthStoreRow() {
  const router = useRouter();
  const { status } = useGlucoseSync();
  const { name, statusText } = useHealthStoreText();

  return (
    <ListRow
      icon={HeartPulse}
      tone="glucose"
      title={name}
      subtitle={status === 'off' ? 'Off · for glucose readings' : statusText}
      onPress={() => router.push('/health-store')}
    />
  );
}
