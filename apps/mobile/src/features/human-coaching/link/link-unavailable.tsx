import { useRouter } from 'expo-router';
import UserX from 'lucide-react-native/icons/user-x';
import { EmptyState } from '../../../ui/empty-state.tsx';
import { useProfile } from '../../account/use-profile.ts';

export function LinkUnavailable() {
  const router = useRouter();
  const isCoach = useProfile().role === 'coach';
  return (
    <EmptyState
      icon={UserX}
      tone="neutral"
      title="This coaching has ended"
      message="The journal and messages are no longer shared with you."
      action={isCoach ? { label: 'Back to clients', onPress: () => router.dismissTo('/coach') } : undefined}
    />
  );
}
