import { useRouter } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import { EmptyState } from '../ui/empty-state.tsx';
import { Screen } from '../ui/screen.tsx';

export function NotFoundScreen() {
  const router = useRouter();
  return (
    <Screen>
      <EmptyState
        icon={Compass}
        tone="neutral"
        title="That link leads nowhere"
        message="It may be incomplete, or meant for a newer version of the app."
        action={{ label: 'Back to the start', onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
