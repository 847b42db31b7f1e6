import { useRouter } from 'expo-router';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { Notice } from '../../ui/notice.tsx';
import { useGlucoseSync, useHasEarlierReadings } from './sync/queries.ts';

/** Renders nothing unless the journal has readings and this phone's sync lacks access to new ones. */
export function HealthAccessNotice() {
  const { status } = useGlucoseSync();
  return status === 'denied' || status === 'no_readings' ? <StoppedSyncNotice /> : null;
}

function StoppedSyncNotice() {
  const router = useRouter();
  if (!useHasEarlierReadings()) return null;

  return (
    <Notice
      icon={HeartPulse}
      tone="glucose"
      message="Glucose readings aren’t syncing on this phone."
      actions={[{ label: 'Check access', onPress: () => router.push('/health-store') }]}
    />
  );
}
