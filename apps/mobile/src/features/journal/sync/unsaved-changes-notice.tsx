import { useRouter } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { formatCount } from '../../../format/text.ts';
import { Notice } from '../../../ui/notice.tsx';
import { useRejectedMutations } from './rejected-mutations.ts';

/** Leads to every rejected mutation, including those that have no card on the visible day. */
export function UnsavedChangesNotice() {
  const router = useRouter();
  const rejectedCount = useRejectedMutations().length;
  if (rejectedCount === 0) return null;
  return (
    <Notice
      icon={CircleAlert}
      message={`${formatCount(rejectedCount, 'change')} couldn’t be saved to your account.`}
      actions={[{ label: 'Review', onPress: () => router.push('/unsaved-changes') }]}
    />
  );
}
