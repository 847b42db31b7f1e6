import { useRouter } from 'expo-router';
import Watch from 'lucide-react-native/icons/watch';
import { Notice } from '../../ui/notice.tsx';
import { useStrapIntegration } from './queries.ts';

/** Renders nothing unless the strap's authorization has ended. */
export function StrapReconnectNotice() {
  const router = useRouter();
  if (useStrapIntegration().data?.status !== 'error') return null;

  return (
    <Notice
      icon={Watch}
      tone="sleep"
      message="Sleep and workouts have stopped syncing from your strap."
      actions={[{ label: 'Reconnect', onPress: () => router.push('/strap') }]}
    />
  );
}
