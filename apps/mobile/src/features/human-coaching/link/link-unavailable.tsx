import UserX from 'lucide-react-native/icons/user-x';
import { EmptyState } from '../../../ui/empty-state.tsx';

export function LinkUnavailable() {
  return (
    <EmptyState
      icon={UserX}
      tone="neutral"
      title="This coaching has ended"
      message="The journal and messages are no longer shared with you."
    />
  );
}
